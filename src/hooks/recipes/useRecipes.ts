import { useSession } from '@/contexts/SessionContext';
import type { RecipeCatalog } from '@/domain/recipes/recipeCatalog';
import type { RecipeDetail } from '@/domain/recipes/recipeDetail';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import type { PlannedSubstitution } from '@/lib/types';
import { setFavorite } from '@/services/favoriteService';
import { getRecipeDetail, getRecipeCatalog } from '@/services/recipeService';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useRecipeCatalog(babyId: string): Query<RecipeCatalog | null> {
  const today = useToday();
  return useSessionQuery(['recipeCatalog', babyId, today], (session) =>
    getRecipeCatalog(session, babyId, new Date()),
  );
}

/** Keeps the previous variant while the next loads, so that the scroll position and servings stay. */
export function useRecipeDetail(
  babyId: string,
  recipeId: string,
  substitutions?: PlannedSubstitution[],
): Query<RecipeDetail | null> {
  const today = useToday();
  return useSessionQuery(
    ['recipeDetail', babyId, recipeId, substitutions, today],
    (session) => getRecipeDetail(session, babyId, recipeId, new Date(), substitutions),
    { keepPreviousData: true },
  );
}

export function useToggleFavorite({ recipe, isFavorite }: RecipeListing): AsyncAction {
  const session = useSession();
  return useAsyncAction(() => setFavorite(session, recipe.id, !isFavorite, new Date()));
}
