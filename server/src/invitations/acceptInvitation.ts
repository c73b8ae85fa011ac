import type { Pool } from 'pg';
import type { User } from '../account/schemas.js';
import { listBabies } from '../babies/queries.js';
import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import { lockHousehold } from '../households/access.js';
import { listOtherMembers } from '../households/members.js';
import { moveUser } from '../households/memberships.js';
import { deleteHousehold, lockHouseholds, markMembersChanged } from '../households/queries.js';
import { ApiError } from '../http/errors.js';
import { createInvitationNotFoundError } from './errors.js';
import { deleteReceivedInvitation, findInvitingHouseholdId } from './queries.js';

/** Joining never deletes or merges babies, and never leaves members without an owner. */
async function assertCanLeaveHousehold(client: Queryable, user: User): Promise<void> {
  const babies = await listBabies(client, user.householdId);
  if (babies.length > 0) {
    throw new ApiError('household_not_empty', `Household ${user.householdId} still has babies`);
  }
  const otherMembers = await listOtherMembers(client, user);
  if (user.role === 'owner' && otherMembers.length > 0) {
    throw new ApiError('household_has_members', `Household ${user.householdId} has other members`);
  }
}

/** Deletes the household that the user owns. The caller must hold both households' locks. */
export async function joinHousehold(
  client: Queryable,
  user: User,
  householdId: string,
  movedAt?: Date,
): Promise<User> {
  await moveUser(client, user, { householdId, role: 'member', movedAt });
  await markMembersChanged(client, householdId);
  if (user.role === 'owner') await deleteHousehold(client, user.householdId);
  else await markMembersChanged(client, user.householdId);
  return { ...user, householdId, role: 'member' };
}

/** Moves the user into the inviting household, and returns the updated user. */
export function acceptInvitation(
  pool: Pool,
  sessionUser: User,
  invitationId: string,
  now: Date,
): Promise<User> {
  return withTransaction(pool, async (client) => {
    const householdId = await findInvitingHouseholdId(client, sessionUser, invitationId, now);
    if (!householdId) throw createInvitationNotFoundError(invitationId);

    await lockHouseholds(client, [householdId, sessionUser.householdId]);
    const { user } = await lockHousehold(client, sessionUser);
    await assertCanLeaveHousehold(client, user);
    const wasPending = await deleteReceivedInvitation(client, user, invitationId);
    if (!wasPending) throw createInvitationNotFoundError(invitationId);

    return joinHousehold(client, user, householdId);
  });
}
