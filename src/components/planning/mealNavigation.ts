import type { MenuMeal } from '@/domain/planning/weekView';
import { openFoodDetail } from '@/lib/navigation';
import { openRecipe } from '@/lib/recipeNavigation';

/** Opens the meal's recipe as it was planned, or the family's dish. */
export function openMainDish({ meal, servings }: MenuMeal): void {
  const { babyId, recipeId, dishId, substitutions } = meal;
  if (recipeId !== null) openRecipe(recipeId, { substitutions, babyId, servings });
  else if (dishId !== null) openFoodDetail(dishId);
}
