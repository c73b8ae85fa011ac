import { getTracker, type FoodTracker } from '@/services/foodService';
import { useSessionQuery, type Query } from './useSessionQuery';
import { useToday } from './useToday';

export function useFoodTracker(babyId: string): Query<FoodTracker> {
  const today = useToday();
  return useSessionQuery(['foodTracker', babyId, today], (session) =>
    getTracker(session, babyId, today),
  );
}
