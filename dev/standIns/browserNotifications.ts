import type { Notifications } from '@/platform/types';
import { requestChoice } from './StandInDialogHost';

const PERMISSION_KEY = 'spoonlet.notificationPermission';
const SCHEDULE_KEY = 'spoonlet.notificationSchedule';

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(PERMISSION_KEY) === 'Allow';
}

/** Records the permission and the schedule in localStorage, and delivers nothing. */
export const browserNotifications: Notifications = {
  hasPermission,

  async requestPermission() {
    if (!(await hasPermission())) {
      const answer = await requestChoice('Notifications', 'Allow Spoonlet to send notifications?', [
        'Allow',
        'Deny',
      ]);
      localStorage.setItem(PERMISSION_KEY, answer);
    }
    return hasPermission();
  },

  async replaceSchedule(notifications) {
    localStorage.setItem(SCHEDULE_KEY, JSON.stringify(notifications));
  },

  subscribeToTaps: () => () => {},
};
