import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/display/Badge';
import type { Reaction } from '@/lib/types';
import { REACTION_LABELS } from '@/utils/labels';

const BADGE_STYLES = {
  mild: { tone: 'yellow', icon: 'alert-circle' },
  moderate: { tone: 'coral', icon: 'alert-circle' },
  severe: { tone: 'red', icon: 'warning' },
} as const;

interface ReactionBadgeProps {
  reaction: Reaction;
}

export function ReactionBadge({ reaction }: ReactionBadgeProps): ReactNode {
  if (reaction === 'none') return null;
  return <Badge label={REACTION_LABELS[reaction]} {...BADGE_STYLES[reaction]} />;
}
