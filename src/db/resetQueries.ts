import type { Queryable } from '@/db/database';
import { deleteSyncedFavorites } from '@/db/favoriteQueries';
import { deleteSentQuestions } from '@/db/questionQueries';
import { RECORD_TABLES, RECORD_TYPES } from '@/db/recordTypes';
import { serverCacheTable, type EndedMembership } from '@/db/stateTables';

async function clearTables(transaction: Queryable, tableNames: string[]): Promise<void> {
  for (const tableName of tableNames) await transaction.runAsync(`DELETE FROM ${tableName}`, []);
}

/** Removes everything that belongs to the user's former household, queued writes included. */
export async function clearHouseholdData(transaction: Queryable): Promise<EndedMembership> {
  const { changes: lostRecordCount } = await transaction.runAsync('DELETE FROM outbox', []);
  await clearTables(transaction, Object.values(RECORD_TABLES));
  await serverCacheTable.delete(transaction, 'changesCursor');
  await serverCacheTable.delete(transaction, 'members');
  await serverCacheTable.delete(transaction, 'entitlement');
  return { lostRecordCount };
}

/** Removes everything that the server also has. Unsynced and flagged data and preferences stay. */
export async function clearSyncedData(transaction: Queryable): Promise<void> {
  for (const type of RECORD_TYPES) {
    await transaction.runAsync(
      `DELETE FROM ${RECORD_TABLES[type]}
       WHERE record_key NOT IN (SELECT record_key FROM outbox WHERE record_type = ?)`,
      [type],
    );
  }
  await transaction.runAsync('UPDATE outbox SET server_row = NULL', []);
  await deleteSyncedFavorites(transaction);
  await deleteSentQuestions(transaction);
  await clearTables(transaction, ['server_cache', 'content_lists', 'health_info']);
}

/**
 * Queues every record for a server that was restored from a backup. Revisions from before the
 * restore are dropped, so the server merges each record with whatever version it still has.
 * Flagged records are included, since the restore may have caused their refusal.
 */
export async function requeueAllRecords(transaction: Queryable): Promise<void> {
  for (const type of RECORD_TYPES) {
    await transaction.runAsync(`UPDATE ${RECORD_TABLES[type]} SET base_revision = NULL`, []);
    await transaction.runAsync(
      `INSERT INTO outbox (record_type, record_key)
       SELECT ?, record_key
       FROM ${RECORD_TABLES[type]}
       WHERE TRUE
       ON CONFLICT DO UPDATE SET server_row = NULL, error = NULL`,
      [type],
    );
  }
  await serverCacheTable.delete(transaction, 'changesCursor');
}
