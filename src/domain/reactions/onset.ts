import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isEqual } from 'date-fns/isEqual';
import { max } from 'date-fns/max';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { FoodLog } from '@/lib/types';
import { hasTimeOfDay, type RecordedTime } from '@/utils/dates';

/** The delays that the editor offers. */
export const ONSET_DELAY_MINUTES = [0, 5, 15, 30, 60, 120];

/** When a reaction began. A delay moves with the time of its meal, and an instant does not. */
export type Onset = { delayMinutes: number } | { instant: string };

type LogOnset = Pick<FoodLog, 'eatenAt' | 'reactionOnsetAt'>;

/** A stored onset at exactly one of the offered delays is read as that delay. */
export function readOnset({ eatenAt, reactionOnsetAt }: LogOnset): Onset | null {
  if (reactionOnsetAt === null) return null;
  const delayMinutes = findOfferedDelay(eatenAt, new Date(reactionOnsetAt));
  return delayMinutes === undefined ? { instant: reactionOnsetAt } : { delayMinutes };
}

/** An instant at exactly an offered delay is stored 1 ms later, so that it reads as an instant. */
export function serializeOnset(onset: Onset, eatenAt: string): string {
  const time = getOnsetTime(onset, eatenAt);
  const isAmbiguous = 'instant' in onset && findOfferedDelay(eatenAt, time) !== undefined;
  return (isAmbiguous ? addMilliseconds(time, 1) : time).toISOString();
}

export function getOnsetTime(onset: Onset, eatenAt: string): Date {
  if ('delayMinutes' in onset) return addMinutes(eatenAt, onset.delayMinutes);
  // The time control has no seconds, so an onset in the meal's minute can precede `eatenAt`.
  return new Date(isEqual(onset.instant, startOfMinute(eatenAt)) ? eatenAt : onset.instant);
}

/** Returns the log's `reactionOnsetAt` once its meal is at `eatenAt`. */
export function moveOnset(log: LogOnset, eatenAt: string): string | null {
  const onset = readOnset(log);
  return onset && serializeOnset(onset, eatenAt);
}

/** A time of day before the meal means the next day, unless that is in the future. */
export function createClockOnset(time: Date, eatenAt: string, now: Date): Onset {
  const nextDayTime = addDays(time, 1);
  const isNextDay = time < startOfMinute(eatenAt) && nextDayTime <= now;
  return { instant: (isNextDay ? nextDayTime : time).toISOString() };
}

/** An onset at a time of day gives no delay unless the meal's time of day is recorded too. */
export function getReactionDelayMinutes(
  log: LogOnset & Pick<RecordedTime, 'unrecordedFields'>,
): number | null {
  const { eatenAt, reactionOnsetAt } = log;
  if (reactionOnsetAt === null || reactionOnsetAt < eatenAt) return null;
  if (!hasTimeOfDay(log)) return findOfferedDelay(eatenAt, new Date(reactionOnsetAt)) ?? null;
  return differenceInMinutes(reactionOnsetAt, eatenAt, { roundingMethod: 'round' });
}

/** `eatenAt` itself is always valid, also when another device's clock dated it after `now`. */
export function validateOnset(onset: Onset | null, eatenAt: string, now: Date): string | undefined {
  if (onset === null) return undefined;
  const time = getOnsetTime(onset, eatenAt);
  if (time > max([now, eatenAt])) return 'The start time can’t be in the future.';
  return time < new Date(eatenAt) ? 'The start time can’t be before the meal.' : undefined;
}

function findOfferedDelay(eatenAt: string, time: Date): number | undefined {
  return ONSET_DELAY_MINUTES.find((minutes) => isEqual(addMinutes(eatenAt, minutes), time));
}
