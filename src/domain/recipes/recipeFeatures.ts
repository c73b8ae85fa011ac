import { isRecipeIronRich } from './recipeIron';
import type { RecipeListing } from './recipeListing';

export type RecipeFeature = 'ironRich' | 'freezable' | 'noCooking';

export function hasFeature({ recipe, foods }: RecipeListing, feature: RecipeFeature): boolean {
  switch (feature) {
    case 'ironRich':
      return isRecipeIronRich(recipe, foods);
    case 'freezable':
      return recipe.isFreezable;
    case 'noCooking':
      return !recipe.needsCooking;
  }
}
