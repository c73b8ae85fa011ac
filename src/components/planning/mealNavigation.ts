import { openFoodDetail } from '@/lib/navigation';
import { openRecipe } from '@/lib/recipeNavigation';
import type { PlannedMeal } from '@/lib/types';

/** Opens the meal's recipe as it was planned, or the family's dish. */
export function openMainDish({ babyId, recipeId, dishId, substitutions }: PlannedMeal): void {
  if (recipeId !== null) openRecipe(recipeId, { substitutions, babyId });
  else if (dishId !== null) openFoodDetail(dishId);
}
