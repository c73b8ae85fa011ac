import { AVOID_REASON_LABELS } from '@/domain/foods/avoidance';
import type { AvoidReason } from '@/lib/types';

/** For a row that opens the choice of reasons. */
export function formatAvoidReason(reason: AvoidReason | null): string {
  if (!reason) return 'Tap to give a reason';
  return AVOID_REASON_LABELS[reason] ?? 'Another reason (update Spoonlet to see it)';
}
