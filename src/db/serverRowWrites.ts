import { dequal } from 'dequal';
import { applyBabyTombstones } from '@/db/babyRemovals';
import { selectJson, type Queryable } from '@/db/database';
import {
  getRecordKey,
  getRecordTable,
  RECORD_DESCRIPTORS,
  serializeByKey,
  type RecordType,
  type ServerRow,
  type SyncedRecord,
} from '@/db/recordTypes';
import { upsertRecordData } from '@/db/recordWrites';
import { queueSevereAlerts } from '@/db/severeAlertQueries';
import type { BabyTombstone, Edit } from '@/lib/types';
import { indexBy } from '@/utils/collections';

interface StoredRow {
  key: string;
  record: SyncedRecord;
  baseRevision: number | null;
  /** Null for a record without an outbox entry. */
  edits: Edit[] | null;
  isReturnPending: boolean;
}

/** A server row whose record has an outbox entry. */
interface QueuedRow {
  serverRow: ServerRow;
  record: SyncedRecord;
  edits: Edit[];
}

/**
 * Stores rows received from the server. A pending or flagged record keeps its edits, and its outbox
 * entry takes the row. A baby's tombstone is final, so it overrides local edits.
 *
 * Returns false if every record already had its row's values, as it does after an accepted push.
 */
export async function storeServerRows(
  transaction: Queryable,
  type: RecordType,
  rows: ServerRow[],
): Promise<boolean> {
  const tombstones = type === 'babies' ? rows.filter(isBabyTombstone) : [];
  if (tombstones.length === 0) return upsertServerRows(transaction, type, rows);

  // A merged baby's queued edit is applied to its survivor as the server has it.
  await upsertServerRows(
    transaction,
    type,
    rows.filter((row) => !isBabyTombstone(row)),
  );
  await applyBabyTombstones(transaction, tombstones);
  await upsertServerRows(transaction, type, tombstones);
  return true;
}

function isBabyTombstone(baby: ServerRow): baby is BabyTombstone & Pick<ServerRow, 'revision'> {
  return 'deleted' in baby && baby.deleted;
}

async function upsertServerRows(
  transaction: Queryable,
  type: RecordType,
  rows: ServerRow[],
): Promise<boolean> {
  if (rows.length === 0) return false;
  const storedRows = await selectStoredRows(transaction, type, rows);
  const queuedRows: QueuedRow[] = [];
  const changedRows: ServerRow[] = [];
  const acknowledgedRows: ServerRow[] = [];

  for (const serverRow of rows) {
    const stored = storedRows.get(getRecordKey(type, serverRow));
    // An entry that waits to return its row may hold the only copy.
    if (stored?.isReturnPending) continue;

    if (stored?.edits) queuedRows.push({ serverRow, record: stored.record, edits: stored.edits });
    else if (!stored || !hasSameValues(stored.record, serverRow)) changedRows.push(serverRow);
    else if (stored.baseRevision !== serverRow.revision) acknowledgedRows.push(serverRow);
  }

  const logs = type === 'foodLogs' ? rows.filter((row) => 'reaction' in row) : [];
  await queueSevereAlerts(transaction, logs);
  await replaceRecords(transaction, type, [...changedRows, ...acknowledgedRows]);
  await storeQueuedRows(transaction, type, queuedRows);
  return changedRows.length > 0 || queuedRows.length > 0;
}

function hasSameValues(record: SyncedRecord, serverRow: ServerRow): boolean {
  return dequal({ ...record, revision: serverRow.revision }, serverRow);
}

async function selectStoredRows(
  transaction: Queryable,
  type: RecordType,
  rows: ServerRow[],
): Promise<Map<string, StoredRow>> {
  const storedRows = await selectJson<StoredRow>(
    transaction,
    `SELECT json_object(
       'key', stored.record_key, 'record', json(data), 'baseRevision', base_revision,
       'edits', json(edits), 'isReturnPending', json(iif(is_return_pending, 'true', 'false'))
     ) AS data
     FROM ${getRecordTable(type)} AS stored
     LEFT JOIN outbox ON record_type = ? AND outbox.record_key = stored.record_key
     WHERE stored.record_key IN (SELECT value FROM json_each(?))`,
    [type, JSON.stringify(rows.map((row) => getRecordKey(type, row)))],
  );
  return indexBy(storedRows, ({ key }) => key);
}

async function replaceRecords(
  transaction: Queryable,
  type: RecordType,
  rows: ServerRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.runAsync(
    `INSERT INTO ${getRecordTable(type)} (record_key, base_revision, data)
     SELECT key, value ->> 'revision', json_remove(value, '$.revision')
     FROM json_each(?)
     WHERE TRUE
     ON CONFLICT DO UPDATE SET base_revision = excluded.base_revision, data = excluded.data`,
    [serializeByKey(type, rows)],
  );
}

async function storeQueuedRows(
  transaction: Queryable,
  type: RecordType,
  queuedRows: QueuedRow[],
): Promise<void> {
  if (queuedRows.length === 0) return;
  const serverRows = queuedRows.map(({ serverRow }) => serverRow);
  const records = queuedRows.map((queuedRow) => copySafetyFields(type, queuedRow));
  await transaction.runAsync(
    `INSERT INTO outbox (record_type, record_key, server_row)
     SELECT ?, key, value
     FROM json_each(?)
     WHERE TRUE
     ON CONFLICT DO UPDATE SET server_row = excluded.server_row`,
    [type, serializeByKey(type, serverRows)],
  );
  await upsertRecordData(transaction, type, records);
}

function copySafetyFields(type: RecordType, { serverRow, record, edits }: QueuedRow): SyncedRecord {
  const safetyFields: string[] = RECORD_DESCRIPTORS[type].safetyFields;
  const isSafetyFieldEdited = edits.some(
    ({ fields }) => fields === null || fields.some((field) => safetyFields.includes(field)),
  );
  if (isSafetyFieldEdited) return record;

  const serverValues = Object.entries(serverRow).filter(([field]) => safetyFields.includes(field));
  return { ...record, ...Object.fromEntries(serverValues) };
}
