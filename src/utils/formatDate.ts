import { daysInWeek } from 'date-fns/constants';
import {
  countDaysBetween,
  getLogDate,
  getUtcOffsetMinutes,
  hasSameYear,
  hasTimeOfDay,
  toWallClock,
  type IsoDate,
  type RecordedTime,
} from './dates';

interface DateLocale {
  languageTag: string;
  /** Null leaves the choice to `languageTag`. */
  uses24HourClock: boolean | null;
}

const DATE_STYLES = {
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  formatDate(date: IsoDate, style?: DateStyle): string;
  /** Returns "Today", "Yesterday", a weekday of the last week, or a date. */
  formatRelativeDate(date: IsoDate): string;
  /** Returns the wall clock time at `utcOffsetMinutes`. */
  formatTime(instant: string, utcOffsetMinutes: number): string;
  /** Returns the relative date and the time at the location of the log. */
  formatLogTime(log: RecordedTime): string;
  /** Returns the relative date and the time in the device's time zone. */
  formatInstant(instant: string): string;
}

function getHourCycle(uses24HourClock: boolean | null): 'h12' | 'h23' | undefined {
  if (uses24HourClock === null) return undefined;
  return uses24HourClock ? 'h23' : 'h12';
}

export function createDateFormatter(locale: DateLocale, today: IsoDate): DateFormatter {
  function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' });
  }

  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const timeFormat = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getHourCycle(locale.uses24HourClock),
  });

  function formatDate(date: IsoDate, style: DateStyle = 'full'): string {
    dateFormats[style] ??= createFormat(DATE_STYLES[style]);
    return dateFormats[style].format(new Date(`${date}T00:00:00Z`));
  }

  function formatRelativeDate(date: IsoDate): string {
    const elapsedDays = countDaysBetween(date, today);
    if (elapsedDays === 0) return 'Today';
    if (elapsedDays === 1) return 'Yesterday';
    if (elapsedDays > 1 && elapsedDays < daysInWeek) return formatDate(date, 'weekday');
    return formatDate(date, hasSameYear(date, today) ? 'monthDay' : 'full');
  }

  function formatTime(instant: string, utcOffsetMinutes: number): string {
    return timeFormat.format(toWallClock(instant, utcOffsetMinutes));
  }

  function formatLogTime(log: RecordedTime): string {
    const time = hasTimeOfDay(log)
      ? formatTime(log.eatenAt, log.utcOffsetMinutes)
      : 'time not recorded';
    return `${formatRelativeDate(getLogDate(log))}, ${time}`;
  }

  function formatInstant(instant: string): string {
    return formatLogTime({
      eatenAt: instant,
      utcOffsetMinutes: getUtcOffsetMinutes(new Date(instant)),
    });
  }

  return { formatDate, formatRelativeDate, formatTime, formatLogTime, formatInstant };
}
