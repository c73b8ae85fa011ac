import { selectLogsBetween } from '@/db/foodLogQueries';
import { getWeekEnd, type IsoDate } from '@/utils/dates';
import { buildDiaryWeek, type DiaryWeek } from '@/domain/diary/diary';
import { loadLogEntries } from '@/services/mealService';
import type { Session } from '@/services/session';

/** Returns the 7 days from `startDate`, each with its meals, and the week's summary. */
export async function getDiaryWeek(
  session: Session,
  babyId: string,
  startDate: IsoDate,
): Promise<DiaryWeek> {
  const endDate = getWeekEnd(startDate);
  const logs = await selectLogsBetween(session.database, babyId, startDate, endDate);
  return buildDiaryWeek(startDate, await loadLogEntries(session, logs));
}
