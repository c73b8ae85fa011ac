import type { Queryable } from '../db/pool.js';
import { generateToken, hashSecret } from '../secrets.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { STAFF_COLUMNS, type StaffMember } from './queries.js';

export const STAFF_SESSION_LIFETIME_MS = 14 * DAY_MS;

/** Returns the session's token. Only its hash is stored. */
export async function createStaffSession(
  client: Queryable,
  staffId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await client.query(
    `INSERT INTO staff_sessions (token_hash, staff_id, expires_at)
     VALUES ($1, $2, $3)`,
    [hashSecret(token), staffId, addMilliseconds(now, STAFF_SESSION_LIFETIME_MS)],
  );
  return token;
}

/** Returns the member of an unexpired session, and extends the session at most once a day. */
export async function resumeStaffSession(
  client: Queryable,
  token: string,
  now: Date,
): Promise<StaffMember | null> {
  const { rows } = await client.query<StaffMember>(
    `WITH extension AS (
       UPDATE staff_sessions
       SET expires_at = $3
       WHERE token_hash = $1 AND expires_at > $2 AND expires_at + interval '1 day' <= $3
     )
     SELECT ${STAFF_COLUMNS}
     FROM staff_sessions
     JOIN staff ON staff.id = staff_id
     WHERE token_hash = $1 AND expires_at > $2`,
    [hashSecret(token), now, addMilliseconds(now, STAFF_SESSION_LIFETIME_MS)],
  );
  return rows[0] ?? null;
}

export async function deleteStaffSession(client: Queryable, token: string): Promise<void> {
  await client.query(
    `DELETE FROM staff_sessions
     WHERE token_hash = $1`,
    [hashSecret(token)],
  );
}
