import { act, screen, waitFor } from '@testing-library/react-native';
import type { Notifications } from '@/platform/types';
import { ONLINE_ROUTES, respondWithAccount } from '@tests/support/accountFixtures';
import { enterForeground } from '@tests/support/appState';
import { buildTip } from '@tests/support/factories';
import { answerPicker, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { respondWithError, respondWithJson } from '@tests/support/testNetwork';
import { createTestServices } from '@tests/support/testPlatform';

const TIPS_ON: AppOptions = { tips: [buildTip()], user: { tipNotifications: true } };

function findSwitch(checked: boolean) {
  return screen.findByRole('switch', { name: 'Daily tip', checked });
}

function getSchedule(notifications: Notifications) {
  return jest.mocked(notifications.replaceSchedule).mock.lastCall?.[0];
}

describe('the daily tip switch', () => {
  it('asks for the permission only when turned on, then schedules the tips', async () => {
    const { notifications } = await renderApp('/profile', { tips: [buildTip()] });
    await findSwitch(false);
    expect(notifications.requestPermission).not.toHaveBeenCalled();

    await tapByRole('switch', 'Daily tip');

    expect(await findSwitch(true)).toBeVisible();
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
    expect(getSchedule(notifications)?.[0]).toEqual({
      date: new Date(2027, 0, 10, 9),
      title: 'Your daily tip',
      body: 'A funny face isn’t a no.',
    });
  });

  it('stays off without the permission, and links to the system settings', async () => {
    const notifications = {
      ...createTestServices().notifications,
      hasPermission: async () => false,
      requestPermission: async () => false,
    };
    const { systemSettings } = await renderApp('/profile', {
      ...TIPS_ON,
      services: { notifications },
    });

    await tapByRole('switch', 'Daily tip');
    await tapButton('Open settings');

    expect(await findSwitch(false)).toBeVisible();
    expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
    expect(getSchedule(notifications)).toEqual([]);
  });

  it('cancels the tips when turned off', async () => {
    const { notifications } = await renderApp('/profile', TIPS_ON);
    await findSwitch(true);

    await tapByRole('switch', 'Daily tip');

    expect(getSchedule(notifications)).toEqual([]);
  });
});

describe('scheduled tips', () => {
  it('are rescheduled for a new time, but not for a return to the foreground', async () => {
    const { notifications } = await renderApp('/profile', TIPS_ON);

    await tapButton(/^Time/);
    await answerPicker(new Date(2027, 0, 9, 18, 30));
    await enterForeground();

    expect(getSchedule(notifications)?.[0]?.date).toEqual(new Date(2027, 0, 9, 18, 30));
    expect(notifications.replaceSchedule).toHaveBeenCalledTimes(2);
  });

  it.each([
    { cause: 'sign-out', buttons: ['Sign out', 'Yes, sign out'] },
    {
      cause: 'account deletion',
      buttons: ['Delete account', 'Delete my account', 'Delete for good'],
    },
    { cause: 'an expired session', buttons: [/^Caregivers/] },
  ])('are canceled by $cause', async ({ buttons }) => {
    const routes = {
      ...ONLINE_ROUTES,
      'POST /account/reconcile': respondWithAccount(TIPS_ON.user),
      'DELETE /account': respondWithJson({}),
      'GET /household': respondWithError(401),
    };
    const { notifications } = await renderApp('/profile', { ...TIPS_ON, routes });
    await waitFor(() => expect(getSchedule(notifications)).toHaveLength(29));

    for (const name of buttons) await tapButton(name);

    expect(await screen.findByText('Continue with email')).toBeVisible();
    expect(getSchedule(notifications)).toEqual([]);
  });

  it('stay when the app unmounts while signed in', async () => {
    const { notifications } = await renderApp('/profile', TIPS_ON);
    await waitFor(() => expect(getSchedule(notifications)).toHaveLength(29));

    await act(async () => screen.unmount());

    expect(getSchedule(notifications)).toHaveLength(29);
  });

  it.each([
    { origin: 'another tab', buttons: [] },
    { origin: 'a screen above another tab', buttons: [/^Profile/] },
  ])('open the Dashboard from $origin when tapped', async ({ buttons }) => {
    const { notifications } = await renderApp('/advice', TIPS_ON);
    await screen.findByRole('button', { name: /^Profile/ });
    for (const name of buttons) await tapButton(name);

    await act(async () => jest.mocked(notifications.subscribeToTaps).mock.lastCall?.[0]());

    expect(await screen.findByText('A funny face isn’t a no.')).toBeVisible();
  });
});
