import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DetailScreen } from '@/components/content/DetailScreen';
import { MissingContent } from '@/components/content/MissingContent';
import { AddToPlanButton } from '@/components/planning/AddToPlanButton';
import { RecipeDetailView } from '@/components/recipes/RecipeDetailView';
import { useActiveBaby, useBabies } from '@/contexts/BabiesContext';
import { useRecipeDetail } from '@/hooks/recipes/useRecipes';
import { parseVariantParameter } from '@/lib/recipeNavigation';

type RecipeParameters = { recipeId: string; variant?: string; babyId?: string };

export default function RecipeDetailScreen(): ReactElement {
  const { recipeId, variant, babyId } = useLocalSearchParams<RecipeParameters>();
  const activeBaby = useActiveBaby();
  const baby = useBabies().babies.find(({ id }) => id === babyId) ?? activeBaby;
  const substitutions = variant ? parseVariantParameter(variant) : undefined;
  const detailQuery = useRecipeDetail(baby.id, recipeId, substitutions);

  return (
    <DetailScreen query={detailQuery} missingState={<MissingContent noun="recipe" />}>
      {(detail) => (
        <RecipeDetailView
          key={detail.recipe.id}
          detail={detail}
          baby={baby}
          secondaryAction={<AddToPlanButton baby={baby} recipe={detail.recipe} />}
        />
      )}
    </DetailScreen>
  );
}
