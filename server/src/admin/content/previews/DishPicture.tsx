import type { JSX } from 'hono/jsx/jsx-runtime';
import { listFoodIds } from '../../../content/computedFields.js';
import { Picture } from '../../components/Picture.js';
import type { RecipeDraft } from './recipeText.js';

interface DishPictureProps {
  recipeId: string;
  recipe: RecipeDraft;
}

export function DishPicture({ recipeId, recipe }: DishPictureProps): JSX.Element {
  const { dishShape, color, stage, textures, featuredFoodIds } = recipe;
  const foodIds = listFoodIds(recipe);
  const context = { recipeId, stage: stage ?? 1, textures, foodIds, featuredFoodIds };
  return <Picture set="dishes" id={dishShape} color={color} context={context} />;
}
