import type { Meal } from '@/domain/logging/meals';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import {
  listMealReactions,
  listReactions,
  listRecentMeals,
  type MealReaction,
} from '@/services/reactionService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';

export function useReactionHistory(babyId: string): Query<ReactionEvent[]> {
  return useSessionQuery(['reactions', babyId], (session) => listReactions(session, babyId));
}

export function useRecentMeals(babyId: string): Query<Meal[]> {
  const today = useToday();
  return useSessionQuery(['recentMeals', babyId, today], (session) =>
    listRecentMeals(session, babyId, today),
  );
}

/** The result is empty when `mealId` is undefined. */
export function useMealReactions(mealId: string | undefined): Query<MealReaction[]> {
  return useSessionQuery(['mealReactions', mealId], async (session) =>
    mealId === undefined ? [] : listMealReactions(session, mealId),
  );
}
