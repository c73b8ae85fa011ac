import { selectJson, type Queryable } from '@/db/database';
import {
  BABY_SCOPED_TYPES,
  getRecordKey,
  getRecordTable,
  RECORD_TYPES,
  serializeByKey,
  type RecordChanges,
  type RecordType,
  type SyncedRecord,
} from '@/db/recordTypes';
import { getChangedFields, indexBy } from '@/utils/collections';

interface RecordEdit {
  key: string;
  record: SyncedRecord;
  /** Null for a new record. */
  fields: string[] | null;
}

/**
 * Stores local edits with their outbox entries. A record that differs only in `updatedAt` is
 * skipped. Editing a flagged record queues it again.
 *
 * With `editableFields`, a new record counts as an edit of only those that it sets. Its other
 * values are defaults, which never replace those of a record that another phone created.
 */
export async function writeLocalChanges(
  transaction: Queryable,
  changes: RecordChanges,
  editableFields?: string[],
): Promise<void> {
  for (const type of RECORD_TYPES) {
    const records = changes[type] ?? [];
    if (records.length > 0) await writeLocalRecords(transaction, type, records, editableFields);
  }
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

async function writeLocalRecords(
  transaction: Queryable,
  type: RecordType,
  records: SyncedRecord[],
  editableFields: string[] | undefined,
): Promise<void> {
  const recordsByKey = indexBy(records, (record) => getRecordKey(type, record));
  const storedByKey = await selectRecordsByKey(transaction, type, [...recordsByKey.keys()]);
  const edits = [...recordsByKey]
    .map(([key, record]) => ({
      key,
      record,
      fields: listEditedFields(storedByKey.get(key), record, editableFields),
    }))
    .filter(({ fields }) => fields === null || fields.length > 0);
  await writeEdits(transaction, type, edits);
}

/** Stores each record as an edit of its `fields`, whether or not their values changed. */
export async function writeEdits(
  transaction: Queryable,
  type: RecordType,
  edits: RecordEdit[],
): Promise<void> {
  if (edits.length === 0) return;

  // A record without an outbox entry equals the server's row, which its new entry preserves.
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await transaction.runAsync(
    `INSERT INTO outbox (record_type, record_key, server_row, edits)
     SELECT ?, edited.key, json_set(stored.data, '$.revision', stored.base_revision),
       json_array(json_object('id', hex(randomblob(8)), 'fields', json(edited.value)))
     FROM json_each(?) AS edited
     LEFT JOIN ${getRecordTable(type)} AS stored ON stored.record_key = edited.key
     WHERE TRUE
     ON CONFLICT DO UPDATE
     SET version = version + 1, error = NULL, edits = json_insert(edits, '$[#]', excluded.edits -> 0)`,
    [type, JSON.stringify(Object.fromEntries(edits.map(({ key, fields }) => [key, fields])))],
  );
  const editedRecords = edits.map(({ record }) => record);
  await upsertRecordData(transaction, type, editedRecords);
}

/** Keeps each record's base revision. */
export async function upsertRecordData(
  transaction: Queryable,
  type: RecordType,
  records: SyncedRecord[],
): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO ${getRecordTable(type)} (record_key, data)
     SELECT key, value
     FROM json_each(?)
     WHERE TRUE
     ON CONFLICT DO UPDATE SET data = excluded.data`,
    [serializeByKey(type, records)],
  );
}

async function selectRecordsByKey(
  transaction: Queryable,
  type: RecordType,
  keys: string[],
): Promise<Map<string, SyncedRecord>> {
  const records = await selectJson<SyncedRecord>(
    transaction,
    `SELECT data
     FROM ${getRecordTable(type)}
     WHERE record_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
  return indexBy(records, (record) => getRecordKey(type, record));
}

/** Returns null for a new record without `editableFields`. */
function listEditedFields(
  stored: SyncedRecord | undefined,
  record: SyncedRecord,
  editableFields: string[] | undefined,
): string[] | null {
  if (stored)
    return Object.keys(getChangedFields(stored, record)).filter((field) => field !== 'updatedAt');
  if (!editableFields) return null;
  return Object.entries(record)
    .filter(([field, value]) => editableFields.includes(field) && value !== null)
    .map(([field]) => field);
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
       AND record_key IN (SELECT record_key FROM ${getRecordTable(type)} WHERE ${column} = ?)`,
    [type, value],
  );
  await transaction.runAsync(
    `DELETE FROM ${getRecordTable(type)}
     WHERE ${column} = ?`,
    [value],
  );
}
