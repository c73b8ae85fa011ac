import { selectBabyLogs, selectLogsSince } from '@/db/foodLogQueries';
import { selectDoctorVisits } from '@/db/recordQueries';
import { getPeriodStart, type IsoDate } from '@/utils/dates';
import {
  buildDaycareSheet,
  buildDoctorReport,
  type DaycareSheet,
  type DoctorReport,
} from '@/domain/reports/reports';
import {
  buildReportedReactions,
  MAX_REPORT_PHOTO_COUNT,
  type ReportedReaction,
  type ReportPhoto,
} from '@/domain/reports/reportedReactions';
import type { CsvRow } from '@/reports/logsCsv';
import { listBabies } from '@/services/babyService';
import { listContacts } from '@/services/contactService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { loadLogEntries } from '@/services/mealService';
import { listMembers } from '@/services/householdService';
import { listPhotos, loadPhotoUri } from '@/services/photoService';
import { listReactions } from '@/services/reactionService';
import type { Session } from '@/services/session';
import { listVisits } from '@/services/visitService';

const CURRENT_TEXTURE_DAY_COUNT = 14;

export async function getDoctorReport(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<DoctorReport> {
  const profile = await loadFeedingProfile(session, babyId, today);
  const visits = await listVisits(session, babyId);
  return buildDoctorReport(profile, await loadReportedReactions(session, babyId), visits);
}

export async function getDaycareSheet(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<DaycareSheet> {
  const profile = await loadFeedingProfile(session, babyId, today);
  const startDate = getPeriodStart(today, CURRENT_TEXTURE_DAY_COUNT);
  const recentLogs = await selectLogsSince(session.database, babyId, startDate);
  return buildDaycareSheet(profile, recentLogs, await listContacts(session));
}

/** Returns every log of the household, baby by baby and newest first. */
export async function listExportRows(session: Session): Promise<CsvRow[]> {
  const members = await listMembers(session);
  const rows: CsvRow[] = [];
  for (const baby of await listBabies(session)) {
    const logs = await selectBabyLogs(session.database, baby.id);
    for (const entry of await loadLogEntries(session, logs)) {
      const author = members.find(({ userId }) => userId === entry.log.createdByUserId);
      const reporter = members.find(({ userId }) => userId === entry.log.reportedByUserId);
      rows.push({ ...entry, baby, author, reporter });
    }
  }
  return rows;
}

async function loadReportedReactions(
  session: Session,
  babyId: string,
): Promise<ReportedReaction[]> {
  return buildReportedReactions(
    await listReactions(session, babyId),
    await listMembers(session),
    await loadReportPhotos(session, babyId),
    await selectDoctorVisits(session.database, babyId),
  );
}

async function loadReportPhotos(session: Session, babyId: string): Promise<ReportPhoto[]> {
  const photos = await listPhotos(session, babyId);
  const embeddedPhotos = photos
    .filter((photo) => photo.hasLocalFile)
    .slice(-MAX_REPORT_PHOTO_COUNT);
  return Promise.all(
    photos.map(async (photo) => ({
      ...photo,
      uri: embeddedPhotos.includes(photo) ? await loadPhotoUri(session, photo.id) : null,
    })),
  );
}
