import { useSession } from '@/contexts/SessionContext';
import { SYNC_STATUS_QUERY, useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useDraftForm, type DraftForm } from '@/hooks/ui/useDraftForm';
import type { JoinPreview, JoinRequest, ReceivedInvitation, SentInvitation } from '@/lib/types';
import {
  acceptInvitation,
  declineInvitation,
  fetchSentInvitations,
  getJoinPreview,
  listReceivedInvitations,
  sendInvitation,
  validateCaregiverName,
  withdrawInvitation,
} from '@/services/invitationService';

interface InvitationActions {
  sendInvitation: (email: string) => Promise<void>;
  withdrawInvitation: (invitationId: string) => Promise<void>;
  acceptInvitation: (invitationId: string, request: JoinRequest) => Promise<void>;
  declineInvitation: (invitationId: string) => Promise<void>;
}

export function useReceivedInvitations(): Query<ReceivedInvitation[]> {
  return useSessionQuery(['receivedInvitations'], listReceivedInvitations);
}

/** Needs a connection. They are not stored on the phone, so each sync reloads them. */
export function useSentInvitations(): Query<SentInvitation[]> {
  return useSessionQuery([SYNC_STATUS_QUERY, 'sentInvitations'], fetchSentInvitations);
}

/** Keeps its last result after a failed reload, as happens while the join itself is syncing. */
export function useJoinPreview(invitationId: string): Query<JoinPreview> {
  const query = useSessionQuery(['joinPreview', invitationId], (session) =>
    getJoinPreview(session, invitationId),
  );
  return { ...query, error: query.data ? undefined : query.error };
}

export function useCaregiverNameForm(): DraftForm<{ displayName: string }> {
  const { user } = useSession();
  return useDraftForm({ displayName: user.displayName ?? '' }, (draft) =>
    validateCaregiverName(draft.displayName),
  );
}

export function useInvitationActions(): InvitationActions {
  const session = useSession();

  return {
    sendInvitation: (email) => sendInvitation(session, email),
    withdrawInvitation: (invitationId) => withdrawInvitation(session, invitationId),
    acceptInvitation: (invitationId, request) => acceptInvitation(session, invitationId, request),
    declineInvitation: (invitationId) => declineInvitation(session, invitationId),
  };
}
