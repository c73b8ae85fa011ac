import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';
import type { RecipeCatalog } from '@/domain/recipes/recipeCatalog';
import { getRecipeCatalog } from '@/services/recipeService';

/** There is no data unless `isSearching`, so that a saved meal does not rank every recipe again. */
export function useSearchableRecipes(
  babyId: string,
  isSearching: boolean,
): Query<RecipeCatalog | null | undefined> {
  const today = useToday();
  return useSessionQuery(['searchableRecipes', babyId, today, isSearching], async (session) =>
    isSearching ? getRecipeCatalog(session, babyId, new Date()) : undefined,
  );
}
