import { USER_COLUMNS } from '../account/queries.js';
import { getOnlyRow, type Queryable } from '../db/pool.js';
import type { SentInvitation } from '../households/schemas.js';
import { SENT_INVITATION_COLUMNS } from '../households/sentInvitations.js';
import type { User } from '../user.js';
import { createInvitationNotFoundError } from './errors.js';
import type { ReceivedInvitation } from './schemas.js';

/** $1 is the invitee's address, $2 their household's id and $3 the current time. */
const IS_RECEIVED_INVITATION = `
  invitations.email = $1 AND invitations.household_id <> $2 AND expires_at > $3
  AND member_as_of IS NULL`;

export async function listReceivedInvitations(
  client: Queryable,
  invitee: User,
  now: Date,
): Promise<ReceivedInvitation[]> {
  const { rows } = await client.query<ReceivedInvitation>(
    `SELECT invitations.id, display_name AS "inviterName", users.email AS "inviterEmail",
            format_instant(expires_at) AS "expiresAt"
     FROM invitations
     JOIN users ON users.id = invitations.inviter_user_id
     WHERE ${IS_RECEIVED_INVITATION}
     ORDER BY expires_at DESC`,
    [invitee.email, invitee.householdId, now],
  );
  return rows;
}

export async function getInvitingHouseholdId(
  client: Queryable,
  invitee: User,
  invitationId: string,
  now: Date,
): Promise<string> {
  const { rows } = await client.query<{ householdId: string }>(
    `SELECT household_id AS "householdId"
     FROM invitations
     WHERE ${IS_RECEIVED_INVITATION} AND id = $4`,
    [invitee.email, invitee.householdId, now, invitationId],
  );
  if (!rows[0]) throw createInvitationNotFoundError(invitationId);
  return rows[0].householdId;
}

/** Returns the user if `invitationId` brought them into their current household. */
export async function findJoinedUser(
  client: Queryable,
  userId: string,
  invitationId: string,
): Promise<User | null> {
  const { rows } = await client.query<User>(
    `SELECT ${USER_COLUMNS}
     FROM users
     WHERE id = $1 AND accepted_invitation_id = $2`,
    [userId, invitationId],
  );
  return rows[0] ?? null;
}

/** Inviting an address again renews its invitation. */
export async function upsertInvitation(
  client: Queryable,
  inviter: User,
  email: string,
  expiresAt: Date,
): Promise<SentInvitation> {
  const result = await client.query<SentInvitation>(
    `INSERT INTO invitations (household_id, inviter_user_id, email, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (household_id, email) DO UPDATE
     SET expires_at = $4, member_as_of = NULL
     RETURNING ${SENT_INVITATION_COLUMNS}`,
    [inviter.householdId, inviter.id, email, expiresAt],
  );
  return getOnlyRow(result);
}

/** Returns whether the household had the invitation. */
export async function deleteSentInvitation(
  client: Queryable,
  householdId: string,
  invitationId: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `DELETE FROM invitations
     WHERE id = $1 AND household_id = $2`,
    [invitationId, householdId],
  );
  return rowCount === 1;
}

/** Returns whether the invitee had the invitation. */
export async function deleteReceivedInvitation(
  client: Queryable,
  invitee: User,
  invitationId: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `DELETE FROM invitations
     WHERE id = $1 AND email = $2`,
    [invitationId, invitee.email],
  );
  return rowCount === 1;
}

/** For use after a restore: a backup cannot tell which invitations were since used or withdrawn. */
export async function deleteAllInvitations(client: Queryable): Promise<void> {
  await client.query('DELETE FROM invitations');
}
