import type { Queryable } from '../db/pool.js';
import { hashSecret } from '../secrets.js';
import { MICROSECONDS_PER_MS } from '../time.js';

/** Keeps hashes of the user's id and tokens, by which their other phones learn of the deletion. */
export async function recordAccountDeletion(client: Queryable, userId: string): Promise<void> {
  await client.query(
    `INSERT INTO deleted_account_identifiers (identifier_hash)
     SELECT token_hash
     FROM sessions
     WHERE user_id = $1
     UNION ALL
     SELECT token_hash
     FROM deletion_tokens
     WHERE user_id = $1
     UNION ALL
     SELECT $2`,
    [userId, hashSecret(userId)],
  );
}

/**
 * `identifier` is a user id or a session token. A deletion before the restore that began
 * `knownEpoch` does not count: that restore undid it, and the phone has used the account since.
 */
export async function wasAccountDeleted(
  client: Queryable,
  identifier: string,
  knownEpoch: number,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT
     FROM deleted_account_identifiers
     WHERE identifier_hash = $1 AND deleted_at > $2`,
    [hashSecret(identifier), new Date(knownEpoch / MICROSECONDS_PER_MS)],
  );
  return rowCount === 1;
}
