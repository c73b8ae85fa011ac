import { selectBabyLogs, selectLogsSince } from '@/db/foodLogQueries';
import { getPeriodStart, type IsoDate } from '@/domain/dates';
import type { LogEntry } from '@/domain/meals';
import {
  buildDaycareSheet,
  buildDoctorReport,
  type DaycareSheet,
  type DoctorReport,
} from '@/domain/reports';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { loadLogEntries } from '@/services/mealService';
import { listReactions } from '@/services/reactionService';
import type { Session } from '@/services/session';

const CURRENT_TEXTURE_DAY_COUNT = 14;

export async function getDoctorReport(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<DoctorReport> {
  const profile = await loadFeedingProfile(session, babyId, today);
  return buildDoctorReport(profile, await listReactions(session, babyId));
}

export async function getDaycareSheet(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<DaycareSheet> {
  const profile = await loadFeedingProfile(session, babyId, today);
  const startDate = getPeriodStart(today, CURRENT_TEXTURE_DAY_COUNT);
  return buildDaycareSheet(profile, await selectLogsSince(session.database, babyId, startDate));
}

/** Returns the rows of the CSV export: every log of the baby, newest first. */
export async function listLogEntries(session: Session, babyId: string): Promise<LogEntry[]> {
  return loadLogEntries(session, await selectBabyLogs(session.database, babyId));
}
