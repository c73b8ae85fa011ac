import { useSession } from '@/contexts/SessionContext';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';

/** A full sync that the parent asks for, by pulling to refresh or tapping a retry. */
export function useManualSync(): AsyncAction {
  const { sync } = useSession();
  return useAsyncAction(() => sync.runSync('full'));
}
