import { requeueAllRecords } from '@/db/resetQueries';
import { hasErrorCode } from '@/lib/apiClient';
import { pullAccount } from '@/sync/accountSync';
import { pullChanges, type PullSummary } from '@/sync/pull';
import { pushOutbox } from '@/sync/push';
import type { SyncContext } from '@/sync/syncContext';

/** Pushes, then pulls. With nothing to do, this is one request. */
export async function syncHousehold(context: SyncContext): Promise<PullSummary> {
  try {
    return await pushAndPull(context);
  } catch (error) {
    if (hasErrorCode(error, 'household_changed')) {
      await pullAccount(context);
    } else if (hasErrorCode(error, 'cursor_expired')) {
      await context.database.runTransaction(requeueAllRecords);
    } else {
      throw error;
    }
    return pushAndPull(context);
  }
}

async function pushAndPull(context: SyncContext): Promise<PullSummary> {
  await pushOutbox(context);
  return pullChanges(context);
}
