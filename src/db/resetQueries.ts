import type { Queryable } from '@/db/database';
import { countUnsentFiles } from '@/db/photoFileQueries';
import { getRecordTable, RECORD_TYPES } from '@/db/recordTypes';
import { serverCacheTable, type EndedMembership } from '@/db/stateTables';

async function clearTables(transaction: Queryable, tableNames: string[]): Promise<void> {
  for (const tableName of tableNames) await transaction.runAsync(`DELETE FROM ${tableName}`, []);
}

/** Removes everything that belongs to the user's former household, queued writes included. */
export async function clearHouseholdData(transaction: Queryable): Promise<EndedMembership> {
  const fileCount = await countUnsentFiles(transaction);
  const { changes: entryCount } = await transaction.runAsync('DELETE FROM outbox', []);
  await clearTables(transaction, RECORD_TYPES.map(getRecordTable));
  await serverCacheTable.delete(transaction, 'changesCursor');
  await serverCacheTable.delete(transaction, 'members');
  await serverCacheTable.delete(transaction, 'entitlement');
  return { lostRecordCount: entryCount + fileCount };
}

/** Removes what belongs to the user alone. */
export async function clearPersonalData(transaction: Queryable): Promise<void> {
  await clearTables(transaction, [
    'account_state',
    'favorites',
    'health_info',
    'preferences',
    'questions',
    'receipts',
  ]);
}

/**
 * Queues every row that the server once had, for a server that was restored from a backup. Flagged
 * records are included, since the restore may have caused their rejection.
 */
export async function requeueAllRecords(transaction: Queryable): Promise<void> {
  for (const type of RECORD_TYPES) {
    await transaction.runAsync(
      `INSERT INTO outbox (record_type, record_key, server_row, is_return_pending)
       SELECT ?, record_key, json_set(data, '$.revision', base_revision), TRUE
       FROM ${getRecordTable(type)}
       WHERE TRUE
       ON CONFLICT DO UPDATE SET is_return_pending = server_row IS NOT NULL, error = NULL`,
      [type],
    );
  }
  await serverCacheTable.delete(transaction, 'changesCursor');
}
