import type { Queryable } from '../db/pool.js';
import { SELECT_MEMBERS } from '../households/queries.js';
import type { User } from '../user.js';
import type { Checkpoint } from './schemas.js';

export interface Readmission {
  invitationId: string;
  householdId: string;
  /** Null for an invitation that the owner sent by hand. */
  memberAsOf: Date | null;
}

/** Returns null when the user has left `user.householdId`. */
export async function findCheckpoint(client: Queryable, user: User): Promise<Checkpoint | null> {
  const { rows } = await client.query<Checkpoint>(
    `SELECT users.id AS "userId", household_id AS "householdId", role, cursor_epoch AS epoch,
            format_instant(members_changed_at) AS "membersChangedAt",
            ARRAY(SELECT email FROM (${SELECT_MEMBERS}) AS members) AS "memberEmails"
     FROM households
     JOIN users ON users.household_id = households.id
     WHERE households.id = $1 AND users.id = $2`,
    [user.householdId, user.id],
  );
  return rows[0] ?? null;
}

/** Returns false, and changes nothing, if a phone has reported a newer member list. */
export async function advanceReportTime(
  client: Queryable,
  householdId: string,
  asOf: Date,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `UPDATE households
     SET members_reported_as_of = $2
     WHERE id = $1 AND (members_reported_as_of IS NULL OR members_reported_as_of <= $2)`,
    [householdId, asOf],
  );
  return rowCount === 1;
}

/** Replaces the household's unlisted invitations with one for each of `emails`. */
export async function replaceReadmissions(
  client: Queryable,
  owner: User,
  { emails, asOf, expiresAt }: { emails: string[]; asOf: Date; expiresAt: Date },
): Promise<void> {
  await client.query(
    `DELETE FROM invitations
     WHERE household_id = $1 AND member_as_of IS NOT NULL`,
    [owner.householdId],
  );
  await client.query(
    `INSERT INTO invitations (household_id, inviter_user_id, email, member_as_of, expires_at)
     SELECT $1, $2, unnest($3::text[]), $4, $5
     ON CONFLICT DO NOTHING`,
    [owner.householdId, owner.id, emails, asOf, expiresAt],
  );
}

/** Matches by the owner's address too, since a household that the backup lacked has a new id. */
export async function findReadmission(
  client: Queryable,
  user: User,
  { householdId, memberEmails: [ownerEmail] }: Checkpoint,
  now: Date,
): Promise<Readmission | null> {
  const { rows } = await client.query<Readmission>(
    `SELECT invitations.id AS "invitationId", invitations.household_id AS "householdId",
            member_as_of AS "memberAsOf"
     FROM invitations
     JOIN users AS inviters ON inviters.id = inviter_user_id
     WHERE invitations.email = $1 AND expires_at > $2
       AND (invitations.household_id = $3 OR inviters.email = $4)`,
    [user.email, now, householdId, ownerEmail],
  );
  return rows[0] ?? null;
}

export async function isUnchangedSinceRestore(
  client: Queryable,
  householdId: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT
     FROM households
     WHERE id = $1 AND revision = cursor_epoch`,
    [householdId],
  );
  return rowCount === 1;
}
