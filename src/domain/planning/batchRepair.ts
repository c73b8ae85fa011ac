import type { PlannedMeal } from '@/lib/types';
import { groupBy } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import { upsertItems } from '@/utils/listEdits';
import { findStorage } from './leftovers';
import type { PlanContext } from './planContext';
import { formatSlotKey, getBatchKey, sortBySlot } from './plannedMeals';

/** Returns `context` as it is once `records` are saved. */
export function applyRecords(context: PlanContext, records: PlannedMeal[]): PlanContext {
  return { ...context, meals: upsertItems(context.meals, records, formatSlotKey) };
}

/**
 * Returns `records` with the corrections that keep the batches that they touch servable: a batch is
 * cooked on the day of its first portion, and again for a portion that would not keep.
 */
export function repairBatches(
  context: PlanContext,
  records: PlannedMeal[],
  now: Date,
): PlannedMeal[] {
  const slotKeys = new Set(records.map(formatSlotKey));
  const replacedMeals = context.meals.filter((meal) => slotKeys.has(formatSlotKey(meal)));
  const batchKeys = new Set([...replacedMeals, ...records].map(getBatchKey));
  const portions = upsertItems(context.meals, records, formatSlotKey).filter(
    (meal) => meal.cookingDate !== null && batchKeys.has(getBatchKey(meal)),
  );
  const corrections = [...groupBy(sortBySlot(portions), getBatchKey).values()]
    .flatMap((batch) => listCorrections(context, batch, batch[0].date))
    .filter(({ date }) => date >= context.today)
    .map((meal) => ({ ...meal, updatedAt: now.toISOString() }));
  return upsertItems(records, corrections, formatSlotKey);
}

function listCorrections(
  context: PlanContext,
  portions: PlannedMeal[],
  firstDate: IsoDate,
): PlannedMeal[] {
  const corrections: PlannedMeal[] = [];
  let cookingDate = firstDate;
  for (const portion of portions) {
    const foundStorage = findStorage(context, { ...portion, cookingDate }, portion.date);
    if (foundStorage === null) cookingDate = portion.date;
    const storage = foundStorage ?? 'none';
    if (cookingDate !== portion.cookingDate || storage !== portion.storage) {
      corrections.push({ ...portion, cookingDate, storage });
    }
  }
  return corrections;
}
