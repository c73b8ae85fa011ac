import type { Queryable } from '@/db/database';

/** Reports whether the baby has a parent's report, or logs of at least `minFoodCount` foods. */
export async function selectHasHistory(
  database: Queryable,
  babyId: string,
  minFoodCount: number,
): Promise<boolean> {
  const rows = await database.selectCachedJson(
    `SELECT 'true' AS data
     FROM (SELECT DISTINCT food_id FROM food_logs WHERE baby_id = ? AND NOT deleted LIMIT 1 OFFSET ?)
     UNION ALL
     SELECT 'true'
     FROM food_states
     WHERE baby_id = ? AND data ->> 'triedReportedAt' IS NOT NULL
     UNION ALL
     SELECT 'true'
     FROM allergen_progress
     WHERE baby_id = ? AND data ->> 'toleranceReportedAt' IS NOT NULL
     LIMIT 1`,
    [babyId, minFoodCount - 1, babyId, babyId],
  );
  return rows.length > 0;
}
