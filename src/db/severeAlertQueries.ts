import type { Queryable } from '@/db/database';
import { selectMealLogs } from '@/db/foodLogQueries';
import { defineKeyValueTable } from '@/db/keyValueTable';
import { serverCacheTable } from '@/db/stateTables';
import type { FoodLog } from '@/lib/types';

const alertsTable = defineKeyValueTable<{ severeLogIds: string[] }>('account_state');

export function isSevereLog(log: FoodLog): boolean {
  return log.reaction === 'severe' && !log.deleted;
}

/** Returns the logs whose reaction a sync made severe, and that the parent has not been shown. */
export async function selectAlertLogIds(database: Queryable): Promise<string[]> {
  return (await alertsTable.get(database, 'severeLogIds')) ?? [];
}

/** Must run before `serverLogs` are stored. The first pull brings history, so it queues nothing. */
export async function queueSevereAlerts(
  transaction: Queryable,
  serverLogs: FoodLog[],
): Promise<void> {
  const severeLogs = serverLogs.filter(isSevereLog);
  if (severeLogs.length === 0) return;
  if (!(await serverCacheTable.get(transaction, 'isFirstPullComplete'))) return;

  const logIds = new Set(await selectAlertLogIds(transaction));
  for (const { id, mealId, babyId } of severeLogs) {
    const mealLogs = await selectMealLogs(transaction, mealId);
    if (!mealLogs.some((log) => log.babyId === babyId && isSevereLog(log))) logIds.add(id);
  }
  await alertsTable.set(transaction, 'severeLogIds', [...logIds]);
}

export async function deleteSevereAlerts(transaction: Queryable, logIds: string[]): Promise<void> {
  const remainingIds = (await selectAlertLogIds(transaction)).filter((id) => !logIds.includes(id));
  await alertsTable.set(transaction, 'severeLogIds', remainingIds);
}
