import type { Pool } from 'pg';
import { listBabies } from '../babies/queries.js';
import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import { lockHousehold } from '../households/access.js';
import { listOtherMembers } from '../households/members.js';
import { moveUser, type Destination } from '../households/memberships.js';
import { deleteHousehold, lockHouseholds, markMembersChanged } from '../households/queries.js';
import { ApiError } from '../http/errors.js';
import type { User } from '../user.js';
import { createInvitationNotFoundError } from './errors.js';
import { deleteReceivedInvitation, findJoinedUser, getInvitingHouseholdId } from './queries.js';
import type { JoinObstacle } from './schemas.js';

const OBSTACLE_MESSAGES: Record<JoinObstacle, string> = {
  household_not_empty: 'still has babies',
  household_has_members: 'has other members',
};

/** Nobody takes another owner's babies along, or leaves members without an owner. */
export async function findJoinObstacle(
  client: Queryable,
  user: User,
  { bringsBabies }: { bringsBabies: boolean },
): Promise<JoinObstacle | null> {
  const isOwner = user.role === 'owner';
  const babies = await listBabies(client, user.householdId);
  if (babies.length > 0 && !(isOwner && bringsBabies)) return 'household_not_empty';
  const otherMembers = await listOtherMembers(client, user);
  return isOwner && otherMembers.length > 0 ? 'household_has_members' : null;
}

/** Deletes the household that the user owns. The caller must hold both households' locks. */
export async function joinHousehold(
  client: Queryable,
  user: User,
  { householdId, invitationId, movedAt }: Omit<Destination, 'role'>,
): Promise<User> {
  await moveUser(client, user, { householdId, role: 'member', invitationId, movedAt });
  await markMembersChanged(client, householdId);
  if (user.role === 'owner') await deleteHousehold(client, user.householdId);
  return { ...user, householdId, role: 'member' };
}

/** Locks both households and deletes the invitation. Throws unless the user can join. */
export async function consumeInvitation(
  client: Queryable,
  sessionUser: User,
  { invitationId, bringsBabies }: { invitationId: string; bringsBabies: boolean },
  now: Date,
): Promise<{ user: User; householdId: string }> {
  const householdId = await getInvitingHouseholdId(client, sessionUser, invitationId, now);
  await lockHouseholds(client, [householdId, sessionUser.householdId]);
  const { user } = await lockHousehold(client, sessionUser);

  const obstacle = await findJoinObstacle(client, user, { bringsBabies });
  if (obstacle) {
    throw new ApiError(obstacle, `Household ${user.householdId} ${OBSTACLE_MESSAGES[obstacle]}`);
  }
  const wasPending = await deleteReceivedInvitation(client, user, invitationId);
  if (!wasPending) throw createInvitationNotFoundError(invitationId);
  return { user, householdId };
}

/**
 * Runs `join` in a transaction. If it is refused because another request has already accepted the
 * invitation, returns the user as they are now.
 */
export async function runJoinOnce(
  pool: Pool,
  sessionUser: User,
  invitationId: string,
  join: (client: Queryable) => Promise<User>,
): Promise<User> {
  try {
    return await withTransaction(pool, join);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const joinedUser = await findJoinedUser(pool, sessionUser.id, invitationId);
    if (!joinedUser) throw error;
    return joinedUser;
  }
}

/** Joins without any record, since release 1.0 does not tell its user that records would move. */
export function acceptInvitation(
  pool: Pool,
  sessionUser: User,
  invitationId: string,
  now: Date,
): Promise<User> {
  return runJoinOnce(pool, sessionUser, invitationId, async (client) => {
    const request = { invitationId, bringsBabies: false };
    const { user, householdId } = await consumeInvitation(client, sessionUser, request, now);
    return joinHousehold(client, user, { householdId, invitationId });
  });
}
