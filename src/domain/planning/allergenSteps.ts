import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import { hasOnlyCatalogIngredients } from '@/domain/foods/dishIngredients';
import { isFoodEaten } from '@/domain/foods/feedingHistory';
import {
  findAllergenInProgress,
  getAllergenStatus,
  type FeedingProfile,
} from '@/domain/foods/feedingProfile';
import { getFoodVerdict, isRecommendable } from '@/domain/foods/verdict';
import type { AllergenId, PlannedAllergenStep, PlannedMeal } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';
import { groupEatenFoods, listFirstEatenFoods } from './loggedMeals';
import { getPlanBaby, listBabyMeals, type PlanBaby, type PlanContext } from './planContext';

/**
 * `step_ended`: the allergen is no longer being introduced. `step_ahead`: an earlier step was not
 * eaten, so the amount is too large. `step_conflict`: something else is new on the day.
 */
export type StepProblem = 'step_ended' | 'step_ahead' | 'step_conflict';

/** A dish of catalog foods is as familiar as its ingredients. */
export function isNewFood(profile: FeedingProfile, food: FoodSummary): boolean {
  return !isFoodEaten(profile, food.id) && !hasOnlyCatalogIngredients(food);
}

/**
 * Reports whether `food` introduces the allergen and no other: the allergen is in progress, or none
 * is and `food` is a new species of an introduced one.
 */
export function isStepFood(
  profile: FeedingProfile,
  allergenId: AllergenId,
  food: FoodSummary,
): boolean {
  const expectedState = findAllergenInProgress(profile) ? 'in_progress' : 'introduced';
  if (getAllergenStatus(profile, allergenId).state !== expectedState) return false;
  const verdict = getFoodVerdict(profile, food);
  const tastes = verdict.reasons.filter((reason) => reason.type === 'first_allergen');
  return isRecommendable(verdict) && tastes.length === 1 && tastes[0]?.allergenId === allergenId;
}

/**
 * Returns 1 plus the days before `date` on which the allergen was eaten, or on which `food` is still
 * to be offered as a step. Each new species starts at 1.
 */
export function getStepDayNumber(
  { profile, exposureDates }: PlanBaby,
  food: FoodSummary,
  stepDates: IsoDate[],
  date: IsoDate,
): number {
  const eatenDates = food.isSpecies && !profile.eatenSpeciesIds.has(food.id) ? [] : exposureDates;
  const lastOfferedDate = profile.logAggregates.get(food.id)?.latestLog.date;
  const upcomingDates = stepDates.filter(
    (other) => other >= profile.today && other !== lastOfferedDate,
  );
  return new Set([...eatenDates, ...upcomingDates].filter((other) => other < date)).size + 1;
}

/** `profile` has the baby's age on the meal's date. */
export function findStepProblem(
  context: PlanContext,
  profile: FeedingProfile,
  { babyId, date }: PlannedMeal,
  { allergenId, foodId, dayNumber }: PlannedAllergenStep,
): StepProblem | null {
  const food = getFood(context.catalog, foodId);
  if (!isStepFood(profile, allergenId, food)) return 'step_ended';

  const baby = getPlanBaby(context, babyId);
  const meals = listBabyMeals(context, babyId);
  const stepDates = meals.flatMap((meal) =>
    meal.allergenStep?.foodId === foodId ? meal.date : [],
  );
  if (dayNumber > getStepDayNumber(baby, food, stepDates, date)) {
    return 'step_ahead';
  }
  const hasOtherNewFood = meals
    .flatMap((meal) => (meal.date === date ? meal.foodIds : []))
    .some((id) => id !== foodId && isNewFood(profile, getFood(context.catalog, id)));
  const firstEatenFoods = listFirstEatenFoods(profile, groupEatenFoods(baby).get(date) ?? []);
  return hasOtherNewFood || firstEatenFoods.length > 0 ? 'step_conflict' : null;
}
