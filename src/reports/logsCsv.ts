import { indexBy } from '@/utils/collections';
import { hasTimeOfDay, toWallClock } from '@/utils/dates';
import {
  escapeFormula,
  EXPORT_COLUMNS,
  LABEL_SEPARATOR,
  NOT_RECORDED_CELL,
  UNKNOWN_ALLERGENS_CELL,
  type ExportColumn,
} from '@/domain/imports/logsCsvFormat';
import { formatUtcOffset } from '@/domain/imports/zoneOffsets';
import type { LogEntry } from '@/domain/logging/meals';
import { readFoodValues } from '@/domain/logging/recordedValues';
import { getReactionDelayMinutes } from '@/domain/reactions/onset';
import { getSymptomLabel } from '@/domain/reactions/symptoms';
import { getTreatmentLabel } from '@/domain/reactions/treatments';
import type { Baby, Member } from '@/lib/types';
import { formatMemberName } from '@/utils/formatMember';
import {
  AMOUNT_LABELS,
  FOOD_GROUP_LABELS,
  getAllergenLabel,
  getLabel,
  LIKING_LABELS,
  REACTION_LABELS,
  TEXTURE_LABELS,
} from '@/utils/labels';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

export type CsvRow = LogEntry & {
  baby: Baby;
  author: Member | undefined;
  reporter: Member | undefined;
};

/** Returns the oldest row of a food among those of the same baby. */
type FindFoodRow = (foodId: string | null) => CsvRow | undefined;

function getLocalTimestamp({ log }: CsvRow): string {
  return toWallClock(log.eatenAt, log.utcOffsetMinutes).toISOString();
}

function formatAllergens({ food }: CsvRow): string {
  if (food.status === 'unknown') return UNKNOWN_ALLERGENS_CELL;
  return food.allergenIds.map(getAllergenLabel).join(', ');
}

function formatMember(member: Member | undefined): string {
  return member ? escapeFormula(formatMemberName(member)) : '';
}

function formatValue<Value extends string>(
  labels: Record<Value, string>,
  value: Value | null,
): string {
  return value === null ? NOT_RECORDED_CELL : getLabel(labels, value);
}

/** A product can have 150 ingredients, so only one of its rows lists them. */
function formatIngredientData(row: CsvRow, findFoodRow: FindFoodRow): string {
  const ingredients = row.food.custom?.record.ingredients ?? [];
  return ingredients.length > 0 && findFoodRow(row.food.id) === row
    ? JSON.stringify(ingredients)
    : '';
}

const CELL_FORMATTERS: Record<ExportColumn, (row: CsvRow, findFoodRow: FindFoodRow) => string> = {
  Date: (row) => getLocalTimestamp(row).slice(0, 10),
  Time: (row) => (hasTimeOfDay(row.log) ? getLocalTimestamp(row).slice(11, 16) : NOT_RECORDED_CELL),
  Baby: ({ baby }) => escapeFormula(baby.name),
  Food: ({ food }) => escapeFormula(food.name),
  'Food group': ({ food }) => FOOD_GROUP_LABELS[food.group],
  Allergens: formatAllergens,
  Texture: ({ log }) => formatValue(TEXTURE_LABELS, readFoodValues(log).form),
  Amount: ({ log }) => formatValue(AMOUNT_LABELS, readFoodValues(log).amount),
  Liking: ({ log }) => formatValue(LIKING_LABELS, readFoodValues(log).liking),
  Reaction: ({ log }) => REACTION_LABELS[log.reaction],
  Symptoms: ({ log }) => log.symptoms.map(getSymptomLabel).join(LABEL_SEPARATOR),
  'Minutes to reaction': ({ log }) => String(getReactionDelayMinutes(log) ?? ''),
  Note: ({ log }) => escapeFormula(log.note ?? ''),
  'Logged by': ({ author }) => formatMember(author),
  'Minutes the reaction lasted': ({ log }) => String(log.reactionDurationMinutes ?? ''),
  'Given or done': ({ log }) => log.treatments.map(getTreatmentLabel).join(LABEL_SEPARATOR),
  'Reaction note': ({ log }) => escapeFormula(log.reactionNote ?? ''),
  'Reported by': ({ reporter }) => formatMember(reporter),
  'Ruled out': ({ log }) => (log.isRuledOut ? 'Yes' : ''),
  'Dish or recipe': ({ log, recipe }, findFoodRow) =>
    escapeFormula(recipe?.title ?? findFoodRow(log.dishId)?.food.name ?? ''),
  'Time zone': ({ log }) => formatUtcOffset(log.utcOffsetMinutes),
  // An imported log keeps the identity that it had in its file, so that neither file repeats it.
  'Log ID': ({ log }) => log.importMetadata?.keys[0] ?? log.id,
  'Meal ID': ({ log }) => log.mealId,
  'Food ID': ({ log }) => escapeFormula(log.foodId),
  'Dish ID': ({ log }) => escapeFormula(log.dishId ?? ''),
  'Recipe ID': ({ log }) => escapeFormula(log.recipeId ?? ''),
  'Ingredient data': formatIngredientData,
  'Bought ready-made': ({ food }) => (food.custom?.record.isProduct ? 'Yes' : ''),
};

function formatLine(cells: readonly string[]): string {
  const quotedCells = cells.map((cell) => `"${cell.replaceAll('"', '""')}"`);
  return `${quotedCells.join(',')}\r\n`;
}

/** Returns RFC 4180 text. Dates and times are those at the location of each log. */
export function renderLogsCsv(rows: CsvRow[]): string {
  const rowsByFood = indexBy(rows, ({ log }) => `${log.babyId} ${log.foodId}`);
  const lines = rows.map((row) => {
    const findFoodRow: FindFoodRow = (foodId) =>
      rowsByFood.get(`${row.log.babyId} ${foodId ?? ''}`);
    return formatLine(EXPORT_COLUMNS.map((column) => CELL_FORMATTERS[column](row, findFoodRow)));
  });
  return BYTE_ORDER_MARK + formatLine(EXPORT_COLUMNS) + lines.join('');
}
