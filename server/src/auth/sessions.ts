import { USER_COLUMNS } from '../account/queries.js';
import { createBatchLoader } from '../db/batchLoader.js';
import type { Queryable } from '../db/pool.js';
import type { Clock } from '../dependencies.js';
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
  needsExtension: boolean;
}

/** Returns null for an unknown or expired `token`. */
export type SessionLoader = (token: string) => Promise<Session | null>;

/** Yields one row per hash. $1 is JSON, because PostgreSQL would plan anew for every short array. */
const SELECT_SESSIONS = `
  SELECT (
    SELECT json_build_object(
      'user', account,
      'syncState', json_build_object(
        'epoch', cursor_epoch,
        'revision', revision,
        'mayBeInvited', EXISTS (SELECT FROM invitations WHERE email = account.email)
      ),
      'needsExtension', expires_at <= $3
    )
    FROM sessions
    JOIN (SELECT ${USER_COLUMNS} FROM users) AS account ON account.id = user_id
    JOIN households ON households.id = "householdId"
    WHERE token_hash = token.hash AND expires_at > $2
  ) AS session
  FROM json_array_elements_text($1) WITH ORDINALITY AS token (hash)
  ORDER BY ordinality`;

async function findSessions(
  client: Queryable,
  tokens: string[],
  now: Date,
): Promise<(Session | null)[]> {
  const extensionThreshold = addMilliseconds(now, SESSION_LIFETIME_MS - EXTENSION_INTERVAL_MS);
  const { rows } = await client.query<{ session: Session | null }>(
    { name: 'find_sessions', text: SELECT_SESSIONS },
    [JSON.stringify(tokens.map(hashSecret)), now.toISOString(), extensionThreshold.toISOString()],
  );
  return rows.map((row) => row.session);
}

/** Requests that arrive together share one statement. */
export function createSessionLoader(client: Queryable, clock: Clock): SessionLoader {
  return createBatchLoader((tokens) => findSessions(client, tokens, clock.now()));
}

export async function extendSession(client: Queryable, token: string, now: Date): Promise<void> {
  await client.query(
    `UPDATE sessions
     SET expires_at = $2
     WHERE token_hash = $1`,
    [hashSecret(token), addMilliseconds(now, SESSION_LIFETIME_MS)],
  );
}

export async function deleteSession(client: Queryable, token: string): Promise<void> {
  await client.query(
    `DELETE FROM sessions
     WHERE token_hash = $1`,
    [hashSecret(token)],
  );
}
