import { selectBabies } from '@/db/recordQueries';
import { serverCacheTable } from '@/db/stateTables';
import { catchPermanentError } from '@/lib/apiClient';
import type { JoinPreview, JoinRequest, ReceivedInvitation, SentInvitation } from '@/lib/types';
import { validateDisplayName } from '@/services/accountService';
import { dismissHouseholdNotices, listMembers } from '@/services/householdService';
import type { Session } from '@/services/session';
import { sanitizeText } from '@/utils/text';
import { assertValid, type FieldErrors } from '@/utils/validation';

/** Returns the invitations as of the latest sync. The other functions need a connection. */
export async function listReceivedInvitations(session: Session): Promise<ReceivedInvitation[]> {
  return (await serverCacheTable.get(session.database, 'receivedInvitations')) ?? [];
}

/** Sends no request for a user who has neither a baby nor a caregiver. */
export async function getJoinPreview(session: Session, invitationId: string): Promise<JoinPreview> {
  const babies = await selectBabies(session.database);
  const members = await listMembers(session);
  if (babies.length === 0 && members.length <= 1) {
    return { obstacle: null, caregiverNames: [], babies: [] };
  }
  return session.api.get('/invitations/{id}/preview', { path: { id: invitationId } });
}

export function validateCaregiverName(displayName: string): FieldErrors<{ displayName: string }> {
  if (sanitizeText(displayName) === '') return { displayName: 'Enter your name.' };
  return validateDisplayName(displayName);
}

/** Joins the inviter's household with the user's own records, and downloads the result. */
export async function acceptInvitation(
  session: Session,
  invitationId: string,
  { displayName, choices }: JoinRequest,
): Promise<void> {
  assertValid(validateCaregiverName(displayName));
  const { householdId } = session.user;
  // The scope includes a queued name, which would otherwise replace `displayName` later.
  await session.sync.runSync('personal');
  // An earlier attempt may have succeeded without its response arriving.
  const hasJoined = session.user.householdId !== householdId && session.user.role === 'member';

  if (!hasJoined) {
    const body = { displayName: sanitizeText(displayName), choices };
    const path = { id: invitationId };
    await syncAfterAnswer(session, session.api.post('/invitations/{id}/join', { path, body }));
  }
  await dismissHouseholdNotices(
    session,
    choices.map(({ babyId }) => babyId),
  );
}

export function declineInvitation(session: Session, invitationId: string): Promise<void> {
  const path = { id: invitationId };
  return syncAfterAnswer(session, session.api.post('/invitations/{id}/decline', { path }));
}

/** Syncs after a rejection too, so that an expired or withdrawn invitation leaves the list. */
async function syncAfterAnswer(session: Session, request: Promise<unknown>): Promise<void> {
  const rejection = await catchPermanentError(request);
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
