import { useSession } from '@/contexts/SessionContext';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';
import { flushPendingChanges } from '@/services/syncStatusService';

export function useFlushPendingChanges(): AsyncAction {
  const session = useSession();
  return useAsyncAction(() => flushPendingChanges(session));
}
