import { useSession } from '@/contexts/SessionContext';
import { getDashboard, type Dashboard } from '@/services/dashboardService';
import { skipSuggestion } from '@/services/suggestionService';
import { useAsyncAction, type AsyncAction } from '@/hooks/ui/useAsyncAction';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useDashboard(babyId: string): Query<Dashboard> {
  const today = useToday();
  return useSessionQuery(['dashboard', babyId, today], (session) =>
    getDashboard(session, babyId, new Date()),
  );
}

export function useSkipSuggestion(babyId: string): AsyncAction<[foodId: string]> {
  const session = useSession();
  const today = useToday();
  return useAsyncAction((foodId) => skipSuggestion(session, babyId, foodId, today));
}
