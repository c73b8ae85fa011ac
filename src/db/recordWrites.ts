import type { Queryable } from '@/db/database';
import {
  getRecordKey,
  RECORD_TABLES,
  RECORD_TYPES,
  type RecordChanges,
  type RecordType,
  type ServerRow,
  type SyncedRecord,
} from '@/db/recordTypes';

const BABY_SCOPED_TYPES: readonly RecordType[] = ['foodLogs', 'foodStates', 'progress'];

/** Returns a JSON object for `json_each`, so that one statement writes any number of records. */
function serializeByKey(records: SyncedRecord[]): string {
  const entries = records.map((record) => [getRecordKey(record), record]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** Stores local edits with their outbox entries. Editing a flagged record queues it again. */
export async function writeLocalChanges(
  transaction: Queryable,
  changes: RecordChanges,
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const records = changes[type] ?? [];
    if (records.length > 0) await writeLocalRecords(transaction, type, records);
  }
}

async function writeLocalRecords(
  transaction: Queryable,
  type: RecordType,
  records: SyncedRecord[],
): Promise<void> {
  const recordsJson = serializeByKey(records);
  // A record without an outbox entry equals the server's row, which its new entry preserves.
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await transaction.runAsync(
    `INSERT INTO outbox (record_type, record_key, server_row)
     SELECT ?, edited.key, json_set(stored.data, '$.revision', stored.base_revision)
     FROM json_each(?) AS edited
     LEFT JOIN ${RECORD_TABLES[type]} AS stored ON stored.record_key = edited.key
     WHERE TRUE
     ON CONFLICT DO UPDATE SET version = version + 1, error = NULL`,
    [type, recordsJson],
  );
  await transaction.runAsync(
    `INSERT INTO ${RECORD_TABLES[type]} (record_key, data)
     SELECT key, value
     FROM json_each(?)
     WHERE TRUE
     ON CONFLICT DO UPDATE SET data = excluded.data`,
    [recordsJson],
  );
}

/**
 * Stores rows received from the server. A pending or flagged record keeps its local data, and its
 * outbox entry takes the row. A baby's tombstone is final, so it overrides local edits.
 */
export async function storeServerRows(
  transaction: Queryable,
  type: RecordType,
  rows: ServerRow[],
): Promise<void> {
  if (rows.length === 0) return;
  if (type === 'babies') await applyBabyTombstones(transaction, rows);

  const rowsJson = serializeByKey(rows);
  // An upsert, because SQLite plans the equivalent UPDATE FROM as one JSON scan per outbox entry.
  await transaction.runAsync(
    `INSERT INTO outbox (record_type, record_key, server_row)
     SELECT ?, key, value
     FROM json_each(?)
     WHERE EXISTS (SELECT 1 FROM outbox WHERE record_type = ? AND record_key = key)
     ON CONFLICT DO UPDATE SET server_row = excluded.server_row`,
    [type, rowsJson, type],
  );
  await transaction.runAsync(
    `INSERT INTO ${RECORD_TABLES[type]} (record_key, base_revision, data)
     SELECT key, value ->> 'revision', json_remove(value, '$.revision')
     FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE record_type = ? AND record_key = key)
     ON CONFLICT DO UPDATE SET base_revision = excluded.base_revision, data = excluded.data`,
    [rowsJson, type],
  );
}

/** Makes the revision of each row the base of the local record, whose data stays as it is. */
export async function updateBaseRevisions(
  transaction: Queryable,
  type: RecordType,
  rows: ServerRow[],
): Promise<void> {
  await transaction.runAsync(
    `UPDATE ${RECORD_TABLES[type]}
     SET base_revision = accepted.value ->> 'revision'
     FROM json_each(?) AS accepted
     WHERE record_key = accepted.key`,
    [serializeByKey(rows)],
  );
}

/** Removes a record and its outbox entry from this device only. A baby cascades to its records. */
export async function removeRecord(
  transaction: Queryable,
  type: RecordType,
  recordKey: string,
): Promise<void> {
  await removeMatchingRecords(transaction, type, 'record_key', recordKey);
  if (type !== 'babies') return;

  for (const scopedType of BABY_SCOPED_TYPES) {
    await removeMatchingRecords(transaction, scopedType, 'baby_id', recordKey);
  }
}

async function applyBabyTombstones(transaction: Queryable, babies: ServerRow[]): Promise<void> {
  for (const baby of babies) {
    if ('deleted' in baby && baby.deleted) await removeRecord(transaction, 'babies', baby.id);
  }
}

async function removeMatchingRecords(
  transaction: Queryable,
  type: RecordType,
  column: 'record_key' | 'baby_id',
  value: string,
): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM outbox
     WHERE record_type = ?
       AND record_key IN (SELECT record_key FROM ${RECORD_TABLES[type]} WHERE ${column} = ?)`,
    [type, value],
  );
  await transaction.runAsync(
    `DELETE FROM ${RECORD_TABLES[type]}
     WHERE ${column} = ?`,
    [value],
  );
}
