import { normalizeText } from '@shared/words';
import { memoizeByKey } from '@/utils/memoize';
import { forEachInSlices, type ProgressListener } from '@/utils/timeSlices';
import { removeAmount } from '@/domain/foods/foodList';
import type { ResolvedFood } from './foodResolver';
import { deriveKey } from './importIds';
import type { DatedRow } from './importRows';
import type { FileFood } from './layouts/layout';

/** One food of a row, with its identity. */
export type ImportEntry = FileFood & {
  /** Depends on the file alone: not on the baby, the time zone or the food that the name matched. */
  key: string;
  mealKey: string;
  row: DatedRow;
  food: ResolvedFood;
  /** The log that an earlier file gave for this entry, without the reaction that it has now. */
  storedLogId?: string;
};

/** Returns the entries oldest first, so that a later, longer export numbers repeats of a food alike. */
export async function listImportEntries(
  rows: DatedRow[],
  resolveFood: (food: FileFood) => ResolvedFood,
  onProgress: ProgressListener,
): Promise<ImportEntry[]> {
  const entries: ImportEntry[] = [];
  const getName = memoizeByKey((text: string) => normalizeText(removeAmount(text)), String);
  const repeatCounts = new Map<string, number>();

  function addEntries(row: DatedRow): void {
    let mealKey: string | undefined;
    for (const fileFood of row.foods) {
      const { text, exported } = fileFood;
      const identity = exported?.logId ?? `${row.localTime} ${getName(text)}`;
      const repeatIndex = repeatCounts.get(identity) ?? 0;
      repeatCounts.set(identity, repeatIndex + 1);
      const key =
        exported?.logId && repeatIndex === 0
          ? exported.logId
          : deriveKey(row.localTime, identity, repeatIndex);
      mealKey ??= exported
        ? deriveKey(row.localTime, exported.mealId ?? getMealGroup(fileFood, repeatIndex))
        : key;
      entries.push({ ...fileFood, key, mealKey, row, food: resolveFood(fileFood) });
    }
  }

  // An export lists a dish's ingredients on one of its rows only.
  for (const {
    foods: [food],
  } of rows) {
    if (food?.exported?.definition?.ingredients.length) resolveFood(food);
  }
  const isNewestFirst = (rows[0]?.localTime ?? '') > (rows.at(-1)?.localTime ?? '');
  await forEachInSlices(isNewestFirst ? [...rows].reverse() : rows, addEntries, onProgress);
  return entries;
}

/** Tells apart the meals of one minute in an export without ids, so that no food joins a reaction. */
function getMealGroup({ reaction, exported }: FileFood, repeatIndex: number): string {
  return reaction || exported?.isRuledOut ? 'reaction' : String(repeatIndex);
}
