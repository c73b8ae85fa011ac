import { normalizeText } from '@shared/words';
import type { ImportSource } from '@/lib/types';
import type { CustomFoodDraft } from '@/domain/foods/customFood';
import { splitFoodList } from '@/domain/foods/foodList';
import type { FoodOrigin } from '@/domain/logging/mealItems';
import type { FoodValues } from '@/domain/logging/recordedValues';
import { NO_REACTION, type ReactionRecord } from '@/domain/reactions/reactionRecord';

/** What only Spoonlet's own export says about a log. That of release 1.0 has no ids. */
export type ExportedFields = FoodOrigin & {
  logId: string | null;
  mealId: string | null;
  foodId: string | null;
  isRuledOut: boolean;
  onsetMinutes: number | null;
  /** Null if the exporting phone did not know the food. */
  definition: Required<CustomFoodDraft> | null;
};

/** One food of a row. */
export type FileFood = {
  /** As written, possibly with an amount. */
  text: string;
  values: FoodValues;
  note: string | null;
  reaction: ReactionRecord | null;
  exported?: ExportedFields;
};

/** How to read the rows of one file. */
export type Layout = {
  source: ImportSource;
  /** Column indexes, or -1 for a column that the file lacks. */
  columns: { date: number; time: number; timeZone: number; child: number };
  /** The columns of a parent's spreadsheet that are not read. */
  ignoredHeaders?: string[];
  /** Returns null for a row that is not solid food. */
  readFoods: (cells: string[]) => FileFood[] | null;
};

/** Ignores case, accents and punctuation. */
export function normalizeCell(cell: string): string {
  return cell && normalizeText(cell.replace(/[[\]_.!:*]/g, ' '));
}

/** Returns a function that gives the index of a named column, or -1. Spaces are ignored too. */
export function createColumnFinder(headers: string[]): (name: string) => number {
  const getKey = (header: string): string => normalizeCell(header).replace(/ /g, '');
  const keys = headers.map(getKey);
  return (name) => keys.indexOf(getKey(name));
}

export function getCell(cells: string[], columnIndex: number): string {
  return cells[columnIndex]?.trim() ?? '';
}

/** Keeps a row's reaction visible even if its list is empty. */
export function listRowFoods(foodList: string, fields: Omit<FileFood, 'text'>): FileFood[] {
  const [firstText = '', ...otherTexts] = splitFoodList(foodList);
  return [firstText, ...otherTexts].map((text) => ({ ...fields, text }));
}

/** A reaction without a severity is moderate, so that it pauses the food. */
export function createUnratedReaction(reactionNote: string | null): ReactionRecord {
  return { ...NO_REACTION, reaction: 'moderate', reactionNote };
}
