import { set } from 'date-fns/set';
import { listDates, parseIsoDate, toIsoDate, type IsoDate } from '@/utils/dates';

/** iOS keeps at most 64 scheduled notifications for an app. */
const SCHEDULED_DAY_COUNT = 30;

export type TimeOfDay = { hour: number; minute: number };

/** Returns the instant of that wall clock time in the device's time zone. */
export function combineDateAndTime(date: IsoDate, { hour, minute }: TimeOfDay): Date {
  return set(parseIsoDate(date), { hours: hour, minutes: minute });
}

/** Returns `time` on each coming day, today included unless that time has passed. */
export function listNotificationTimes(time: TimeOfDay, now: Date): Date[] {
  return listDates(toIsoDate(now), SCHEDULED_DAY_COUNT)
    .map((date) => combineDateAndTime(date, time))
    .filter((instant) => instant > now);
}
