import { healthInfoTable } from '@/db/stateTables';
import { catchPermanentError } from '@/lib/apiClient';
import type { HealthInfo } from '@/lib/types';
import { writeAndEmitChange } from '@/sync/changeDetection';
import type { SyncContext } from '@/sync/syncContext';

export async function pullHealthInfo(
  context: SyncContext,
  conditionCode: string,
): Promise<HealthInfo> {
  const healthInfo = await context.api.get('/health/{conditionCode}', { path: { conditionCode } });
  await writeAndEmitChange(context, 'content', {
    read: (transaction) => healthInfoTable.get(transaction, conditionCode),
    write: (transaction) => healthInfoTable.set(transaction, conditionCode, healthInfo),
  });
  return healthInfo;
}

/** Updates the summaries that were viewed before, and removes those that were withdrawn. */
export async function refreshHealthInfo(context: SyncContext): Promise<void> {
  for (const conditionCode of await healthInfoTable.listKeys(context.database)) {
    const rejection = await catchPermanentError(pullHealthInfo(context, conditionCode));
    if (rejection?.status === 404) {
      await healthInfoTable.delete(context.database, conditionCode);
      context.changes.emit('content');
    }
  }
}
