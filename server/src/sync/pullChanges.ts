import type { Pool } from 'pg';
import { createHouseholdChangedError } from '../households/access.js';
import { formatCursor, resolveCursor } from './cursors.js';
import { findChangePage, findCounter } from './queries.js';
import type { Changes } from './schemas.js';

const NO_CHANGES = {
  babies: [],
  customFoods: [],
  foodLogs: [],
  foodStates: [],
  progress: [],
  members: null,
  hasMore: false,
};

/** Returns the next page of the household's changes after `cursor`. */
export async function pullChanges(
  pool: Pool,
  householdId: string,
  cursor: string,
): Promise<Changes> {
  const counter = await findCounter(pool, householdId);
  if (!counter) throw createHouseholdChangedError(householdId);

  const sinceRevision = resolveCursor(cursor, counter);
  if (sinceRevision === counter.revision) return { ...NO_CHANGES, cursor };

  const page = await findChangePage(pool, householdId, sinceRevision);
  if (!page) throw createHouseholdChangedError(householdId);

  const { lastRevision, ...changes } = page;
  return { ...changes, cursor: formatCursor({ epoch: counter.epoch, revision: lastRevision }) };
}
