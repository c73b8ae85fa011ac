import type { Queryable } from '../db/pool.js';
import { buildFieldList } from '../records/queries.js';
import type { Stored } from '../records/record.js';
import { babyResource } from './resource.js';
import type { Baby } from './schemas.js';

export async function listBabies(client: Queryable, householdId: string): Promise<Stored<Baby>[]> {
  const { rows } = await client.query<Stored<Baby>>(
    `SELECT ${buildFieldList(babyResource)}, revision
     FROM babies
     WHERE household_id = $1 AND NOT deleted
     ORDER BY created_at, id`,
    [householdId],
  );
  return rows;
}

/** Returns whether each of the household's babies among `babyIds` is deleted, by id. */
export async function findDeletedFlags(
  client: Queryable,
  householdId: string,
  babyIds: string[],
): Promise<Map<string, boolean>> {
  const { rows } = await client.query<{ id: string; deleted: boolean }>({
    name: 'find_baby_deleted_flags',
    text: `SELECT id, deleted
           FROM babies
           WHERE household_id = $1 AND id = ANY($2)`,
    values: [householdId, babyIds],
  });
  return new Map(rows.map(({ id, deleted }) => [id, deleted]));
}
