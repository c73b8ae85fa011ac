import { listHunks, type Hunk } from './hunks.js';

/** `baseline` is what the submitting editor opened, and `stored` what another editor made of it. */
export type Side = 'baseline' | 'stored' | 'submitted';

/** A row to copy from one side, or a row that both editors changed, by its index on each side. */
type MergedRow = { side: Side; index: number } | Record<Side, number>;

interface RowEdit extends Hunk {
  side: Side;
}

function listIndexes(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** A hunk that keeps the number of rows is split into one edit per row. */
function listRowEdits(keys: Record<Side, string[]>, side: Side): RowEdit[] {
  return listHunks(keys.baseline, keys[side]).flatMap((hunk) => {
    const rowCount = hunk.beforeEnd - hunk.beforeStart;
    if (rowCount !== hunk.afterEnd - hunk.afterStart) return { ...hunk, side };
    return listIndexes(0, rowCount).map((offset) => ({
      side,
      beforeStart: hunk.beforeStart + offset,
      beforeEnd: hunk.beforeStart + offset + 1,
      afterStart: hunk.afterStart + offset,
      afterEnd: hunk.afterStart + offset + 1,
    }));
  });
}

function isSingleRowEdit(edit: RowEdit): boolean {
  return edit.beforeEnd - edit.beforeStart === 1 && edit.afterEnd - edit.afterStart === 1;
}

function copyRows(side: Side, start: number, end: number): MergedRow[] {
  return listIndexes(start, end).map((index) => ({ side, index }));
}

/**
 * Applies both editors' changes to a list, whose rows are given by their value keys. Returns null
 * if their changes overlap by more than an edit of the same row.
 */
export function mergeRows(keys: Record<Side, string[]>): MergedRow[] | null {
  const getEditKey = ({ side, beforeStart, beforeEnd, afterStart, afterEnd }: RowEdit): string =>
    JSON.stringify([beforeStart, beforeEnd, keys[side].slice(afterStart, afterEnd)]);
  const edits = [...listRowEdits(keys, 'stored'), ...listRowEdits(keys, 'submitted')];
  const distinctEdits = [...new Map(edits.map((edit) => [getEditKey(edit), edit])).values()];
  distinctEdits.sort((a, b) => a.beforeStart - b.beforeStart || a.beforeEnd - b.beforeEnd);

  const rows: MergedRow[] = [];
  let previous: RowEdit | undefined;
  for (const edit of distinctEdits) {
    if (previous && edit.beforeStart < previous.beforeEnd) {
      if (!isSingleRowEdit(previous) || !isSingleRowEdit(edit)) return null;
      const { beforeStart: baseline, afterStart: submitted } = edit;
      rows.splice(-1, 1, { baseline, stored: previous.afterStart, submitted });
    } else {
      rows.push(...copyRows('baseline', previous?.beforeEnd ?? 0, edit.beforeStart));
      rows.push(...copyRows(edit.side, edit.afterStart, edit.afterEnd));
    }
    previous = edit;
  }
  return [...rows, ...copyRows('baseline', previous?.beforeEnd ?? 0, keys.baseline.length)];
}
