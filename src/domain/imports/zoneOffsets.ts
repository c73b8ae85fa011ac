import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { getUtcOffsetMinutes, type LogTime } from '@/utils/dates';

const FIXED_OFFSET_PATTERN = /^(?:z|(?:utc|gmt)?([+-])(0\d|1[0-4]):?([0-5]\d))$/i;

/** Null for a name that the platform does not know. */
const formatsByZone = new Map<string, Intl.DateTimeFormat | null>([['', null]]);

/** Returns "UTC-05:00" for -300. */
export function formatUtcOffset(offsetMinutes: number): string {
  const duration = new Date(Math.abs(offsetMinutes) * millisecondsInMinute);
  return `UTC${offsetMinutes < 0 ? '-' : '+'}${duration.toISOString().slice(11, 16)}`;
}

/**
 * Returns the instant at which `timeZone` shows the UTC fields of `wallClock`. It is an IANA name or
 * a fixed offset, and any other text stands for the device's zone.
 */
export function toZonedLogTime(wallClock: Date, timeZone: string): LogTime {
  const toInstant = (offsetMinutes: number): Date =>
    new Date(wallClock.getTime() - offsetMinutes * millisecondsInMinute);
  // The first offset can be from the other side of a daylight saving change.
  const estimate = toInstant(getZoneOffsetMinutes(timeZone, wallClock));
  const utcOffsetMinutes = getZoneOffsetMinutes(timeZone, estimate);
  return { eatenAt: toInstant(utcOffsetMinutes).toISOString(), utcOffsetMinutes };
}

function getZoneOffsetMinutes(timeZone: string, instant: Date): number {
  const fixedOffset = FIXED_OFFSET_PATTERN.exec(timeZone);
  if (fixedOffset) {
    const [, sign, hours = 0, minutes = 0] = fixedOffset;
    const offsetMinutes = Number(hours) * minutesInHour + Number(minutes);
    return sign === '-' ? 0 - offsetMinutes : offsetMinutes;
  }
  if (!formatsByZone.has(timeZone)) formatsByZone.set(timeZone, createZoneFormat(timeZone));
  const fields = formatsByZone.get(timeZone)?.format(instant).match(/\d+/g);
  if (!fields) return getUtcOffsetMinutes(instant);

  const [month = 1, day, year = 0, hour, minute] = fields.map(Number);
  return (Date.UTC(year, month - 1, day, hour, minute) - instant.getTime()) / millisecondsInMinute;
}

function createZoneFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
  } catch {
    return null;
  }
}
