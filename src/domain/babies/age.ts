import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import type { Baby, Stage } from '@/lib/types';
import { addCalendarMonths, countDaysBetween, parseIsoDate, type IsoDate } from '@/utils/dates';

export const MAX_AGE_MONTHS = 36;
export const SOLIDS_START_MONTHS = 6;
export const EARLIEST_SOLIDS_MONTHS = 4;
const PRETERM_THRESHOLD_DAYS = 21;
export const CORRECTION_END_MONTHS = 24;

export const STAGES: Stage[] = [1, 2, 3, 4];
export const TODDLER_STAGE = 4;

/** `end` is exclusive. Younger babies are in stage 1 and older children stay in stage 4. */
export const STAGE_MONTHS: Record<Stage, { start: number; end: number }> = {
  1: { start: EARLIEST_SOLIDS_MONTHS, end: 7 },
  2: { start: 7, end: 9 },
  3: { start: 9, end: 12 },
  4: { start: 12, end: MAX_AGE_MONTHS },
};

/** Completed months, and the completed weeks since the last monthly anniversary. */
export type AgeSpan = { months: number; weeks: number };

/** `not_ready` is under 4 months, `early` is 4 and 5 months. */
export type FeedingPhase = 'not_ready' | 'early' | 'ready';

export type BabyAge = {
  actual: AgeSpan;
  /** Age since the due date, or null when no correction applies. */
  corrected: AgeSpan | null;
  /** The age that stages and food ages use: corrected when a correction applies. */
  feedingMonths: number;
  stage: Stage;
  phase: FeedingPhase;
};

type BirthDates = Pick<Baby, 'birthDate' | 'dueDate'>;

export function getBabyAge(baby: BirthDates, today: IsoDate): BabyAge {
  const correctionDate = getCorrectionDate(baby, today);
  const actual = getAgeSpan(baby.birthDate, today);
  const corrected = correctionDate === null ? null : getAgeSpan(correctionDate, today);
  const feedingMonths = (corrected ?? actual).months;
  const stage = getStage(feedingMonths);
  return {
    actual,
    corrected,
    feedingMonths,
    stage,
    phase: getFeedingPhase(feedingMonths),
  };
}

/** Reports whether the baby has reached the minimum age of a food, allergen or recipe. */
export function meetsMinimumAge(item: { minAgeMonths: number }, age: BabyAge): boolean {
  return item.minAgeMonths <= age.feedingMonths;
}

/** Never negative. An anniversary on a missing day (Feb 31) falls on the month's last day. */
function getCompletedMonths(startDate: IsoDate, today: IsoDate): number {
  const monthCount = differenceInCalendarMonths(parseIsoDate(today), parseIsoDate(startDate));
  const isBeforeAnniversary = today < addCalendarMonths(startDate, monthCount);
  return Math.max(0, isBeforeAnniversary ? monthCount - 1 : monthCount);
}

function getAgeSpan(startDate: IsoDate, today: IsoDate): AgeSpan {
  const months = getCompletedMonths(startDate, today);
  const remainingDays = countDaysBetween(addCalendarMonths(startDate, months), today);
  return { months, weeks: Math.max(0, Math.floor(remainingDays / daysInWeek)) };
}

function getCorrectionDate({ birthDate, dueDate }: BirthDates, today: IsoDate): IsoDate | null {
  if (dueDate === null || countDaysBetween(birthDate, dueDate) <= PRETERM_THRESHOLD_DAYS) {
    return null;
  }
  return getCompletedMonths(birthDate, today) < CORRECTION_END_MONTHS ? dueDate : null;
}

function getStage(months: number): Stage {
  if (months < STAGE_MONTHS[1].end) return 1;
  if (months < STAGE_MONTHS[2].end) return 2;
  if (months < STAGE_MONTHS[3].end) return 3;
  return 4;
}

function getFeedingPhase(months: number): FeedingPhase {
  if (months < EARLIEST_SOLIDS_MONTHS) return 'not_ready';
  return months < SOLIDS_START_MONTHS ? 'early' : 'ready';
}
