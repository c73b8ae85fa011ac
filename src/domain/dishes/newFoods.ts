import type { CustomFood } from '@/lib/types';
import { combineWithStoredFood } from '@/domain/foods/customFood';
import { listIngredientFoodIds } from '@/domain/foods/dishIngredients';
import type { MealDraft } from '@/domain/logging/mealDraft';

/** Returns the foods created in a form that `foodIds` or one of its dishes still has. */
export function listNewFoodsToStore(
  { newFoods, foodIds }: Pick<MealDraft, 'newFoods' | 'foodIds'>,
  storedFoods: CustomFood[],
  now: Date,
): CustomFood[] {
  const ingredients = newFoods
    .filter(({ id }) => foodIds.includes(id))
    .flatMap((food) => food.ingredients);
  const usedIds = [...foodIds, ...listIngredientFoodIds(ingredients, ['main'])];
  return newFoods
    .filter(({ id }) => usedIds.includes(id))
    .map((food) => combineWithStoredFood(food, storedFoods, now));
}
