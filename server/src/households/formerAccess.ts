import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import type { User } from '../user.js';
import { createHouseholdChangedError, type HouseholdLock } from './access.js';
import { findMembershipEndTime } from './memberships.js';
import { findTransfer } from './transfers.js';

const DELIVERY_PERIOD_MS = 14 * DAY_MS;

/**
 * Like withHouseholdLock, for a household whose membership ended within the delivery period. If its
 * records have moved since, the lock is that of the household that holds them.
 */
export function withFormerHouseholdLock<Result>(
  pool: Pool,
  sessionUser: User,
  { householdId, now }: { householdId: string; now: Date },
  operation: (client: Queryable, lock: HouseholdLock, endedAt: Date) => Promise<Result>,
): Promise<Result> {
  const user: User = { ...sessionUser, householdId, role: 'member' };
  const error = createHouseholdChangedError(householdId);

  return withTransaction(pool, async (client) => {
    const endedAt = await findMembershipEndTime(client, user);
    if (!endedAt || now > addMilliseconds(endedAt, DELIVERY_PERIOD_MS)) throw error;

    const lock = await lockRecordHolder(client, user);
    if (!lock) throw error;
    return operation(client, lock, endedAt);
  });
}

async function lockRecordHolder(client: Queryable, user: User): Promise<HouseholdLock | null> {
  const { rows } = await client.query<{ revision: number }>(
    `SELECT revision
     FROM households
     WHERE id = $1
     FOR NO KEY UPDATE`,
    [user.householdId],
  );
  if (rows[0]) return { user, revision: rows[0].revision };

  const transfer = await findTransfer(client, user.householdId);
  return transfer && lockRecordHolder(client, { ...user, householdId: transfer.householdId });
}
