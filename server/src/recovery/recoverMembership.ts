import type { Pool } from 'pg';
import { listBabies } from '../babies/queries.js';
import type { Queryable } from '../db/pool.js';
import { withTransaction } from '../db/transaction.js';
import { lockHousehold, withHouseholdLock } from '../households/access.js';
import { listOtherMembers, moveToNewHousehold } from '../households/members.js';
import { getJoinTime, hasMembershipEndedSince } from '../households/memberships.js';
import { hasHousehold, listMembers, lockHouseholds, setOwner } from '../households/queries.js';
import { ApiError } from '../http/errors.js';
import { joinHousehold } from '../invitations/acceptInvitation.js';
import { deleteReceivedInvitation } from '../invitations/queries.js';
import type { User } from '../user.js';
import { findReadmission, isUnchangedSinceRestore, type Readmission } from './queries.js';
import { canRepeatTransfer, repeatTransfer } from './repeatTransfer.js';
import type { Checkpoint } from './schemas.js';

async function startOwnHousehold(client: Queryable, user: User, movedAt?: Date): Promise<User> {
  const householdId = await moveToNewHousehold(client, user, movedAt);
  return { ...user, householdId, role: 'owner' };
}

/** An owner stays. */
function leaveHousehold(pool: Pool, sessionUser: User, movedAt?: Date): Promise<User> {
  return withHouseholdLock(pool, sessionUser, async (client, { user }) =>
    user.role === 'owner' ? user : startOwnHousehold(client, user, movedAt),
  );
}

/** An owner without members stays. */
function leaveOrHandOverHousehold(pool: Pool, sessionUser: User, movedAt: Date): Promise<User> {
  return withHouseholdLock(pool, sessionUser, async (client, { user }) => {
    const [successor] = await listOtherMembers(client, user);
    if (!successor) return user;

    const movedUser = await startOwnHousehold(client, user, movedAt);
    if (user.role === 'owner') await setOwner(client, successor.userId);
    return movedUser;
  });
}

/** Babies that only the backup holds do not count: the user deleted them in order to join. */
async function canLeaveWithoutLoss(client: Queryable, user: User): Promise<boolean> {
  const otherMembers = await listOtherMembers(client, user);
  if (otherMembers.length > 0) return false;

  const babies = await listBabies(client, user.householdId);
  return babies.length === 0 || isUnchangedSinceRestore(client, user.householdId);
}

/** Returns null if the user cannot join. */
function readmitUser(
  pool: Pool,
  sessionUser: User,
  known: Checkpoint,
  readmission: Readmission,
): Promise<User | null> {
  const { invitationId, householdId, memberAsOf } = readmission;

  return withTransaction(pool, async (client) => {
    await lockHouseholds(client, [householdId, sessionUser.householdId]);
    const { user } = await lockHousehold(client, sessionUser);

    const membership = { id: user.id, householdId };
    if (memberAsOf && (await hasMembershipEndedSince(client, membership, memberAsOf))) return null;
    const hasTransfer = await canRepeatTransfer(client, user, known);
    if (!hasTransfer && !(await canLeaveWithoutLoss(client, user))) return null;

    const wasPending = await deleteReceivedInvitation(client, user, invitationId);
    if (!wasPending) return null;
    if (hasTransfer) await repeatTransfer(client, user, known, readmission);
    const movedAt = memberAsOf ?? undefined;
    return joinHousehold(client, user, { householdId, invitationId, movedAt });
  });
}

/** True when another phone of the user has already rejoined the family under its new id. */
async function hasRejoined(pool: Pool, user: User, known: Checkpoint): Promise<boolean> {
  const [owner] = await listMembers(pool, user.householdId);
  return known.role === 'member' && owner?.email === known.memberEmails[0];
}

/**
 * Finds the household for the records of a membership that a restore lost, and returns the user in
 * it. `known` is only a claim: it can end a membership, but only the owner's consent starts one.
 */
export async function recoverMembership(
  pool: Pool,
  sessionUser: User,
  { known, startsOwnHousehold }: { known: Checkpoint; startsOwnHousehold: boolean },
  now: Date,
): Promise<User> {
  if (await hasRejoined(pool, sessionUser, known)) return sessionUser;

  const knownAt = new Date(known.membersChangedAt);
  const hadLeft = (await getJoinTime(pool, sessionUser.id)) <= knownAt;
  // A user id that the backup lacks belongs to an account that replaced the backup's account.
  const endMembership = known.userId === sessionUser.id ? leaveHousehold : leaveOrHandOverHousehold;
  const user = hadLeft ? await endMembership(pool, sessionUser, knownAt) : sessionUser;

  const isOwner = known.role === 'owner' && user.role === 'owner';
  if (isOwner && !(await hasHousehold(pool, known.householdId))) return user;

  const readmission = await findReadmission(pool, user, known, now);
  const readmittedUser = readmission && (await readmitUser(pool, user, known, readmission));
  if (readmittedUser) return readmittedUser;
  if (startsOwnHousehold) return leaveHousehold(pool, user);

  throw new ApiError(
    'membership_unconfirmed',
    `The owner of household ${known.householdId} has not confirmed the user since the restore`,
  );
}
