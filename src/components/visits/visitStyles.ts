import type { BadgeProps } from '@/components/ui/display/Badge';
import type { VisitAnswer } from '@/lib/types';

export const VISIT_ANSWER_STYLES: Record<VisitAnswer, Omit<BadgeProps, 'label'>> = {
  cleared: { tone: 'green', icon: 'checkmark-circle' },
  allergy: { tone: 'red', icon: 'ban' },
  waiting: { tone: 'yellow', icon: 'pause-circle' },
};
