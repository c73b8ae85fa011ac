import type { ImportSource } from '@/lib/types';
import type { NonEmptyArray } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { forEachInSlices, scaleProgress, type ProgressListener } from '@/utils/timeSlices';
import type { DishSources } from '@/domain/dishes/dishForm';
import type { CsvTable } from './csvTable';
import { createFoodResolver, type ResolvedFood } from './foodResolver';
import { listImportEntries, type ImportEntry } from './importEntries';
import type { ImportAnswers, ImportQuestion } from './importQuestions';
import { readImportRows, type DateLimits, type ImportRows } from './importRows';
import { listNewEntries, type ImportTarget } from './newEntries';

export type ImportContext = DishSources & ImportTarget & DateLimits;

export type ImportMeal = { key: string; entries: NonEmptyArray<ImportEntry>; hasReaction: boolean };

export type ImportedFood = { food: ResolvedFood; logCount: number; hasReaction: boolean };

/** What a file would add to one baby. Each list has the items with a reaction first. */
export type ImportPreview = Omit<ImportRows, 'layout' | 'rows'> & {
  babyId: string;
  source: ImportSource;
  meals: ImportMeal[];
  logCount: number;
  foodCount: number;
  /** Null without meals. */
  period: { firstDate: IsoDate; lastDate: IsoDate } | null;
  unmatchedFoods: ImportedFood[];
  /** The entries that the baby has already. */
  duplicateCount: number;
  ignoredHeaders: string[];
};

type MealSummary = Pick<
  ImportPreview,
  'meals' | 'logCount' | 'foodCount' | 'period' | 'unmatchedFoods'
>;

/** Returns the preview, or the next question that the parent must answer. */
export async function buildImportPreview(
  table: CsvTable,
  answers: ImportAnswers,
  context: ImportContext,
  onProgress: ProgressListener,
): Promise<ImportPreview | ImportQuestion> {
  const result = await readImportRows(table, answers, context, scaleProgress(onProgress, 0, 0.5));
  if ('kind' in result) return result;

  const { layout, rows, omittedRows, ...rowCounts } = result;
  const resolveFood = createFoodResolver(context, context.now);
  const entries = await listImportEntries(rows, resolveFood, scaleProgress(onProgress, 0.5, 0.8));
  const newEntries = await listNewEntries(entries, context, scaleProgress(onProgress, 0.8, 0.9));
  return {
    ...rowCounts,
    ...(await summarizeEntries(newEntries, scaleProgress(onProgress, 0.9, 1))),
    babyId: context.babyId,
    source: layout.source,
    omittedRows: sortReactionsFirst(omittedRows),
    duplicateCount: entries.length - newEntries.length,
    ignoredHeaders: layout.ignoredHeaders ?? [],
  };
}

async function summarizeEntries(
  entries: ImportEntry[],
  onProgress: ProgressListener,
): Promise<MealSummary> {
  const meals = new Map<string, ImportMeal>();
  const foodsById = new Map<string, ImportedFood>();
  const dates = new Set<IsoDate>();

  function addEntry(entry: ImportEntry): void {
    const { mealKey: key, food } = entry;
    const meal = meals.get(key);
    const counts = foodsById.get(food.id) ?? { food, logCount: 0, hasReaction: false };
    // A meal has one log of each food.
    if (!meal?.entries.some((other) => other.food.id === food.id)) counts.logCount += 1;
    counts.hasReaction ||= entry.reaction !== null;
    foodsById.set(food.id, counts);
    meals.set(key, {
      key,
      entries: meal ? [...meal.entries, entry] : [entry],
      hasReaction: meal?.hasReaction || entry.reaction !== null,
    });
    dates.add(entry.row.localTime.slice(0, 10));
  }

  await forEachInSlices(entries, addEntry, onProgress);
  const foods = [...foodsById.values()].sort((first, second) => second.logCount - first.logCount);
  const [firstDate, ...laterDates] = [...dates].sort();
  return {
    meals: sortReactionsFirst([...meals.values()]),
    logCount: foods.reduce((total, { logCount }) => total + logCount, 0),
    foodCount: foods.length,
    period: firstDate ? { firstDate, lastDate: laterDates.at(-1) ?? firstDate } : null,
    unmatchedFoods: sortReactionsFirst(foods.filter(({ food }) => food.isUnmatched)),
  };
}

function sortReactionsFirst<Item extends { hasReaction: boolean }>(items: Item[]): Item[] {
  return items.filter((item) => item.hasReaction).concat(items.filter((item) => !item.hasReaction));
}
