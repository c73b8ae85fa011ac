import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A failure of the haptics engine does not affect the action that it confirms. */
export function playHaptic(type: 'Success' | 'Warning'): void {
  void Promise.allSettled([notificationAsync(NotificationFeedbackType[type])]);
}
