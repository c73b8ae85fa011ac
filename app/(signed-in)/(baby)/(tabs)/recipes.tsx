import type { ReactElement } from 'react';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { TabHeader } from '@/components/navigation/TabHeader';
import { RecipeBrowser } from '@/components/recipes/RecipeBrowser';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenContent } from '@/components/ui/ScreenContent';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useRecipeLibrary } from '@/hooks/useRecipes';

export default function RecipesScreen(): ReactElement {
  const baby = useActiveBaby();
  const libraryQuery = useRecipeLibrary(baby.id);

  return (
    <Screen>
      <TabHeader title="Recipes" />
      <QueryView query={libraryQuery}>
        {(library) =>
          library ? (
            <RecipeBrowser key={baby.id} library={library} babyName={baby.name} />
          ) : (
            <ScreenContent>
              <DownloadRetry title="The recipe book isn’t on this phone yet" />
            </ScreenContent>
          )
        }
      </QueryView>
    </Screen>
  );
}
