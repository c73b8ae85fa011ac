import { getOnlyRow, type Queryable } from '../db/pool.js';
import type { Role, User } from '../user.js';
import type { Member } from './schemas.js';

/** $1 is the household's id. */
export const SELECT_MEMBERS = `
  SELECT id AS "userId", email, display_name AS "displayName", role
  FROM users
  WHERE household_id = $1
  ORDER BY role = 'owner' DESC, created_at, email`;

export async function listMembers(client: Queryable, householdId: string): Promise<Member[]> {
  const { rows } = await client.query<Member>(SELECT_MEMBERS, [householdId]);
  return rows;
}

/**
 * Returns null when the user has left `user.householdId`. The user's row is locked too, because
 * PostgreSQL rereads only locked rows after it has waited for a lock.
 */
export async function lockMembership(
  client: Queryable,
  user: User,
): Promise<{ role: Role; revision: number } | null> {
  const { rows } = await client.query<{ role: Role; revision: number }>({
    name: 'lock_membership',
    text: `SELECT role, revision
           FROM households
           JOIN users ON users.household_id = households.id
           WHERE households.id = $1 AND users.id = $2
           FOR NO KEY UPDATE OF households, users`,
    values: [user.householdId, user.id],
  });
  return rows[0] ?? null;
}

/** Locks in id order, so that two transactions that need the same households cannot deadlock. */
export async function lockHouseholds(client: Queryable, householdIds: string[]): Promise<void> {
  await client.query(
    `SELECT id
     FROM households
     WHERE id = ANY($1)
     ORDER BY id
     FOR NO KEY UPDATE`,
    [householdIds],
  );
}

export async function getHighestRevision(
  client: Queryable,
  householdIds: string[],
): Promise<number> {
  const result = await client.query<{ revision: number }>(
    `SELECT max(revision) AS revision
     FROM households
     WHERE id = ANY($1)`,
    [householdIds],
  );
  return getOnlyRow(result).revision;
}

/** Starts at the last restore's epoch, so that its revisions exceed all that a phone can return. */
export async function createHousehold(client: Queryable): Promise<string> {
  const result = await client.query<{ id: string }>(
    `INSERT INTO households (cursor_epoch, revision, members_revision)
     SELECT cursor_epoch, cursor_epoch + 1, cursor_epoch + 1
     FROM content_counter
     RETURNING id`,
  );
  return getOnlyRow(result).id;
}

/** Deletes a household without members, and all of its records. */
export async function deleteHousehold(client: Queryable, householdId: string): Promise<void> {
  await client.query(
    `DELETE FROM households
     WHERE id = $1`,
    [householdId],
  );
}

export async function hasHousehold(client: Queryable, householdId: string): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT
     FROM households
     WHERE id = $1`,
    [householdId],
  );
  return rowCount === 1;
}

export async function setOwner(client: Queryable, userId: string): Promise<void> {
  await client.query(
    `UPDATE users
     SET role = 'owner'
     WHERE id = $1`,
    [userId],
  );
}

/** Makes the next pull of each device include the member list. */
export async function markMembersChanged(client: Queryable, householdId: string): Promise<void> {
  await client.query(
    `UPDATE households
     SET revision = revision + 1, members_revision = revision + 1,
         members_changed_at = clock_timestamp()
     WHERE id = $1`,
    [householdId],
  );
}

/** Starts `epoch` in every household, and continues each revision counter from that value. */
export async function expireHouseholdCursors(client: Queryable, epoch: number): Promise<void> {
  await client.query(
    `UPDATE households
     SET cursor_epoch = $1, revision = greatest(revision, $1)`,
    [epoch],
  );
}
