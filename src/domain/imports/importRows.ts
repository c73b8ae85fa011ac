import { MAX_MERGED_NOTE_LENGTH } from '@shared/notes';
import type { IsoDate, RecordedTime } from '@/utils/dates';
import { forEachInSlices, scaleProgress, type ProgressListener } from '@/utils/timeSlices';
import type { CsvRecord, CsvTable } from './csvTable';
import { parseDateText, parseTimeText, resolveWallClock, type DateOrder } from './dateText';
import { unescapeFormula } from './logsCsvFormat';
import { createFileError } from './importFile';
import {
  createNoFoodError,
  resolveDateOrder,
  resolveLayout,
  type DateCell,
  type ImportAnswers,
  type ImportQuestion,
} from './importQuestions';
import { getCell, normalizeCell, type FileFood, type Layout } from './layouts/layout';
import { addNoteReactions } from './noteReactions';
import { toZonedLogTime } from './zoneOffsets';

/** Leaves room in a log's note for all the texts of its row. */
const MAX_ROW_TEXT_LENGTH = MAX_MERGED_NOTE_LENGTH - 100;
const MAX_ROW_FOOD_COUNT = 100;
const NO_FOOD_PATTERN = /^(?:[\s\-–—.,?!'’()/%]*|n\/?a|none|nothing)$/i;

export type OmissionCause =
  | 'noFood'
  | 'noChild'
  | 'noDate'
  | 'unreadableDate'
  | 'beforeBirth'
  | 'future'
  | 'extraCells'
  | 'tooLong';

/** A solid-food row that is not imported. */
export type OmittedRow = {
  rowNumber: number;
  cause: OmissionCause;
  dateText: string;
  foodText: string;
  hasReaction: boolean;
};

export type DatedRow = {
  rowNumber: number;
  /** `YYYY-MM-DDTHH:mm` as the file has it, whatever the device's time zone. */
  localTime: string;
  time: RecordedTime;
  foods: FileFood[];
};

export type ImportRows = {
  layout: Layout;
  /** The name that the file has for the child, if any. */
  child: string | null;
  rows: DatedRow[];
  omittedRows: OmittedRow[];
  /** The rows that are not solid food, such as sleep. */
  otherRowCount: number;
  otherChildRowCount: number;
};

export type DateLimits = { birthDate: IsoDate; now: Date };

type FoodRow = CsvRecord & DateCell & { childKey: string; foods: FileFood[] };

type ScannedRows = {
  foodRows: FoodRow[];
  dateCells: DateCell[];
  childrenByKey: Map<string, { value: string; rowCount: number }>;
};

/** Returns one child's solid-food rows with their times, or what the parent must answer first. */
export async function readImportRows(
  table: CsvTable,
  answers: ImportAnswers,
  limits: DateLimits,
  onProgress: ProgressListener,
): Promise<ImportRows | ImportQuestion> {
  const layout = resolveLayout(table, answers);
  if ('kind' in layout) return layout;
  const { foodRows, dateCells, childrenByKey } = await scanRows(
    table,
    layout,
    scaleProgress(onProgress, 0, 0.7),
  );
  assertHasDatedFood(foodRows);

  const children = [...childrenByKey.values()];
  const child =
    children.length > 1 ? childrenByKey.get(normalizeCell(answers.child ?? '')) : children[0];
  if (!child && children.length > 1) return { kind: 'child', options: children };
  const dateOrder = resolveDateOrder(dateCells, answers);
  if (typeof dateOrder !== 'string') return dateOrder;

  const childKey = normalizeCell(child?.value ?? '');
  const childRows = foodRows.filter((row) => row.childKey === childKey || row.childKey === '');
  const fewestCellCount = foodRows.reduce(
    (count, { cells }) => Math.min(count, cells.length),
    Infinity,
  );
  const rows: DatedRow[] = [];
  const omittedRows: OmittedRow[] = [];
  await forEachInSlices(
    childRows,
    (row) => {
      const isChildMissing = children.length > 1 && row.childKey === '';
      const result = isChildMissing
        ? 'noChild'
        : (findCellError(row, table.headers.length, fewestCellCount) ??
          createDatedRow(row, layout, dateOrder, limits));
      if (typeof result === 'string') omittedRows.push(createOmittedRow(row, result));
      else rows.push(result);
    },
    scaleProgress(onProgress, 0.7, 1),
  );
  return {
    layout,
    child: child?.value ?? null,
    rows,
    omittedRows,
    otherRowCount: table.records.length - foodRows.length,
    otherChildRowCount: foodRows.length - childRows.length,
  };
}

async function scanRows(
  { records }: CsvTable,
  { columns, readFoods }: Layout,
  onProgress: ProgressListener,
): Promise<ScannedRows> {
  const scanned: ScannedRows = { foodRows: [], dateCells: [], childrenByKey: new Map() };
  await forEachInSlices(
    records,
    ({ rowNumber, cells }) => {
      const dateText = getCell(cells, columns.date);
      const date = parseDateText(dateText);
      scanned.dateCells.push({ dateText, date });
      const foods = readFoods(cells);
      if (!foods) return;

      const childName = unescapeFormula(getCell(cells, columns.child));
      const childKey = normalizeCell(childName);
      scanned.foodRows.push({
        rowNumber,
        cells,
        dateText,
        date,
        childKey,
        foods: addNoteReactions(foods),
      });
      if (childKey === '') return;
      const { value = childName, rowCount = 0 } = scanned.childrenByKey.get(childKey) ?? {};
      scanned.childrenByKey.set(childKey, { value, rowCount: rowCount + 1 });
    },
    onProgress,
  );
  return scanned;
}

function assertHasDatedFood(foodRows: FoodRow[]): void {
  if (foodRows.length === 0) throw createNoFoodError();
  const example = foodRows.find(({ dateText }) => dateText !== '');
  if (!example || foodRows.some(({ date }) => date)) return;
  throw createFileError(
    `Spoonlet can’t read this file’s dates, such as “${example.dateText.slice(0, 40)}” in row ${example.rowNumber}. Write each with its day, month and year, like 2026-11-05.`,
  );
}

function findCellError(
  { cells, foods }: FoodRow,
  columnCount: number,
  fewestCellCount: number,
): OmissionCause | null {
  if (cells.slice(columnCount).some((cell) => cell.trim() !== '')) return 'extraCells';
  // In "pear,peas," an unquoted comma has moved a food into the reaction column.
  const isShifted = cells.length > Math.max(columnCount, fewestCellCount);
  if (isShifted && foods.some(({ reaction }) => reaction?.reactionNote)) return 'extraCells';
  const texts = new Set(
    foods.flatMap(({ text, note, reaction }) => [text, note, reaction?.reactionNote]),
  );
  const isTooLong =
    foods.length > MAX_ROW_FOOD_COUNT || [...texts].join('').length > MAX_ROW_TEXT_LENGTH;
  return isTooLong ? 'tooLong' : null;
}

function createDatedRow(
  row: FoodRow,
  { columns }: Layout,
  dateOrder: DateOrder,
  { birthDate, now }: DateLimits,
): DatedRow | OmissionCause {
  const { rowNumber, cells, date } = row;
  const foods = row.foods.filter(({ text }) => !NO_FOOD_PATTERN.test(text));
  if (foods.length === 0) return 'noFood';
  if (!date) return row.dateText === '' ? 'noDate' : 'unreadableDate';

  const timeOfDay = parseTimeText(getCell(cells, columns.time)) ?? date.time;
  const wallClock = resolveWallClock({ ...date, time: timeOfDay }, dateOrder);
  if (!wallClock) return 'unreadableDate';
  const localTime = wallClock.toISOString().slice(0, 16);
  if (localTime < birthDate) return 'beforeBirth';
  const time = toZonedLogTime(wallClock, date.timeZone || getCell(cells, columns.timeZone));
  if (Date.parse(time.eatenAt) > now.getTime()) return 'future';
  return {
    rowNumber,
    localTime,
    time: { ...time, unrecordedFields: timeOfDay ? [] : ['time'] },
    foods,
  };
}

function createOmittedRow(
  { rowNumber, dateText, foods }: FoodRow,
  cause: OmissionCause,
): OmittedRow {
  const foodText = foods.map(({ text }) => text).join(', ');
  return {
    rowNumber,
    cause,
    dateText,
    foodText,
    hasReaction: foods.some(({ reaction }) => reaction),
  };
}
