import { monthsInYear } from 'date-fns/constants';
import { normalizeText } from '@shared/words';

const MAX_TEXT_LENGTH = 80;

/** English, French, German and Spanish. Any three or more first letters name the month too. */
const MONTH_NAMES = [
  'january janvier januar enero',
  'february fevrier februar febrero',
  'march mars marz marzo',
  'april avril abril',
  'may mai mayo',
  'june juin juni junio',
  'july juillet juli julio',
  'august aout agosto',
  'september septembre septiembre',
  'october octobre oktober octubre',
  'november novembre noviembre',
  'december decembre dezember diciembre',
].map((names) => ` ${names}`);

/** Captures the hour, the minute, "a" or "p", and the UTC offset. */
const TIME_PATTERN =
  /(\d{1,2})(?:[:h](\d\d)(?::\d\d(?:[.,]\d+)?)?|h\b|(?=\s*[ap]\.?m\b))\s*(?:([ap])\.?\s?m\b\.?)?\s*(?:(z$|[+-]\d\d:?\d\d$)|(?:gmt|utc)[+-][\d:]+)?/i;
const DOTTED_TIME_PATTERN = /(^|\s)(\d{1,2})\.(\d\d)(?=\s*(?:[ap]\.?m\.?)?$)/i;

export type DateOrder = 'dayFirst' | 'monthFirst';

export type TimeOfDay = { hour: number; minute: number };

export type DateParts = {
  year: number;
  /** The day and the month, in the order of `order`. */
  numbers: [number, number];
  /** Null if the spelling does not tell. */
  order: DateOrder | null;
  time: TimeOfDay | null;
  /** "Z", an offset such as "-05:00", or empty. */
  timeZone: string;
};

/** Reads "08:10", "8:10:30 PM", "8am", "8.10" and "8h10". Seconds are dropped. */
export function parseTimeText(text: string): TimeOfDay | null {
  const match = matchTime(text);
  return match && readTime(match);
}

/** Reads a date with a year and an optional time. Other words, such as weekdays, are ignored. */
export function parseDateText(text: string): DateParts | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const match = matchTime(text);
  const time = match && readTime(match);
  if (match && !time) return null;

  const date = readCalendarDate(match ? match.input.replace(match[0], ' ') : text);
  return date && { ...date, time, timeZone: match?.[4] ?? '' };
}

/** Returns the order of a date in which only one number can be the month, and otherwise null. */
export function getOnlyOrder({ numbers: [first, second] }: DateParts): DateOrder | null {
  if (first > monthsInYear === second > monthsInYear) return null;
  return first > monthsInYear ? 'dayFirst' : 'monthFirst';
}

/** Returns a Date whose UTC fields hold the wall clock, or null for a day that does not exist. */
export function resolveWallClock(date: DateParts, fileOrder: DateOrder): Date | null {
  const { year, time } = date;
  const [first, second] = date.numbers;
  const order = date.order ?? getOnlyOrder(date) ?? fileOrder;
  const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
  const wallClock = new Date(Date.UTC(year, month - 1, day, time?.hour ?? 0, time?.minute ?? 0));
  return wallClock.getUTCMonth() === month - 1 && wallClock.getUTCDate() === day ? wallClock : null;
}

function matchTime(text: string): RegExpExecArray | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  return TIME_PATTERN.exec(text.replace(DOTTED_TIME_PATTERN, '$1$2:$3'));
}

function readTime([, hourText, minuteText = '0', period]: RegExpExecArray): TimeOfDay | null {
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23 || minute > 59) return null;
  if (!period || hour > 12) return { hour, minute };
  return { hour: (hour % 12) + (period.toLowerCase() === 'p' ? 12 : 0), minute };
}

function readCalendarDate(text: string): Pick<DateParts, 'year' | 'numbers' | 'order'> | null {
  const numberTexts: string[] = text.match(/\d+/g) ?? [];
  const isYearFirst = numberTexts[0]?.length === 4;
  const yearText = (isYearFirst ? numberTexts.shift() : numberTexts.pop()) ?? '';
  const [first, second, ...others] = numberTexts.map(Number);
  if (![2, 4].includes(yearText.length) || first === undefined || others.length > 0) return null;

  const year = Number(yearText.padStart(4, '20'));
  if (second !== undefined) {
    return { year, numbers: [first, second], order: isYearFirst ? 'monthFirst' : null };
  }
  const month = findMonth(text);
  return month ? { year, numbers: [first, month], order: 'dayFirst' } : null;
}

/** Takes the last name, because the French "mar." before a date is Tuesday. */
function findMonth(text: string): number | undefined {
  return (normalizeText(text).match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_NAMES.findIndex((names) => names.includes(` ${word}`)) + 1)
    .filter((month) => month > 0)
    .pop();
}
