import {
  completeFavoriteChange,
  replaceSyncedFavorites,
  selectFavoriteRecipeIds,
  selectPendingFavoriteChanges,
  type FavoriteChange,
} from '@/db/favoriteQueries';
import { catchPermanentError, type ApiClient } from '@/lib/apiClient';
import type { Favorite } from '@/lib/types';
import type { SyncContext } from '@/sync/syncContext';
import { hasSameJson } from '@/utils/collections';

/** A refused change is undone by the list pulled after it. */
export async function pushFavorites({ api, database }: SyncContext): Promise<void> {
  for (const change of await selectPendingFavoriteChanges(database)) {
    await catchPermanentError(sendFavoriteChange(api, change));
    await completeFavoriteChange(database, change);
  }
}

export async function storeFavorites(
  { database, changes }: SyncContext,
  favorites: Favorite[],
): Promise<void> {
  const recipeIds = favorites.map(({ recipeId }) => recipeId);
  if (hasSameJson(recipeIds, await selectFavoriteRecipeIds(database))) return;

  await database.runTransaction((transaction) => replaceSyncedFavorites(transaction, favorites));
  changes.emit('personal');
}

async function sendFavoriteChange(
  api: ApiClient,
  { recipeId, isFavorite }: FavoriteChange,
): Promise<void> {
  if (isFavorite) await api.put('/favorites', { body: { recipeId } });
  else await api.delete('/favorites', { query: { recipeId } });
}
