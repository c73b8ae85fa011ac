import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import type { RecipeDetail } from '@/domain/recipes/recipeDetail';
import { formatSubstitutions, formatVariantLabel } from '@/domain/recipes/variantText';
import { showRecipeVariant } from '@/lib/recipeNavigation';
import { formatList } from '@/utils/formatText';

interface VariantNoticesProps {
  detail: RecipeDetail;
}

export function VariantNotices({ detail }: VariantNoticesProps): ReactElement {
  const { recipe, suggestedVariant } = detail;
  const label = formatVariantLabel(detail);

  return (
    <>
      {label !== null && (
        <Notice
          tone="blue"
          icon="swap-horizontal"
          title={label}
          message={`This version uses ${formatSubstitutions(recipe.appliedSubstitutions)}.`}
        >
          <Button
            variant="link"
            label="See the original"
            onPress={() => showRecipeVariant([])}
            className="-mb-2 self-start"
          />
        </Notice>
      )}
      {suggestedVariant && (
        <Notice
          tone="blue"
          icon="swap-horizontal"
          title={`A version for ${formatList(suggestedVariant.babies.map(({ name }) => name))}`}
          message={`Make it with ${formatSubstitutions(suggestedVariant.substitutions)}.`}
        >
          <Button
            variant="link"
            label="See that version"
            onPress={() => showRecipeVariant(suggestedVariant.substitutions)}
            className="-mb-2 self-start"
          />
        </Notice>
      )}
    </>
  );
}
