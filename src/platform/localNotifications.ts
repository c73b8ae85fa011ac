import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from './types';

/** iOS truncates a trigger date to seconds, and rejects one that is not in the future. */
const MIN_LEAD_TIME_MS = 2000;

// Without a handler, a notification that fires while the app is in the foreground is discarded.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Does nothing on iOS. */
async function createChannel(channelId: string): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(channelId, {
    name: 'Daily tip',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

/** Without `channelId`, Android posts to the library's fallback channel. */
export function createLocalNotifications(channelId?: string): Notifications {
  return {
    async hasPermission() {
      const permission = await ExpoNotifications.getPermissionsAsync();
      return permission.granted;
    },

    async requestPermission() {
      // Android 13 and later show the permission prompt only once a channel exists.
      if (channelId) await createChannel(channelId);
      const permission = await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true },
      });
      return permission.granted;
    },

    async replaceSchedule(notifications) {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      if (channelId) await createChannel(channelId);
      for (const { date, title, body } of notifications) {
        if (date.getTime() - Date.now() < MIN_LEAD_TIME_MS) continue;
        await ExpoNotifications.scheduleNotificationAsync({
          content: { title, body },
          trigger: {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date,
            channelId,
          },
        });
      }
    },

    subscribeToTaps(listener) {
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}

export const localNotifications = createLocalNotifications('daily-tip');
