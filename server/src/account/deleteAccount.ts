import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { assertOwner, withHouseholdLock } from '../households/access.js';
import { getMember, listOtherMembers, moveToNewHousehold } from '../households/members.js';
import { deleteHousehold, markMembersChanged, setOwner } from '../households/queries.js';
import { ApiError } from '../http/errors.js';
import type { User } from '../user.js';
import { recordAccountDeletion } from './deletedAccounts.js';
import { deleteUser } from './queries.js';
import type { DeletionRequest } from './schemas.js';

async function deleteMember(client: Queryable, member: User): Promise<void> {
  await deleteUser(client, member);
  await markMembersChanged(client, member.householdId);
}

async function deleteOwner(
  client: Queryable,
  owner: User,
  request: DeletionRequest,
): Promise<void> {
  const { householdId } = owner;
  const otherMembers = await listOtherMembers(client, owner);

  if (request.successorUserId) {
    const { userId } = getMember(otherMembers, request.successorUserId);
    await deleteMember(client, owner);
    await setOwner(client, userId);
    return;
  }

  if (otherMembers.length > 0 && !request.deleteHousehold) {
    const message = 'An owner with members must set successorUserId or deleteHousehold=true';
    throw new ApiError('household_choice_required', message);
  }
  for (const member of otherMembers) {
    await moveToNewHousehold(client, { id: member.userId, householdId });
  }
  await deleteUser(client, owner);
  await deleteHousehold(client, householdId);
}

/** Deletes the user's data in one transaction. Other members always keep their accounts. */
export function deleteAccount(
  pool: Pool,
  sessionUser: User,
  request: DeletionRequest,
): Promise<void> {
  return withHouseholdLock(pool, sessionUser, async (client, { user }) => {
    if (request.confirmedRole && request.confirmedRole !== user.role) {
      const message = `confirmedRole must be ${user.role}, received ${request.confirmedRole}`;
      throw new ApiError('role_changed', message);
    }
    if (request.successorUserId || request.deleteHousehold) assertOwner(user);

    await recordAccountDeletion(client, user.id);
    return user.role === 'owner' ? deleteOwner(client, user, request) : deleteMember(client, user);
  });
}
