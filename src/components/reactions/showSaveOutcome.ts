import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { showSuccessToast } from '@/lib/toast';
import type { SavedMeal } from '@/services/mealService';

const NOTICE_PATHS = { urgent: '/urgent-notice', moderate: '/moderate-reaction' } as const;

/** Opens the notice of a moderate or severe reaction, or else shows `successMessage`. */
export function showSaveOutcome({ mealId, notice }: SavedMeal, successMessage: string): void {
  if (notice) router.push({ pathname: NOTICE_PATHS[notice], params: { mealId } });
  else showSuccessToast(successMessage);

  const feedbackType = notice ? NotificationFeedbackType.Warning : NotificationFeedbackType.Success;
  // A haptics failure does not affect the save.
  void Promise.allSettled([notificationAsync(feedbackType)]);
}
