import { USER_COLUMNS } from '../../account/queries.js';
import type { User } from '../../user.js';
import { generateToken, hashSecret } from '../../secrets.js';
import type { Queryable } from '../../db/pool.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';

const TOKEN_LIFETIME_MS = 30 * MINUTE_MS;

/** Returns a token that only the deletion page accepts. Only its hash is stored. */
export async function createDeletionToken(
  client: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await client.query(
    `INSERT INTO deletion_tokens (token_hash, user_id, expires_at)
     VALUES ($1, $2, $3)`,
    [hashSecret(token), userId, addMilliseconds(now, TOKEN_LIFETIME_MS)],
  );
  return token;
}

/** Returns null for an unknown or expired `token`. */
export async function findUserByDeletionToken(
  client: Queryable,
  token: string,
  now: Date,
): Promise<User | null> {
  const { rows } = await client.query<User>(
    `SELECT ${USER_COLUMNS}
     FROM deletion_tokens
     JOIN users ON users.id = deletion_tokens.user_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [hashSecret(token), now],
  );
  return rows[0] ?? null;
}

export async function revokeDeletionToken(client: Queryable, token: string): Promise<void> {
  await client.query(
    `DELETE FROM deletion_tokens
     WHERE token_hash = $1`,
    [hashSecret(token)],
  );
}
