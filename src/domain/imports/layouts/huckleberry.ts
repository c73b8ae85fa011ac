import {
  createColumnFinder,
  createUnratedReaction,
  getCell,
  listRowFoods,
  type FileFood,
  type Layout,
} from './layout';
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
    if (getCell(cells, typeIndex).toLowerCase() !== 'solids') return null;
    const outcome = getCell(cells, outcomeIndex);
    const values = { form: null, amount: null, liking: parseLiking(outcome) };
    const note = getCell(cells, noteIndex) || null;
    const reaction = /allergic/i.test(outcome) ? createUnratedReaction(null) : null;
    return listRowFoods(getCell(cells, foodIndex), { values, note, reaction });
  }

  return {
    source: 'huckleberry',
    columns: { date: dateIndex, time: -1, timeZone: -1, child: -1 },
    readFoods,
  };
}
