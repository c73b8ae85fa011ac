import { healthInfoTable } from '@/db/stateTables';
import { catchRefusal } from '@/lib/apiClient';
import type { HealthInfo } from '@/lib/types';
import type { SyncContext } from '@/sync/syncContext';

export async function pullHealthInfo(
  { api, database }: SyncContext,
  conditionCode: string,
): Promise<HealthInfo> {
  const healthInfo = await api.get<HealthInfo>(`/health/${encodeURIComponent(conditionCode)}`);
  await healthInfoTable.set(database, conditionCode, healthInfo);
  return healthInfo;
}

/** Updates the summaries that were viewed before, and removes those that were withdrawn. */
export async function refreshHealthInfo(context: SyncContext): Promise<void> {
  for (const conditionCode of await healthInfoTable.listKeys(context.database)) {
    const refusal = await catchRefusal(pullHealthInfo(context, conditionCode));
    if (refusal?.status === 404) await healthInfoTable.delete(context.database, conditionCode);
    context.changes.emit('content');
  }
}
