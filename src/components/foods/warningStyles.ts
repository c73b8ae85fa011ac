import type { BadgeProps } from '@/components/ui/display/Badge';
import type { FeedingWarning } from '@/domain/foods/warnings';
import { DOCTOR_CHECK_TEXT } from './foodText';

export const WARNING_STYLES: Record<FeedingWarning['reason'], BadgeProps> = {
  avoided: { tone: 'red', icon: 'ban', label: 'Avoid' },
  paused: { tone: 'yellow', icon: 'pause-circle', label: 'Paused' },
  too_early: { tone: 'yellow', icon: 'time', label: 'Too early' },
  doctor_check: { tone: 'blue', icon: 'medical', label: DOCTOR_CHECK_TEXT },
  unknown_allergens: { tone: 'gray', icon: 'help-circle', label: 'Check the label' },
};
