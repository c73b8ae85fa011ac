import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import type { Member } from '@/lib/types';
import { listMembers } from '@/services/householdService';

export function useMembers(): Query<Member[]> {
  return useSessionQuery(['members'], listMembers);
}
