import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { formatCount } from '@/utils/formatText';

interface NoRecipesProps {
  /** The number of recipes that match the search but not the filter. */
  hiddenCount: number;
  onOpenFilters: () => void;
}

export function NoRecipes({ hiddenCount, onOpenFilters }: NoRecipesProps): ReactElement {
  if (hiddenCount === 0) {
    return (
      <EmptyState
        pictureId="magnifying_glass"
        title="No recipes found"
        message="Try a single ingredient, like “pear” or “lentils”."
      />
    );
  }
  return (
    <EmptyState
      pictureId="cooking"
      title="Nothing fits these filters"
      message={`Your filters are hiding ${formatCount(hiddenCount, 'recipe')}.`}
    >
      <Button variant="tinted" label="Change filters" onPress={onOpenFilters} />
    </EmptyState>
  );
}
