import { selectJson, type Queryable } from '@/db/database';
import type { IsoDate } from '@/utils/dates';
import type { LogAggregate } from '@/domain/foods/feedingHistory';
import type { FoodLog } from '@/lib/types';

/** Returns one aggregate per logged food, most recently offered first. */
export function selectLogAggregates(database: Queryable, babyId: string): Promise<LogAggregate[]> {
  // With a single max(), SQLite takes the bare column `local_date` from that row.
  return database.selectCachedJson(
    `SELECT json_object(
       'foodId', food_id,
       'offerCount', count(*),
       'eatenCount', sum(amount <> 'none'),
       'latestLog', json_object('eatenAt', max(eaten_at), 'date', local_date),
       'latestLiking', (
         SELECT liking
         FROM food_logs INDEXED BY food_logs_with_liking
         WHERE baby_id = logs.baby_id AND food_id = logs.food_id AND NOT deleted AND has_liking
         ORDER BY eaten_at DESC
         LIMIT 1
       ),
       'lastToleratedAt', (
         SELECT eaten_at
         FROM food_logs
         WHERE baby_id = logs.baby_id AND food_id = logs.food_id AND NOT deleted
           AND amount <> 'none' AND reaction = 'none'
         ORDER BY eaten_at DESC
         LIMIT 1
       )
     ) AS data
     FROM food_logs AS logs
     WHERE baby_id = ? AND NOT deleted
     GROUP BY food_id
     ORDER BY max(eaten_at) DESC, food_id`,
    [babyId],
  );
}

export function selectBabyLogs(database: Queryable, babyId: string): Promise<FoodLog[]> {
  return selectJson(database, buildLogsSql('baby_id = ?'), [babyId]);
}

/** Both dates are inclusive, and refer to the date at the location of each log. */
export function selectLogsBetween(
  database: Queryable,
  babyId: string,
  startDate: IsoDate,
  endDate: IsoDate,
): Promise<FoodLog[]> {
  return selectJson(database, buildLogsSql('baby_id = ? AND local_date BETWEEN ? AND ?'), [
    babyId,
    startDate,
    endDate,
  ]);
}

/** Includes logs dated after the device's date, as they are after westward travel. */
export function selectLogsSince(
  database: Queryable,
  babyId: string,
  startDate: IsoDate,
): Promise<FoodLog[]> {
  return database.selectCachedJson(buildLogsSql('baby_id = ? AND local_date >= ?'), [
    babyId,
    startDate,
  ]);
}

export function selectLogsOfFoods(
  database: Queryable,
  babyId: string,
  foodIds: string[],
): Promise<FoodLog[]> {
  const condition = 'baby_id = ? AND food_id IN (SELECT value FROM json_each(?))';
  return database.selectCachedJson(buildLogsSql(condition), [babyId, JSON.stringify(foodIds)]);
}

/** Returns the logs of every baby that shared the meal. */
export function selectMealLogs(database: Queryable, mealId: string): Promise<FoodLog[]> {
  return selectJson(database, buildLogsSql('meal_id = ?'), [mealId]);
}

export function selectReactionLogs(database: Queryable, babyId: string): Promise<FoodLog[]> {
  return database.selectCachedJson(buildLogsSql('baby_id = ? AND has_reaction'), [babyId]);
}

/** Returns all of the baby's logs in the meals that have a reaction. */
export function selectReactionMealLogs(database: Queryable, babyId: string): Promise<FoodLog[]> {
  const condition = `(meal_id, baby_id) IN (
    SELECT meal_id, baby_id
    FROM food_logs
    WHERE baby_id = ? AND NOT deleted AND has_reaction
  )`;
  return selectJson(database, buildLogsSql(condition), [babyId]);
}

/** Also returns deleted logs, so that their deletion can be undone. */
export async function selectLogsById(database: Queryable, logIds: string[]): Promise<FoodLog[]> {
  if (logIds.length === 0) return [];
  return selectJson(
    database,
    `SELECT data
     FROM food_logs
     WHERE record_key IN (SELECT value FROM json_each(?))
     ORDER BY food_id`,
    [JSON.stringify(logIds)],
  );
}

/** Selects the logs that meet the SQL `condition` and are not deleted, newest first. */
function buildLogsSql(condition: string): string {
  return `SELECT data
    FROM food_logs
    WHERE NOT deleted AND ${condition}
    ORDER BY eaten_at DESC, meal_id, food_id`;
}
