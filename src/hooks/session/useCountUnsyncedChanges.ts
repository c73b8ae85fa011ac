import { useSession } from '@/contexts/SessionContext';
import { getSyncStatus } from '@/services/syncStatusService';

/** Returns a function that reads the count at the time of the call, which a query could lag behind. */
export function useCountUnsyncedChanges(): () => Promise<number> {
  const session = useSession();

  return async () => {
    const { pendingCount, flaggedCount } = await getSyncStatus(session);
    return pendingCount + flaggedCount;
  };
}
