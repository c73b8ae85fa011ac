import { deleteNotices, selectNotices } from '@/db/noticeQueries';
import { accountStateTable, serverCacheTable, type EndedMembership } from '@/db/stateTables';
import type { HouseholdNotice } from '@/domain/households/notices';
import { hasErrorCode } from '@/lib/apiClient';
import type { Member } from '@/lib/types';
import type { Session } from '@/services/session';
import { reconcileAccount } from '@/sync/reconcileAccount';

/** Returns the members as of the latest sync, the user included. */
export async function listMembers(session: Session): Promise<Member[]> {
  return (await serverCacheTable.get(session.database, 'members')) ?? [];
}

/** Needs a connection. Also succeeds for a user who has just left. */
export async function removeMember(session: Session, userId: string): Promise<void> {
  try {
    await session.api.delete('/household/members/{userId}', { path: { userId } });
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  await session.sync.runSync('household');
}

/** Needs a connection. Sends the queued records to the household before leaving it. */
export async function leaveHousehold(session: Session): Promise<void> {
  await session.sync.runSync('household');
  // An earlier attempt may have succeeded without its response arriving.
  const hasLeft = session.user.role === 'owner' && (await getEndedMembership(session)) !== null;
  if (!hasLeft) await removeMember(session, session.user.id);
  await dismissEndedMembership(session);
}

/** Needs a connection. Stops waiting for the owner, and keeps the records as the user's own. */
export async function startOwnHousehold(session: Session): Promise<void> {
  await reconcileAccount(session, { startsOwnHousehold: true });
  await session.sync.runSync('full');
}

/** Returns null unless the user lost access to a household and has not been told yet. */
export function getEndedMembership(session: Session): Promise<EndedMembership | null> {
  return accountStateTable.get(session.database, 'endedMembership');
}

export async function dismissEndedMembership(session: Session): Promise<void> {
  await accountStateTable.delete(session.database, 'endedMembership');
  session.changes.emit('account');
}

export function listHouseholdNotices(session: Session): Promise<HouseholdNotice[]> {
  return selectNotices(session.database);
}

export async function dismissHouseholdNotices(
  session: Session,
  noticeIds: string[],
): Promise<void> {
  await session.database.runTransaction((transaction) => deleteNotices(transaction, noticeIds));
  session.changes.emit('account');
}
