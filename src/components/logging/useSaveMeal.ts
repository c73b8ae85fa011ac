import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { openReactionNotice } from '@/components/reactions/openReactionNotice';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import type { MealDraft } from '@/domain/mealDraft';
import { useMealActions } from '@/hooks/useMealActions';
import { showSuccessToast } from '@/lib/toast';
import { useConfirmPauseEnd } from './useConfirmPauseEnd';

/** Returns a function that saves the draft, closes the sheet and opens a reaction's notice. */
export function useSaveMeal(): (draft: MealDraft) => Promise<void> {
  const { saveMeal } = useMealActions();
  const { close } = useCurrentOverlay();
  const confirmPauseEnd = useConfirmPauseEnd('Save and end the pause');

  return async (draft) => {
    const savedMeal = await saveMeal(draft, confirmPauseEnd);
    if (!savedMeal) return;

    const { notice, mealId } = savedMeal;
    close();
    openReactionNotice(notice, mealId);
    void notificationAsync(
      notice ? NotificationFeedbackType.Warning : NotificationFeedbackType.Success,
    );
    // A toast could cover the Urgent Notice's call button.
    if (notice !== 'urgent') showSuccessToast(draft.originalLogs ? 'Changes saved' : 'Meal logged');
  };
}
