import { getOnlyRow, type Queryable } from '../db/pool.js';
import { eraseDetachedBabySummaries } from '../questions/queries.js';
import { hashSecret } from '../secrets.js';
import type { Role, User } from '../user.js';
import { markMembersChanged } from './queries.js';

export type Membership = Pick<User, 'id' | 'householdId'>;

export interface Destination {
  householdId: string;
  role: Role;
  /** For a move that a restore undid, the time by which it had happened. Defaults to now. */
  movedAt?: Date;
  invitationId?: string;
}

/** Moves a user to another household, and records the end of `membership` for their phones. */
export async function moveUser(
  client: Queryable,
  membership: Membership,
  { householdId, role, movedAt, invitationId }: Destination,
): Promise<void> {
  await client.query(
    `WITH moved_user AS (
       UPDATE users
       SET household_id = $3, role = $4, joined_at = least($5, clock_timestamp()),
           accepted_invitation_id = $6
       WHERE id = $1
       RETURNING id, joined_at
     )
     INSERT INTO ended_memberships (user_id, household_id_hash, ended_at)
     SELECT id, $2, joined_at
     FROM moved_user
     ON CONFLICT (user_id, household_id_hash) DO UPDATE
     SET ended_at = excluded.ended_at`,
    [membership.id, hashSecret(membership.householdId), householdId, role, movedAt, invitationId],
  );
  await markMembersChanged(client, membership.householdId);
  await eraseDetachedBabySummaries(client, householdId);
}

export async function getJoinTime(client: Queryable, userId: string): Promise<Date> {
  const result = await client.query<{ joinedAt: Date }>(
    `SELECT joined_at AS "joinedAt"
     FROM users
     WHERE id = $1`,
    [userId],
  );
  return getOnlyRow(result).joinedAt;
}

/** Returns when the user last left the household, or null if they never did. */
export async function findMembershipEndTime(
  client: Queryable,
  membership: Membership,
): Promise<Date | null> {
  const { rows } = await client.query<{ endedAt: Date }>(
    `SELECT ended_at AS "endedAt"
     FROM ended_memberships
     WHERE user_id = $1 AND household_id_hash = $2`,
    [membership.id, hashSecret(membership.householdId)],
  );
  return rows[0]?.endedAt ?? null;
}

export async function hasMembershipEndedSince(
  client: Queryable,
  membership: Membership,
  since: Date,
): Promise<boolean> {
  const endedAt = await findMembershipEndTime(client, membership);
  return endedAt !== null && endedAt > since;
}
