import { applyBabyTombstones } from '@/db/babyRemovals';
import { selectJson, type Queryable } from '@/db/database';
import {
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

/** A server row whose record has an outbox entry. */
interface QueuedRow {
  serverRow: ServerRow;
  record: SyncedRecord;
  edits: Edit[];
}

/**
 * Stores rows received from the server. A pending or flagged record keeps its edits, and its outbox
 * entry takes the row. A baby's tombstone is final, so it overrides local edits.
 */
export async function storeServerRows(
  transaction: Queryable,
  type: RecordType,
  rows: ServerRow[],
): Promise<void> {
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
}

function isBabyTombstone(baby: ServerRow): baby is BabyTombstone & Pick<ServerRow, 'revision'> {
  return 'deleted' in baby && baby.deleted;
}

async function upsertServerRows(
  transaction: Queryable,
  type: RecordType,
  rows: ServerRow[],
): Promise<void> {
  if (rows.length === 0) return;
  if (type === 'foodLogs')
    await queueSevereAlerts(
      transaction,
      rows.filter((row) => 'reaction' in row),
    );

  const rowsJson = serializeByKey(type, rows);
  const { changes: storedCount } = await transaction.runAsync(
    `INSERT INTO ${getRecordTable(type)} (record_key, base_revision, data)
     SELECT key, value ->> 'revision', json_remove(value, '$.revision')
     FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE record_type = ? AND record_key = key)
     ON CONFLICT DO UPDATE SET base_revision = excluded.base_revision, data = excluded.data`,
    [rowsJson, type],
  );
  if (storedCount === rows.length) return;

  await storeQueuedRows(transaction, type, await selectQueuedRows(transaction, type, rowsJson));
}

/** Leaves out an entry that waits to return its row, which may be the only copy. */
function selectQueuedRows(
  transaction: Queryable,
  type: RecordType,
  rowsJson: string,
): Promise<QueuedRow[]> {
  // CROSS JOIN fixes the join order. Otherwise SQLite scans the JSON once per outbox entry.
  return selectJson(
    transaction,
    `SELECT json_object('serverRow', json(value), 'record', json(data), 'edits', json(edits)) AS data
     FROM json_each(?)
     CROSS JOIN outbox ON record_type = ? AND outbox.record_key = key
     CROSS JOIN ${getRecordTable(type)} AS stored ON stored.record_key = key
     WHERE NOT is_return_pending`,
    [rowsJson, type],
  );
}

async function storeQueuedRows(
  transaction: Queryable,
  type: RecordType,
  queuedRows: QueuedRow[],
): Promise<void> {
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
