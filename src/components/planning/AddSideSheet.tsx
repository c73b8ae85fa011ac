import { useState, type ReactElement } from 'react';
import { SearchField } from '@/components/ui/forms/SearchField';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { listSideChoices } from '@/domain/planning/mealChoices';
import { addMealSide } from '@/domain/planning/mealEdits';
import type { MealContent } from '@/domain/planning/plannedMeals';
import type { SlotTarget } from '@/domain/planning/slotRecords';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';
import type { Baby } from '@/lib/types';
import { MealChoiceList } from './MealChoiceList';
import { MealSearchResults } from './MealSearchResults';
import { PlanSheet } from './PlanSheet';

interface AddSideSheetProps {
  baby: Baby;
  target: SlotTarget;
}

export function AddSideSheet({ baby, target }: AddSideSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const editor = usePlanEditor();
  const [query, setQuery] = useState('');

  /** A dish's own id is the first of its foods. */
  function selectSide({ foodIds: [foodId] }: MealContent): void {
    if (foodId === undefined) return;
    void editor.run(
      (stored, options) => addMealSide(stored, target, foodId, options),
      'Side added',
      close,
    );
  }

  return (
    <PlanSheet baby={baby} title="Add a side">
      {({ context }) => (
        <>
          <SearchField label="Search for a side" value={query} onChangeText={setQuery} />
          {query.trim() === '' ? (
            <MealChoiceList
              title={`${baby.name} likes`}
              choices={listSideChoices(context, baby.id, target)}
              onSelect={selectSide}
            />
          ) : (
            <MealSearchResults
              includesRecipes={false}
              context={context}
              babyId={baby.id}
              target={target}
              query={query}
              onSelect={selectSide}
            />
          )}
        </>
      )}
    </PlanSheet>
  );
}
