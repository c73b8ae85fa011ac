import { pinActiveBaby } from '@/db/activeBabyQueries';
import type { Queryable } from '@/db/database';
import { countUnsentFiles } from '@/db/photoFileQueries';
import { getRecordTable, RECORD_TYPES } from '@/db/recordTypes';
import { accountStateTable, serverCacheTable, type EndedMembership } from '@/db/stateTables';

async function clearTables(transaction: Queryable, tableNames: string[]): Promise<void> {
  for (const tableName of tableNames) await transaction.runAsync(`DELETE FROM ${tableName}`, []);
}

async function resetHouseholdState(transaction: Queryable): Promise<void> {
  await accountStateTable.delete(transaction, 'householdNotices');
  await serverCacheTable.delete(transaction, 'changesCursor');
  await serverCacheTable.set(transaction, 'isChangingHousehold', true);
}

/** Removes everything that belongs to the user's former household, queued writes included. */
export async function clearHouseholdData(transaction: Queryable): Promise<EndedMembership> {
  const fileCount = await countUnsentFiles(transaction);
  const { changes: entryCount } = await transaction.runAsync('DELETE FROM outbox', []);
  await clearTables(transaction, RECORD_TYPES.map(getRecordTable));
  await resetHouseholdState(transaction);
  await accountStateTable.delete(transaction, 'unsavedMeal');
  await serverCacheTable.delete(transaction, 'members');
  await serverCacheTable.delete(transaction, 'entitlement');
  return { lostRecordCount: entryCount + fileCount };
}

/**
 * For records that moved into the user's new household. They lose their revisions but stay in use,
 * so a slow or interrupted pull hides no allergy, and nothing unsent is erased.
 */
export async function invalidateRevisions(transaction: Queryable): Promise<void> {
  await pinActiveBaby(transaction);
  for (const type of RECORD_TYPES) {
    await transaction.runAsync(`UPDATE ${getRecordTable(type)} SET base_revision = NULL`, []);
  }
  await transaction.runAsync('UPDATE outbox SET server_row = NULL, is_return_pending = FALSE', []);
  await resetHouseholdState(transaction);
}

/**
 * Must follow a pull's last page. Deletes the records that the new household has under other keys.
 * Returns false if the household has not changed.
 */
export async function completeHouseholdChange(transaction: Queryable): Promise<boolean> {
  if (!(await serverCacheTable.get(transaction, 'isChangingHousehold'))) return false;

  for (const type of RECORD_TYPES) {
    await transaction.runAsync(
      `DELETE FROM ${getRecordTable(type)}
       WHERE base_revision IS NULL
         AND record_key NOT IN (SELECT record_key FROM outbox WHERE record_type = ?)`,
      [type],
    );
  }
  await serverCacheTable.delete(transaction, 'isChangingHousehold');
  return true;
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
