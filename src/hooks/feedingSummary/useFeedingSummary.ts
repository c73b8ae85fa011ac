import type { DetailedExclusion } from '@/domain/feedingSummary/containingFoods';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { useToday } from '@/hooks/ui/useToday';
import {
  getFeedingOverview,
  loadFoodExclusions,
  type FeedingOverview,
} from '@/services/feedingSummaryService';

export function useFeedingOverview(babyId: string): Query<FeedingOverview> {
  const today = useToday();
  return useSessionQuery(['feedingOverview', babyId, today], (session) =>
    getFeedingOverview(session, babyId, today),
  );
}

export function useFoodExclusions(babyId: string): Query<DetailedExclusion[]> {
  const today = useToday();
  return useSessionQuery(['foodExclusions', babyId, today], (session) =>
    loadFoodExclusions(session, babyId, today),
  );
}
