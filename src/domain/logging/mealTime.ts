import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { subDays } from 'date-fns/subDays';
import { listUnrecordedFields } from '@shared/importedLogs';
import {
  countDaysBetween,
  getUtcOffsetMinutes,
  toIsoDate,
  type IsoDate,
  type LogTime,
  type RecordedTime,
} from '@/utils/dates';
import type { MealDraft } from './mealDraft';

const HALF_DAY_HOURS = 12;
const NIGHT_END_HOUR = 4;

/** A draft without a time is eaten at `now`, in the device's time zone. */
export function getMealTime({ time, originalLogs: [log] }: MealDraft, now: Date): RecordedTime {
  if (time === null) return toLogTime(now);
  return log ? { ...time, unrecordedFields: listUnrecordedFields({ ...log, ...time }) } : time;
}

/** Returns the value for the time control: its local fields hold the meal's wall clock. */
export function getPickerTime({ time }: MealDraft, now: Date): Date {
  if (time === null) return now;
  const eatenAt = new Date(time.eatenAt);
  return addMinutes(eatenAt, time.utcOffsetMinutes - getUtcOffsetMinutes(eatenAt));
}

/** A meal that was logged in another time zone stays in that zone. */
export function selectPickerTime(draft: MealDraft, pickerTime: Date): MealDraft {
  const deviceOffset = getUtcOffsetMinutes(pickerTime);
  const utcOffsetMinutes = getForeignOffset(draft) ?? deviceOffset;
  const eatenAt = addMinutes(pickerTime, deviceOffset - utcOffsetMinutes).toISOString();
  return { ...draft, time: { eatenAt, utcOffsetMinutes } };
}

/**
 * Takes the nearer side of midnight. At 00:30, 21:00 means the day before, and 00:10 means today
 * even if the draft was on the day before.
 */
export function selectTimeOfDay(draft: MealDraft, pickerTime: Date, now: Date): MealDraft {
  if (differenceInHours(pickerTime, now) >= HALF_DAY_HOURS) {
    return selectPickerTime(draft, subDays(pickerTime, 1));
  }
  const nextDayTime = addDays(pickerTime, 1);
  const isTonight =
    now.getHours() < NIGHT_END_HOUR &&
    nextDayTime <= now &&
    differenceInCalendarDays(now, nextDayTime) === 0;
  return selectPickerTime(draft, isTonight ? nextDayTime : pickerTime);
}

/** Moves the meal to yesterday and keeps its time of day. */
export function selectYesterday(draft: MealDraft, now: Date): MealDraft {
  const pickerTime = getPickerTime(draft, now);
  const dayCount = differenceInCalendarDays(pickerTime, now) + 1;
  return selectPickerTime(draft, subDays(pickerTime, dayCount));
}

/** Returns the time of day of `now` on an earlier `date`, and null for today or later. */
export function getBackdatedTime(date: IsoDate, now: Date): LogTime | null {
  const dayCount = countDaysBetween(date, toIsoDate(now));
  return dayCount > 0 ? toLogTime(subDays(now, dayCount)) : null;
}

export function toLogTime(date: Date): LogTime {
  return { eatenAt: date.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(date) };
}

/** Returns the draft's UTC offset if it differs from the device's offset at that instant. */
function getForeignOffset({ time }: MealDraft): number | null {
  if (time === null) return null;
  const deviceOffset = getUtcOffsetMinutes(new Date(time.eatenAt));
  return time.utcOffsetMinutes === deviceOffset ? null : time.utcOffsetMinutes;
}
