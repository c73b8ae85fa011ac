import { getTracker, type FoodTracker } from '@/services/foodService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useFoodTracker(babyId: string): Query<FoodTracker> {
  const today = useToday();
  return useSessionQuery(['foodTracker', babyId, today], (session) =>
    getTracker(session, babyId, today),
  );
}
