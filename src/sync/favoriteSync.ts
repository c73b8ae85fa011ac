import {
  completeFavoriteChange,
  replaceSyncedFavorites,
  selectPendingFavoriteChanges,
  type FavoriteChange,
} from '@/db/favoriteQueries';
import { catchRefusal, type ApiClient } from '@/lib/apiClient';
import type { Favorite } from '@/lib/types';
import type { SyncContext } from '@/sync/syncContext';

/** A refused change, such as one for a withdrawn recipe, is undone by the list pulled after it. */
export async function syncFavorites({ api, database, changes }: SyncContext): Promise<void> {
  for (const change of await selectPendingFavoriteChanges(database)) {
    await catchRefusal(sendFavoriteChange(api, change));
    await completeFavoriteChange(database, change);
  }

  const { items } = await api.get<{ items: Favorite[] }>('/favorites');
  await database.runTransaction((transaction) => replaceSyncedFavorites(transaction, items));
  changes.emit('personal');
}

function sendFavoriteChange(
  api: ApiClient,
  { recipeId, isFavorite }: FavoriteChange,
): Promise<void> {
  return isFavorite ? api.put('/favorites', { recipeId }) : api.delete('/favorites', { recipeId });
}
