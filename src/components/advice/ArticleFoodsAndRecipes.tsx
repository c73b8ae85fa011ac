import type { ReactElement } from 'react';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useLinkedItems } from '@/hooks/advice/useArticles';
import { LinkedItemSection } from './LinkedItemSection';

interface ArticleFoodsAndRecipesProps {
  articleId: string;
}

/** Has its own query, so that the text, which may be first aid, never waits for the baby's history. */
export function ArticleFoodsAndRecipes({ articleId }: ArticleFoodsAndRecipesProps): ReactElement {
  const baby = useActiveBaby();
  const query = useLinkedItems(baby.id, articleId);

  return (
    <QueryView query={query}>
      {(groups) =>
        groups && (
          <>
            <LinkedItemSection title={`Not for ${baby.name} right now`} {...groups.unsuitable} />
            <LinkedItemSection
              title="Foods in this article"
              foods={groups.suitable.foods}
              startsCollapsed
            />
            <LinkedItemSection title="Recipes in this article" recipes={groups.suitable.recipes} />
          </>
        )
      }
    </QueryView>
  );
}
