import { serverCacheTable } from '@/db/stateTables';
import { selectUnsyncedCounts, type UnsyncedCounts } from '@/db/unsyncedCountQueries';
import type { Session } from '@/services/session';
import type { SyncActivity } from '@/sync/syncEngine';

const FLUSH_TIMEOUT_MS = 8_000;

export interface SyncStatus extends SyncActivity, UnsyncedCounts {
  lastSyncedAt: string | null;
}

export async function getSyncStatus(session: Session): Promise<SyncStatus> {
  const { database } = session;
  const counts = await selectUnsyncedCounts(database);
  const lastSyncedAt = await serverCacheTable.get(database, 'lastSyncedAt');
  return { ...getActivity(session), ...counts, lastSyncedAt };
}

/** Tries to send the pending changes. Resolves when that has succeeded, failed or timed out. */
export async function flushPendingChanges(session: Session): Promise<void> {
  const { pendingCount } = await selectUnsyncedCounts(session.database);
  if (pendingCount === 0) return;

  const timeout = new Promise((resolve) => setTimeout(resolve, FLUSH_TIMEOUT_MS));
  const flush = session.sync.requestSync('full').then(() => session.photoSync.requestSync('full'));
  await Promise.race([flush, timeout]);
}

/** A failed photo transfer is left out during its retry, which can take long. */
function getActivity({ sync, photoSync }: Session): SyncActivity {
  const activity = sync.getActivity();
  const { isSyncing, lastFailure } = photoSync.getActivity();
  return activity.lastFailure || isSyncing ? activity : { ...activity, lastFailure };
}
