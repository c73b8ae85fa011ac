import type { Liking } from '@/lib/types';
import { parseTimeText } from '@/domain/imports/dateText';
import { joinNotes } from '@/domain/logging/notes';
import {
  createUnratedReaction,
  getCell,
  listRowFoods,
  normalizeCell,
  type FileFood,
  type Layout,
} from './layout';
import {
  deniesTolerance,
  describesReaction,
  listStatements,
  NO_PATTERN,
  YES_PATTERN,
} from './reactionWords';
import { listColumnRoles, listRoleColumns, type ColumnRole } from './spreadsheetColumns';
import { parseAmount, parseLiking, parseTexture } from './valueWords';

const NOT_EATEN_PATTERN = /\b(refused|rejected)\b/i;

export function createSpreadsheetLayout(
  headers: string[],
  rows: string[][],
  dateIndex: number,
  foodIndex: number,
): Layout {
  const roles = listColumnRoles(headers).map((role): ColumnRole =>
    role === 'date' || role === 'food' ? 'other' : role,
  );
  roles[dateIndex] = 'date';
  roles[foodIndex] = 'food';
  const reactionIndexes = listRoleColumns(roles, 'reaction');
  const toleranceIndexes = listRoleColumns(roles, 'tolerance');
  const noteIndexes = listRoleColumns(roles, 'note');

  function readFoods(cells: string[]): FileFood[] {
    const notes = noteIndexes.map((index) => getCell(cells, index) || null);

    /** Text that is not one of the app's values, such as "2 tsp", is kept in the note. */
    function readValue<Value>(
      role: ColumnRole,
      parseCell: (cell: string) => Value | null,
    ): Value | null {
      const index = roles.indexOf(role);
      const cell = getCell(cells, index);
      const value = parseCell(cell);
      if (value === null && normalizeCell(cell) !== '')
        notes.push(`${getCell(headers, index)}: ${cell}`);
      return value;
    }

    const reactionCells = reactionIndexes.map((index) => getCell(cells, index));
    const reactionNote = joinNotes([
      ...reactionCells.filter(describesReaction),
      ...toleranceIndexes
        .filter((index) => deniesTolerance(getCell(cells, index)))
        .map((index) => `${getCell(headers, index)}: ${getCell(cells, index)}`),
    ]);
    const reaction = reactionNote === null ? null : createUnratedReaction(reactionNote);
    const [impliedLiking = null] = reactionCells
      .flatMap(listStatements)
      .flatMap((text) => parseLiking(text) ?? []);
    const liking = readValue('liking', parseLikingAnswer) ?? impliedLiking;
    // As in the Log sheet, a refused food was not eaten, and so is no exposure to its allergens.
    const isRefused =
      liking === 'refused' &&
      !reaction &&
      NOT_EATEN_PATTERN.test([getCell(cells, roles.indexOf('liking')), ...reactionCells].join());
    const amount = readValue('amount', parseAmount) ?? (isRefused ? 'none' : null);
    const values = { form: readValue('form', parseTexture), amount, liking };
    readValue('time', parseTimeText);
    const note = joinNotes(notes);
    return listRowFoods(getCell(cells, foodIndex), { values, note, reaction });
  }

  return {
    source: 'spreadsheet',
    columns: {
      date: dateIndex,
      time: roles.indexOf('time'),
      timeZone: -1,
      child: roles.indexOf('child'),
    },
    ignoredHeaders: listIgnoredHeaders(headers, roles, rows),
    readFoods,
  };
}

function listIgnoredHeaders(headers: string[], roles: ColumnRole[], rows: string[][]): string[] {
  return listRoleColumns(roles, 'other').flatMap((index) => {
    const header = getCell(headers, index);
    if (header !== '') return header;
    return rows.some((cells) => getCell(cells, index) !== '') ? `unnamed column ${index + 1}` : [];
  });
}

function parseLikingAnswer(cell: string): Liking | null {
  const text = normalizeCell(cell);
  if (YES_PATTERN.test(text)) return 'liked';
  return NO_PATTERN.test(text) ? 'refused' : parseLiking(text);
}
