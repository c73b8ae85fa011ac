import { splitLines } from '@/utils/formatText';
import { joinNotes } from '@/domain/logging/notes';
import {
  createColumnFinder,
  createUnratedReaction,
  getCell,
  type FileFood,
  type Layout,
} from './layout';
import { parseAmount, parseLiking, parseTexture } from './valueWords';

/** Starts a tag, as in "Peach: amountKey=ALL; note=Messy". A note can contain ":" and ";". */
const TAG_START = /[:;] ?(\w+)=/;

export function findNaraLayout(headers: string[]): Layout | null {
  const findColumn = createColumnFinder(headers);
  const typeIndex = findColumn('Type');
  const foodIndex = findColumn('[Solid Feed] Food');
  const noteIndex = findColumn('Note');
  const columns = {
    date: findColumn('Start Date/time'),
    time: -1,
    timeZone: findColumn('Time Zone'),
    child: findColumn('Profile Name'),
  };
  if (typeIndex < 0 || columns.date < 0) return null;

  function readFoods(cells: string[]): FileFood[] | null {
    if (getCell(cells, typeIndex).toLowerCase() !== 'solid feed') return null;
    const rowNote = getCell(cells, noteIndex) || null;
    return listFoodLines(getCell(cells, foodIndex)).map((line) => readFoodLine(line, rowNote));
  }

  return { source: 'nara', columns, readFoods };
}

/** A food's first tag follows a colon. One after a semicolon ends a note of several lines. */
function listFoodLines(cell: string): string[] {
  const foodLines: string[] = [];
  let taggedIndex = -1;
  for (const line of splitLines(cell)) {
    const firstTag = TAG_START.exec(line)?.[0];
    const isContinuation = firstTag?.startsWith(';') && taggedIndex >= 0;
    foodLines.push(isContinuation ? [...foodLines.splice(taggedIndex), line].join('\n') : line);
    if (firstTag) taggedIndex = foodLines.length - 1;
  }
  return foodLines;
}

function readFoodLine(line: string, rowNote: string | null): FileFood {
  const [text = '', ...keysAndValues] = line.split(TAG_START);

  function getTag(key: string): string {
    const keyIndex = keysAndValues.findIndex(
      (part, index) => index % 2 === 0 && part.toLowerCase() === key,
    );
    return keyIndex < 0 ? '' : getCell(keysAndValues, keyIndex + 1).replace(/;$/, '');
  }

  return {
    text: text.replace(/:$/, '').trim(),
    values: {
      form: parseTexture(getTag('preparationkeyz')),
      amount: parseAmount(getTag('amountkey')),
      liking: parseLiking(getTag('reactionkey')),
    },
    note: joinNotes([rowNote, getTag('note') || null]),
    reaction: /\ballergy ?= ?true\b/i.test(line) ? createUnratedReaction(null) : null,
  };
}
