import { useBabies } from '@/contexts/BabiesContext';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { useMealActions } from '@/hooks/logging/useMealActions';
import { showSaveOutcome } from '@/components/reactions/showSaveOutcome';
import { useConfirmPauseEnd } from './useConfirmPauseEnd';

/** Returns a function that saves the draft, closes the sheet and opens a reaction's notice. */
export function useSaveMeal(): (draft: MealDraft) => Promise<void> {
  const { babies } = useBabies();
  const { saveMeal } = useMealActions();
  const { close } = useCurrentOverlay();
  const confirmPauseEnd = useConfirmPauseEnd('Save and end the pause');

  return async (draft) => {
    // A sync can remove one of the selected babies while the sheet is open.
    const babyIds = draft.babyIds.filter((babyId) => babies.some(({ id }) => id === babyId));
    const savedMeal = await saveMeal({ ...draft, babyIds }, confirmPauseEnd);
    if (!savedMeal) return;

    close();
    showSaveOutcome(savedMeal, draft.originalLogs ? 'Changes saved' : 'Meal logged');
  };
}
