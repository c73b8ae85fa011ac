import { selectJson, type Queryable } from '@/db/database';
import {
  getRecordTable,
  RECORD_TYPES,
  type RecordByType,
  type RecordType,
  type ServerRow,
  type SyncedRecord,
} from '@/db/recordTypes';
import type { ErrorDetails } from '@/lib/apiClient';
import type { Edit } from '@/lib/types';

/** Identifies one state of an outbox entry: a later local write increments `version`. */
interface EntryVersion {
  id: number;
  version: number;
}

export interface PendingEntry extends EntryVersion {
  record: SyncedRecord;
  baseRevision: number | null;
  edits: Edit[];
  /** The row to return to a restored server. Null once it is returned. */
  returnedRow: ServerRow | null;
}

export interface OutboxBatch {
  type: RecordType;
  entries: PendingEntry[];
}

export type FlaggedRecord = {
  [Type in RecordType]: {
    entryId: number;
    type: Type;
    record: RecordByType[Type];
    /** Null when the server has never stored the record. */
    serverRow: (RecordByType[Type] & Pick<ServerRow, 'revision'>) | null;
    error: ErrorDetails;
  };
}[RecordType];

/**
 * Returns the oldest pending entries of the first type in push order that has any. Rows to return
 * come first and alone, so that the edits of one meal still reach the server together.
 */
export async function selectNextBatch(
  snapshot: Queryable,
  maxEntryCount: number,
): Promise<OutboxBatch | null> {
  for (const type of await selectPendingTypes(snapshot)) {
    const entries = await selectJson<PendingEntry>(
      snapshot,
      `SELECT json_object(
         'id', id, 'version', version, 'record', json(data), 'baseRevision', base_revision,
         'edits', json(edits), 'returnedRow', json(iif(is_return_pending, server_row, NULL))
       ) AS data
       FROM outbox
       JOIN ${getRecordTable(type)} USING (record_key)
       WHERE record_type = ? AND error IS NULL AND is_return_pending = EXISTS (
         SELECT 1 FROM outbox WHERE record_type = ? AND error IS NULL AND is_return_pending
       )
       ORDER BY id
       LIMIT ?`,
      [type, type, maxEntryCount],
    );
    if (entries.length > 0) return { type, entries };
  }
  return null;
}

/** In push order. */
function selectPendingTypes(snapshot: Queryable): Promise<RecordType[]> {
  return snapshot.selectCachedJson(
    `SELECT json_quote(value) AS data
     FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM outbox WHERE record_type = value AND error IS NULL)
     ORDER BY key`,
    [JSON.stringify(RECORD_TYPES)],
  );
}

/** Deletes the entries that are still at the given version. */
export async function deleteUnchangedEntries(
  transaction: Queryable,
  entries: EntryVersion[],
): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM outbox
     WHERE (id, version) IN (SELECT value ->> 'id', value ->> 'version' FROM json_each(?))`,
    [JSON.stringify(entries, ['id', 'version'])],
  );
}

/** Deletes the entries whose row was returned, unless they have edits to push next. */
export async function completeReturns(
  transaction: Queryable,
  entries: EntryVersion[],
): Promise<void> {
  const idsJson = JSON.stringify(entries.map(({ id }) => id));
  await transaction.runAsync(
    `DELETE FROM outbox
     WHERE id IN (SELECT value FROM json_each(?)) AND edits = '[]'`,
    [idsJson],
  );
  await transaction.runAsync(
    `UPDATE outbox
     SET is_return_pending = FALSE
     WHERE id IN (SELECT value FROM json_each(?))`,
    [idsJson],
  );
}

/** Flags the entries that are still at the given version. */
export async function flagUnchangedEntries(
  transaction: Queryable,
  entries: (EntryVersion & { error: ErrorDetails })[],
): Promise<void> {
  await transaction.runAsync(
    `UPDATE outbox
     SET error = rejected.value -> 'error'
     FROM json_each(?) AS rejected
     WHERE outbox.id = rejected.value ->> 'id' AND version = rejected.value ->> 'version'`,
    [JSON.stringify(entries)],
  );
}

export async function selectFlaggedRecords(database: Queryable): Promise<FlaggedRecord[]> {
  const queries = RECORD_TYPES.map((type) =>
    selectJson<FlaggedRecord>(
      database,
      `SELECT json_object(
         'entryId', id, 'type', record_type, 'record', json(data),
         'serverRow', json(server_row), 'error', json(error)
       ) AS data
       FROM outbox
       JOIN ${getRecordTable(type)} USING (record_key)
       WHERE record_type = ? AND error IS NOT NULL
       ORDER BY id`,
      [type],
    ),
  );
  return (await Promise.all(queries)).flat();
}

export async function unflagEntry(database: Queryable, entryId: number): Promise<void> {
  await database.runAsync(
    `UPDATE outbox
     SET error = NULL
     WHERE id = ?`,
    [entryId],
  );
}

export async function deleteEntry(transaction: Queryable, entryId: number): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM outbox
     WHERE id = ?`,
    [entryId],
  );
}
