import { findDueAllergen } from '@/domain/dashboard/dueAllergen';
import { combineDateAndTime, listNotificationTimes } from '@/domain/dashboard/tipSchedule';
import { getProfileOn } from '@/domain/planning/planContext';
import { createTaskQueue } from '@/lib/taskQueue';
import type { LocalNotification, Notifications } from '@/platform/types';
import { listDailyTips } from '@/services/adviceService';
import { listContent } from '@/services/contentService';
import { loadHouseholdProfiles } from '@/services/feedingProfileService';
import { getPreference } from '@/services/preferenceService';
import type { Session } from '@/services/session';
import { sortByKeys } from '@/utils/collections';
import { toIsoDate, type IsoDate } from '@/utils/dates';

/**
 * Returns one notification for each coming day on which a baby has a tip. Only the first names a due
 * allergen, because a phone that stays closed does not learn of a later reaction.
 */
export async function buildTipSchedule(
  session: Session,
  activeBabyId: string,
  now: Date,
): Promise<LocalNotification[]> {
  const tipTime = await getPreference(session, 'tipTime');
  const dailyTips = await listDailyTips(session, activeBabyId, listNotificationTimes(tipTime, now));

  const [nextNotification, ...laterNotifications] = dailyTips.flatMap(({ date, tip }) => {
    if (!tip?.body) return [];
    return { date: combineDateAndTime(date, tipTime), title: 'Your daily tip', body: tip.body };
  });
  if (!nextNotification) return [];
  const reminder = await findAllergenReminder(
    session,
    activeBabyId,
    toIsoDate(nextNotification.date),
    toIsoDate(now),
  );
  const body = [reminder, nextNotification.body].filter(Boolean).join('\n');
  return [{ ...nextNotification, body }, ...laterNotifications];
}

/** Prefers the active baby. */
async function findAllergenReminder(
  session: Session,
  activeBabyId: string,
  date: IsoDate,
  today: IsoDate,
): Promise<string | null> {
  const allergens = (await listContent(session, 'allergens')) ?? [];
  const profiles = await loadHouseholdProfiles(session, today);
  for (const profile of sortByKeys(profiles, ({ baby }) => [Number(baby.id !== activeBabyId)])) {
    const { name } = profile.baby;
    const allergen = findDueAllergen({ ...getProfileOn(profile, date), today: date }, allergens);
    if (allergen) return `It’s a good day to offer ${name} ${allergen.name.toLowerCase()} again.`;
  }
  return null;
}

/** Returns a `replaceSchedule` that never runs concurrently and skips an unchanged schedule. */
export function createScheduleWriter(
  notifications: Pick<Notifications, 'replaceSchedule'>,
): Notifications['replaceSchedule'] {
  const enqueueTask = createTaskQueue();
  let writtenScheduleJson: string | null = null;

  return (schedule) =>
    enqueueTask(async () => {
      const scheduleJson = JSON.stringify(schedule);
      if (scheduleJson === writtenScheduleJson) return;

      // A failure can leave a partial schedule, which the next call must not skip.
      writtenScheduleJson = null;
      await notifications.replaceSchedule(schedule);
      writtenScheduleJson = scheduleJson;
    });
}
