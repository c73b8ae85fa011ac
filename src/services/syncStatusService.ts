import { serverCacheTable } from '@/db/stateTables';
import { selectUnsyncedCounts, type UnsyncedCounts } from '@/db/unsyncedCountQueries';
import type { Session } from '@/services/session';
import type { SyncActivity } from '@/sync/syncEngine';

export interface SyncStatus extends SyncActivity, UnsyncedCounts {
  lastSyncedAt: string | null;
}

export async function getSyncStatus({ database, sync }: Session): Promise<SyncStatus> {
  const counts = await selectUnsyncedCounts(database);
  const lastSyncedAt = await serverCacheTable.get(database, 'lastSyncedAt');
  return { ...sync.getActivity(), ...counts, lastSyncedAt };
}
