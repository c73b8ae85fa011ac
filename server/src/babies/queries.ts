import type { Queryable } from '../db/pool.js';
import type { Stored } from '../sync/resource.js';
import type { BabyKey, BabyRecord } from './schemas.js';

/** A JSON value in place of columns, because a tombstone has fewer fields than a baby. */
export const BABY_JSON = `
  CASE WHEN deleted THEN json_build_object(
    'id', id, 'updatedAt', format_instant(updated_at), 'deleted', true, 'revision', revision
  ) ELSE json_build_object(
    'id', id, 'name', name, 'birthDate', birth_date, 'dueDate', due_date,
    'feedingStyle', feeding_style, 'foodSource', food_source,
    'knownAllergenIds', known_allergen_ids, 'eczemaSeverity', eczema_severity, 'diet', diet,
    'createdAt', format_instant(created_at), 'updatedAt', format_instant(updated_at),
    'deleted', false, 'revision', revision
  ) END`;

interface BabyRow {
  baby: Stored<BabyRecord>;
}

export async function listBabies(
  client: Queryable,
  householdId: string,
): Promise<Stored<BabyRecord>[]> {
  const { rows } = await client.query<BabyRow>(
    `SELECT ${BABY_JSON} AS baby
     FROM babies
     WHERE household_id = $1 AND NOT deleted
     ORDER BY created_at, id`,
    [householdId],
  );
  return rows.map((row) => row.baby);
}

export async function findBabies(
  client: Queryable,
  householdId: string,
  keys: BabyKey[],
): Promise<Stored<BabyRecord>[]> {
  const { rows } = await client.query<BabyRow>({
    name: 'find_babies',
    text: `SELECT ${BABY_JSON} AS baby
           FROM babies
           WHERE household_id = $1 AND id = ANY($2)`,
    values: [householdId, keys.map((key) => key.id)],
  });
  return rows.map((row) => row.baby);
}

async function deleteBabyRecords(
  client: Queryable,
  householdId: string,
  babyIds: string[],
): Promise<void> {
  await client.query(
    `WITH
       deleted_logs AS (DELETE FROM food_logs WHERE household_id = $1 AND baby_id = ANY($2)),
       deleted_states AS (DELETE FROM food_states WHERE household_id = $1 AND baby_id = ANY($2))
     DELETE FROM allergen_progress
     WHERE household_id = $1 AND baby_id = ANY($2)`,
    [householdId, babyIds],
  );
}

/** A tombstone sets the baby's other columns to null, and deletes the baby's records. */
export async function upsertBabies(
  client: Queryable,
  householdId: string,
  babies: Stored<BabyRecord>[],
): Promise<void> {
  await client.query(
    `INSERT INTO babies (
       household_id, id, name, birth_date, due_date, feeding_style, food_source,
       known_allergen_ids, eczema_severity, diet, created_at, updated_at, deleted, revision
     )
     SELECT $1, item.*
     FROM json_to_recordset($2) AS item (
       id uuid, name text, "birthDate" date, "dueDate" date, "feedingStyle" text,
       "foodSource" text, "knownAllergenIds" text[], "eczemaSeverity" text, diet text,
       "createdAt" timestamptz, "updatedAt" timestamptz, deleted boolean, revision bigint
     )
     ON CONFLICT (household_id, id) DO UPDATE
     SET name = excluded.name,
         birth_date = excluded.birth_date,
         due_date = excluded.due_date,
         feeding_style = excluded.feeding_style,
         food_source = excluded.food_source,
         known_allergen_ids = excluded.known_allergen_ids,
         eczema_severity = excluded.eczema_severity,
         diet = excluded.diet,
         created_at = excluded.created_at,
         updated_at = excluded.updated_at,
         deleted = excluded.deleted,
         revision = excluded.revision`,
    [householdId, JSON.stringify(babies)],
  );
  const deletedIds = babies.filter((baby) => baby.deleted).map((baby) => baby.id);
  if (deletedIds.length > 0) await deleteBabyRecords(client, householdId, deletedIds);
}
