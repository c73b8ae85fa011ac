import type { Queryable } from '../db/pool.js';
import { listRows } from '../records/queries.js';
import type { Stored } from '../records/record.js';
import { buildFieldList, buildItemJson } from '../records/sql.js';
import { babyResource } from './resource.js';
import type { Baby, BabyRecord } from './schemas.js';

export async function listBabies(client: Queryable, householdId: string): Promise<Stored<Baby>[]> {
  const { rows } = await client.query<{ baby: Stored<Baby> }>(
    `SELECT ${buildItemJson(babyResource)} AS baby
     FROM babies, LATERAL (SELECT ${buildFieldList(babyResource)}, revision) AS item
     WHERE household_id = $1 AND NOT item.deleted
     ORDER BY created_at, item.id`,
    [householdId],
  );
  return rows.map(({ baby }) => baby);
}

/** Includes the tombstones. */
export async function listBabyRecords(
  client: Queryable,
  householdId: string,
): Promise<BabyRecord[]> {
  const rows = await listRows(client, babyResource, householdId);
  return rows.map(({ record }) => record);
}
