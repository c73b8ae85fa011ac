import type { Queryable } from '../db/pool.js';
import { buildEmptyTombstone, mayHaveChangedBaby } from '../foodLogs/movedLogs.js';
import { createHistory } from '../records/changeHistory.js';
import { listRows, upsertRows } from '../records/queries.js';
import { RECORD_TYPES, RESOURCES } from './resources.js';

/**
 * Deletes the baby's records of every type. A log that came from another baby leaves a tombstone,
 * for a phone that never saw the move. Returns the last revision issued.
 */
export async function deleteRecordsOfBaby(
  client: Queryable,
  { householdId, babyId }: { householdId: string; babyId: string },
  revision: number,
): Promise<number> {
  const logRows = await listRows(client, RESOURCES.foodLogs, householdId, babyId);
  const tombstoneRows = logRows.filter(mayHaveChangedBaby).map(({ record }, index) => ({
    record: buildEmptyTombstone(record),
    revision: revision + index + 1,
    history: createHistory(revision + 1),
  }));

  const resources = RECORD_TYPES.map((type) => RESOURCES[type]);
  for (const { table } of resources.filter((resource) => resource.getBabyId)) {
    await client.query(
      `DELETE FROM ${table}
       WHERE household_id = $1 AND baby_id = $2`,
      [householdId, babyId],
    );
  }
  await upsertRows(client, RESOURCES.foodLogs, householdId, tombstoneRows);
  return revision + tombstoneRows.length;
}
