import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { ApiError } from '../http/errors.js';
import type { User } from '../user.js';
import { assertOwner, withHouseholdLock } from './access.js';
import { moveUser, type Membership } from './memberships.js';
import { createHousehold, listMembers } from './queries.js';
import type { Member } from './schemas.js';

export function getMember(members: Member[], userId: string): Member {
  const member = members.find((candidate) => candidate.userId === userId);
  if (!member) throw new ApiError('not_found', `The household has no other member ${userId}`);
  return member;
}

export async function listOtherMembers(client: Queryable, user: User): Promise<Member[]> {
  const members = await listMembers(client, user.householdId);
  return members.filter((member) => member.userId !== user.id);
}

export async function moveToNewHousehold(
  client: Queryable,
  membership: Membership,
  movedAt?: Date,
): Promise<string> {
  const householdId = await createHousehold(client);
  await moveUser(client, membership, { householdId, role: 'owner', movedAt });
  return householdId;
}

/** The owner removes a member, or a member leaves. The household keeps the member's logs. */
export function removeMember(pool: Pool, sessionUser: User, userId: string): Promise<void> {
  return withHouseholdLock(pool, sessionUser, async (client, { user }) => {
    if (userId !== user.id) assertOwner(user);
    const member = getMember(await listMembers(client, user.householdId), userId);
    if (member.role === 'owner') {
      throw new ApiError('owner_cannot_leave', `User ${userId} owns the household`);
    }
    await moveToNewHousehold(client, { id: userId, householdId: user.householdId });
  });
}
