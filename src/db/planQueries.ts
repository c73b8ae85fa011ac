import type { Queryable } from '@/db/database';
import type { FoodLog, PlannedMeal, PlanSettings } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';

/** Returns every baby's records from `startDate` on, emptied slots included, in date order. */
export function selectPlannedMeals(
  database: Queryable,
  startDate: IsoDate,
): Promise<PlannedMeal[]> {
  return database.selectCachedJson(
    `SELECT data
     FROM planned_meals
     WHERE meal_date >= ?
     ORDER BY meal_date, record_key`,
    [startDate],
  );
}

export async function hasUpcomingMeals(
  database: Queryable,
  babyId: string,
  today: IsoDate,
): Promise<boolean> {
  const rows = await database.selectCachedJson(
    `SELECT 'true' AS data
     FROM planned_meals
     WHERE baby_id = ? AND meal_date >= ? AND NOT data ->> 'deleted'
     LIMIT 1`,
    [babyId, today],
  );
  return rows.length > 0;
}

/** Returns null until a parent has changed a setting. */
export async function selectPlanSettings(
  database: Queryable,
  babyId: string,
): Promise<PlanSettings | null> {
  const [settings] = await database.selectCachedJson<PlanSettings>(
    `SELECT data
     FROM plan_settings
     WHERE record_key = ?`,
    [babyId],
  );
  return settings ?? null;
}

export async function selectFirstLogDate(
  database: Queryable,
  babyId: string,
  ignoredFoodIds: string[],
): Promise<IsoDate | null> {
  const [date] = await database.selectCachedJson<IsoDate>(
    `SELECT json_quote(local_date) AS data
     FROM food_logs
     WHERE baby_id = ? AND NOT deleted AND food_id NOT IN (SELECT value FROM json_each(?))
     ORDER BY local_date
     LIMIT 1`,
    [babyId, JSON.stringify(ignoredFoodIds)],
  );
  return date ?? null;
}

/** Returns the latest log of each of `foodIds`. */
export function selectLatestLogs(
  database: Queryable,
  babyId: string,
  foodIds: string[],
): Promise<FoodLog[]> {
  // With a single max(), SQLite takes the bare column `data` from that row.
  return database.selectCachedJson(
    `SELECT data, max(eaten_at)
     FROM food_logs
     WHERE baby_id = ? AND NOT deleted AND food_id IN (SELECT value FROM json_each(?))
     GROUP BY food_id`,
    [babyId, JSON.stringify(foodIds)],
  );
}
