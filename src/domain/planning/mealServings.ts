import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import { getStageServings } from '@/domain/foods/servings';
import { getFoodVerdict, isCaution, type Verdict } from '@/domain/foods/verdict';
import type { Food, PlannedMeal, Serving } from '@/lib/types';
import { getPlanBaby, getProfileOn, type PlanBaby, type PlanContext } from './planContext';
import { findRetryServing } from './retries';
import { fitsTexture, isPlannable } from './suitability';

export type FoodServing = {
  food: FoodSummary;
  verdict: Verdict;
  /** Null for a family's own food, and for one that the baby cannot have. */
  serving: Serving | null;
};

/** Returns how to serve each food of `meal` that is not part of its recipe or dish. */
export function listFoodServings(context: PlanContext, meal: PlannedMeal): FoodServing[] {
  const baby = getPlanBaby(context, meal.babyId);
  const profile = getProfileOn(baby.profile, meal.date);
  return (meal.cookingDate === null ? meal.foodIds : meal.sideFoodIds).map((foodId) => {
    const food = getFood(context.catalog, foodId);
    const verdict = getFoodVerdict(profile, food);
    const libraryFood = isCaution(verdict.level) ? undefined : context.foodsById.get(foodId);
    const serving = libraryFood ? findServing({ ...baby, profile }, libraryFood) : null;
    return { food, verdict, serving };
  });
}

function findServing(baby: PlanBaby, food: Food): Serving | null {
  const { profile } = baby;
  const servings = getStageServings(profile, food, profile.age.stage).servings.filter(
    ({ verdict }) => isPlannable(verdict),
  );
  return (
    findRetryServing(baby, food) ??
    servings.find(({ texture }) => fitsTexture(profile, texture)) ??
    servings[0] ??
    null
  );
}
