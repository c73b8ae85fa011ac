import type { ReactElement } from 'react';
import { FoodTile } from '@/components/foods/FoodTile';
import { RecipeThumbnail } from '@/components/foods/RecipeThumbnail';
import { PictureTile } from '@/components/ui/display/PictureTile';
import type { FoodSummary } from '@/domain/foods/catalog';
import type { Recipe } from '@/lib/types';

interface MealTileProps {
  recipe: Recipe | null;
  /** The foods of `recipe` in this meal. */
  foods: FoodSummary[];
  leadFood: FoodSummary | null;
}

export function MealTile({ recipe, foods, leadFood }: MealTileProps): ReactElement {
  if (recipe) return <RecipeThumbnail recipe={recipe} foods={foods} />;
  if (leadFood) return <FoodTile food={leadFood} />;
  return <PictureTile pictureId="fork_and_knife_plate" tone="gray" />;
}
