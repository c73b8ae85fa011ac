import { selectFirstJson, selectJson, type Queryable } from '@/db/database';
import type { PlannedMeal, PlanSettings } from '@/lib/types';
import type { IsoDate } from '@/utils/dates';

/** Returns every baby's records from `startDate` on, emptied slots included, in date order. */
export function selectPlannedMeals(
  database: Queryable,
  startDate: IsoDate,
): Promise<PlannedMeal[]> {
  return selectJson(
    database,
    `SELECT data
     FROM planned_meals
     WHERE meal_date >= ?
     ORDER BY meal_date, record_key`,
    [startDate],
  );
}

/** Returns null until a parent has changed a setting. */
export function selectPlanSettings(
  database: Queryable,
  babyId: string,
): Promise<PlanSettings | null> {
  return selectFirstJson(
    database,
    `SELECT data
     FROM plan_settings
     WHERE record_key = ?`,
    [babyId],
  );
}
