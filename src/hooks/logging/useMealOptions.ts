import type { MealOptions } from '@/domain/logging/mealOptions';
import { getMealOptions } from '@/services/mealService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useMealOptions(babyId: string): Query<MealOptions> {
  const today = useToday();
  return useSessionQuery(['mealOptions', babyId, today], (session) =>
    getMealOptions(session, babyId, today),
  );
}
