import { selectJson, type Queryable } from '@/db/database';
import { selectLogsById } from '@/db/foodLogQueries';
import type { FoodLog, PlannedMeal } from '@/lib/types';

/** Reports whether a log, an avoidance, a parent's report or a dish refers to the food. */
export async function selectIsFoodUsed(database: Queryable, foodId: string): Promise<boolean> {
  const row = await database.getFirstAsync(
    `SELECT 1
     FROM food_logs
     WHERE baby_id IN (SELECT record_key FROM babies) AND food_id = ? AND NOT deleted
     UNION ALL
     SELECT 1
     FROM food_states
     WHERE data ->> 'foodId' = ? AND (data ->> 'isAvoided' OR data ->> 'triedReportedAt' IS NOT NULL)
     UNION ALL
     SELECT 1
     FROM custom_foods, json_each(data, '$.ingredients')
     WHERE value ->> 'foodId' = ? AND data ->> 'status' <> 'deleted'
     LIMIT 1`,
    [foodId, foodId, foodId],
  );
  return row !== null;
}

/** Returns every baby's logs of the meals that have the food. */
export function selectLogsOfMealsWithFood(database: Queryable, foodId: string): Promise<FoodLog[]> {
  return selectJson(
    database,
    `SELECT data
     FROM food_logs
     WHERE NOT deleted AND meal_id IN (
       SELECT meal_id
       FROM food_logs
       WHERE baby_id IN (SELECT record_key FROM babies) AND food_id = ? AND NOT deleted
     )`,
    [foodId],
  );
}

/** `instr` avoids parsing the JSON of every past meal. */
export function selectPlannedMealsWithFood(
  database: Queryable,
  foodId: string,
): Promise<PlannedMeal[]> {
  return selectJson(
    database,
    `SELECT data
     FROM planned_meals
     WHERE instr(data, json_quote(?)) AND ? IN (SELECT value FROM json_each(data, '$.foodIds'))`,
    [foodId, foodId],
  );
}

/**
 * Returns the logs with the ingredient logs of each dish among them. For a deleted dish, those are
 * the logs that were deleted with it.
 */
export async function selectLogsWithIngredients(
  database: Queryable,
  logIds: string[],
): Promise<FoodLog[]> {
  const rows = await database.getAllAsync<{ id: string }>(
    `SELECT ingredient.record_key AS id
     FROM food_logs AS dish
     CROSS JOIN food_logs AS ingredient USING (meal_id, baby_id, eaten_at, deleted)
     WHERE dish.record_key IN (SELECT value FROM json_each(?))
       AND dish.data ->> 'dishId' = dish.food_id
       AND ingredient.data ->> 'dishId' = dish.food_id
       AND (NOT dish.deleted OR ingredient.data ->> 'updatedAt' = dish.data ->> 'updatedAt')`,
    [JSON.stringify(logIds)],
  );
  return selectLogsById(database, [...logIds, ...rows.map(({ id }) => id)]);
}
