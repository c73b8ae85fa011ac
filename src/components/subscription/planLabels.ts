import type { PlanId } from '@/domain/subscription/plans';

export const PLAN_LABELS: Record<PlanId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'a month' },
  yearly: { name: 'Yearly', period: 'a year' },
};
