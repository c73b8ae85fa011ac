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
import { buildInsert, buildKeyCondition, buildRowSelect } from '../records/sql.js';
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

/** What a batch was resolved against, without having read it. */
interface BatchPreconditions {
  householdId: string;
  /** The household is still at this revision, so its records and its members are unchanged. */
  revision: number;
  /** The household has these babies, undeleted. */
  babyIds: string[];
  /** The household has no row of these keys or of their groups. */
  keys: RecordKey[];
}

/** Stores `changes` under the household's lock and returns true, unless a precondition is false. */
export async function insertRowsConditionally<Item>(
  client: Queryable,
  resource: SyncedResource<Item>,
  preconditions: BatchPreconditions,
  changes: { rows: Row<Item>[]; revision: number },
): Promise<boolean> {
  const statement = getStatement(
    `insert_conditionally_${resource.table}`,
    () => `
      WITH
        updated_household AS (
          UPDATE households
          SET revision = $3
          WHERE id = $1
            AND revision = $4
            AND $5 <@ ARRAY(SELECT id FROM babies WHERE household_id = $1 AND NOT deleted)
            AND NOT EXISTS (
              SELECT
              FROM ${resource.table} AS stored
              WHERE household_id = $1 AND (${buildKeyCondition(resource, 6)})
            )
          RETURNING id
        ),
        inserted_rows AS (
          ${buildInsert(resource, '$2')}
          WHERE EXISTS (SELECT FROM updated_household)
        )
      SELECT
      FROM updated_household`,
  );
  const { rowCount } = await client.query(statement, [
    preconditions.householdId,
    serializeRows(changes.rows),
    changes.revision,
    preconditions.revision,
    preconditions.babyIds,
    ...listKeyValues(resource, preconditions.keys),
  ]);
  return rowCount === 1;
}
