import { addMonths } from 'date-fns/addMonths';
import { daysInWeek, millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { UnrecordedField } from '@/lib/types';

/** A calendar date as `YYYY-MM-DD`. String comparison gives chronological order. */
export type IsoDate = string;

/** An instant with the UTC offset (east positive) of the location where it was logged. */
export type LogTime = { eatenAt: string; utcOffsetMinutes: number };

/** The time of a log or meal, of which an import may have recorded only the date. */
export type RecordedTime = LogTime & { unrecordedFields?: UnrecordedField[] };

export function hasTimeOfDay({
  unrecordedFields,
}: Pick<RecordedTime, 'unrecordedFields'>): boolean {
  return !unrecordedFields?.includes('time');
}

/** Returns the calendar date of `date` in the device's time zone. */
export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

function toUtcDate(date: Date): IsoDate {
  return date.toISOString().slice(0, 10);
}

/** Returns the start of `date` in the device's time zone. */
export function parseIsoDate(date: IsoDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)));
}

export function isIsoDate(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

export function hasSameYear(date: IsoDate, otherDate: IsoDate): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

export function addCalendarDays(date: IsoDate, dayCount: number): IsoDate {
  return toUtcDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

/** A result on a missing day (Feb 31) falls on the month's last day. */
export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(parseIsoDate(date), monthCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  // Date.parse reads a date without a time as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function listDates(startDate: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(startDate, index));
}

/** Returns the device's UTC offset at `date`, east positive. */
export function getUtcOffsetMinutes(date: Date): number {
  // Subtraction, unlike negation, does not produce -0 in UTC.
  return 0 - date.getTimezoneOffset();
}

/** Returns a Date whose UTC fields hold the wall clock at that offset. Format it in UTC. */
export function toWallClock(instant: string, utcOffsetMinutes: number): Date {
  return new Date(Date.parse(instant) + utcOffsetMinutes * millisecondsInMinute);
}

/** Returns the calendar date at the location of the log, whatever the device's time zone. */
export function getLogDate({ eatenAt, utcOffsetMinutes }: LogTime): IsoDate {
  return toUtcDate(toWallClock(eatenAt, utcOffsetMinutes));
}

/** Returns the days since 1970-01-01: the rotation offset of choices that change daily. */
export function getEpochDay(date: IsoDate): number {
  return countDaysBetween('1970-01-01', date);
}

/** Returns the latest of ISO dates, or of ISO instants in UTC, or null for an empty list. */
export function getLatestIsoValue(isoValues: string[]): string | null {
  return [...isoValues].sort().pop() ?? null;
}

/** Returns the first of the `dayCount` calendar days that end with `endDate`. */
export function getPeriodStart(endDate: IsoDate, dayCount: number): IsoDate {
  return addCalendarDays(endDate, 1 - dayCount);
}

/** A value of `firstWeekday`. */
export const MONDAY = 2;

/** `firstWeekday` is 1 for Sunday through 7 for Saturday. */
export function getWeekStart(date: IsoDate, firstWeekday: number): IsoDate {
  const weekday = parseIsoDate(date).getDay() + 1;
  const elapsedDays = (weekday - firstWeekday + daysInWeek) % daysInWeek;
  return addCalendarDays(date, -elapsedDays);
}

export function getWeekEnd(startDate: IsoDate): IsoDate {
  return addCalendarDays(startDate, daysInWeek - 1);
}
