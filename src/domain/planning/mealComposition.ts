import { getFood } from '@/domain/foods/catalog';
import { isRecipeIronRich } from '@/domain/recipes/recipeIron';
import { getComposition, type Composition } from './composition';
import { findMealRecipe } from './mealProblems';
import type { PlanContext } from './planContext';
import type { MealContent } from './plannedMeals';

/** A recipe's iron counts only if a portion has a real amount of it. */
export function getMealComposition(context: PlanContext, content: MealContent): Composition {
  const composition = getComposition(content.foodIds.map((id) => getFood(context.catalog, id)));
  const recipe = composition.isIronRich ? findMealRecipe(context, content) : null;
  if (!recipe || isRecipeIronRich(recipe, composition.foods)) return composition;
  const sides = composition.foods.filter(({ id }) => content.sideFoodIds.includes(id));
  return { ...composition, isIronRich: getComposition(sides).isIronRich };
}
