import type { Queryable } from './db/pool.js';
import type { AppDependencies } from './dependencies.js';
import { HOUR_MS } from './time.js';

/** Limits retention only: every query that reads these tables checks the expiry itself. */
export async function deleteExpiredRows(client: Queryable, now: Date): Promise<void> {
  await client.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await client.query('DELETE FROM staff_sessions WHERE expires_at <= $1', [now]);
  await client.query('DELETE FROM deletion_tokens WHERE expires_at <= $1', [now]);
  await client.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await client.query('DELETE FROM invitations WHERE expires_at <= $1', [now]);
  await client.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}

/** Deletes expired rows now and every hour, until the returned timer is cleared. */
export function scheduleCleanup({ pool, clock, logger }: AppDependencies): NodeJS.Timeout {
  function runCleanup(): void {
    deleteExpiredRows(pool, clock.now()).catch((err: unknown) => {
      logger.error({ err }, 'Failed to delete expired rows');
    });
  }

  runCleanup();
  return setInterval(runCleanup, HOUR_MS);
}
