import { z } from '@hono/zod-openapi';

export const PAGE_SIZE = 25;

/** Counting stops this many rows past a page's start, so that its cost does not grow with a table. */
const COUNT_LOOKAHEAD = 500;

export const pageNumberSchema = z.coerce.number().int().min(1).max(100_000).catch(1);

export interface Page<Row> {
  rows: Row[];
  pageNumber: number;
  /** The number of matching rows, counted up to `getCountLimit(pageNumber)`. */
  rowCount: number;
}

export function getOffset(pageNumber: number): number {
  return (pageNumber - 1) * PAGE_SIZE;
}

export function getCountLimit(pageNumber: number): number {
  return getOffset(pageNumber) + COUNT_LOOKAHEAD;
}
