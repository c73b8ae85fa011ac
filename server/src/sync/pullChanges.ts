import type { Pool } from 'pg';
import { createHouseholdChangedError } from '../households/access.js';
import { resolveCursor } from './cursors.js';
import { findChangePage, findCounter } from './queries.js';
import type { Changes } from './schemas.js';

const NO_CHANGES: Omit<Changes, 'cursor'> = {
  babies: [],
  customFoods: [],
  foodLogs: [],
  foodStates: [],
  progress: [],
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
  if (sinceRevision === counter.revision) return JSON.stringify({ ...NO_CHANGES, cursor });

  const page = await findChangePage(pool, householdId, sinceRevision);
  if (!page) throw createHouseholdChangedError(householdId);
  return page;
}
