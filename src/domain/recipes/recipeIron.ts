import type { FoodSummary } from '@/domain/foods/catalog';
import { toBaseAmount } from '@/domain/measures/amounts';
import type { Recipe } from '@/lib/types';
import { BABY_PORTION_SERVINGS } from './recipeScaling';

/** Per baby portion, by base unit. One egg in a tray of muffins is below the count. */
const MIN_QUANTITIES: Record<string, number> = { g: 5, ml: 5, tsp: 1, '': 0.25 };

/**
 * Reports whether a baby's portion has a real amount of an iron-rich food. The preview of a locked
 * recipe has no amounts, so there only its main ingredients count.
 */
export function isRecipeIronRich(recipe: Recipe, foods: FoodSummary[]): boolean {
  const { ingredients, featuredFoodIds, baseServings, audience } = recipe;
  const portionCount = baseServings / BABY_PORTION_SERVINGS[audience];
  return foods.some(({ id, isIronRich, isSeasoning }) => {
    if (!isIronRich || isSeasoning) return false;
    if (!ingredients) return featuredFoodIds.includes(id);
    return ingredients
      .filter(({ foodId }) => foodId === id)
      .map(toBaseAmount)
      .some(({ qty, unit }) => qty / portionCount >= (MIN_QUANTITIES[unit] ?? 0));
  });
}
