import { serverCacheTable } from '@/db/stateTables';
import type { Member } from '@/lib/types';
import type { Session } from '@/services/session';

/** Returns the members as of the latest sync, the user included. */
export async function listMembers(session: Session): Promise<Member[]> {
  return (await serverCacheTable.get(session.database, 'members')) ?? [];
}

/** Needs a connection. */
export async function removeMember(session: Session, userId: string): Promise<void> {
  await session.api.delete(`/household/members/${userId}`);
  await session.sync.run('household');
}

/** Needs a connection. Sends the queued records to the household before leaving it. */
export async function leaveHousehold(session: Session): Promise<void> {
  await session.sync.run('household');
  await removeMember(session, session.user.id);
}
