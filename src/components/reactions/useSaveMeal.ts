import { router } from 'expo-router';
import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { dropRemovedBabies, type MealDraft } from '@/domain/logging/mealDraft';
import type { SavedMeal } from '@/domain/logging/savedMeal';
import { useMealActions } from '@/hooks/logging/useMealActions';
import { playHaptic } from '@/lib/haptics';
import { showSuccessToast } from '@/lib/toast';
import { useConfirmPauseEnd } from './useConfirmPauseEnd';

const NOTICE_PATHS = { urgent: '/urgent-notice', moderate: '/moderate-reaction' } as const;
const PULLED_REACTION_MESSAGE =
  'Saved. A reaction was just added on another phone and is kept, so check this meal.';

function showSaveOutcome(savedMeal: SavedMeal, successMessage: string): void {
  const { mealId, notice, hasPulledReaction } = savedMeal;
  if (notice) router.navigate({ pathname: NOTICE_PATHS[notice], params: { mealId } });
  else showSuccessToast(hasPulledReaction ? PULLED_REACTION_MESSAGE : successMessage);

  playHaptic(notice ? 'Warning' : 'Success');
}

/**
 * Returns a function that saves the draft and closes the sheet. It then opens the notice of a
 * reported reaction, or else shows `successMessage`.
 */
export function useSaveMeal(
  onSaved?: () => void,
): (draft: MealDraft, successMessage: string) => Promise<void> {
  const { babies } = useBabies();
  const { saveMeal } = useMealActions();
  const { close } = useCurrentOverlay();
  const confirmPauseEnd = useConfirmPauseEnd('Save and end the pause');

  return async (draft, successMessage) => {
    const savedMeal = await saveMeal(dropRemovedBabies(draft, babies), confirmPauseEnd);
    if (!savedMeal) return;

    close();
    onSaved?.();
    showSaveOutcome(savedMeal, successMessage);
  };
}
