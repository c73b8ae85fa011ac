import {
  selectPendingReceipts,
  updateReceiptResult,
  type ReceiptResult,
} from '@/db/receiptQueries';
import { serverCacheTable } from '@/db/stateTables';
import { isPermanentError } from '@/lib/apiClient';
import type { SyncContext } from '@/sync/syncContext';

/** Sends each pending receipt. A receipt stays pending until the server accepts or refuses it. */
export async function pushReceipts(context: SyncContext): Promise<void> {
  for (const receipt of await selectPendingReceipts(context.database)) {
    const result = await sendReceipt(context, receipt);
    await updateReceiptResult(context.database, receipt, result);
    context.changes.emit('account');
  }
}

async function sendReceipt(
  { api, database }: SyncContext,
  receipt: string,
): Promise<ReceiptResult> {
  try {
    const entitlement = await api.post('/entitlement', { body: { receipt } });
    await serverCacheTable.set(database, 'entitlement', entitlement);
    return { status: 'accepted' };
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    return { status: 'refused', error: error.getDetails() };
  }
}
