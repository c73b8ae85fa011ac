import { getOnlyRow, type Queryable } from '../db/pool.js';
import { createHousehold } from '../households/queries.js';
import type { User } from '../user.js';
import type { AccountUpdate } from './schemas.js';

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
  const householdId = await createHousehold(client);
  const result = await client.query<User>(
    `INSERT INTO users (email, household_id, role, created_at)
     VALUES ($1, $2, 'owner', $3)
     RETURNING ${USER_COLUMNS}`,
    [email, householdId, now],
  );
  return getOnlyRow(result);
}

/** Changes only the fields that `update` has. A null displayName clears the name. */
export async function updateUser(
  client: Queryable,
  userId: string,
  update: AccountUpdate,
): Promise<User> {
  const result = await client.query<User>(
    `UPDATE users
     SET display_name = CASE WHEN $2 THEN $3 ELSE display_name END,
         tip_notifications = coalesce($4, tip_notifications)
     WHERE id = $1
     RETURNING ${USER_COLUMNS}`,
    [userId, update.displayName !== undefined, update.displayName, update.tipNotifications],
  );
  return getOnlyRow(result);
}

/** Deletes a user and the rows keyed by their email address. Foreign keys delete the rest. */
export async function deleteUser(client: Queryable, user: User): Promise<void> {
  await client.query(
    `WITH
       deleted_codes AS (DELETE FROM sign_in_codes WHERE email = $2 AND purpose <> 'staff'),
       deleted_invitations AS (DELETE FROM invitations WHERE email = $2)
     DELETE FROM users
     WHERE id = $1`,
    [user.id, user.email],
  );
}
