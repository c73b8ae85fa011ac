import {
  completeFavoriteChange,
  replaceSyncedFavorites,
  selectFavoriteRecipeIds,
  selectPendingFavoriteChanges,
  type FavoriteChange,
} from '@/db/favoriteQueries';
import { catchPermanentError, type ApiClient } from '@/lib/apiClient';
import { writeAndEmitChange } from '@/sync/changeDetection';
import type { SyncContext } from '@/sync/syncContext';

/** A refused change, such as one for a withdrawn recipe, is undone by the list pulled after it. */
export async function syncFavorites(context: SyncContext): Promise<void> {
  try {
    await pushFavorites(context);
  } finally {
    await pullFavorites(context);
  }
}

async function pushFavorites({ api, database }: SyncContext): Promise<void> {
  for (const change of await selectPendingFavoriteChanges(database)) {
    await catchPermanentError(sendFavoriteChange(api, change));
    await completeFavoriteChange(database, change);
  }
}

async function pullFavorites(context: SyncContext): Promise<void> {
  const { items } = await context.api.get('/favorites');
  await writeAndEmitChange(context, 'personal', {
    read: selectFavoriteRecipeIds,
    write: (transaction) => replaceSyncedFavorites(transaction, items),
  });
}

async function sendFavoriteChange(
  api: ApiClient,
  { recipeId, isFavorite }: FavoriteChange,
): Promise<void> {
  if (isFavorite) await api.put('/favorites', { body: { recipeId } });
  else await api.delete('/favorites', { query: { recipeId } });
}
