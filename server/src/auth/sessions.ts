import { USER_COLUMNS } from '../account/queries.js';
import type { User } from '../account/schemas.js';
import type { Queryable } from '../db/pool.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { generateToken, hashSecret } from './secrets.js';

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

/** Returns the user of an unexpired session, and extends the session. */
export async function resumeSession(
  client: Queryable,
  token: string,
  now: Date,
): Promise<User | null> {
  const tokenHash = hashSecret(token);
  const { rows } = await client.query<User & { expiresAt: Date }>({
    name: 'find_session',
    text: `SELECT ${USER_COLUMNS}, expires_at AS "expiresAt"
           FROM sessions
           JOIN users ON users.id = sessions.user_id
           WHERE token_hash = $1 AND expires_at > $2`,
    values: [tokenHash, now],
  });
  if (!rows[0]) return null;

  const { expiresAt, ...user } = rows[0];
  const extendedExpiresAt = addMilliseconds(now, SESSION_LIFETIME_MS);
  if (extendedExpiresAt >= addMilliseconds(expiresAt, EXTENSION_INTERVAL_MS)) {
    await client.query(
      `UPDATE sessions
       SET expires_at = $2
       WHERE token_hash = $1`,
      [tokenHash, extendedExpiresAt],
    );
  }
  return user;
}

export async function deleteSession(client: Queryable, token: string): Promise<void> {
  await client.query(
    `DELETE FROM sessions
     WHERE token_hash = $1`,
    [hashSecret(token)],
  );
}
