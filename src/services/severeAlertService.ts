import { selectLogsById, selectMealLogs } from '@/db/foodLogQueries';
import { selectBaby } from '@/db/recordQueries';
import { deleteSevereAlerts, isSevereLog, selectAlertLogIds } from '@/db/severeAlertQueries';
import { groupIntoMeals, type Meal } from '@/domain/logging/meals';
import type { Baby, SymptomId } from '@/lib/types';
import { loadLogEntries } from '@/services/mealService';
import type { Session } from '@/services/session';
import { removeDuplicates } from '@/utils/collections';
import { getPeriodStart, type IsoDate } from '@/utils/dates';

/** A reaction to an older meal is a correction of the history, not an emergency. */
const ALERT_DAY_COUNT = 4;

export type SevereAlert = { baby: Baby; meal: Meal; symptoms: SymptomId[] };

/** Returns a recent reaction that became severe through another phone's entry, if any. */
export async function findSevereAlert(
  session: Session,
  today: IsoDate,
): Promise<SevereAlert | null> {
  const logIds = await selectAlertLogIds(session.database);
  if (logIds.length === 0) return null;

  const logs = (await selectLogsById(session.database, logIds)).filter(isSevereLog);
  const meals = groupIntoMeals(await loadLogEntries(session, logs));
  const meal = meals.find(({ date }) => date >= getPeriodStart(today, ALERT_DAY_COUNT));
  const baby = meal && (await selectBaby(session.database, meal.babyId));
  if (!meal || !baby) return null;
  return {
    baby,
    meal,
    symptoms: removeDuplicates(meal.entries.flatMap(({ log }) => log.symptoms)),
  };
}

/** Also covers a log of the meal that arrived while the alert was shown. */
export async function dismissSevereAlert(session: Session, { meal }: SevereAlert): Promise<void> {
  await session.database.runTransaction(async (transaction) => {
    const mealLogs = await selectMealLogs(transaction, meal.mealId);
    const logIds = mealLogs.filter((log) => log.babyId === meal.babyId).map((log) => log.id);
    await deleteSevereAlerts(transaction, logIds);
  });
  session.changes.emit('personal');
}
