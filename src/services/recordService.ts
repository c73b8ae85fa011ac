import type { Queryable } from '@/db/database';
import type { RecordChanges } from '@/db/recordTypes';
import { writeLocalChanges } from '@/db/recordWrites';
import { publishLocalChange, type Session } from '@/services/session';

/** Commits `changes` and their outbox entries in one transaction, then requests a sync. */
export function saveRecords(session: Session, changes: RecordChanges): Promise<void> {
  return updateRecords(session, () => Promise.resolve(changes));
}

/**
 * Saves changes that depend on stored records. `buildChanges` reads them through `transaction`, so
 * no pull can commit between the read and the write.
 */
export function updateRecords(
  session: Session,
  buildChanges: (transaction: Queryable) => Promise<RecordChanges>,
): Promise<void> {
  return runRecordTransaction(session, async (transaction) =>
    writeLocalChanges(transaction, await buildChanges(transaction)),
  );
}

/** Like `updateRecords`, for a `task` that writes in several steps or returns a result. */
export async function runRecordTransaction<Result>(
  session: Session,
  task: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const result = await session.database.runTransaction(task);
  publishLocalChange(session, 'household');
  return result;
}
