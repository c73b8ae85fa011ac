import * as ExpoNotifications from 'expo-notifications';
import { createLocalNotifications, localNotifications } from '@/platform/localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const foregroundHandler = library.setNotificationHandler.mock.lastCall?.[0];

function buildNotification(instant: string) {
  return { date: new Date(instant), title: 'Your daily tip', body: 'Offer water in an open cup.' };
}

function getCallOrder({ mock }: { mock: { invocationCallOrder: number[] } }): number {
  return mock.invocationCallOrder[0] ?? NaN;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-09T08:59:59.500Z') });
});

describe('localNotifications', () => {
  it('creates the channel before it asks for permission', async () => {
    await localNotifications.requestPermission();

    expect(getCallOrder(library.setNotificationChannelAsync)).toBeLessThan(
      getCallOrder(library.requestPermissionsAsync),
    );
  });

  it('uses no channel without channelId', async () => {
    const notifications = createLocalNotifications();

    await notifications.requestPermission();
    await notifications.replaceSchedule([buildNotification('2027-01-10T09:00:00Z')]);

    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
    expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
      type: 'date',
      date: new Date('2027-01-10T09:00:00Z'),
    });
  });

  it('asks for alerts only', async () => {
    await localNotifications.requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true } });
  });

  it('reports a denial', async () => {
    expect(await localNotifications.requestPermission()).toBe(false);
  });

  it('cancels the previous schedule before it adds a date trigger', async () => {
    await localNotifications.replaceSchedule([buildNotification('2027-01-10T09:00:00Z')]);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Your daily tip', body: 'Offer water in an open cup.' },
      trigger: { type: 'date', date: new Date('2027-01-10T09:00:00Z'), channelId: 'daily-tip' },
    });
    expect(getCallOrder(library.cancelAllScheduledNotificationsAsync)).toBeLessThan(
      getCallOrder(library.scheduleNotificationAsync),
    );
  });

  it('skips a notification that is about to be due, and schedules the later one', async () => {
    const instants = ['2027-01-09T09:00:00Z', '2027-01-10T09:00:00Z'];

    await localNotifications.replaceSchedule(instants.map(buildNotification));

    expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ trigger: { date: new Date('2027-01-10T09:00:00Z') } }],
    ]);
  });

  it('shows a notification that fires in the foreground', async () => {
    const notification = { date: 0 } as ExpoNotifications.Notification;

    expect(await foregroundHandler?.handleNotification(notification)).toMatchObject({
      shouldShowBanner: true,
      shouldSetBadge: false,
    });
  });
});
