import { getOnlyRow, type Queryable } from '../db/pool.js';
import type { User } from './schemas.js';

export const USER_COLUMNS = `
  id, email, display_name AS "displayName", household_id AS "householdId", role,
  tip_notifications AS "tipNotifications", format_instant(created_at) AS "createdAt"`;

export async function findUserByEmail(client: Queryable, email: string): Promise<User | null> {
  const { rows } = await client.query<User>(
    `SELECT ${USER_COLUMNS}
     FROM users
     WHERE email = $1`,
    [email],
  );
  return rows[0] ?? null;
}

/** Creates a user who owns a new, empty household. */
export async function createUser(client: Queryable, email: string, now: Date): Promise<User> {
  const result = await client.query<User>(
    `WITH household AS (INSERT INTO households DEFAULT VALUES RETURNING id)
     INSERT INTO users (email, household_id, role, created_at)
     SELECT $1, id, 'owner', $2
     FROM household
     RETURNING ${USER_COLUMNS}`,
    [email, now],
  );
  return getOnlyRow(result);
}

export async function updateUserSettings(client: Queryable, user: User): Promise<void> {
  await client.query(
    `UPDATE users
     SET display_name = $2, tip_notifications = $3
     WHERE id = $1`,
    [user.id, user.displayName, user.tipNotifications],
  );
}

/** Deletes a user and the rows keyed by their email address. Foreign keys delete the rest. */
export async function deleteUser(client: Queryable, user: User): Promise<void> {
  await client.query(
    `WITH
       deleted_codes AS (DELETE FROM sign_in_codes WHERE email = $2 AND purpose = 'parent'),
       deleted_invitations AS (DELETE FROM invitations WHERE email = $2)
     DELETE FROM users
     WHERE id = $1`,
    [user.id, user.email],
  );
}
