import type { FoodLog, Reaction, Recipe } from '@/lib/types';
import { groupBy, removeDuplicates, type NonEmptyArray } from '@/utils/collections';
import { getLoggedFood, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import { getLogDate, type IsoDate, type RecordedTime } from '@/utils/dates';
import { readReaction } from '@/domain/reactions/reactionRecord';
import { findRecipe, groupIntoItems, pickOrigin, type MealItem } from './mealItems';

/** A log with the records that it refers to. */
export type LogEntry = {
  log: FoodLog;
  food: FoodSummary;
  /** Absent if the log has no recipe, or it is not on this phone. */
  recipe?: Recipe;
};

/** One baby's logs that share a `mealId` and a time. */
export type Meal = RecordedTime & {
  /** Unique within a list of meals. */
  key: string;
  mealId: string;
  babyId: string;
  date: IsoDate;
  entries: NonEmptyArray<LogEntry>;
  logIds: string[];
  worstReaction: Reaction;
};

export function buildLogEntries(
  logs: FoodLog[],
  catalog: Catalog,
  recipes: Recipe[] = [],
): LogEntry[] {
  return logs.map((log) => ({
    log,
    food: getLoggedFood(catalog, log),
    recipe: findRecipe(recipes, log),
  }));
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
    unrecordedFields: log.unrecordedFields.filter((field) => field === 'time'),
    date: getLogDate(log),
    entries,
    logIds: entries.map((entry) => entry.log.id),
    worstReaction: readReaction(entries.map((entry) => entry.log)).reaction,
  };
}

export function listMealItems({ entries }: Meal): MealItem[] {
  return groupIntoItems(entries.map((entry) => ({ ...entry, origin: pickOrigin(entry.log) })));
}

export function listRecipeFoods({ entries }: Meal, recipeId: string): FoodSummary[] {
  return entries.filter(({ log }) => log.recipeId === recipeId).map(({ food }) => food);
}

/** After a merge, one log's note can contain another's. It is then listed alone. */
export function listMealNotes({ entries }: Meal): string[] {
  const notes = removeDuplicates(entries.flatMap((entry) => entry.log.note ?? []));
  return notes.filter((note) => notes.every((other) => other === note || !other.includes(note)));
}
