import {
  deleteEntry,
  selectFlaggedRecords,
  unflagEntry,
  type FlaggedRecord,
} from '@/db/outboxQueries';
import { getRecordKey } from '@/db/recordTypes';
import { removeRecord } from '@/db/recordWrites';
import { storeServerRows } from '@/db/serverRowWrites';
import { runRecordTransaction } from '@/services/recordService';
import { publishLocalChange, type Session } from '@/services/session';

/** Returns the records that the server refused. Saving an edit to one queues it again. */
export function listFlaggedRecords(session: Session): Promise<FlaggedRecord[]> {
  return session.database.readSnapshot(selectFlaggedRecords);
}

export async function retryFlaggedRecord(session: Session, entryId: number): Promise<void> {
  await unflagEntry(session.database, entryId);
  publishLocalChange(session, 'household');
}

export async function retryAllFlaggedRecords(session: Session): Promise<void> {
  await runRecordTransaction(session, async (transaction) => {
    for (const { entryId } of await selectFlaggedRecords(transaction)) {
      await unflagEntry(transaction, entryId);
    }
  });
}

/**
 * Restores the server's row. A record that the server never stored is removed instead, a baby
 * together with its records. Has no effect if the record is no longer flagged.
 */
export async function discardFlaggedRecord(session: Session, entryId: number): Promise<void> {
  await session.database.runTransaction(async (transaction) => {
    const flaggedRecords = await selectFlaggedRecords(transaction);
    const flagged = flaggedRecords.find((candidate) => candidate.entryId === entryId);
    if (!flagged) return;

    await deleteEntry(transaction, entryId);
    if (flagged.serverRow) await storeServerRows(transaction, flagged.type, [flagged.serverRow]);
    else await removeRecord(transaction, flagged.type, getRecordKey(flagged.type, flagged.record));
  });
  session.changes.emit('household');
}
