import type { BadgeProps } from '@/components/ui/display/Badge';
import type { AllergenState } from '@/lib/types';

export const ALLERGEN_STATE_STYLES: Record<AllergenState, Omit<BadgeProps, 'label'>> = {
  not_started: { tone: 'gray' },
  in_progress: { tone: 'blue', icon: 'time' },
  introduced: { tone: 'green', icon: 'checkmark-circle' },
  paused: { tone: 'yellow', icon: 'pause-circle' },
  avoid: { tone: 'red', icon: 'ban' },
};
