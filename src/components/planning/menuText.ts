import { formatFoodName } from '@/domain/foods/verdictText';
import { isWholeDish } from '@/domain/logging/mealItems';
import { listMealItems, type Meal } from '@/domain/logging/meals';
import { readFoodValues } from '@/domain/logging/recordedValues';
import { MEAL_SLOT_NAMES } from '@/domain/planning/planText';
import type { MealSlot } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { formatList } from '@/utils/formatText';
import { LIKING_LABELS } from '@/utils/labels';
import { capitalizeText } from '@/utils/text';

/** Returns the name for use inside a sentence. */
export function formatSlotName(slot: MealSlot): string {
  return MEAL_SLOT_NAMES[slot].toLowerCase();
}

export function formatLoggedTitle(meal: Meal): string {
  const names = listMealItems(meal).map((item) => {
    const food = meal.entries.find((entry) => entry.food.id === item.key)?.food;
    return food && !food.custom && !isWholeDish(item) ? formatFoodName(food) : item.name;
  });
  return capitalizeText(formatList(names));
}

/** Returns the liking if all foods of `meal` have the same. */
export function formatLoggedStatus({ entries }: Meal): string {
  const [liking, ...otherLikings] = removeDuplicates(
    entries.map(({ log }) => readFoodValues(log).liking),
  );
  return liking && otherLikings.length === 0 ? LIKING_LABELS[liking] : 'Logged';
}
