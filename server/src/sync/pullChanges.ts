import type { Pool } from 'pg';
import { createHouseholdChangedError } from '../households/access.js';
import { resolveCursor } from '../http/cursors.js';
import type { User } from '../user.js';
import { findChangePage, findPullState } from './queries.js';
import { RECORD_TYPES } from './resources.js';

const EMPTY_PAGE = {
  ...Object.fromEntries(RECORD_TYPES.map((type) => [type, []])),
  members: null,
  hasMore: false,
};

/** Returns the next page of the household's changes after `cursor`, as JSON text. */
export async function pullChanges(
  pool: Pool,
  user: User,
  cursor: string,
  now: Date,
): Promise<string> {
  const { householdId } = user;
  const state = await findPullState(pool, user, now);
  if (!state) throw createHouseholdChangedError(householdId);

  const { invitationIds, ...counter } = state;
  const sinceRevision = resolveCursor(cursor, counter);
  if (sinceRevision === counter.revision) {
    return JSON.stringify({ ...EMPTY_PAGE, invitationIds, cursor });
  }

  const page = await findChangePage(pool, householdId, sinceRevision, invitationIds);
  if (!page) throw createHouseholdChangedError(householdId);
  return page;
}
