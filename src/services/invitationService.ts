import { selectBabies } from '@/db/recordQueries';
import { serverCacheTable } from '@/db/stateTables';
import { hasErrorCode } from '@/lib/apiClient';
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
  // Joining clears the local records, and the server cannot count a baby that it has not stored.
  await session.sync.run('household');
  const babies = await selectBabies(session.database);
  if (babies.length > 0) return 'householdNotEmpty';

  try {
    await session.api.post(`/invitations/${invitationId}/accept`);
  } catch (error) {
    if (hasErrorCode(error, 'household_not_empty')) return 'householdNotEmpty';
    throw error;
  }
  await session.sync.run('full');
  return 'joined';
}

export async function declineInvitation(session: Session, invitationId: string): Promise<void> {
  await session.api.post(`/invitations/${invitationId}/decline`);
  await session.sync.run('full');
}

export async function fetchSentInvitations(session: Session): Promise<SentInvitation[]> {
  const { invitations } = await session.api.get<{ invitations: SentInvitation[] }>('/household');
  return invitations;
}

export async function sendInvitation(session: Session, email: string): Promise<void> {
  await session.api.post('/household/invitations', { email });
  session.changes.emit('account');
}

export async function withdrawInvitation(session: Session, invitationId: string): Promise<void> {
  await session.api.delete(`/household/invitations/${invitationId}`);
  session.changes.emit('account');
}
