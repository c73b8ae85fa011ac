import { USER_COLUMNS } from '../account/queries.js';
import type { Queryable } from '../db/pool.js';
import type { SyncState } from '../http/router.js';
import { generateToken, hashSecret } from '../secrets.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import type { User } from '../user.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
/** The expiry slides at most this often, so that most requests write nothing. */
const EXTENSION_INTERVAL_MS = DAY_MS;

/** Returns the session's token. Only its hash is stored. */
export async function createSession(client: Queryable, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  await client.query(
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, $3)`,
    [hashSecret(token), userId, addMilliseconds(now, SESSION_LIFETIME_MS)],
  );
  return token;
}

interface Session {
  user: User;
  syncState: SyncState;
  expiresAt: Date;
}

/** Returns null for an unknown or expired `token`. */
export async function findSession(
  client: Queryable,
  token: string,
  now: Date,
): Promise<Session | null> {
  const { rows } = await client.query<User & SyncState & { expiresAt: Date }>({
    name: 'find_session',
    text: `SELECT account.*, cursor_epoch AS epoch, revision,
                  EXISTS (SELECT FROM invitations WHERE email = account.email) AS "mayBeInvited"
           FROM (
             SELECT ${USER_COLUMNS}, expires_at AS "expiresAt"
             FROM sessions
             JOIN users ON users.id = sessions.user_id
             WHERE token_hash = $1 AND expires_at > $2
           ) AS account
           JOIN households ON households.id = "householdId"`,
    values: [hashSecret(token), now],
  });
  if (!rows[0]) return null;

  const { expiresAt, epoch, revision, mayBeInvited, ...user } = rows[0];
  return { user, syncState: { epoch, revision, mayBeInvited }, expiresAt };
}

export async function extendSession(
  client: Queryable,
  token: string,
  expiresAt: Date,
  now: Date,
): Promise<void> {
  const extendedExpiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (extendedExpiresAt < addMilliseconds(expiresAt, EXTENSION_INTERVAL_MS)) return;

  await client.query(
    `UPDATE sessions
     SET expires_at = $2
     WHERE token_hash = $1`,
    [hashSecret(token), extendedExpiresAt],
  );
}

export async function deleteSession(client: Queryable, token: string): Promise<void> {
  await client.query(
    `DELETE FROM sessions
     WHERE token_hash = $1`,
    [hashSecret(token)],
  );
}
