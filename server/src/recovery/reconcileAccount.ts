import type { Pool } from 'pg';
import { wasAccountDeleted } from '../account/deletedAccounts.js';
import { createHouseholdChangedError } from '../households/access.js';
import { getJoinTime, hasMembershipEndedSince } from '../households/memberships.js';
import { hasTransferredHousehold, listOwnTransfers } from '../households/transfers.js';
import type { User } from '../user.js';
import { findCheckpoint } from './queries.js';
import { recoverMemberList } from './recoverMemberList.js';
import { recoverMembership } from './recoverMembership.js';
import type { Checkpoint, Reconciliation, ReconciliationRequest } from './schemas.js';

async function getCheckpoint(pool: Pool, user: User): Promise<Checkpoint> {
  const checkpoint = await findCheckpoint(pool, user);
  if (!checkpoint) throw createHouseholdChangedError(user.householdId);

  const [transfer] = await listOwnTransfers(pool, user);
  if (!transfer) return checkpoint;
  const { formerHouseholdId, idMap } = transfer;
  return { ...checkpoint, transfer: { formerHouseholdId, babyIds: idMap.babyIds } };
}

/** Only an end that came after `known` counts. An earlier one is a stale row of a backup. */
async function getStatus(
  pool: Pool,
  known: Checkpoint,
  current: Checkpoint,
): Promise<Reconciliation['status']> {
  if (known.userId !== current.userId) {
    if (await wasAccountDeleted(pool, known.userId, known.epoch)) return 'account_deleted';
  }
  if (known.householdId === current.householdId) return 'active';

  const knownAt = new Date(known.membersChangedAt);
  const membership = { id: current.userId, householdId: known.householdId };
  if (await hasMembershipEndedSince(pool, membership, knownAt)) return 'membership_ended';

  // Server 1.0 recorded no ends. Without a restore, a later membership of the same user proves one.
  const hasSameHistory = known.userId === current.userId && known.epoch === current.epoch;
  const hasMoved = hasSameHistory && (await getJoinTime(pool, current.userId)) > knownAt;
  return hasMoved ? 'membership_ended' : 'active';
}

/** Tells a phone what to do with the records that it holds. Writes only after a restore. */
export async function reconcileAccount(
  pool: Pool,
  sessionUser: User,
  { checkpoint: known, startsOwnHousehold = false }: ReconciliationRequest,
  now: Date,
): Promise<Reconciliation> {
  const checkpoint = await getCheckpoint(pool, sessionUser);
  const current = { user: sessionUser, checkpoint };
  if (!known) return { ...current, status: 'active', isRestored: false, isTransferred: false };

  const status = await getStatus(pool, known, checkpoint);
  const isMembershipLost = status === 'active' && known.householdId !== checkpoint.householdId;
  const isRestored = isMembershipLost || known.epoch !== checkpoint.epoch;
  if (status !== 'active' || !isRestored) {
    const isTransferred =
      status === 'membership_ended' &&
      (await hasTransferredHousehold(pool, sessionUser, known.householdId));
    return { ...current, status, isRestored, isTransferred };
  }

  const user = isMembershipLost
    ? await recoverMembership(pool, sessionUser, { known, startsOwnHousehold }, now)
    : sessionUser;
  if (user.role === 'owner' && known.role === 'owner') {
    await recoverMemberList(pool, user, known, now);
  }
  return {
    status,
    isRestored,
    isTransferred: false,
    user,
    checkpoint: await getCheckpoint(pool, user),
  };
}
