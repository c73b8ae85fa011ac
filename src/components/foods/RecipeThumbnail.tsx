import type { ReactElement } from 'react';
import { DishIllustration } from '@/components/illustrations/DishIllustration';
import { Tile } from '@/components/ui/display/Tile';
import type { FoodSummary } from '@/domain/foods/catalog';
import { inferSubstitutions, replaceFoodIds } from '@/domain/recipes/recipeVariants';
import type { Recipe } from '@/lib/types';
import { getRecipeTone } from './recipeTone';

const DISH_WIDTHS = { small: 37, medium: 48 };

interface RecipeThumbnailProps {
  recipe: Recipe;
  /** Those of the recipe as written, or of a variant. */
  foods: FoodSummary[];
  size?: keyof typeof DISH_WIDTHS;
}

export function RecipeThumbnail({
  recipe,
  foods,
  size = 'medium',
}: RecipeThumbnailProps): ReactElement {
  const substitutions = inferSubstitutions(
    recipe,
    foods.map(({ id }) => id),
  );
  const featuredFoodIds = replaceFoodIds(recipe.featuredFoodIds, substitutions);

  return (
    <Tile tone={getRecipeTone(recipe.id)} size={size}>
      <DishIllustration
        recipe={{ ...recipe, featuredFoodIds }}
        foods={foods}
        width={DISH_WIDTHS[size]}
      />
    </Tile>
  );
}
