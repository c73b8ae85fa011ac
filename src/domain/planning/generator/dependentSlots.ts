import type { PlannedMeal } from '@/lib/types';
import { indexBy } from '@/utils/collections';
import { matchLoggedMeals } from '../loggedMeals';
import { findLeftoverProblem } from '../mealProblems';
import { exceedsNewFoodLimit } from '../newFoodLimit';
import type { PlanContext } from '../planContext';
import { formatSlotKey, sortBySlot } from '../plannedMeals';
import type { OpenSlot } from './fillSlots';

/**
 * Adds the generated meals that cannot stay once `slots` are emptied: a leftover of one of them, and
 * a meal that takes over a new food and so exceeds its day's limit.
 */
export function openDependentSlots(
  context: PlanContext,
  slots: OpenSlot[],
): { openSlots: OpenSlot[]; keptMeals: PlannedMeal[] } {
  const slotsByKey = indexBy(slots, formatSlotKey);
  const babyIds = new Set(slots.map(({ babyId }) => babyId));
  const loggedMeals = matchLoggedMeals(context);
  let keptMeals = [
    ...context.meals.filter((meal) => !slotsByKey.has(formatSlotKey(meal))),
    ...slots.flatMap(({ mainMeal }) => mainMeal ?? []),
  ];
  const generatedMeals = keptMeals
    .filter(
      ({ babyId, date, isChosen }) => babyIds.has(babyId) && date >= context.today && !isChosen,
    )
    .filter((meal) => !meal.deleted && !loggedMeals.has(formatSlotKey(meal)));

  for (const meal of sortBySlot(generatedMeals)) {
    const keptContext = { ...context, meals: keptMeals };
    if (!findLeftoverProblem(keptContext, meal) && !exceedsNewFoodLimit(keptContext, meal))
      continue;
    keptMeals = keptMeals.filter((other) => other !== meal);
    slotsByKey.set(formatSlotKey(meal), meal);
  }
  return { openSlots: [...slotsByKey.values()], keptMeals };
}
