import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ContentScreen } from '@/components/content/ContentScreen';
import { RecipeDetailView } from '@/components/recipes/RecipeDetailView';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { useRecipeDetail } from '@/hooks/useRecipes';

export default function RecipeDetailScreen(): ReactElement {
  const { recipeId } = useLocalSearchParams<{ recipeId: string }>();
  const baby = useActiveBaby();
  const detailQuery = useRecipeDetail(baby.id, recipeId);

  return (
    <ContentScreen noun="recipe" query={detailQuery}>
      {(detail) => <RecipeDetailView key={recipeId} detail={detail} baby={baby} />}
    </ContentScreen>
  );
}
