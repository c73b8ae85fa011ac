import type { Pool } from 'pg';
import { createHouseholdChangedError } from '../households/access.js';
import { resolveCursor } from '../http/cursors.js';
import { findChangePage, findCounter } from './queries.js';
import { RECORD_TYPES } from './resources.js';

const EMPTY_PAGE = {
  ...Object.fromEntries(RECORD_TYPES.map((type) => [type, []])),
  members: null,
  hasMore: false,
};

/** Returns the next page of the household's changes after `cursor`, as JSON text. */
export async function pullChanges(
  pool: Pool,
  householdId: string,
  cursor: string,
): Promise<string> {
  const counter = await findCounter(pool, householdId);
  if (!counter) throw createHouseholdChangedError(householdId);

  const sinceRevision = resolveCursor(cursor, counter);
  if (sinceRevision === counter.revision) return JSON.stringify({ ...EMPTY_PAGE, cursor });

  const page = await findChangePage(pool, householdId, sinceRevision);
  if (!page) throw createHouseholdChangedError(householdId);
  return page;
}
