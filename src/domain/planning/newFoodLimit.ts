import { getFood } from '@/domain/foods/catalog';
import type { PlannedMeal } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { toIsoDate } from '@/utils/dates';
import { isNewFood } from './allergenSteps';
import { groupEatenFoods, listFirstEatenFoods } from './loggedMeals';
import { getPlanBaby, listBabyMeals, type PlanContext } from './planContext';
import { getDaySchedule } from './schedule';

/**
 * Returns those of `foodIds` that the baby has never eaten, and that no meal from today until the day
 * before `date` has. Seasonings do not count.
 */
export function listNewFoodIds(
  context: PlanContext,
  { babyId, date, foodIds }: Pick<PlannedMeal, 'babyId' | 'date' | 'foodIds'>,
): string[] {
  const { profile } = getPlanBaby(context, babyId);
  const isPlannedEarlier = (id: string): boolean =>
    listBabyMeals(context, babyId).some(
      (meal) => meal.date >= context.today && meal.date < date && meal.foodIds.includes(id),
    );
  return removeDuplicates(foodIds).filter((id) => {
    const food = getFood(context.catalog, id);
    return !food.isSeasoning && isNewFood(profile, food) && !isPlannedEarlier(id);
  });
}

/**
 * Reports whether `meal` should be replaced for its new food on a day with too many. A parent
 * may choose more, so a chosen food is exempt unless its first taste was skipped after the choice.
 */
export function exceedsNewFoodLimit(context: PlanContext, meal: PlannedMeal): boolean {
  const newIds = listNewFoodIds(context, meal);
  if (newIds.length === 0) return false;

  const { babyId, date } = meal;
  const dayMeals = listBabyMeals(context, babyId).filter((other) => other.date === date);
  const isChosenAsNew = (id: string): boolean =>
    dayMeals.some(
      (other) =>
        other.isChosen && other.foodIds.includes(id) && !isSkippedSinceEdit(context, other, id),
    );
  return !newIds.every(isChosenAsNew) && hasTooManyNewFoods(context, meal);
}

/** Counts the new foods that are planned or in the diary on `date`. */
export function hasTooManyNewFoods(
  context: PlanContext,
  { babyId, date }: Pick<PlannedMeal, 'babyId' | 'date'>,
): boolean {
  const baby = getPlanBaby(context, babyId);
  const foodIds = listBabyMeals(context, babyId).flatMap((meal) =>
    meal.date === date ? meal.foodIds : [],
  );
  const eatenFoods = date === context.today ? groupEatenFoods(baby).get(date) : undefined;
  const dayIds = new Set([
    ...listNewFoodIds(context, { babyId, date, foodIds }),
    ...listFirstEatenFoods(baby.profile, eatenFoods ?? []).map(({ id }) => id),
  ]);
  return dayIds.size > getDaySchedule(baby, date).newFoodLimit;
}

function isSkippedSinceEdit(context: PlanContext, meal: PlannedMeal, foodId: string): boolean {
  const editDate = toIsoDate(new Date(meal.updatedAt));
  return listBabyMeals(context, meal.babyId).some(
    ({ date, foodIds }) => date >= editDate && date < context.today && foodIds.includes(foodId),
  );
}
