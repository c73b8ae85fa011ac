import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import {
  CAREGIVER,
  ONLINE_ROUTES,
  OWNER,
  respondWithAccount,
} from '@tests/support/accountFixtures';
import { buildFoodLog } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { dropRequest, respondWithError, respondWithJson } from '@tests/support/testNetwork';

describe('Profile', () => {
  it('saves the user’s name without a connection', async () => {
    await renderApp('/profile');

    await tapButton(/^Edit your name/);
    await fillField('Your name', ' Camille ');
    await tapButton('Save');

    expect(await screen.findByText('Camille')).toBeVisible();
  });

  it('offers no reports without a baby', async () => {
    await renderApp('/profile', { babies: [] });

    expect(await screen.findByText('Add a baby')).toBeVisible();
    expect(screen.queryByText('Reports and export')).toBeNull();
  });

  it('opens the server’s privacy policy', async () => {
    await renderApp('/profile');

    await tapButton('Privacy policy');

    expect(openBrowserAsync).toHaveBeenLastCalledWith('https://api.spoonlet.test/privacy');
  });

  it('shows the subscription’s expiry and opens the store to manage it', async () => {
    const { billing } = await renderApp('/profile', {
      premiumExpiresAt: new Date(2027, 1, 9, 12).toISOString(),
    });

    await tapButton('Manage or cancel subscription');

    expect(screen.getByText('Active until Feb 9, 2027')).toBeVisible();
    expect(billing.openManagement).toHaveBeenCalledTimes(1);
  });

  it('shows that a subscription has ended without a connection', async () => {
    await renderApp('/profile', { premiumExpiresAt: '2027-01-05T12:00:00.000Z' });

    expect(await screen.findByText('Premium has ended')).toBeVisible();
  });

  it('counts the waiting changes offline, and sends them on Sync now', async () => {
    const routes = {};
    await renderApp('/profile', { routes });
    expect(await screen.findByText('You’re offline')).toBeVisible();
    expect(screen.getByText(/1 change waiting on this phone/)).toBeVisible();

    Object.assign(routes, ONLINE_ROUTES);
    await tapButton('Sync now');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
    expect(screen.getByText('Last synced: Today, 12:00 PM')).toBeVisible();
  });

  it('warns about unsynced changes before signing out', async () => {
    const { tokenStore } = await renderApp('/profile', { foodLogs: [buildFoodLog()] });

    await tapButton('Sign out');
    expect(await screen.findByText('2 changes haven’t synced')).toBeVisible();
    await tapButton('Stay signed in');

    expect(await tokenStore.get()).not.toBeNull();
  });

  it('sends the waiting changes before asking to sign out', async () => {
    const routes = {};
    await renderApp('/profile', { routes });
    await screen.findByText('You’re offline');
    Object.assign(routes, ONLINE_ROUTES);

    await tapButton('Sign out');

    expect(await screen.findByText(/^Everything is saved to your account/)).toBeVisible();
  });

  it('offers to continue alone while a restore keeps the user out of their family', async () => {
    const routes = {
      'PUT /babies': respondWithError(410, 'server_restored'),
      'POST /account/reconcile': respondWithError(409, 'membership_unconfirmed'),
    };
    await renderApp('/profile', { routes });
    await tapButton('Continue on my own');
    Object.assign(routes, ONLINE_ROUTES);

    await tapButton('Start my own family');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });
});

describe('a flagged log', () => {
  const foodLog = buildFoodLog({ reaction: 'moderate' });

  async function openFlaggedLog() {
    const pushLogs = jest.fn(respondWithError(400, 'invalid_request'));
    await renderApp('/profile', {
      foodLogs: [foodLog],
      routes: { ...ONLINE_ROUTES, 'PUT /foodlogs': pushLogs },
    });
    await tapButton(/^1 change needs a look/);
    return pushLogs;
  }

  it('shows its reason and opens for editing', async () => {
    await openFlaggedLog();
    expect(await screen.findByText(/One of its details couldn’t be accepted/)).toBeVisible();

    await tapButton('Edit Banana log');

    expect(await screen.findByText('Edit log')).toBeOnTheScreen();
  });

  it('syncs on Retry', async () => {
    const pushLogs = await openFlaggedLog();
    pushLogs.mockImplementation(
      respondWithJson({ results: [{ status: 'accepted', item: { ...foodLog, revision: 2 } }] }),
    );

    await tapButton('Retry Banana log');
    await tapButton('Back to Profile');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });

  it('syncs together with the others on Retry all', async () => {
    const foodLogs = [foodLog, buildFoodLog()];
    const routes = { ...ONLINE_ROUTES, 'PUT /foodlogs': respondWithError(400, 'invalid_request') };
    await renderApp('/profile', { foodLogs, routes });
    await tapButton(/^2 changes need a look/);
    routes['PUT /foodlogs'] = respondWithJson({
      results: foodLogs.map((log) => ({ status: 'accepted', item: { ...log, revision: 2 } })),
    });

    await tapButton('Retry all');
    await tapButton('Back to Profile');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
  });

  it('warns about its reaction before it is discarded', async () => {
    await openFlaggedLog();

    await tapButton('Discard Banana log');
    expect(screen.getByText(/It records a reaction/)).toBeVisible();
    await tapButton('Discard');

    expect(await screen.findByText('Nothing needs a look')).toBeVisible();
  });
});

describe('account deletion', () => {
  it('is explained on the user’s other phone', async () => {
    await renderApp('/', { routes: { 'PUT /babies': respondWithError(401, 'account_deleted') } });

    expect(await screen.findByText(/^Your account was deleted, so its data/)).toBeVisible();
  });

  async function confirmDeletionAsNewOwner() {
    const routes = {};
    await renderApp('/profile/delete-account', { user: { role: 'member' }, routes });
    await tapButton('Delete my account');
    Object.assign(routes, ONLINE_ROUTES, {
      'GET /changes': respondWithJson({
        members: [OWNER],
        invitationIds: [],
        cursor: '1',
        hasMore: false,
      }),
      'POST /account/reconcile': respondWithAccount({ role: 'owner' }),
      'DELETE /account': respondWithError(409, 'role_changed'),
    });
    await tapButton('Delete for good');
    return routes;
  }

  it('asks again when the user has just become the owner', async () => {
    await confirmDeletionAsNewOwner();

    expect(await screen.findByText('You’re now the family’s owner')).toBeVisible();
  });

  it('stops saying that nothing was deleted when a second attempt gets no response', async () => {
    const routes = await confirmDeletionAsNewOwner();
    await screen.findByText(/^Nothing was deleted/);
    Object.assign(routes, { 'DELETE /account': dropRequest });

    await tapButton('Delete my account');
    await tapButton('Delete for good');

    await screen.findByText('Deleting your account needs a connection.');
    expect(screen.queryByText(/^Nothing was deleted/)).toBeNull();
  });

  it('needs a connection, and says that it cancels no subscription', async () => {
    await renderApp('/profile/delete-account');

    await tapButton('Delete my account');
    await tapButton('Delete for good');

    expect(await screen.findByText('Deleting your account needs a connection.')).toBeOnTheScreen();
    expect(screen.getByText('This doesn’t cancel a subscription')).toBeVisible();
  });

  it.each([
    [/^Hand it over to Sam/, { successorUserId: CAREGIVER.userId }],
    [/^Delete it for everyone/, { deleteHousehold: true }],
  ])('waits for the owner’s choice, then sends %s', async (choiceName, expectedParams) => {
    const deleteAccount = jest.fn(respondWithJson({}));
    await renderApp('/profile/delete-account', {
      members: [OWNER, CAREGIVER],
      routes: { ...ONLINE_ROUTES, 'DELETE /account': deleteAccount },
    });
    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();

    await tapByRole('radio', choiceName);
    await tapButton('Delete my account');
    await tapButton('Delete for good');

    expect(await screen.findByText('Continue with email')).toBeVisible();
    expect(deleteAccount.mock.lastCall?.[0].params).toEqual({
      confirmedRole: 'owner',
      ...expectedParams,
    });
  });
});
