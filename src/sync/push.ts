import { deleteRekeyedRecords } from '@/db/babyRemovals';
import type { Queryable } from '@/db/database';
import {
  completeReturns,
  deleteUnchangedEntries,
  flagUnchangedEntries,
  selectNextBatch,
  type OutboxBatch,
  type PendingEntry,
} from '@/db/outboxQueries';
import {
  getRecordKey,
  RECORD_DESCRIPTORS,
  type RecordType,
  type SyncedRecord,
} from '@/db/recordTypes';
import { storeServerRows } from '@/db/serverRowWrites';
import { isPermanentError, type ErrorDetails } from '@/lib/apiClient';
import type { RequestBody, ResponseBody } from '@/lib/apiTypes';
import type { PushFields } from '@/lib/types';
import type { SyncContext } from '@/sync/syncContext';
import { removeDuplicates } from '@/utils/collections';

export const MAX_BATCH_SIZE = 500;
export const MAX_PUSHED_EDIT_COUNT = 20;

type PushPath = (typeof RECORD_DESCRIPTORS)[RecordType]['path'];

type PushResult = Omit<ResponseBody<'put', PushPath>['results'][number], 'error'> & {
  error?: ErrorDetails;
};

interface PushOptions {
  /** The last push to a household whose membership has ended. It returns no rows. */
  isFormerMember?: boolean;
}

/**
 * Pushes until no entry is pending. Each batch is chosen anew in push order, so a baby saved during
 * the push is still sent before its logs.
 */
export async function pushOutbox(context: SyncContext, options: PushOptions = {}): Promise<void> {
  const { database, changes } = context;

  while (true) {
    const batch = await database.readSnapshot((snapshot) =>
      selectNextBatch(snapshot, MAX_BATCH_SIZE),
    );
    if (!batch) return;

    const results = await sendBatch(context, batch, options);
    const hasChanges = await database.runTransaction((transaction) =>
      applyResults(transaction, batch, results),
    );
    changes.emit(hasChanges ? 'household' : 'syncStatus');
  }
}

/** After a restore, an entry first returns the server's former row. Its edits follow in a later batch. */
function buildPushedItem(entry: PendingEntry): SyncedRecord & PushFields {
  const { record, baseRevision, edits, returnedRow } = entry;
  if (returnedRow) return { ...returnedRow, baseRevision: returnedRow.revision, isReturned: true };

  const editedFields = edits.map((edit) => edit.fields);
  const areFieldsKnown = editedFields.every((fields) => fields !== null);
  return {
    ...record,
    baseRevision,
    changedFields: areFieldsKnown ? removeDuplicates(editedFields.flat()) : undefined,
    edits: edits.slice(-MAX_PUSHED_EDIT_COUNT),
  };
}

/** Returns one result per entry. A rejection of the whole request rejects every entry. */
async function sendBatch(
  { api, user }: SyncContext,
  batch: OutboxBatch,
  { isFormerMember }: PushOptions,
): Promise<PushResult[]> {
  // The items were read from the table of `batch.type`, so they are those of its path.
  const body = {
    householdId: user.householdId,
    sentAt: isFormerMember ? new Date().toISOString() : undefined,
    items: batch.entries.map(buildPushedItem),
  } as RequestBody<'put', PushPath>;
  try {
    const { results } = await api.put(RECORD_DESCRIPTORS[batch.type].path, { body });
    return results;
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    const rejection: PushResult = { status: 'rejected', item: null, error: error.getDetails() };
    return batch.entries.map(() => rejection);
  }
}

function pairWithEntries(batch: OutboxBatch, results: PushResult[]): (PendingEntry & PushResult)[] {
  return batch.entries.map((entry, index) => {
    const result = results[index];
    if (!result) {
      throw new Error(`results.length must be ${batch.entries.length}, received ${results.length}`);
    }
    return { ...entry, ...result };
  });
}

/** Returns false if the server stored every record as the screens already show it. */
async function applyResults(
  transaction: Queryable,
  batch: OutboxBatch,
  results: PushResult[],
): Promise<boolean> {
  const entries = pairWithEntries(batch, results);
  const storedEdits = entries.filter(({ error, returnedRow }) => !error && !returnedRow);
  const storedReturns = entries.filter(({ error, returnedRow }) => !error && returnedRow);
  const rejections = entries.flatMap(({ id, version, error }) =>
    error ? { id, version, error } : [],
  );

  await deleteUnchangedEntries(transaction, storedEdits);
  if (storedReturns.length > 0) await completeReturns(transaction, storedReturns);
  if (rejections.length > 0) await flagUnchangedEntries(transaction, rejections);

  const serverRows = results.flatMap((result) => result.item ?? []);
  const hasRecordChanges = await storeServerRows(transaction, batch.type, serverRows);

  const hasRekeyedRecord = entries.some(
    ({ record, item }) =>
      item && getRecordKey(batch.type, item) !== getRecordKey(batch.type, record),
  );
  if (hasRekeyedRecord) await deleteRekeyedRecords(transaction);
  return hasRecordChanges || hasRekeyedRecord || rejections.length > 0;
}
