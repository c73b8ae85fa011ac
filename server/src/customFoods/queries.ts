import type { Queryable } from '../db/pool.js';
import type { Stored } from '../sync/resource.js';
import type { CustomFood, CustomFoodKey } from './schemas.js';

export const CUSTOM_FOOD_COLUMNS = `
  id, name, food_group AS "group", allergen_ids AS "allergenIds",
  format_instant(updated_at) AS "updatedAt", revision`;

export async function findCustomFoods(
  client: Queryable,
  householdId: string,
  keys: CustomFoodKey[],
): Promise<Stored<CustomFood>[]> {
  const { rows } = await client.query<Stored<CustomFood>>(
    `SELECT ${CUSTOM_FOOD_COLUMNS}
     FROM custom_foods
     WHERE household_id = $1 AND id = ANY($2)`,
    [householdId, keys.map((key) => key.id)],
  );
  return rows;
}

export async function upsertCustomFoods(
  client: Queryable,
  householdId: string,
  foods: Stored<CustomFood>[],
): Promise<void> {
  await client.query(
    `INSERT INTO custom_foods (
       household_id, id, name, food_group, allergen_ids, updated_at, revision
     )
     SELECT $1, item.*
     FROM json_to_recordset($2) AS item (
       id text, name text, "group" text, "allergenIds" text[], "updatedAt" timestamptz,
       revision bigint
     )
     ON CONFLICT (household_id, id) DO UPDATE
     SET name = excluded.name,
         food_group = excluded.food_group,
         allergen_ids = excluded.allergen_ids,
         updated_at = excluded.updated_at,
         revision = excluded.revision`,
    [householdId, JSON.stringify(foods)],
  );
}
