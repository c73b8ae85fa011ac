import type { Pool } from 'pg';
import { createHouseholdChangedError } from '../households/access.js';
import { resolveCursor } from '../http/cursors.js';
import type { SyncState } from '../http/router.js';
import { listReceivedInvitations } from '../invitations/queries.js';
import type { User } from '../user.js';
import { findChangePage } from './pullQueries.js';
import { RECORD_TYPES } from './resources.js';

const EMPTY_PAGE = {
  ...Object.fromEntries(RECORD_TYPES.map((type) => [type, []])),
  members: null,
  hasMore: false,
};

/** Returns the next page of the household's changes after `cursor`, as JSON text. */
export async function pullChanges(
  pool: Pool,
  { user, syncState }: { user: User; syncState: SyncState },
  cursor: string,
  now: Date,
): Promise<string> {
  const sinceRevision = resolveCursor(cursor, syncState);
  const invitations = syncState.mayBeInvited ? await listReceivedInvitations(pool, user, now) : [];
  const invitationIds = invitations.map(({ id }) => id);
  if (sinceRevision === syncState.revision) {
    return JSON.stringify({ invitationIds, cursor, ...EMPTY_PAGE });
  }

  const page = await findChangePage(pool, user.householdId, sinceRevision, invitationIds);
  if (!page) throw createHouseholdChangedError(user.householdId);
  return page;
}
