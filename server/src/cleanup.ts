import type { Queryable } from './db/pool.js';
import type { AppDependencies } from './dependencies.js';
import { deleteExpiredStaffSessions } from './staff/sessions.js';
import { HOUR_MS } from './time.js';

/** Only frees storage: every query that reads these tables checks the expiry itself. */
export async function deleteExpiredRows(client: Queryable, now: Date): Promise<void> {
  await client.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await client.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await client.query('DELETE FROM invitations WHERE expires_at <= $1', [now]);
  await client.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
  await deleteExpiredStaffSessions(client, now);
}

/** Deletes expired rows every hour, until the returned timer is cleared. */
export function scheduleCleanup({ pool, clock, logger }: AppDependencies): NodeJS.Timeout {
  return setInterval(() => {
    deleteExpiredRows(pool, clock.now()).catch((err: unknown) => {
      logger.error({ err }, 'Failed to delete expired rows');
    });
  }, HOUR_MS);
}
