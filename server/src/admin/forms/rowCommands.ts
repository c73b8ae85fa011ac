import { HTTPException } from 'hono/http-exception';
import {
  copyEntries,
  findAncestry,
  isWithinPath,
  listChildNodes,
  listFieldNodes,
  type Fields,
  type FormValues,
} from './fields.js';

type RowAction = 'add' | 'remove' | 'up' | 'down';

const COMMAND_PATTERN = /^(add|remove|up|down):(.+)\.(\d+)$/;

export function formatRowCommand(action: RowAction, rowPath: string): string {
  return `${action}:${rowPath}`;
}

/** Returns, for each row after the action, the index that it had before. */
function rearrangeIndexes(rowCount: number, action: string, rowIndex: number): number[] {
  const indexes = Array.from({ length: rowCount }, (_, index) => index);
  if (action === 'add') return [...indexes, rowCount];
  const otherIndexes = indexes.filter((index) => index !== rowIndex);
  if (action === 'remove') return otherIndexes;
  const targetIndex = action === 'up' ? Math.max(rowIndex - 1, 0) : rowIndex + 1;
  return otherIndexes.toSpliced(targetIndex, 0, rowIndex);
}

/** Adds, removes or moves one row of a list, and keeps everything else as typed. */
export function applyRowCommand(fields: Fields, values: FormValues, command: string): FormValues {
  const [, action = '', listPath = '', rowIndex] = COMMAND_PATTERN.exec(command) ?? [];
  const list = findAncestry(listFieldNodes(fields), listPath, values).at(-1);
  if (list?.field.kind !== 'list') {
    throw new HTTPException(400, { message: `rowCommand must name a row, received "${command}"` });
  }

  const rowCount = listChildNodes(list, values).length;
  const sourceIndexes = rearrangeIndexes(rowCount, action, Number(rowIndex));
  return new URLSearchParams([
    ...[...values].filter(([path]) => !isWithinPath(path, listPath)),
    [listPath, String(sourceIndexes.length)],
    ...sourceIndexes.flatMap((sourceIndex, index) =>
      copyEntries(values, `${listPath}.${sourceIndex}`, `${listPath}.${index}`),
    ),
  ]);
}
