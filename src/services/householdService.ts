import { accountStateTable, serverCacheTable, type EndedMembership } from '@/db/stateTables';
import type { Member } from '@/lib/types';
import type { Session } from '@/services/session';

/** Returns the members as of the latest sync, the user included. */
export async function listMembers(session: Session): Promise<Member[]> {
  return (await serverCacheTable.get(session.database, 'members')) ?? [];
}

/** Needs a connection. */
export async function removeMember(session: Session, userId: string): Promise<void> {
  await session.api.delete('/household/members/{userId}', { path: { userId } });
  await session.sync.runSync('household');
}

/** Needs a connection. Sends the queued records to the household before leaving it. */
export async function leaveHousehold(session: Session): Promise<void> {
  await session.sync.runSync('household');
  await removeMember(session, session.user.id);
  await dismissEndedMembership(session);
}

/** Returns null unless the user lost access to a household and has not been told yet. */
export function getEndedMembership(session: Session): Promise<EndedMembership | null> {
  return accountStateTable.get(session.database, 'endedMembership');
}

export async function dismissEndedMembership(session: Session): Promise<void> {
  await accountStateTable.delete(session.database, 'endedMembership');
  session.changes.emit('account');
}
