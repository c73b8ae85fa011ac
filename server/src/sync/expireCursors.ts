import type { Pool } from 'pg';
import { expireContentCursors } from '../content/counter.js';
import { withTransaction } from '../db/transaction.js';
import { expireHouseholdCursors } from '../households/queries.js';
import { deleteAllInvitations } from '../invitations/queries.js';
import { MICROSECONDS_PER_MS } from '../time.js';

/**
 * Expires every cursor, for use after a restore. The epoch is `now` in microseconds, and counters
 * continue from it. No counter advances that fast, so a revision that was issued after the backup,
 * and that a phone may still hold, is never issued again.
 */
export async function expireCursors(pool: Pool, now: Date): Promise<void> {
  const epoch = now.getTime() * MICROSECONDS_PER_MS;
  await withTransaction(pool, async (client) => {
    await expireHouseholdCursors(client, epoch);
    await expireContentCursors(client, epoch);
    await deleteAllInvitations(client);
  });
}
