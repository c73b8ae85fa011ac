import type { Queryable } from '../db/pool.js';
import type { Stored } from '../sync/resource.js';
import type { FoodState, FoodStateKey } from './schemas.js';

export const FOOD_STATE_COLUMNS = `
  baby_id AS "babyId", food_id AS "foodId", retry_override AS "retryOverride",
  format_instant(retry_override_at) AS "retryOverrideAt", is_avoided AS "isAvoided",
  acknowledged_reactions AS "acknowledgedReactions", format_instant(updated_at) AS "updatedAt",
  revision`;

export async function findFoodStates(
  client: Queryable,
  householdId: string,
  keys: FoodStateKey[],
): Promise<Stored<FoodState>[]> {
  const { rows } = await client.query<Stored<FoodState>>(
    `SELECT ${FOOD_STATE_COLUMNS}
     FROM food_states
     WHERE household_id = $1
       AND (baby_id, food_id) IN (SELECT * FROM unnest($2::uuid[], $3::text[]))`,
    [householdId, keys.map((key) => key.babyId), keys.map((key) => key.foodId)],
  );
  return rows;
}

export async function upsertFoodStates(
  client: Queryable,
  householdId: string,
  states: Stored<FoodState>[],
): Promise<void> {
  await client.query(
    `INSERT INTO food_states (
       household_id, baby_id, food_id, retry_override, retry_override_at, is_avoided,
       acknowledged_reactions, updated_at, revision
     )
     SELECT $1, item.*
     FROM json_to_recordset($2) AS item (
       "babyId" uuid, "foodId" text, "retryOverride" text, "retryOverrideAt" timestamptz,
       "isAvoided" boolean, "acknowledgedReactions" jsonb, "updatedAt" timestamptz, revision bigint
     )
     ON CONFLICT (household_id, baby_id, food_id) DO UPDATE
     SET retry_override = excluded.retry_override,
         retry_override_at = excluded.retry_override_at,
         is_avoided = excluded.is_avoided,
         acknowledged_reactions = excluded.acknowledged_reactions,
         updated_at = excluded.updated_at,
         revision = excluded.revision`,
    [householdId, JSON.stringify(states)],
  );
}
