import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { navigateBack } from '@/lib/navigation';
import { useConfirmDiscard } from '@/components/ui/overlays/useConfirm';

/**
 * Asks before the back button or gesture leaves a screen that has unsaved changes. Returns a
 * function that leaves without asking, for use after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    navigateBack();
  };
}
