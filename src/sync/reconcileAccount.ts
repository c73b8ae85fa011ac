import type { Queryable } from '@/db/database';
import { requeueFavorites } from '@/db/favoriteQueries';
import { insertNotice } from '@/db/noticeQueries';
import { requeueLatestAcceptedReceipt } from '@/db/receiptQueries';
import {
  clearHouseholdData,
  clearPersonalData,
  invalidateRevisions,
  requeueAllRecords,
} from '@/db/resetQueries';
import { accountStateTable } from '@/db/stateTables';
import { hasErrorCode } from '@/lib/apiClient';
import type { Reconciliation, User } from '@/lib/types';
import { deliverPhotoFiles } from '@/sync/photoSync';
import { pushOutbox } from '@/sync/push';
import type { SyncContext } from '@/sync/syncContext';
import { hasSameJson } from '@/utils/collections';

interface ReconciliationOptions {
  startsOwnHousehold?: boolean;
}

/**
 * Stores the server's user, and keeps, returns or erases the local data as the server states. A new
 * household id commits together with that erasure, so no record reaches another family.
 */
export async function reconcileAccount(
  context: SyncContext,
  options: ReconciliationOptions = {},
): Promise<void> {
  const { database, changes, user: formerUser } = context;
  const reconciliation = await requestReconciliation(context, options);
  if (isUnchanged(context, reconciliation)) return;

  const { status, isRestored, isTransferred, checkpoint } = reconciliation;
  const isErased = status !== 'active' && !isTransferred;
  let { user } = reconciliation;

  if (status === 'membership_ended') await deliverToFormerHousehold(context, reconciliation);
  if (isErased) context.deleteExports();
  await database.runTransaction(async (transaction) => {
    if (isErased) await eraseLocalData(transaction, reconciliation);
    else if (isTransferred) await adoptTransferredData(transaction);
    else if (isRestored) await requeueLocalData(transaction, formerUser);
    if (hasBecomeOwner(formerUser, user)) {
      await insertNotice(transaction, { type: 'ownership', id: 'ownership' });
    }

    user = { ...user, ...(await accountStateTable.get(transaction, 'pendingUpdate')) };
    await accountStateTable.set(transaction, 'user', user);
    await accountStateTable.set(transaction, 'checkpoint', checkpoint);
  });
  context.checkpoint = checkpoint;
  if (!hasSameJson(user, context.user)) {
    context.user = user;
    changes.emit('account');
  }
  if (isErased || isRestored) changes.emit('household');
  if (isErased) await database.purgeDeletedRows();
}

function isUnchanged(
  context: SyncContext,
  { status, isRestored, user, checkpoint }: Reconciliation,
): boolean {
  if (status !== 'active' || isRestored) return false;
  return hasSameJson(user, context.user) && hasSameJson(checkpoint, context.checkpoint);
}

function hasBecomeOwner(formerUser: User, user: User): boolean {
  const isSameHousehold = formerUser.householdId === user.householdId;
  return isSameHousehold && formerUser.role === 'member' && user.role === 'owner';
}

async function requestReconciliation(
  { api, database, checkpoint }: SyncContext,
  options: ReconciliationOptions,
): Promise<Reconciliation> {
  try {
    const body = { checkpoint: checkpoint ?? undefined, ...options };
    return await api.post('/account/reconcile', { body });
  } catch (error) {
    // The phone may hold the only copy, so every record counts as unsynced while it waits.
    const isWaiting = hasErrorCode(error, 'membership_unconfirmed');
    if (isWaiting) await database.runTransaction(requeueAllRecords);
    throw error;
  }
}

/** Rejects after a retryable failure, so that nothing is erased while it can still be delivered. */
async function deliverToFormerHousehold(
  context: SyncContext,
  { isRestored, isTransferred, checkpoint: { epoch } }: Reconciliation,
): Promise<void> {
  if (isRestored && context.checkpoint) {
    await context.database.runTransaction((transaction) =>
      requeueLocalData(transaction, context.user),
    );
    context.checkpoint = { ...context.checkpoint, epoch };
  }
  try {
    await pushOutbox(context, { isFormerMember: true });
    if (!isTransferred) await deliverPhotoFiles(context);
  } catch (error) {
    // The household was deleted, or the period for deliveries is over.
    if (!hasErrorCode(error, 'household_changed')) throw error;
  }
}

async function eraseLocalData(
  transaction: Queryable,
  { status, user }: Reconciliation,
): Promise<void> {
  const isAccountDeleted = status === 'account_deleted';
  const { lostRecordCount } = await clearHouseholdData(transaction);
  if (isAccountDeleted) await clearPersonalData(transaction);

  // A removed member becomes an owner. A member has chosen to join another household.
  const needsExplanation = user.role === 'owner' || isAccountDeleted || lostRecordCount > 0;
  if (needsExplanation) {
    const endedMembership = { lostRecordCount, isAccountDeleted };
    await accountStateTable.set(transaction, 'endedMembership', endedMembership);
  } else {
    await accountStateTable.delete(transaction, 'endedMembership');
  }
}

async function adoptTransferredData(transaction: Queryable): Promise<void> {
  await invalidateRevisions(transaction);
  await accountStateTable.delete(transaction, 'endedMembership');
}

/** Questions are not queued: `syncQuestions` sends any that the server lacks. */
async function requeueLocalData(
  transaction: Queryable,
  { displayName, tipNotifications }: User,
): Promise<void> {
  await requeueAllRecords(transaction);
  await requeueFavorites(transaction);
  await requeueLatestAcceptedReceipt(transaction);
  await accountStateTable.set(transaction, 'pendingUpdate', {
    // A phone that has seen no name must not clear the one that another phone returned.
    displayName: displayName ?? undefined,
    tipNotifications,
    ...(await accountStateTable.get(transaction, 'pendingUpdate')),
  });
}
