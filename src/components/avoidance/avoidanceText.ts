import { AVOID_REASON_LABELS } from '@/domain/foods/avoidance';
import type { AvoidReason } from '@/lib/types';

/** For a row that opens the choice of reasons. */
export function formatAvoidReason(reason: AvoidReason | null): string {
  return reason ? AVOID_REASON_LABELS[reason] : 'Tap to give a reason';
}
