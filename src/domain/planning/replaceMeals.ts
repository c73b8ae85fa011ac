import type { PlannedMeal } from '@/lib/types';
import { refillSlots, type OpenSlot, type PlanOptions } from './generator/fillSlots';
import { checkPlan, findMealProblem } from './mealProblems';
import type { PlanContext } from './planContext';
import { removeSides } from './plannedMeals';

/**
 * Replaces the meals of `babyIds` that have a problem, chosen ones too, and returns the records to
 * save. A meal whose only problem is a side keeps the rest.
 */
export function replaceMeals(
  context: PlanContext,
  babyIds: string[],
  options: PlanOptions,
): PlannedMeal[] {
  const openSlots = checkPlan(context)
    .filter(({ meal, problem }) => problem !== null && babyIds.includes(meal.babyId))
    .map(({ meal }): OpenSlot => {
      const { babyId, date, slot } = meal;
      const mainMeal = removeSides(meal);
      return { babyId, date, slot, ...(!findMealProblem(context, mainMeal) && { mainMeal }) };
    });
  return refillSlots(context, openSlots, options);
}
