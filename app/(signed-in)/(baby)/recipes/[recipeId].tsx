import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DetailScreen } from '@/components/content/DetailScreen';
import { MissingContent } from '@/components/content/MissingContent';
import { RecipeDetailView } from '@/components/recipes/RecipeDetailView';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useRecipeDetail } from '@/hooks/recipes/useRecipes';

export default function RecipeDetailScreen(): ReactElement {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const baby = useActiveBaby();
  const detailQuery = useRecipeDetail(baby.id, recipeId);

  return (
    <DetailScreen query={detailQuery} missingState={<MissingContent noun="recipe" />}>
      {(detail) => <RecipeDetailView key={recipeId} detail={detail} baby={baby} />}
    </DetailScreen>
  );
}
