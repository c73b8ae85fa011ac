import { requeueAllRecords } from '@/db/resetQueries';
import { hasErrorCode, isSessionError, isStaleCheckpointError } from '@/lib/apiClient';
import { pullChanges, type PullSummary } from '@/sync/pull';
import { pushOutbox } from '@/sync/push';
import { reconcileAccount } from '@/sync/reconcileAccount';
import type { SyncContext } from '@/sync/syncContext';

interface HouseholdSyncResult extends PullSummary {
  /** Set when the push failed and the pull succeeded. */
  pushError: unknown;
}

/** Pushes, then pulls. With nothing to do, this is one request. */
export async function syncHousehold(context: SyncContext): Promise<HouseholdSyncResult> {
  try {
    return await pushAndPull(context);
  } catch (error) {
    if (isStaleCheckpointError(error)) {
      await reconcileAccount(context);
    } else if (hasErrorCode(error, 'cursor_expired')) {
      await context.database.runTransaction(requeueAllRecords);
      context.changes.emit('household');
    } else {
      throw error;
    }
    return pushAndPull(context);
  }
}

/** A push that keeps failing must not hold back another caregiver's reaction. */
async function pushAndPull(context: SyncContext): Promise<HouseholdSyncResult> {
  let pushError: unknown;
  try {
    await pushOutbox(context);
  } catch (error) {
    if (isSessionError(error)) throw error;
    pushError = error;
  }
  return { ...(await pullChanges(context)), pushError };
}
