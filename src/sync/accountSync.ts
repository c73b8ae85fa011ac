import { accountStateTable } from '@/db/stateTables';
import { catchPermanentError } from '@/lib/apiClient';
import { reconcileAccount } from '@/sync/reconcileAccount';
import type { SyncContext } from '@/sync/syncContext';
import { hasSameJson } from '@/utils/collections';

export async function syncAccount(context: SyncContext): Promise<void> {
  try {
    await pushAccountUpdate(context);
  } finally {
    await reconcileAccount(context);
  }
}

/** A refused update is dropped, and the next pull restores the server's values. */
async function pushAccountUpdate({ api, database }: SyncContext): Promise<void> {
  const sentUpdate = await accountStateTable.get(database, 'pendingUpdate');
  if (!sentUpdate) return;

  await catchPermanentError(api.patch('/account', { body: sentUpdate }));
  await database.runTransaction(async (transaction) => {
    const currentUpdate = await accountStateTable.get(transaction, 'pendingUpdate');
    const isUnchanged = hasSameJson(currentUpdate, sentUpdate);
    if (isUnchanged) await accountStateTable.delete(transaction, 'pendingUpdate');
  });
}
