import { roundUpToStep } from '@shared/fractions';
import { BABY_PORTION_SERVINGS } from '@/domain/recipes/recipeScaling';
import type { PlannedMeal, Recipe } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import type { CheckedMeal } from './mealProblems';
import { getPlanBaby, type PlanContext } from './planContext';
import { getBatchKey } from './plannedMeals';

/** Returns how many servings of `recipe` feed all of `checkedMeals` that are in the batch of `meal`. */
export function countBatchServings(
  context: PlanContext,
  checkedMeals: CheckedMeal[],
  meal: PlannedMeal,
  recipe: Recipe,
): number {
  const batchKey = getBatchKey(meal);
  const babyServings = BABY_PORTION_SERVINGS[recipe.audience];
  const servings = checkedMeals
    .filter((other) => other.meal.recipeId === recipe.id && getBatchKey(other.meal) === batchKey)
    .reduce((sum, portion) => sum + babyServings + countAdults(context, checkedMeals, portion), 0);
  return findPartialServings(recipe, servings) ?? roundUpToBatch(recipe, servings);
}

/** An evening's adults share one family recipe, however many babies have a dinner. */
function countAdults(
  context: PlanContext,
  checkedMeals: CheckedMeal[],
  portion: CheckedMeal,
): number {
  const getAdultCount = ({ meal }: CheckedMeal): number =>
    getPlanBaby(context, meal.babyId).preferences.adultCount;
  const dinners = checkedMeals.filter(
    ({ meal, recipe }) =>
      meal.date === portion.meal.date && meal.slot === 'dinner' && recipe?.audience === 'family',
  );
  const [sharedDinner] = sortByKeys(dinners, (dinner) => [-getAdultCount(dinner)]);
  return sharedDinner === portion ? getAdultCount(portion) : 0;
}

/** Returns the smallest part of a family recipe that has `minServings` and splits no egg. */
function findPartialServings(
  { audience, baseServings, ingredients }: Recipe,
  minServings: number,
): number | null {
  if (audience !== 'family') return null;
  const eggs = (ingredients ?? []).filter(({ foodId, unit }) => foodId === 'egg' && unit === '');
  for (let servings = roundUpToStep(minServings, 1); servings < baseServings; servings += 1) {
    if (eggs.every(({ qty }) => (qty * servings) % baseServings === 0)) return servings;
  }
  return null;
}

/** A recipe grows in halves only where no counted ingredient would be split. */
function roundUpToBatch({ baseServings, ingredients }: Recipe, minServings: number): number {
  const counts = (ingredients ?? []).filter(({ unit }) => unit === '').map(({ qty }) => qty);
  const isDivisible = [baseServings, ...counts].every((count) => count % 2 === 0);
  return Math.max(baseServings, roundUpToStep(minServings, baseServings / (isDivisible ? 2 : 1)));
}
