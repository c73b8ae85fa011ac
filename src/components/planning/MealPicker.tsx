import { useMemo, useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { SearchField } from '@/components/ui/forms/SearchField';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { listAlternatives } from '@/domain/planning/alternatives';
import { listMealChoices } from '@/domain/planning/mealChoices';
import { setMeal, type SlotPosition } from '@/domain/planning/mealEdits';
import type { PlanContext } from '@/domain/planning/planContext';
import type { MealContent } from '@/domain/planning/plannedMeals';
import { MEAL_SLOT_NAMES } from '@/domain/planning/planText';
import { findSlotMeal, listSharingSiblings } from '@/domain/planning/slotRecords';
import { isPlannable } from '@/domain/planning/suitability';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';
import type { Baby } from '@/lib/types';
import { getEpochDay } from '@/utils/dates';
import { CurrentMealCard } from './CurrentMealCard';
import { MealChoiceList } from './MealChoiceList';
import { MealSearchResults } from './MealSearchResults';
import { SiblingSwitches } from './SiblingSwitches';

interface MealPickerProps {
  context: PlanContext;
  baby: Baby;
  position: SlotPosition;
}

/** Chooses the meal of one slot, from the alternatives or by search. */
export function MealPicker({ context, baby, position }: MealPickerProps): ReactElement {
  const { date, slot } = position;
  const { close } = useCurrentOverlay();
  const editor = usePlanEditor();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const key = useMemo(() => ({ babyId: baby.id, date, slot }), [baby.id, date, slot]);
  const alternatives = useMemo(
    () => listAlternatives(context, key, getEpochDay(key.date)),
    [context, key],
  );
  const meal = findSlotMeal(context, key);
  const siblings = listSharingSiblings(context, key);
  const siblingIds = siblings.map(({ id }) => id).filter((id) => selectedIds.includes(id));
  const target = { babyIds: [baby.id, ...siblingIds], date, slot };

  function selectContent(content: MealContent): void {
    const message = `${MEAL_SLOT_NAMES[slot]} ${meal ? 'swapped' : 'added'}`;
    void editor.run((stored, options) => setMeal(stored, target, content, options), message, close);
  }

  function renderAlternatives(): ReactElement {
    const choices = listMealChoices(context, target, alternatives).filter(({ verdict }) =>
      isPlannable(verdict),
    );
    return (
      <>
        <SiblingSwitches siblings={siblings} selectedIds={siblingIds} onChange={setSelectedIds} />
        {meal && <CurrentMealCard context={context} baby={baby} meal={meal} target={target} />}
        <MealChoiceList
          title="Ideas that fit the week"
          choices={choices}
          onSelect={selectContent}
        />
        {choices.length === 0 && (
          <Notice tone="blue" message="No other idea fits this meal. Search to choose your own." />
        )}
      </>
    );
  }

  return (
    <>
      <SearchField label="Search foods, dishes and recipes" value={query} onChangeText={setQuery} />
      {query.trim() === '' ? (
        renderAlternatives()
      ) : (
        <MealSearchResults
          includesRecipes
          context={context}
          babyId={baby.id}
          target={target}
          query={query}
          onSelect={selectContent}
        />
      )}
    </>
  );
}
