import { selectBabies } from '@/db/recordQueries';
import { serverCacheTable } from '@/db/stateTables';
import { catchPermanentError } from '@/lib/apiClient';
import type { ReceivedInvitation, SentInvitation } from '@/lib/types';
import type { Session } from '@/services/session';

/** Returns the invitations as of the latest full sync. The other functions need a connection. */
export async function listReceivedInvitations(session: Session): Promise<ReceivedInvitation[]> {
  return (await serverCacheTable.get(session.database, 'receivedInvitations')) ?? [];
}

/** Joins the inviter's household and downloads its data, unless the user still has a baby. */
export async function acceptInvitation(
  session: Session,
  invitationId: string,
): Promise<'joined' | 'householdNotEmpty'> {
  const { householdId } = session.user;
  await session.sync.runSync('household');
  // An earlier attempt may have succeeded without its response arriving.
  if (session.user.householdId !== householdId && session.user.role === 'member') return 'joined';

  // Joining clears the local records, and the server cannot count a baby that it has not stored.
  const babies = await selectBabies(session.database);
  if (babies.length > 0) return 'householdNotEmpty';

  await answerInvitation(session, invitationId, 'accept');
  return 'joined';
}

export function declineInvitation(session: Session, invitationId: string): Promise<void> {
  return answerInvitation(session, invitationId, 'decline');
}

/** Syncs after a rejection too, so that an expired or withdrawn invitation leaves the list. */
async function answerInvitation(
  session: Session,
  invitationId: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  const rejection = await catchPermanentError(
    session.api.post(`/invitations/{id}/${answer}`, { path: { id: invitationId } }),
  );
  await session.sync.runSync('full');
  if (rejection) throw rejection;
}

export async function fetchSentInvitations(session: Session): Promise<SentInvitation[]> {
  const { invitations } = await session.api.get('/household');
  return invitations;
}

export async function sendInvitation(session: Session, email: string): Promise<void> {
  await session.api.post('/household/invitations', { body: { email } });
  session.changes.emit('account');
}

export async function withdrawInvitation(session: Session, invitationId: string): Promise<void> {
  await session.api.delete('/household/invitations/{id}', { path: { id: invitationId } });
  session.changes.emit('account');
}
