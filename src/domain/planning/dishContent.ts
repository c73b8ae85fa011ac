import type { Catalog } from '@/domain/foods/catalog';
import { createFoodItem } from '@/domain/logging/mealItems';
import { replaceFoodIds } from '@/domain/recipes/recipeVariants';
import type { PlannedSubstitution, Recipe } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';
import { createFoodsContent, type MealContent } from './plannedMeals';

/** `recipe` is the recipe as written. */
export function createRecipeContent(
  recipe: Recipe,
  substitutions: PlannedSubstitution[],
  cookingDate: IsoDate,
): MealContent {
  return {
    ...createFoodsContent(replaceFoodIds(recipe.foodIds, substitutions)),
    recipeId: recipe.id,
    substitutions: substitutions.map(({ replacedFoodId, foodId }) => ({ replacedFoodId, foodId })),
    cookingDate,
  };
}

/** The foods are those that logging the family's dish would log. */
export function createDishContent(
  catalog: Catalog,
  dishId: string,
  cookingDate: IsoDate,
): MealContent {
  return { ...createFoodsContent(createFoodItem(catalog, dishId).foodIds), dishId, cookingDate };
}
