import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import { ApiError } from '../http/errors.js';
import type { User } from '../user.js';
import { lockMembership } from './queries.js';

/** Neither value can change until the transaction ends. */
export interface HouseholdLock {
  /** The session's user, with their current role. */
  user: User;
  revision: number;
}

export function createHouseholdChangedError(householdId: string): ApiError {
  return new ApiError(
    'household_changed',
    `householdId ${householdId} is not the user's household`,
  );
}

export function assertHousehold(user: User, householdId: string): void {
  if (householdId !== user.householdId) throw createHouseholdChangedError(householdId);
}

export function assertOwner(user: User): void {
  if (user.role !== 'owner') {
    throw new ApiError('owner_required', `The user's role must be owner, and is ${user.role}`);
  }
}

/** Every write to a household's records or members takes this lock first. */
export async function lockHousehold(client: Queryable, sessionUser: User): Promise<HouseholdLock> {
  const membership = await lockMembership(client, sessionUser);
  if (!membership) throw createHouseholdChangedError(sessionUser.householdId);
  return { user: { ...sessionUser, role: membership.role }, revision: membership.revision };
}

/** Runs `operation` in a transaction that holds the lock of the user's household. */
export function withHouseholdLock<Result>(
  pool: Pool,
  sessionUser: User,
  operation: (client: Queryable, lock: HouseholdLock) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async (client) => {
    const lock = await lockHousehold(client, sessionUser);
    return operation(client, lock);
  });
}
