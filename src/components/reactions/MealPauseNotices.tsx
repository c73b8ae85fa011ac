import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useBabies } from '@/contexts/BabiesContext';
import { hasPauses } from '@/domain/reactions/pauses';
import type { Query } from '@/hooks/session/useSessionQuery';
import type { MealReaction } from '@/services/reactionService';
import { formatPauseSummary } from './reactionText';

interface MealPauseNoticesProps {
  query: Query<MealReaction[]>;
}

/** Says what a meal's reaction paused. Renders nothing while `query` loads. */
export function MealPauseNotices({ query }: MealPauseNoticesProps): ReactNode {
  const { babies } = useBabies();

  if (query.error) {
    return (
      <Notice
        tone="yellow"
        icon="pause-circle"
        title="We couldn’t show what is paused"
        message="Hold off on every food from this meal."
      />
    );
  }
  return query.data
    ?.filter(({ pauses }) => hasPauses(pauses))
    .map(({ baby, pauses }) => (
      <Notice
        key={baby.id}
        tone="yellow"
        icon="pause-circle"
        title={formatPauseSummary(pauses)}
        message={babies.length > 1 ? `Your log for ${baby.name} is saved.` : 'Your log is saved.'}
      />
    ));
}
