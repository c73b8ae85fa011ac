import { z } from '@hono/zod-openapi';
import { ApiError } from './errors.js';

/** A position in a revision counter. Expiring the cursors starts a new epoch. */
export interface CursorPosition {
  epoch: number;
  revision: number;
}

export const INITIAL_CURSOR = '0';

export const cursorSchema = z
  .string()
  .regex(/^(0|\d{1,16}\.\d{1,16})$/, 'Invalid cursor: expected 0 or the cursor of a response')
  .describe('Opaque. 0 requests everything.');

export function formatCursor({ epoch, revision }: CursorPosition): string {
  return `${epoch}.${revision}`;
}

/** Returns the SQL equivalent of formatCursor. */
export function buildCursorSql(epochColumn: string, revisionColumn: string): string {
  return `${epochColumn} || '.' || ${revisionColumn}`;
}

/** Returns the last revision that `cursor` covers. Throws unless `counter` can have issued it. */
export function resolveCursor(cursor: string, counter: CursorPosition): number {
  if (cursor === INITIAL_CURSOR) return 0;

  const [epoch, revision] = cursor.split('.').map(Number);
  if (epoch !== counter.epoch || revision === undefined || revision > counter.revision) {
    throw new ApiError('cursor_expired', `since=${cursor} has expired; pull again with since=0`);
  }
  return revision;
}
