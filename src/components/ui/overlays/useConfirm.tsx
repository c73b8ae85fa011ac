import { useOpenOverlay } from '@/contexts/OverlayContext';
import { ConfirmDialog, type Confirmation } from './ConfirmDialog';

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const openOverlay = useOpenOverlay();
  return (confirmation) =>
    new Promise((resolve) => openOverlay(<ConfirmDialog {...confirmation} onAnswer={resolve} />));
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
