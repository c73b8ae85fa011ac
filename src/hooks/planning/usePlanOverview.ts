import { useSession } from '@/contexts/SessionContext';
import type { PlanPreferences } from '@/domain/planning/planSettings';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';
import { getPlanOverview, savePlanSettings, type PlanOverview } from '@/services/planService';

export function usePlanOverview(babyId: string): Query<PlanOverview | null> {
  const today = useToday();
  return useSessionQuery(['planOverview', babyId, today], (session) =>
    getPlanOverview(session, babyId, new Date()),
  );
}

export function useSavePlanSettings(
  babyId: string,
): (changes: Partial<PlanPreferences>) => Promise<void> {
  const session = useSession();
  return (changes) => savePlanSettings(session, babyId, changes, new Date());
}
