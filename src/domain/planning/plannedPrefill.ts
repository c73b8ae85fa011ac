import { setHours } from 'date-fns/setHours';
import type { MealPrefill } from '@/domain/logging/mealDraft';
import { toLogTime } from '@/domain/logging/mealTime';
import type { PlanSlot, PlannedMeal } from '@/lib/types';
import { parseIsoDate, type IsoDate } from '@/utils/dates';
import type { CheckedMeal } from './mealProblems';
import { removeSides } from './plannedMeals';
import { hasSameFoods } from './slotRecords';

const USUAL_HOURS: Record<PlanSlot, number> = {
  breakfast: 8,
  morning_snack: 10,
  lunch: 12,
  afternoon_snack: 15,
  dinner: 18,
};

/**
 * Returns what the Log sheet opens with. A sibling is selected too if their slot has exactly the
 * same foods, is not logged and has no problem.
 */
export function createPlannedPrefill(
  meal: PlannedMeal,
  checkedMeals: CheckedMeal[],
  today: IsoDate,
): MealPrefill {
  const { babyId, date, slot, recipeId, dishId, sideFoodIds } = meal;
  const siblingIds = checkedMeals
    .filter(({ loggedMeal, problem }) => !loggedMeal && !problem)
    .map((checkedMeal) => checkedMeal.meal)
    .filter((other) => other.babyId !== babyId && other.date === date && other.slot === slot)
    .filter((other) => hasSameFoods(meal, other))
    .map((other) => other.babyId);
  return {
    recipeId,
    foodIds: dishId === null ? removeSides(meal).foodIds : [dishId],
    sideFoodIds,
    siblingIds,
    amount: meal.allergenStep ? 'taste' : 'some',
    time: date < today ? toLogTime(setHours(parseIsoDate(date), USUAL_HOURS[slot])) : null,
  };
}
