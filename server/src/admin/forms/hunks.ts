/** A range of `before` that a range of `after` replaces. Either can be empty; ends are exclusive. */
export interface Hunk {
  beforeStart: number;
  beforeEnd: number;
  afterStart: number;
  afterEnd: number;
}

/** The comparison is quadratic. Sequences with more pairs than this count as wholly replaced. */
const MAX_PAIR_COUNT = 1_000_000;

/** Returns a lookup of the length of the longest common subsequence from a pair of indexes on. */
function computeCommonLengths(
  before: string[],
  after: string[],
): (beforeIndex: number, afterIndex: number) => number {
  const columnCount = after.length + 1;
  const lengths = new Uint16Array((before.length + 1) * columnCount);
  const getLength = (row: number, column: number): number =>
    lengths[row * columnCount + column] ?? 0;
  for (let row = before.length - 1; row >= 0; row -= 1) {
    for (let column = after.length - 1; column >= 0; column -= 1) {
      lengths[row * columnCount + column] =
        before[row] === after[column]
          ? getLength(row + 1, column + 1) + 1
          : Math.max(getLength(row + 1, column), getLength(row, column + 1));
    }
  }
  return getLength;
}

/** Returns the differences between two sequences, in order. */
export function listHunks(before: string[], after: string[]): Hunk[] {
  if (before.length * after.length > MAX_PAIR_COUNT) {
    return [{ beforeStart: 0, beforeEnd: before.length, afterStart: 0, afterEnd: after.length }];
  }
  const getLength = computeCommonLengths(before, after);
  const isRemoved = (row: number, column: number): boolean =>
    column === after.length ||
    (row < before.length && getLength(row + 1, column) >= getLength(row, column + 1));

  const hunks: Hunk[] = [];
  let row = 0;
  let column = 0;
  while (row < before.length || column < after.length) {
    if (before[row] !== after[column]) {
      const start = { beforeStart: row, afterStart: column };
      while (before[row] !== after[column]) {
        if (isRemoved(row, column)) row += 1;
        else column += 1;
      }
      hunks.push({ ...start, beforeEnd: row, afterEnd: column });
    }
    row += 1;
    column += 1;
  }
  return hunks;
}
