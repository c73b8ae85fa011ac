import { daysInWeek } from 'date-fns/constants';
import { selectLogsBetween } from '@/db/foodLogQueries';
import { addCalendarDays, type IsoDate } from '@/domain/dates';
import { buildDiaryWeek, type DiaryWeek } from '@/domain/diary';
import { loadLogEntries } from '@/services/mealService';
import type { Session } from '@/services/session';

/** Returns the 7 days from `startDate`, each with its meals, and the week's summary. */
export async function getDiaryWeek(
  session: Session,
  babyId: string,
  startDate: IsoDate,
): Promise<DiaryWeek> {
  const endDate = addCalendarDays(startDate, daysInWeek - 1);
  const logs = await selectLogsBetween(session.database, babyId, startDate, endDate);
  return buildDiaryWeek(startDate, await loadLogEntries(session, logs));
}
