import { monthsInYear } from 'date-fns/constants';
import type { AgeSpan, BabyAge } from './age';
import { formatCount } from '@/utils/formatText';

const NO_BREAK_SPACE = '\u00A0';

export function formatAgeSpan({ months, weeks }: AgeSpan): string {
  if (months === 0) return weeks === 0 ? 'Newborn' : formatCount(weeks, 'week');
  if (weeks === 0) return formatCount(months, 'month');
  const weeksText = formatCount(weeks, 'week').replace(' ', NO_BREAK_SPACE);
  return `${formatCount(months, 'month')}, ${weeksText}`;
}

export function formatShortAge({ months, weeks }: AgeSpan): string {
  return months === 0 ? `${weeks} wk` : `${months} mo`;
}

/** Returns months, or years for a whole number of years above one. */
export function formatMinimumAge(months: number): string {
  const isWholeYears = months > monthsInYear && months % monthsInYear === 0;
  return isWholeYears ? formatCount(months / monthsInYear, 'year') : formatCount(months, 'month');
}

/** Returns the age that feeding advice is chosen by. */
export function formatFeedingAge({ feedingMonths, corrected }: BabyAge): string {
  const months = formatCount(feedingMonths, 'month');
  return corrected ? `${months} of corrected age` : months;
}
