import type { ReactElement } from 'react';
import type { MealItem } from '@/domain/logging/mealItems';
import { listRecipeFoods, type Meal } from '@/domain/logging/meals';
import { FoodTile } from './FoodTile';
import { RecipeThumbnail } from './RecipeThumbnail';

interface MealItemTileProps {
  meal: Meal;
  item: MealItem;
}

export function MealItemTile({ meal, item }: MealItemTileProps): ReactElement {
  const recipe = meal.entries.find((entry) => entry.recipe?.id === item.origin.recipeId)?.recipe;
  if (!recipe) return <FoodTile food={item.picture} size="small" />;
  return <RecipeThumbnail recipe={recipe} foods={listRecipeFoods(meal, recipe.id)} size="small" />;
}
