import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { createRecipeContent } from '@/domain/planning/dishContent';
import { findRefusal, setMeal, type SlotPosition } from '@/domain/planning/mealEdits';
import type { MealContent } from '@/domain/planning/plannedMeals';
import { listSiblings, listSlotKeys } from '@/domain/planning/slotRecords';
import type { RecipeVariant } from '@/domain/recipes/recipeVariants';
import { usePlanEditor } from '@/hooks/planning/usePlanEditor';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import type { Baby } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';
import { formatSlotName } from './menuText';
import { PlanSheet } from './PlanSheet';
import { SiblingSwitches } from './SiblingSwitches';
import { SlotPicker } from './SlotPicker';

interface AddToPlanSheetProps {
  baby: Baby;
  recipe: RecipeVariant;
}

export function AddToPlanSheet({ baby, recipe }: AddToPlanSheetProps): ReactElement {
  const { babies } = useBabies();
  const { formatDate } = useDateFormatter();
  const { close } = useCurrentOverlay();
  const editor = usePlanEditor();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const babyIds = [baby.id, ...selectedIds.filter((id) => babies.some((other) => other.id === id))];

  function createContent(date: IsoDate): MealContent {
    // The foods of a variant are substituted already.
    return {
      ...createRecipeContent(recipe, recipe.appliedSubstitutions, date),
      foodIds: recipe.foodIds,
    };
  }

  function selectSlot({ date, slot }: SlotPosition): Promise<void> {
    return editor.run(
      (stored, options) => setMeal(stored, { babyIds, date, slot }, createContent(date), options),
      `Added to ${formatDate(date, 'weekday')}’s ${formatSlotName(slot)}`,
      close,
    );
  }

  return (
    <PlanSheet baby={baby} title={`Add to ${baby.name}’s week`}>
      {({ context }) => (
        <>
          <AppText color="muted">{recipe.title}</AppText>
          <SiblingSwitches
            siblings={listSiblings(context, baby.id)}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
          />
          <SlotPicker
            context={context}
            babyIds={babyIds}
            initialDate={context.today}
            effectText="Replaces"
            findRefusal={({ date, slot }) =>
              listSlotKeys({ babyIds, date, slot })
                .map((key) => findRefusal(context, key, createContent(date)))
                .find(Boolean)
            }
            onSelect={selectSlot}
          />
        </>
      )}
    </PlanSheet>
  );
}
