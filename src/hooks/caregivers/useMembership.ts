import { useSession } from '@/contexts/SessionContext';
import type { EndedMembership } from '@/db/stateTables';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import type { ReceivedInvitation } from '@/lib/types';
import {
  dismissEndedMembership,
  getEndedMembership,
  leaveHousehold,
  removeMember,
  startOwnHousehold,
} from '@/services/householdService';
import { listReceivedInvitations } from '@/services/invitationService';

export interface MembershipNotices {
  endedMembership: EndedMembership | null;
  invitations: ReceivedInvitation[];
}

interface MembershipActions {
  removeMember: (userId: string) => Promise<void>;
  leaveHousehold: () => Promise<void>;
  startOwnHousehold: () => Promise<void>;
  dismissEndedMembership: () => Promise<void>;
}

export function useMembershipNotices(): Query<MembershipNotices> {
  return useSessionQuery(['membershipNotices'], async (session) => ({
    endedMembership: await getEndedMembership(session),
    invitations: await listReceivedInvitations(session),
  }));
}

export function useMembershipActions(): MembershipActions {
  const session = useSession();

  return {
    removeMember: (userId) => removeMember(session, userId),
    leaveHousehold: () => leaveHousehold(session),
    startOwnHousehold: () => startOwnHousehold(session),
    dismissEndedMembership: () => dismissEndedMembership(session),
  };
}
