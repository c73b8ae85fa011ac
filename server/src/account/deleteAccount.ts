import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { assertOwner, withHouseholdLock } from '../households/access.js';
import { getMember, listOtherMembers, moveToNewHousehold } from '../households/members.js';
import { deleteHousehold, markMembersChanged, setMembership } from '../households/queries.js';
import { ApiError } from '../http/errors.js';
import { deleteUser } from './queries.js';
import type { HouseholdChoice, User } from './schemas.js';

async function deleteMember(client: Queryable, member: User): Promise<void> {
  await deleteUser(client, member);
  await markMembersChanged(client, member.householdId);
}

async function deleteOwner(client: Queryable, owner: User, choice: HouseholdChoice): Promise<void> {
  const { householdId } = owner;
  const otherMembers = await listOtherMembers(client, owner);

  if (choice.successorUserId) {
    const { userId } = getMember(otherMembers, choice.successorUserId);
    await deleteMember(client, owner);
    await setMembership(client, { userId, householdId, role: 'owner' });
    return;
  }

  if (otherMembers.length > 0 && !choice.deleteHousehold) {
    const message = 'An owner with members must set successorUserId or deleteHousehold=true';
    throw new ApiError('household_choice_required', message);
  }
  for (const member of otherMembers) {
    await moveToNewHousehold(client, member.userId);
  }
  await deleteUser(client, owner);
  await deleteHousehold(client, householdId);
}

/** Deletes the user's data in one transaction. Other members always keep their accounts. */
export function deleteAccount(
  pool: Pool,
  sessionUser: User,
  choice: HouseholdChoice,
): Promise<void> {
  return withHouseholdLock(pool, sessionUser, (client, { user }) => {
    if (choice.successorUserId || choice.deleteHousehold) assertOwner(user);
    return user.role === 'owner' ? deleteOwner(client, user, choice) : deleteMember(client, user);
  });
}
