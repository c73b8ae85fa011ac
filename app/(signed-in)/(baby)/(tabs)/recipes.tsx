import { useReducer, type ReactElement } from 'react';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { TabContent } from '@/components/navigation/TabContent';
import { TabHeader } from '@/components/navigation/TabHeader';
import { RecipeBrowser } from '@/components/recipes/RecipeBrowser';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useRecipeCatalog } from '@/hooks/recipes/useRecipes';
import { useTabLink } from '@/hooks/ui/useTabLink';

export default function RecipesScreen(): ReactElement {
  const baby = useActiveBaby();
  const catalogQuery = useRecipeCatalog(baby.id);
  // Each link remounts the browser, which drops an earlier search, filter and tab.
  const [linkCount, countLink] = useReducer((count: number) => count + 1, 0);
  useTabLink(countLink);

  return (
    <Screen>
      <TabHeader title="Recipes" />
      <TabContent>
        <QueryView query={catalogQuery}>
          {(catalog) =>
            catalog ? (
              <RecipeBrowser
                key={`${baby.id}:${linkCount}`}
                catalog={catalog}
                babyName={baby.name}
              />
            ) : (
              <ScreenContent>
                <DownloadRetry title="The recipe book isn’t on this phone yet" />
              </ScreenContent>
            )
          }
        </QueryView>
      </TabContent>
    </Screen>
  );
}
