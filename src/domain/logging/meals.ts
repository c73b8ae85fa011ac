import type { FoodLog, Reaction } from '@/lib/types';
import { groupBy, removeDuplicates, type NonEmptyArray } from '@/utils/collections';
import { getFood, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import { getLogDate, type IsoDate, type LogTime } from '@/utils/dates';
import { readReaction } from '@/domain/reactions/reactionRecord';

/** A log with the records that it refers to. */
export type LogEntry = {
  log: FoodLog;
  food: FoodSummary;
};

/** One baby's logs that share a `mealId` and a time. */
export type Meal = LogTime & {
  /** Unique within a list of meals. */
  key: string;
  mealId: string;
  babyId: string;
  date: IsoDate;
  entries: NonEmptyArray<LogEntry>;
  logIds: string[];
  worstReaction: Reaction;
};

export function buildLogEntries(logs: FoodLog[], catalog: Catalog): LogEntry[] {
  return logs.map((log) => ({ log, food: getFood(catalog, log.foodId) }));
}

/** Keeps the order of `entries`. Release 1.0 kept the `mealId` of a log that was moved alone. */
export function groupIntoMeals(entries: LogEntry[]): Meal[] {
  const groups = groupBy(entries, ({ log }) => getMealKey(log));
  return [...groups.values()].map(buildMeal);
}

/** A log with the amount none records an offer, but no exposure. */
export function isLogEaten(log: FoodLog): boolean {
  return log.amount !== 'none';
}

export function includesLog(logs: FoodLog[], { id }: FoodLog): boolean {
  return logs.some((log) => log.id === id);
}

export function getMealKey({ babyId, mealId, eatenAt }: FoodLog): string {
  return `${babyId} ${mealId} ${eatenAt}`;
}

export function buildMeal(entries: NonEmptyArray<LogEntry>): Meal {
  const [{ log }] = entries;
  return {
    key: log.id,
    mealId: log.mealId,
    babyId: log.babyId,
    eatenAt: log.eatenAt,
    utcOffsetMinutes: log.utcOffsetMinutes,
    date: getLogDate(log),
    entries,
    logIds: entries.map((entry) => entry.log.id),
    worstReaction: readReaction(entries.map((entry) => entry.log)).reaction,
  };
}

export function listMealNotes({ entries }: Meal): string[] {
  return removeDuplicates(entries.flatMap((entry) => entry.log.note ?? []));
}
