import type { PlannedMeal } from '@/lib/types';
import { listDates } from '@/utils/dates';
import { fillSlots, type PlanOptions } from './generator/fillSlots';
import { matchLoggedMeals } from './loggedMeals';
import { findMealProblem } from './mealProblems';
import { getPlanBaby, type PlanContext } from './planContext';
import { createPlannedMeal, formatSlotKey, getBatchKey, PLAN_DAY_COUNT } from './plannedMeals';
import { findPrecondition, getDaySchedule } from './schedule';

/**
 * Plans seven days from today for each of `babyIds` that has no precondition, and returns the
 * records to save. It keeps what a parent chose or emptied, what is logged, and the leftovers of a
 * logged meal. The same context and seed give the same plan.
 */
export function planWeek(
  context: PlanContext,
  babyIds: string[],
  options: PlanOptions,
): PlannedMeal[] {
  const readyIds = babyIds.filter((babyId) => !findPrecondition(getPlanBaby(context, babyId)));
  const dates = listDates(context.today, PLAN_DAY_COUNT);
  const slots = readyIds.flatMap((babyId) =>
    dates.flatMap((date) =>
      getDaySchedule(getPlanBaby(context, babyId), date).slots.map((slot) => ({
        babyId,
        date,
        slot,
      })),
    ),
  );
  const scheduledKeys = new Set(slots.map(formatSlotKey));
  const loggedKeys = new Set(matchLoggedMeals(context).keys());
  const keptMeals = [
    ...context.meals.filter((meal) => meal.isChosen || loggedKeys.has(formatSlotKey(meal))),
    ...listCookedLeftovers(context, loggedKeys).filter((meal) =>
      scheduledKeys.has(formatSlotKey(meal)),
    ),
  ];
  const keptKeys = new Set(keptMeals.map(formatSlotKey));

  const unscheduledMeals = context.meals
    .filter((meal) => readyIds.includes(meal.babyId) && dates.includes(meal.date) && !meal.deleted)
    .filter((meal) => !keptMeals.includes(meal) && !scheduledKeys.has(formatSlotKey(meal)));
  const meals = context.meals.filter((meal) => !unscheduledMeals.includes(meal));
  const openSlots = slots.filter((key) => !keptKeys.has(formatSlotKey(key)));
  return [
    ...fillSlots({ ...context, meals }, openSlots, options),
    ...unscheduledMeals.map((key) => createPlannedMeal(key, null, { ...options, isChosen: false })),
  ];
}

/** Returns the portions that already wait in the refrigerator or freezer, and can still be served. */
function listCookedLeftovers(context: PlanContext, loggedKeys: Set<string>): PlannedMeal[] {
  const cookedBatchKeys = new Set(
    context.meals.filter((meal) => loggedKeys.has(formatSlotKey(meal))).map(getBatchKey),
  );
  return context.meals
    .filter((meal) => meal.storage !== 'none' && meal.date >= context.today && !meal.deleted)
    .filter((meal) => cookedBatchKeys.has(getBatchKey(meal)) && !findMealProblem(context, meal));
}
