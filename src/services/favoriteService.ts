import { queueFavoriteChange, selectFavoriteRecipeIds } from '@/db/favoriteQueries';
import { publishLocalChange, type Session } from '@/services/session';

/** Returns the newest favorite first. */
export function listFavoriteRecipeIds(session: Session): Promise<string[]> {
  return selectFavoriteRecipeIds(session.database);
}

export async function setFavorite(
  session: Session,
  recipeId: string,
  isFavorite: boolean,
  now: Date,
): Promise<void> {
  await queueFavoriteChange(session.database, { recipeId, isFavorite }, now.toISOString());
  publishLocalChange(session, 'personal');
}
