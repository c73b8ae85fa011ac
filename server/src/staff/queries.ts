import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';

export interface StaffMember {
  id: string;
  email: string;
  createdAt: string;
}

export const STAFF_COLUMNS = 'id, email, format_instant(created_at) AS "createdAt"';

export async function listStaff(client: Queryable): Promise<StaffMember[]> {
  const { rows } = await client.query<StaffMember>(
    `SELECT ${STAFF_COLUMNS}
     FROM staff
     ORDER BY email`,
  );
  return rows;
}

export async function findStaffMember(
  client: Queryable,
  email: string,
): Promise<StaffMember | null> {
  const { rows } = await client.query<StaffMember>(
    `SELECT ${STAFF_COLUMNS}
     FROM staff
     WHERE email = $1`,
    [email],
  );
  return rows[0] ?? null;
}

/** Returns false when `email` is already on the staff. */
export async function addStaffMember(
  client: Queryable,
  email: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `INSERT INTO staff (email, created_at)
     VALUES ($1, $2)
     ON CONFLICT (email) DO NOTHING`,
    [email, now],
  );
  return rowCount === 1;
}

/**
 * Removes another member, with their sessions, and returns whether it did. The remover must still
 * be on the staff, so that two members who remove each other at once cannot leave it empty.
 */
export function removeStaffMember(
  pool: Pool,
  { staffId, removerId }: { staffId: string; removerId: string },
): Promise<boolean> {
  return withTransaction(pool, async (client) => {
    await client.query('LOCK TABLE staff IN SHARE ROW EXCLUSIVE MODE');
    const { rowCount } = await client.query(
      `DELETE FROM staff
       WHERE id = $1 AND id <> $2 AND EXISTS (SELECT FROM staff WHERE id = $2)`,
      [staffId, removerId],
    );
    return rowCount === 1;
  });
}
