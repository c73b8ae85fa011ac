import { removeDuplicates } from '@/utils/collections';
import type { IsoDate } from '@/utils/dates';
import type { CsvTable } from './csvTable';
import { getOnlyOrder, resolveWallClock, type DateOrder, type DateParts } from './dateText';
import { createFileError } from './importFile';
import { findAppLayout } from './layouts/appLayouts';
import { getCell, type Layout } from './layouts/layout';
import { createSpreadsheetLayout } from './layouts/spreadsheet';
import { findDateColumn, findFoodColumn } from './layouts/spreadsheetColumns';

const SAMPLE_ROW_COUNT = 100;
const EXAMPLE_COUNT = 3;
const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

/** What the parent has said about a file. */
export type ImportAnswers = { foodColumn?: number; child?: string; dateOrder?: DateOrder };

/** Each option's `value` is the answer of the field that `kind` names. */
export type ImportQuestion =
  | { kind: 'foodColumn'; options: { value: number; header: string; examples: string[] }[] }
  | { kind: 'child'; options: { value: string; rowCount: number }[] }
  | { kind: 'dateOrder'; example: string; options: { value: DateOrder; date: IsoDate }[] };

export type DateCell = { dateText: string; date: DateParts | null };

export function resolveLayout(
  { headers, records }: CsvTable,
  answers: ImportAnswers,
): Layout | ImportQuestion {
  const appLayout = findAppLayout(headers);
  if (appLayout) return appLayout;

  const rows = records.map(({ cells }) => cells);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const dateIndex = findDateColumn(headers, sampleRows);
  if (dateIndex < 0) {
    throw createFileError(
      'This file has no date column. Add one named “Date”, or paste the foods into Already tried, which needs no dates.',
    );
  }
  const foodIndex = answers.foodColumn ?? findFoodColumn(headers);
  if (foodIndex !== undefined) return createSpreadsheetLayout(headers, rows, dateIndex, foodIndex);

  const options = headers
    .map((header, value) => {
      const texts = sampleRows.flatMap((cells) => getCell(cells, value) || []);
      return { value, header, examples: removeDuplicates(texts).slice(0, EXAMPLE_COUNT) };
    })
    .filter(({ value, examples }) => value !== dateIndex && examples.length > 0);
  if (options.length === 0) throw createNoFoodError();
  return { kind: 'foodColumn', options };
}

export function createNoFoodError(): Error {
  return createFileError(
    'This file has no solid-food rows. Export a period in which your baby ate solids.',
  );
}

/** Asks unless the file's other dates, such as 14/11/2026, all show the same order. */
export function resolveDateOrder(
  cells: DateCell[],
  answers: ImportAnswers,
): DateOrder | ImportQuestion {
  if (answers.dateOrder) return answers.dateOrder;
  const provenOrders = new Set<DateOrder>();
  let ambiguousCell: { dateText: string; date: DateParts } | undefined;
  for (const { dateText, date } of cells) {
    if (!date || date.order) continue;
    const order = getOnlyOrder(date);
    const [first, second] = date.numbers;
    if (order) provenOrders.add(order);
    else if (first !== second && !ambiguousCell && resolveWallClock(date, 'dayFirst'))
      ambiguousCell = { dateText, date };
  }
  const [provenOrder = 'dayFirst'] = provenOrders;
  return provenOrders.size === 1 || !ambiguousCell
    ? provenOrder
    : createOrderQuestion(ambiguousCell.dateText, ambiguousCell.date);
}

function createOrderQuestion(example: string, date: DateParts): ImportQuestion {
  const options = DATE_ORDERS.flatMap((value) => {
    const wallClock = resolveWallClock(date, value);
    return wallClock ? { value, date: wallClock.toISOString().slice(0, 10) } : [];
  });
  return { kind: 'dateOrder', example, options };
}
