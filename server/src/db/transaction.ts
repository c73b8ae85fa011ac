import type { Pool, PoolClient } from 'pg';
import { isDatabaseUnavailable } from './availability.js';

/** Commits when `operation` resolves, and rolls back when it rejects. */
export async function withTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK would wait for a second timeout. Closing the connection has the same effect.
    isConnectionBroken = isDatabaseUnavailable(error);
    if (!isConnectionBroken) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
    }
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
