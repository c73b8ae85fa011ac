import type { Queryable } from '../db/pool.js';
import type { Stored } from '../sync/resource.js';
import type { FoodLog, FoodLogKey } from './schemas.js';

export const FOOD_LOG_COLUMNS = `
  id, baby_id AS "babyId", food_id AS "foodId", meal_id AS "mealId",
  format_instant(eaten_at) AS "eatenAt", utc_offset_minutes AS "utcOffsetMinutes", form, amount,
  liking, reaction, symptoms, format_instant(reaction_onset_at) AS "reactionOnsetAt", note,
  recipe_id AS "recipeId", created_by_user_id AS "createdByUserId",
  format_instant(updated_at) AS "updatedAt", deleted, revision`;

export async function findFoodLogs(
  client: Queryable,
  householdId: string,
  keys: FoodLogKey[],
): Promise<Stored<FoodLog>[]> {
  const { rows } = await client.query<Stored<FoodLog>>({
    name: 'find_food_logs',
    text: `SELECT ${FOOD_LOG_COLUMNS}
           FROM food_logs
           WHERE household_id = $1 AND id = ANY($2)`,
    values: [householdId, keys.map((key) => key.id)],
  });
  return rows;
}

export async function upsertFoodLogs(
  client: Queryable,
  householdId: string,
  logs: Stored<FoodLog>[],
): Promise<void> {
  await client.query({
    name: 'upsert_food_logs',
    text: `INSERT INTO food_logs (
             household_id, id, baby_id, food_id, meal_id, eaten_at, utc_offset_minutes, form,
             amount, liking, reaction, symptoms, reaction_onset_at, note, recipe_id,
             created_by_user_id, updated_at, deleted, revision
           )
           SELECT $1, item.*
           FROM json_to_recordset($2) AS item (
             id uuid, "babyId" uuid, "foodId" text, "mealId" uuid, "eatenAt" timestamptz,
             "utcOffsetMinutes" smallint, form text, amount text, liking text, reaction text,
             symptoms text[], "reactionOnsetAt" timestamptz, note text, "recipeId" text,
             "createdByUserId" uuid, "updatedAt" timestamptz, deleted boolean, revision bigint
           )
           ON CONFLICT (household_id, id) DO UPDATE
           SET baby_id = excluded.baby_id,
               food_id = excluded.food_id,
               meal_id = excluded.meal_id,
               eaten_at = excluded.eaten_at,
               utc_offset_minutes = excluded.utc_offset_minutes,
               form = excluded.form,
               amount = excluded.amount,
               liking = excluded.liking,
               reaction = excluded.reaction,
               symptoms = excluded.symptoms,
               reaction_onset_at = excluded.reaction_onset_at,
               note = excluded.note,
               recipe_id = excluded.recipe_id,
               updated_at = excluded.updated_at,
               deleted = excluded.deleted,
               revision = excluded.revision`,
    values: [householdId, JSON.stringify(logs)],
  });
}
