import Papa from 'papaparse';
import { sortByKeys } from '@/utils/collections';
import { parseDateText } from './dateText';
import { findAppLayout } from './layouts/appLayouts';
import { listColumnRoles } from './layouts/spreadsheetColumns';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16_384;
const SAMPLE_ROW_COUNT = 30;
const APP_HEADER_SCORE = 100;

export type CsvDialect = { delimiter: string; newline: '\n' | '\r'; headerIndex: number };

/**
 * Returns the delimiter and the row that look most like a header, or null if no row does. The CSV
 * library's own guess fails on title rows, and on food lists with more commas than the row has cells.
 */
export function findCsvDialect(text: string): CsvDialect | null {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data, meta } = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT });
    // Cells are trimmed, so "\n" also reads "\r\n" and a mix of both.
    const newline = meta.linebreak === '\r' ? ('\r' as const) : ('\n' as const);
    const rows = data.map((cells) => cells.filter((cell) => cell.trim() !== ''));
    return rows.map((cells, headerIndex) => ({
      dialect: { delimiter, newline, headerIndex },
      score: scoreHeader(cells, rows.slice(headerIndex + 1).find((row) => row.length > 0) ?? []),
    }));
  });
  const [best] = sortByKeys(candidates, ({ score }) => [-score]);
  return best && best.score > 0 ? best.dialect : null;
}

/** Counts the known kinds of column. A row without two of them needs a dated row right below it. */
function scoreHeader(cells: string[], nextCells: string[]): number {
  if (cells.length < 2 || hasDate(cells)) return 0;
  if (findAppLayout(cells)) return APP_HEADER_SCORE;
  const roleCount = new Set(listColumnRoles(cells).filter((role) => role !== 'other')).size;
  if (hasDate(nextCells)) return roleCount + 0.5;
  return roleCount < 2 ? 0 : roleCount;
}

function hasDate(cells: string[]): boolean {
  return cells.some((cell) => parseDateText(cell.trim()) !== null);
}
