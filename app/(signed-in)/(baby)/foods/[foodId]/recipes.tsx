import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RecipeGrid } from '@/components/recipes/RecipeGrid';
import { formatFoodRecipesTitle } from '@/components/recipes/recipeLabels';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useFoodDetail } from '@/hooks/foodDetail/useFoodDetail';

export default function FoodRecipesScreen(): ReactElement {
  const { foodId } = useLocalSearchParams<{ foodId: string }>();
  const baby = useActiveBaby();
  const detailQuery = useFoodDetail(baby.id, foodId);
  const food = detailQuery.data?.food;

  const emptyState = (
    <EmptyState
      pictureId="pot_of_food"
      title="No recipes for now"
      message={`None of our recipes with this food suits ${baby.name} at the moment. The Recipes tab has other ideas.`}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={food && formatFoodRecipesTitle(food)} />
      <QueryView query={detailQuery}>
        {(detail) => <RecipeGrid listings={detail?.recipes ?? []} emptyState={emptyState} />}
      </QueryView>
    </Screen>
  );
}
