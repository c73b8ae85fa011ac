import { serverCacheTable } from '@/db/stateTables';
import { hasErrorCode } from '@/lib/apiClient';
import { pullInvitations, syncAccount } from '@/sync/accountSync';
import { pullContent } from '@/sync/contentSync';
import { pullEntitlement, pushReceipts } from '@/sync/entitlementSync';
import { syncFavorites } from '@/sync/favoriteSync';
import { refreshHealthInfo } from '@/sync/healthInfoSync';
import { syncHousehold } from '@/sync/householdSync';
import { syncQuestions } from '@/sync/questionSync';
import { reconcileAccount } from '@/sync/reconcileAccount';
import type { SyncContext } from '@/sync/syncContext';
import type { SyncScope } from '@/sync/syncEngine';
import { waitForAll } from '@/sync/waitForAll';

/** Syncs the household first, so that no failure of another resource can delay a log. */
export async function performSync(context: SyncContext, scope: SyncScope): Promise<void> {
  const { hasMemberChanges, hasInvitationChanges, pushError } = await syncHousehold(context);

  // A change of members can also change the user's role and the household's entitlement.
  if (scope === 'full' || hasMemberChanges) {
    await waitForAll([
      syncPersonalData(context),
      syncSubscriptionAndContent(context),
      pullInvitations(context),
    ]);
  } else {
    if (hasInvitationChanges) await pullInvitations(context);
    if (scope === 'personal') await syncPersonalData(context);
  }
  if (pushError) throw pushError;
  await serverCacheTable.set(context.database, 'lastSyncedAt', new Date().toISOString());
}

/** Downloads what the app needs to choose and show its first screen after sign-in. */
export async function performFirstPull(context: SyncContext): Promise<void> {
  try {
    await reconcileAccount(context);
    await waitForAll([
      syncHousehold(context),
      pullEntitlement(context),
      pullContent(context),
      pullInvitations(context),
    ]);
  } catch (error) {
    // A phone that waits for its household opens with the data that it holds.
    if (!hasErrorCode(error, 'membership_unconfirmed')) throw error;
  }
  await serverCacheTable.set(context.database, 'isFirstPullComplete', true);
}

function syncPersonalData(context: SyncContext): Promise<void> {
  return waitForAll([syncAccount(context), syncFavorites(context), syncQuestions(context)]);
}

/** Sends receipts first, since they unlock content. Their failure does not prevent the pulls. */
async function syncSubscriptionAndContent(context: SyncContext): Promise<void> {
  try {
    await pushReceipts(context);
  } finally {
    await waitForAll([pullEntitlement(context), pullContent(context)]);
    await refreshHealthInfo(context);
  }
}
