import { serverCacheTable } from '@/db/stateTables';
import { hasErrorCode } from '@/lib/apiClient';
import { syncAccount } from '@/sync/accountSync';
import { pullContent } from '@/sync/contentSync';
import { pushFavorites } from '@/sync/favoriteSync';
import { refreshHealthInfo } from '@/sync/healthInfoSync';
import { syncHousehold } from '@/sync/householdSync';
import { pullOverview } from '@/sync/overviewSync';
import { pushMissingQuestions } from '@/sync/questionSync';
import { pushReceipts } from '@/sync/receiptSync';
import { reconcileAccount } from '@/sync/reconcileAccount';
import type { SyncContext } from '@/sync/syncContext';
import type { SyncScope } from '@/sync/syncEngine';
import { waitForAll } from '@/sync/waitForAll';

/** Syncs the household first, so that no failure of another resource can delay a log. */
export async function performSync(context: SyncContext, scope: SyncScope): Promise<void> {
  const { hasMemberChanges, hasInvitationChanges, pushError } = await syncHousehold(context);

  // A change of members can also change the user's role and the household's entitlement.
  if (scope === 'full' || hasMemberChanges) await syncPersonalDataAndContent(context);
  else if (scope === 'personal' || hasInvitationChanges) await syncPersonalData(context);
  if (pushError) throw pushError;
  await serverCacheTable.set(context.database, 'lastSyncedAt', new Date().toISOString());
}

/** Downloads what the app needs to choose and show its first screen after sign-in. */
export async function performFirstPull(context: SyncContext): Promise<void> {
  try {
    await reconcileAccount(context);
    await waitForAll([
      syncHousehold(context),
      pullOverview(context).then(({ contentCursors }) => pullContent(context, contentCursors)),
    ]);
  } catch (error) {
    // A phone that waits for its household opens with the data that it holds.
    if (!hasErrorCode(error, 'membership_unconfirmed')) throw error;
  }
  await serverCacheTable.set(context.database, 'isFirstPullComplete', true);
}

/** A failed push does not prevent the pull. */
async function syncPersonalData(context: SyncContext): Promise<void> {
  try {
    await waitForAll([syncAccount(context), pushFavorites(context)]);
  } finally {
    const { questions } = await pullOverview(context);
    await pushMissingQuestions(context, questions);
  }
}

/** Receipts precede the pull, since they unlock content. */
async function syncPersonalDataAndContent(context: SyncContext): Promise<void> {
  try {
    await waitForAll([syncAccount(context), pushFavorites(context), pushReceipts(context)]);
  } finally {
    const { questions, contentCursors, healthInfoRevisions } = await pullOverview(context);
    await waitForAll([
      pushMissingQuestions(context, questions),
      pullContent(context, contentCursors),
      refreshHealthInfo(context, healthInfoRevisions),
    ]);
  }
}
