import type { BabyRecord } from '../babies/schemas.js';
import type { Queryable } from '../db/pool.js';
import { getStatement } from '../db/statements.js';
import { createHouseholdChangedError } from '../households/access.js';
import {
  listKeyValues,
  serializeRows,
  toRow,
  type RecordKey,
  type SelectedRow,
} from '../records/queries.js';
import type { Row, SyncedResource } from '../records/resource.js';
import { buildKeyCondition, buildRowSelect, buildUpsert } from '../records/sql.js';
import type { User } from '../user.js';
import { RESOURCES } from './resources.js';

/** What a batch needs to know of its household, as it was at `revision`. */
export interface BatchSnapshot<Item> {
  revision: number;
  babyRows: Row<BabyRecord>[];
  /** The rows of the batch's keys and of their groups. */
  storedRows: Row<Item>[];
}

export async function getBatchSnapshot<Item>(
  client: Queryable,
  resource: SyncedResource<Item>,
  householdId: string,
  keys: RecordKey[],
): Promise<BatchSnapshot<Item>> {
  const statement = getStatement(`get_snapshot_${resource.table}`, () => {
    const babies = buildRowSelect(RESOURCES.babies, 'true');
    const records = buildRowSelect(resource, buildKeyCondition(resource));
    return `SELECT revision,
                   (SELECT json_agg(baby_row) FROM (${babies}) AS baby_row) AS "babyRows",
                   (SELECT json_agg(stored_row) FROM (${records}) AS stored_row) AS "storedRows"
            FROM households
            WHERE id = $1`;
  });
  const { rows } = await client.query<{
    revision: number;
    babyRows: SelectedRow<BabyRecord>[] | null;
    storedRows: SelectedRow<Item>[] | null;
  }>(statement, [householdId, ...listKeyValues(resource, keys)]);
  if (!rows[0]) throw createHouseholdChangedError(householdId);

  const { revision, babyRows, storedRows } = rows[0];
  return {
    revision,
    babyRows: babyRows?.map(toRow) ?? [],
    storedRows: storedRows?.map(toRow) ?? [],
  };
}

/**
 * Stores `changes` and returns true, unless the user's membership has changed or the household is
 * past `expectedRevision`. The statement takes the same locks as lockMembership.
 */
export async function upsertRowsIfUnchanged<Item>(
  client: Queryable,
  resource: SyncedResource<Item>,
  user: User,
  expectedRevision: number,
  changes: { rows: Row<Item>[]; revision: number },
): Promise<boolean> {
  const statement = getStatement(
    `upsert_if_unchanged_${resource.table}`,
    () => `
      WITH
        unchanged AS (
          SELECT households.id
          FROM households
          JOIN users ON users.household_id = households.id
          WHERE households.id = $1 AND users.id = $3 AND role = $4 AND revision = $5
          FOR NO KEY UPDATE OF households, users
        ),
        upserted AS (${buildUpsert(resource, 'EXISTS (SELECT FROM unchanged)')})
      UPDATE households
      SET revision = $6
      WHERE id = (SELECT id FROM unchanged)`,
  );
  const { rowCount } = await client.query(statement, [
    user.householdId,
    serializeRows(changes.rows),
    user.id,
    user.role,
    expectedRevision,
    changes.revision,
  ]);
  return rowCount === 1;
}
