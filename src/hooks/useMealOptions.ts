import type { MealOptions } from '@/domain/mealOptions';
import { getMealOptions } from '@/services/mealService';
import { useSessionQuery, type Query } from './useSessionQuery';
import { useToday } from './useToday';

export function useMealOptions(babyId: string): Query<MealOptions> {
  const today = useToday();
  return useSessionQuery(['mealOptions', babyId, today], (session) =>
    getMealOptions(session, babyId, today),
  );
}
