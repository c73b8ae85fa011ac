import { healthInfoTable } from '@/db/stateTables';
import type { HealthInfo, Overview } from '@/lib/types';
import type { SyncContext } from '@/sync/syncContext';

export async function pullHealthInfo(
  { api, database }: SyncContext,
  conditionCode: string,
): Promise<HealthInfo> {
  const healthInfo = await api.get('/health/{conditionCode}', { path: { conditionCode } });
  await healthInfoTable.set(database, conditionCode, healthInfo);
  return healthInfo;
}

/** Of the summaries viewed before, updates those that changed and removes those withdrawn. */
export async function refreshHealthInfo(
  context: SyncContext,
  serverRevisions: Overview['healthInfoRevisions'],
): Promise<void> {
  const { database, changes } = context;
  for (const [conditionCode, cached] of Object.entries(await healthInfoTable.getAll(database))) {
    const revision = serverRevisions[conditionCode];
    if (revision === undefined) await healthInfoTable.delete(database, conditionCode);
    else if (revision !== cached?.revision) await pullHealthInfo(context, conditionCode);
    else continue;
    changes.emit('content');
  }
}
