import type { Queryable } from '../db/pool.js';
import type { SentInvitation } from './schemas.js';

export const SENT_INVITATION_COLUMNS = 'id, email, format_instant(expires_at) AS "expiresAt"';

export async function listSentInvitations(
  client: Queryable,
  householdId: string,
  now: Date,
): Promise<SentInvitation[]> {
  const { rows } = await client.query<SentInvitation>(
    `SELECT ${SENT_INVITATION_COLUMNS}
     FROM invitations
     WHERE household_id = $1 AND expires_at > $2 AND member_as_of IS NULL
     ORDER BY expires_at, email`,
    [householdId, now],
  );
  return rows;
}
