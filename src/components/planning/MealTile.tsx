import type { ReactElement } from 'react';
import { FoodTile } from '@/components/foods/FoodTile';
import { DishIllustration } from '@/components/illustrations/DishIllustration';
import { getRecipeTone } from '@/components/recipes/recipeTone';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { Tile } from '@/components/ui/display/Tile';
import type { FoodSummary } from '@/domain/foods/catalog';
import type { Recipe } from '@/lib/types';

const DISH_WIDTH = 50;

interface MealTileProps {
  recipe: Recipe | null;
  leadFood: FoodSummary | null;
}

export function MealTile({ recipe, leadFood }: MealTileProps): ReactElement {
  if (recipe) {
    return (
      <Tile tone={getRecipeTone(recipe.id)}>
        <DishIllustration shape={recipe.dishShape} color={recipe.color} width={DISH_WIDTH} />
      </Tile>
    );
  }
  if (leadFood) return <FoodTile food={leadFood} />;
  return <PictureTile pictureId="fork_and_knife_plate" tone="gray" />;
}
