import { useSession } from '@/contexts/SessionContext';
import type { RecipeDetail } from '@/domain/recipes/recipeDetail';
import type { RecipeListing } from '@/domain/recipes/recipeListing';
import { setFavorite } from '@/services/favoriteService';
import { getRecipeDetail, getRecipeCatalog, type RecipeCatalog } from '@/services/recipeService';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useRecipeCatalog(babyId: string): Query<RecipeCatalog | null> {
  const today = useToday();
  return useSessionQuery(['recipeCatalog', babyId, today], (session) =>
    getRecipeCatalog(session, babyId, new Date()),
  );
}

export function useRecipeDetail(babyId: string, recipeId: string): Query<RecipeDetail | null> {
  const today = useToday();
  return useSessionQuery(['recipeDetail', babyId, recipeId, today], (session) =>
    getRecipeDetail(session, babyId, recipeId, new Date()),
  );
}

export function useToggleFavorite({ recipe, isFavorite }: RecipeListing): AsyncAction {
  const session = useSession();
  return useAsyncAction(() => setFavorite(session, recipe.id, !isFavorite, new Date()));
}
