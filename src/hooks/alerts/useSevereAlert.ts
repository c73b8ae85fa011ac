import { useSession } from '@/contexts/SessionContext';
import { useSessionQuery } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';
import {
  dismissSevereAlert,
  findSevereAlert,
  type SevereAlert,
} from '@/services/severeAlertService';

export function useSevereAlert(): SevereAlert | null {
  const today = useToday();
  const query = useSessionQuery(['severeAlert', today], (session) =>
    findSevereAlert(session, today),
  );
  return query.data ?? null;
}

export function useDismissSevereAlert(): (alert: SevereAlert) => Promise<void> {
  const session = useSession();
  return (alert) => dismissSevereAlert(session, alert);
}
