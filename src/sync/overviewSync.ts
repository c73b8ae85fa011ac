import { serverCacheTable } from '@/db/stateTables';
import type { Overview } from '@/lib/types';
import { storeFavorites } from '@/sync/favoriteSync';
import { storeQuestions } from '@/sync/questionSync';
import type { SyncContext } from '@/sync/syncContext';

/** Stores whichever of the entitlement, invitations, favorites and questions changed. */
export async function pullOverview(context: SyncContext): Promise<Overview> {
  const { api, database, changes } = context;
  const overview = await api.get('/overview');

  const changeFlags = [
    await serverCacheTable.setIfChanged(database, 'entitlement', overview.entitlement),
    await serverCacheTable.setIfChanged(database, 'receivedInvitations', overview.invitations),
  ];
  if (changeFlags.includes(true)) changes.emit('account');
  await storeFavorites(context, overview.favorites);
  await storeQuestions(context, overview.questions);
  return overview;
}
