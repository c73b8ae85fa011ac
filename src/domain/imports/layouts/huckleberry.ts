import { joinNotes } from '@/domain/logging/notes';
import {
  createColumnFinder,
  createUnratedReaction,
  getCell,
  listRowFoods,
  type FileFood,
  type Layout,
} from './layout';
import { describesReaction } from './reactionWords';
import { parseLiking } from './valueWords';

export function findHuckleberryLayout(headers: string[]): Layout | null {
  const findColumn = createColumnFinder(headers);
  const typeIndex = findColumn('Type');
  const dateIndex = findColumn('Start');
  const foodIndex = findColumn('Start Condition');
  const outcomeIndex = findColumn('End Condition');
  const noteIndex = findColumn('Notes');
  if ([typeIndex, dateIndex, foodIndex].includes(-1)) return null;

  function readFoods(cells: string[]): FileFood[] | null {
    if (!/^solids?$/i.test(getCell(cells, typeIndex))) return null;
    const outcome = getCell(cells, outcomeIndex);
    const values = { form: null, amount: null, liking: parseLiking(outcome) };
    const isAllergic = /allerg/i.test(outcome) && describesReaction(outcome);
    const reaction = isAllergic ? createUnratedReaction(null) : null;
    const rowNote = getCell(cells, noteIndex) || null;
    const isOutcomeKnown = outcome === '' || isAllergic || values.liking !== null;
    const note = isOutcomeKnown ? rowNote : joinNotes([rowNote, outcome]);
    return listRowFoods(getCell(cells, foodIndex), { values, note, reaction });
  }

  return {
    source: 'huckleberry',
    columns: { date: dateIndex, time: -1, timeZone: -1, child: -1 },
    readFoods,
  };
}
