import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RecipeRow } from '@/components/recipes/RecipeRow';
import { formatFoodRecipesTitle } from '@/components/recipes/recipeLabels';
import { Button } from '@/components/ui/buttons/Button';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import type { FoodDetail } from '@/services/foodService';

const PREVIEW_RECIPE_COUNT = 2;

interface FoodRecipesProps {
  detail: FoodDetail;
}

export function FoodRecipes({ detail: { food, recipes } }: FoodRecipesProps): ReactNode {
  function openAllRecipes(): void {
    router.navigate({ pathname: '/foods/[foodId]/recipes', params: { foodId: food.id } });
  }

  if (recipes.length === 0) return null;
  return (
    <Section
      title={formatFoodRecipesTitle(food)}
      action={
        recipes.length > PREVIEW_RECIPE_COUNT && (
          <Button variant="link" label="See all" onPress={openAllRecipes} />
        )
      }
    >
      <RowGroup>
        {recipes.slice(0, PREVIEW_RECIPE_COUNT).map((listing) => (
          <RecipeRow key={listing.recipe.id} listing={listing} />
        ))}
      </RowGroup>
    </Section>
  );
}
