import { useConfirm } from '@/components/ui/overlays/useConfirm';
import type { ConfirmPauseEnd } from '@/services/mealService';
import { formatPauses } from './reactionText';

export function useConfirmPauseEnd(confirmLabel: string): ConfirmPauseEnd {
  const requestConfirmation = useConfirm();
  return (pauses) =>
    requestConfirmation({
      title: 'This will end a pause',
      message: `This reaction paused ${formatPauses(pauses)}. Without it, the pause will end. Go on only if it was logged by mistake.`,
      confirmLabel,
      cancelLabel: 'Keep the pause',
      isDestructive: true,
    });
}
