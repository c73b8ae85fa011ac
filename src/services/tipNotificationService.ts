import { combineDateAndTime, listNotificationTimes } from '@/domain/dashboard/tipSchedule';
import { createTaskQueue } from '@/lib/taskQueue';
import type { LocalNotification, Notifications } from '@/platform/types';
import { listDailyTips } from '@/services/adviceService';
import { getPreference } from '@/services/preferenceService';
import type { Session } from '@/services/session';

/** Returns one notification for each coming day on which a baby has a tip. */
export async function buildTipSchedule(
  session: Session,
  activeBabyId: string,
  now: Date,
): Promise<LocalNotification[]> {
  const tipTime = await getPreference(session, 'tipTime');
  const dailyTips = await listDailyTips(session, activeBabyId, listNotificationTimes(tipTime, now));

  return dailyTips.flatMap(({ date, tip }) => {
    if (!tip?.body) return [];
    return { date: combineDateAndTime(date, tipTime), title: 'Your daily tip', body: tip.body };
  });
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
