import { clearHouseholdData } from '@/db/resetQueries';
import { accountStateTable, serverCacheTable } from '@/db/stateTables';
import { catchPermanentError } from '@/lib/apiClient';
import { writeAndEmitChange } from '@/sync/changeDetection';
import type { SyncContext } from '@/sync/syncContext';
import { hasSameJson } from '@/utils/collections';

export async function syncAccount(context: SyncContext): Promise<void> {
  await pushAccountUpdate(context);
  await pullAccount(context);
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

/**
 * Stores the server's user. A new household id commits together with the removal of the former
 * household's outbox, so a queued write is only ever sent with the id that it was made for.
 */
export async function pullAccount(context: SyncContext): Promise<void> {
  let user = await context.api.get('/account');
  const hasHouseholdChanged = user.householdId !== context.user.householdId;
  // A removed member becomes the owner of a new, empty household.
  const wasRemoved = hasHouseholdChanged && user.role === 'owner';

  await context.database.runTransaction(async (transaction) => {
    if (hasHouseholdChanged) {
      const membership = await clearHouseholdData(transaction);
      if (wasRemoved) await accountStateTable.set(transaction, 'endedMembership', membership);
      else await accountStateTable.delete(transaction, 'endedMembership');
    }
    user = { ...user, ...(await accountStateTable.get(transaction, 'pendingUpdate')) };
    await accountStateTable.set(transaction, 'user', user);
  });
  if (hasSameJson(user, context.user)) return;

  context.user = user;
  context.changes.emit('account');
  if (hasHouseholdChanged) context.changes.emit('household');
}

export async function pullInvitations(context: SyncContext): Promise<void> {
  const { items } = await context.api.get('/invitations');
  await writeAndEmitChange(context, 'account', {
    read: (transaction) => serverCacheTable.get(transaction, 'receivedInvitations'),
    write: (transaction) => serverCacheTable.set(transaction, 'receivedInvitations', items),
  });
}
