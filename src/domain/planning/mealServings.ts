import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import { getStageServings } from '@/domain/foods/servings';
import { getFoodVerdict, isCaution, type Verdict } from '@/domain/foods/verdict';
import type { Food, PlannedMeal, Serving } from '@/lib/types';
import {
  getPlanBaby,
  getProfileOn,
  listBabyMeals,
  type PlanBaby,
  type PlanContext,
} from './planContext';
import { listSingleFoodIds } from './plannedMeals';
import { findRetryServing } from './retries';
import { fitsTexture, isPlannable } from './suitability';

export type FoodServing = {
  food: FoodSummary;
  verdict: Verdict;
  /** Null for a family's own food, and for one that the baby cannot have. */
  serving: Serving | null;
  chokingNote: string | null;
};

/** Returns how to serve each food of `meal` that is not part of its recipe or dish. */
export function listFoodServings(context: PlanContext, meal: PlannedMeal): FoodServing[] {
  const baby = getPlanBaby(context, meal.babyId);
  const profile = getProfileOn(baby.profile, meal.date);
  const isStepDay = listBabyMeals(context, meal.babyId).some(
    ({ date, allergenStep }) => date === meal.date && allergenStep,
  );
  return listSingleFoodIds(meal).map((foodId) => {
    const food = getFood(context.catalog, foodId);
    const verdict = getFoodVerdict(profile, food);
    const libraryFood = isCaution(verdict.level) ? undefined : context.foodsById.get(foodId);
    const serving = libraryFood ? findServing({ ...baby, profile }, libraryFood, isStepDay) : null;
    return { food, verdict, serving, chokingNote: libraryFood?.chokingNote ?? null };
  });
}

/** On the day of an allergen step, a serving must name no new food. */
function findServing(baby: PlanBaby, food: Food, isStepDay: boolean): Serving | null {
  const { profile } = baby;
  const retryServing = findRetryServing(baby, food);
  const servings = getStageServings(profile, food, profile.age.stage).servings.filter(
    ({ verdict }) => isPlannable(verdict) && (!isStepDay || verdict.reasons.length === 0),
  );
  return (
    servings.find(({ text }) => text === retryServing?.text) ??
    servings.find(({ texture }) => fitsTexture(profile, texture)) ??
    servings[0] ??
    null
  );
}
