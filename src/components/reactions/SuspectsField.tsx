import type { ReactNode } from 'react';
import { CheckboxChips } from '@/components/ui/forms/CheckboxChips';
import { FormField } from '@/components/ui/forms/FormField';
import { getFood, type Catalog } from '@/domain/foods/catalog';
import { getFoodOrigin, listMealFoodIds, type MealDraft } from '@/domain/logging/mealDraft';
import type { DraftForm } from '@/hooks/ui/useDraftForm';

const LABEL = 'Which foods could it be?';

interface SuspectsFieldProps {
  form: DraftForm<MealDraft>;
  catalog: Catalog;
}

export function SuspectsField({
  form: { draft, errors, update },
  catalog,
}: SuspectsFieldProps): ReactNode {
  const foodIds = listMealFoodIds(draft);
  const suspectIds = listOtherFoodIds(draft.ruledOutFoodIds);

  function listOtherFoodIds(excludedIds: string[]): string[] {
    return foodIds.filter((foodId) => !excludedIds.includes(foodId));
  }

  /** A dish that is listed beside its ingredients stands for the rest of it. */
  function formatSuspect(foodId: string): string {
    const { name } = getFood(catalog, foodId);
    const { dishId } =
      draft.siblingLogs.find((log) => log.foodId === foodId) ?? getFoodOrigin(draft, foodId);
    const hasIngredients = catalog.get(foodId)?.sourceFoodIds.some((id) => foodIds.includes(id));
    return dishId === foodId && hasIngredients ? `Anything else in ${name}` : name;
  }

  if (foodIds.length < 2 && suspectIds.length === foodIds.length) return null;
  return (
    <FormField
      label={LABEL}
      hint="If you’re not sure, keep them all. A food you untick stays in the meal, ruled out."
      error={errors.ruledOutFoodIds}
    >
      <CheckboxChips
        label={LABEL}
        options={foodIds.map((value) => ({ value, label: formatSuspect(value) }))}
        values={suspectIds}
        onChange={(selectedIds) => update({ ruledOutFoodIds: listOtherFoodIds(selectedIds) })}
      />
    </FormField>
  );
}
