import { selectIsFoodUsed } from '@/db/customFoodQueries';
import { selectPastImports, selectUndoableLogs, type PastImport } from '@/db/importQueries';
import { selectCustomFoods } from '@/db/recordQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import { getEndedPauses, hasPauses } from '@/domain/reactions/pauses';
import type { FoodLog } from '@/lib/types';
import { loadFeedingHistory } from '@/services/feedingProfileService';
import type { ConfirmPauseEnd } from '@/services/mealService';
import { publishLocalChange, type Session } from '@/services/session';
import { yieldToEventLoop, type ProgressListener } from '@/utils/timeSlices';

const WRITE_LOG_COUNT = 300;

export type { PastImport };

export function listPastImports(session: Session, babyId: string): Promise<PastImport[]> {
  return selectPastImports(session.database, babyId);
}

/**
 * Deletes the import's unchanged logs, and the foods that only they used. Returns false, and deletes
 * nothing, if the parent declines to end a pause. Reactions go last, in case it is interrupted.
 */
export async function undoImport(
  session: Session,
  pastImport: PastImport,
  confirmPauseEnd: ConfirmPauseEnd,
  onProgress: ProgressListener,
): Promise<boolean> {
  const { database } = session;
  const reactionLogs = await selectUndoableLogs(database, pastImport, {
    hasReaction: true,
    limit: -1,
  });
  const history = await loadFeedingHistory(session, pastImport.babyId);
  const endedPauses = getEndedPauses(history, reactionLogs.map(markUndone));
  if (hasPauses(endedPauses) && !(await confirmPauseEnd(endedPauses))) return false;

  let deletedCount = 0;
  try {
    for (const hasReaction of [false, true]) {
      let chunkLogCount = WRITE_LOG_COUNT;
      while (chunkLogCount === WRITE_LOG_COUNT) {
        onProgress(deletedCount / pastImport.logCount);
        await yieldToEventLoop();
        await database.runTransaction(async (transaction) => {
          const logs = await selectUndoableLogs(transaction, pastImport, {
            hasReaction,
            limit: WRITE_LOG_COUNT,
          });
          await writeLocalChanges(transaction, { foodLogs: logs.map(markUndone) });
          chunkLogCount = logs.length;
        });
        deletedCount += chunkLogCount;
      }
    }
    await deleteUnusedFoods(session, pastImport.importedAt);
  } finally {
    publishLocalChange(session, 'household');
  }
  return true;
}

/** Keeps `updatedAt`, which tells an undo from a parent's deletion of the log. */
function markUndone(log: FoodLog): FoodLog {
  return { ...log, deleted: true };
}

async function deleteUnusedFoods({ database }: Session, importedAt: string): Promise<void> {
  await database.runTransaction(async (transaction) => {
    for (const food of await selectCustomFoods(transaction)) {
      if (food.updatedAt !== importedAt || (await selectIsFoodUsed(transaction, food.id))) continue;
      await writeLocalChanges(transaction, { customFoods: [{ ...food, status: 'deleted' }] });
    }
  });
}
