import { useConfirm } from '@/components/ui/overlays/useConfirm';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { REACTION_LABELS } from '@/utils/labels';
import { formatMealFoods, formatSymptoms } from './reactionText';

const INSTRUCTION = 'Resume only if a doctor knows about this and has told you to go ahead.';

/** Returns a function that shows the reactions behind a pause and asks if a doctor was consulted. */
export function useConfirmDoctor(): (reactions: ReactionEvent[]) => Promise<boolean> {
  const requestConfirmation = useConfirm();
  const { formatDate } = useDateFormatter();

  function formatReaction(event: ReactionEvent): string {
    const severity = REACTION_LABELS[event.worstReaction];
    const summary = `${severity} reaction on ${formatDate(event.date)}: ${formatMealFoods(event)}`;
    return `${summary}\n${formatSymptoms(event.symptoms)}`.trim();
  }

  return (reactions) =>
    requestConfirmation({
      title: 'Have you talked to your doctor?',
      message: [...reactions.map(formatReaction), INSTRUCTION].join('\n\n'),
      confirmLabel: 'Yes, our doctor agreed',
      cancelLabel: 'Keep it paused',
    });
}
