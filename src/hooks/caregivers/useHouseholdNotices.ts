import { useSession } from '@/contexts/SessionContext';
import type { HouseholdNotice } from '@/domain/households/notices';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { dismissHouseholdNotices, listHouseholdNotices } from '@/services/householdService';

export function useHouseholdNotices(): Query<HouseholdNotice[]> {
  return useSessionQuery(['householdNotices'], listHouseholdNotices);
}

export function useDismissHouseholdNotice(): (noticeId: string) => Promise<void> {
  const session = useSession();
  return (noticeId) => dismissHouseholdNotices(session, [noticeId]);
}
