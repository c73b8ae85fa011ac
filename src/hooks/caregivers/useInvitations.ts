import { useSession } from '@/contexts/SessionContext';
import { SYNC_STATUS_QUERY, useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import type { ReceivedInvitation, SentInvitation } from '@/lib/types';
import {
  acceptInvitation,
  declineInvitation,
  fetchSentInvitations,
  listReceivedInvitations,
  sendInvitation,
  withdrawInvitation,
} from '@/services/invitationService';

interface InvitationActions {
  sendInvitation: (email: string) => Promise<void>;
  withdrawInvitation: (invitationId: string) => Promise<void>;
  acceptInvitation: (invitationId: string) => ReturnType<typeof acceptInvitation>;
  declineInvitation: (invitationId: string) => Promise<void>;
}

export function useReceivedInvitations(): Query<ReceivedInvitation[]> {
  return useSessionQuery(['receivedInvitations'], listReceivedInvitations);
}

/** Needs a connection. They are not stored on the phone, so each sync reloads them. */
export function useSentInvitations(): Query<SentInvitation[]> {
  return useSessionQuery([SYNC_STATUS_QUERY, 'sentInvitations'], fetchSentInvitations);
}

export function useInvitationActions(): InvitationActions {
  const session = useSession();

  return {
    sendInvitation: (email) => sendInvitation(session, email),
    withdrawInvitation: (invitationId) => withdrawInvitation(session, invitationId),
    acceptInvitation: (invitationId) => acceptInvitation(session, invitationId),
    declineInvitation: (invitationId) => declineInvitation(session, invitationId),
  };
}
