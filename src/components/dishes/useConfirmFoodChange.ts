import { formatPauses } from '@/components/reactions/reactionText';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import type { ConfirmPauseEnd } from '@/services/mealService';

/** Asks before a change to a custom food ends a pause. */
export function useConfirmFoodChange(confirmLabel: string): ConfirmPauseEnd {
  const requestConfirmation = useConfirm();
  return (pauses) =>
    requestConfirmation({
      title: 'This will end a pause',
      message: `A reaction to this food paused ${formatPauses(pauses)}. Go on only if that wasn’t in it at the time.`,
      confirmLabel,
      cancelLabel: 'Keep the pause',
      isDestructive: true,
    });
}
