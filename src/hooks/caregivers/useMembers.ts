import { useSignedInUser } from '@/contexts/SessionContext';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import type { Member } from '@/lib/types';
import { listMembers } from '@/services/householdService';

export function useMembers(): Query<Member[]> {
  return useSessionQuery(['members'], listMembers);
}

/** Undefined until the members have loaded. */
export function useOtherMembers(): Member[] | undefined {
  const user = useSignedInUser();
  return useMembers().data?.filter((member) => member.userId !== user.id);
}
