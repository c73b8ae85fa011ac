import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';
import type { RecipeCatalog } from '@/domain/recipes/recipeCatalog';
import { getRecipeCatalog } from '@/services/recipeService';

/** The data is null unless `isSearching`, so that a saved meal does not rank every recipe again. */
export function useSearchableRecipes(
  babyId: string,
  isSearching: boolean,
): Query<RecipeCatalog | null> {
  const today = useToday();
  return useSessionQuery(['searchableRecipes', babyId, today, isSearching], async (session) =>
    isSearching ? getRecipeCatalog(session, babyId, new Date()) : null,
  );
}
