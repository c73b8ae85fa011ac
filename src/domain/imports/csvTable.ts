import Papa from 'papaparse';
import { yieldToEventLoop, type ProgressListener } from '@/utils/timeSlices';
import { findCsvDialect } from './csvDialect';
import { createFileError, decodeImportFile, type ImportFile } from './importFile';

const CHUNK_LENGTH = 65_536;

/** `rowNumber` is the one that a spreadsheet app shows. */
export type CsvRecord = { rowNumber: number; cells: string[] };

/** `records` are the rows below the header that are not blank. */
export type CsvTable = { headers: string[]; records: CsvRecord[] };

export async function readCsvTable(
  file: ImportFile,
  onProgress: ProgressListener,
): Promise<CsvTable> {
  await yieldToEventLoop();
  // Excel reads a first line such as "sep=;" as a setting, and gives it no row number.
  const text = decodeImportFile(file).replace(/^"?sep=."?\r?\n/i, '');
  const dialect = findCsvDialect(text);
  if (!dialect) {
    throw createFileError(
      'Spoonlet found no header row in this file. It needs a CSV file whose first row names the columns, such as “Date” and “Food”.',
    );
  }

  const { delimiter, newline, headerIndex } = dialect;
  const table: CsvTable = { headers: [], records: [] };
  let rowCount = 0;

  /** False for a blank cell, and for one of a header that is repeated for each month. */
  function isValue(cell: string, columnIndex: number): boolean {
    return cell.trim() !== '' && cell.trim() !== table.headers[columnIndex];
  }

  function addRow(cells: string[]): void {
    if (rowCount === headerIndex) table.headers = cells.map((cell) => cell.trim());
    if (rowCount > headerIndex && cells.some(isValue)) {
      table.records.push({
        rowNumber: rowCount + 1,
        cells: joinSplitCells(cells, table.headers.length, delimiter),
      });
    }
    rowCount += 1;
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        // An error past the last row is in an incomplete row, which the next chunk parses again.
        const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
        if (errorIndex !== undefined) {
          reject(createQuoteError(rowCount + errorIndex + 1));
          parser.abort();
          return;
        }
        data.forEach(addRow);
        onProgress(meta.cursor / text.length);
        parser.pause();
        yieldToEventLoop()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete() {
        // A quotation mark after a space opens no cell, so a delimiter in such a cell splits it.
        if (table.headers.some((header) => header.startsWith('"')))
          reject(createQuoteError(headerIndex + 1));
        else resolve(table);
      },
    });
  });
}

/** An open quote swallows the rows after it, so no part of the file can be trusted. */
function createQuoteError(rowNumber: number): Error {
  return createFileError(
    `Row ${rowNumber} has a quotation mark (") out of place. Remove it, or save the file again from your spreadsheet app.`,
  );
}

/** Rejoins an unquoted "pear, peas" in a row with more cells than the header. */
function joinSplitCells(cells: string[], columnCount: number, delimiter: string): string[] {
  if (cells.length <= columnCount) return cells;
  const joinedCells: string[] = [];
  for (const cell of cells) {
    const isContinuation = /^ \S/.test(cell) && joinedCells.length > 0;
    joinedCells.push(isContinuation ? `${joinedCells.pop()}${delimiter}${cell}` : cell);
  }
  return joinedCells.length >= columnCount ? joinedCells : cells;
}
