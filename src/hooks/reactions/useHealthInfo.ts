import type { HealthInfo } from '@/lib/types';
import { getHealthInfo } from '@/services/healthInfoService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';

export function useHealthInfo(conditionCode: string): Query<HealthInfo> {
  return useSessionQuery(['healthInfo', conditionCode], (session) =>
    getHealthInfo(session, conditionCode),
  );
}
