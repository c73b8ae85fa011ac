import { getFood } from '@/domain/foods/catalog';
import type { PlannedMeal } from '@/lib/types';
import { indexBy, removeDuplicates } from '@/utils/collections';
import { isNewFood } from '../allergenSteps';
import { matchLoggedMeals } from '../loggedMeals';
import { findLeftoverProblem } from '../mealProblems';
import { getPlanBaby, listBabyMeals, type PlanContext } from '../planContext';
import { formatSlotKey, sortBySlot } from '../plannedMeals';
import { getDaySchedule } from '../schedule';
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

function exceedsNewFoodLimit(
  context: PlanContext,
  { babyId, date, foodIds }: PlannedMeal,
): boolean {
  const baby = getPlanBaby(context, babyId);
  const meals = listBabyMeals(context, babyId).filter((meal) => meal.date >= context.today);
  const newIds = removeDuplicates(meals.flatMap((meal) => (meal.date === date ? meal.foodIds : [])))
    .map((foodId) => getFood(context.catalog, foodId))
    .filter((food) => !food.isSeasoning && isNewFood(baby.profile, food))
    .map(({ id }) => id)
    .filter((id) => !meals.some((meal) => meal.date < date && meal.foodIds.includes(id)));
  return (
    newIds.some((id) => foodIds.includes(id)) &&
    newIds.length > getDaySchedule(baby, date).newFoodLimit
  );
}
