import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Columns } from '@/components/ui/layout/Columns';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import type { RecipeFilter } from '@/domain/recipes/recipeFilter';
import { formatCount } from '@/utils/formatText';
import { RecipeFilterFields } from './RecipeFilterFields';

interface RecipeFilterSheetProps {
  initialFilter: RecipeFilter;
  /** What Reset restores, so that resetting never brings back an allergen. */
  defaultFilter: RecipeFilter;
  countMatches: (filter: RecipeFilter) => number;
  onApply: (filter: RecipeFilter) => void;
}

export function RecipeFilterSheet({
  initialFilter,
  defaultFilter,
  countMatches,
  onApply,
}: RecipeFilterSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const [filter, setFilter] = useState(initialFilter);

  function applyFilter(): void {
    onApply(filter);
    close();
  }

  return (
    <Sheet
      title="Filters"
      isFullHeight
      headerAction={
        <AppText variant="control" color="muted" aria-live="polite">
          {formatCount(countMatches(filter), 'recipe')}
        </AppText>
      }
      footer={
        <Columns>
          <Button variant="outline" label="Reset" onPress={() => setFilter(defaultFilter)} />
          <Button label="Apply" onPress={applyFilter} />
        </Columns>
      }
    >
      <RecipeFilterFields
        filter={filter}
        excludableFoods={defaultFilter.excludedFoods}
        onChange={(changes) => setFilter({ ...filter, ...changes })}
      />
    </Sheet>
  );
}
