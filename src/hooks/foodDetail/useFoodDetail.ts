import { getFoodDetail, type FoodDetail } from '@/services/foodService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useFoodDetail(babyId: string, foodId: string): Query<FoodDetail | null> {
  const today = useToday();
  return useSessionQuery(['foodDetail', babyId, foodId, today], (session) =>
    getFoodDetail(session, babyId, foodId, new Date()),
  );
}
