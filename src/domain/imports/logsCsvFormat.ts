import type { DishIngredient } from '@/lib/types';
import { ALLERGEN_LABELS, DIET_LABELS } from '@/utils/labels';

/** New columns go last, so that a spreadsheet built on an earlier export keeps working. */
export const EXPORT_COLUMNS = [
  'Date',
  'Time',
  'Baby',
  'Food',
  'Food group',
  'Allergens',
  'Texture',
  'Amount',
  'Liking',
  'Reaction',
  'Symptoms',
  'Minutes to reaction',
  'Note',
  'Logged by',
  'Minutes the reaction lasted',
  'Given or done',
  'Reaction note',
  'Reported by',
  'Ruled out',
  'Dish or recipe',
  'Time zone',
  'Log ID',
  'Meal ID',
  'Food ID',
  'Dish ID',
  'Recipe ID',
  'Ingredient data',
  'Bought ready-made',
] as const;

export type ExportColumn = (typeof EXPORT_COLUMNS)[number];

export const NOT_RECORDED_CELL = 'Not recorded';
export const UNKNOWN_ALLERGENS_CELL = 'Unknown';
/** Separates symptoms or treatments, whose labels contain commas. */
export const LABEL_SEPARATOR = ' / ';

/** Leading apostrophes are included, so that removing one always restores the text. */
const CONVERTED_TEXT_PATTERN = /^'*(?:\s*[=+\-@＝＋－＠]|[\d\s.,:/%-]+$)/;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const INGREDIENT_ROLES: DishIngredient['role'][] = ['main', 'trace', 'precautionary', 'unknown'];

/** An apostrophe stops a spreadsheet from evaluating or converting what a user typed. */
export function escapeFormula(text: string): string {
  return CONVERTED_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && CONVERTED_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Returns no ingredients for a cell that an edit has damaged. The row still names its allergens. */
export function parseIngredientData(cell: string): DishIngredient[] {
  try {
    const values: unknown = JSON.parse(cell || '[]');
    return Array.isArray(values) && values.every(isIngredient) ? values : [];
  } catch {
    return [];
  }
}

function isIngredient(
  value: Record<keyof DishIngredient, unknown> | null,
): value is DishIngredient {
  return (
    typeof value?.name === 'string' &&
    (value.foodId === null || typeof value.foodId === 'string') &&
    INGREDIENT_ROLES.some((role) => role === value.role) &&
    Array.isArray(value.allergenIds) &&
    value.allergenIds.every((id) => Object.keys(ALLERGEN_LABELS).includes(id)) &&
    Object.keys(DIET_LABELS).some((diet) => diet === value.diet) &&
    (value.addedAt === null || INSTANT_PATTERN.test(String(value.addedAt)))
  );
}
