import type { ReactElement } from 'react';
import { RecipeIllustration } from '@/components/illustrations/RecipeIllustration';
import type { RecipeListing } from '@/domain/recipes/recipeListing';

interface RecipePictureProps {
  listing: RecipeListing;
  width: number;
}

export function RecipePicture({ listing, width }: RecipePictureProps): ReactElement {
  const { recipe, featuredFoods } = listing;
  return (
    <RecipeIllustration
      dishShape={recipe.dishShape}
      color={recipe.color}
      foods={featuredFoods}
      width={width}
    />
  );
}
