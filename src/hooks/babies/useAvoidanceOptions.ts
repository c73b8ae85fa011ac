import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { getAvoidanceOptions, type AvoidanceOptions } from '@/services/avoidanceService';

export function useAvoidanceOptions(babyId: string | undefined): Query<AvoidanceOptions> {
  return useSessionQuery(['avoidanceOptions', babyId], (session) =>
    getAvoidanceOptions(session, babyId),
  );
}
