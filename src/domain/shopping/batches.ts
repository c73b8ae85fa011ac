import type { CheckedMeal } from '@/domain/planning/mealProblems';
import { getPlanBaby, type PlanContext } from '@/domain/planning/planContext';
import { BABY_PORTION_SERVINGS } from '@/domain/recipes/recipeScaling';
import { roundUpToStep } from '@shared/fractions';
import type { Recipe } from '@/lib/types';
import { groupBy, sortByKeys } from '@/utils/collections';

/** Assigns each evening's adults to one family recipe, however many babies have a dinner. */
export function assignAdults(context: PlanContext, meals: CheckedMeal[]): Map<CheckedMeal, number> {
  const dinners = meals
    .filter(({ meal, recipe }) => meal.slot === 'dinner' && recipe?.audience === 'family')
    .map(
      (dinner) =>
        [dinner, getPlanBaby(context, dinner.meal.babyId).preferences.adultCount] as const,
    );
  const largestFirst = sortByKeys(dinners, ([, adultCount]) => [-adultCount]);
  const evenings = groupBy(largestFirst, ([{ meal }]) => meal.date);
  return new Map([...evenings.values()].map(([dinner]) => dinner));
}

/**
 * Returns how many times `recipe` is made: at least once, and in half steps only where no counted
 * ingredient, such as an egg, would be split.
 */
export function getBatchFactor(
  recipe: Recipe,
  babyMealCount: number,
  adultMealCount: number,
): number {
  const { audience, baseServings, ingredients } = recipe;
  const servings = babyMealCount * BABY_PORTION_SERVINGS[audience] + adultMealCount;
  const counts = (ingredients ?? []).filter(({ unit }) => unit === '').map(({ qty }) => qty);
  const isDivisible = [baseServings, ...counts].every((count) => count % 2 === 0);
  return Math.max(1, roundUpToStep(servings / baseServings, isDivisible ? 1 / 2 : 1));
}
