import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { serverCacheTable } from '@/db/stateTables';
import type { Session } from '@/services/session';
import {
  CAREGIVER,
  ONLINE_ROUTES,
  OWNER,
  respondWithAccount,
} from '@tests/support/accountFixtures';
import { enterForeground } from '@tests/support/appState';
import { buildFoodLog } from '@tests/support/factories';
import { fillField, tapButton } from '@tests/support/gestures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { dropRequest, respondWithError, respondWithJson } from '@tests/support/testNetwork';
import { createTestSession } from '@tests/support/testSession';

const CAREGIVERS_PATH = '/profile/caregivers';
const EXPIRES_AT = new Date(2027, 0, 16, 12).toISOString();

const AS_MEMBER: AppOptions = {
  user: { role: 'member' },
  members: [
    { ...CAREGIVER, role: 'owner' },
    { ...OWNER, role: 'member' },
  ],
};

function storeInvitation(session: Session) {
  return serverCacheTable.set(session.database, 'receivedInvitations', [
    { id: 'invitation', inviterName: 'Sam', inviterEmail: CAREGIVER.email, expiresAt: EXPIRES_AT },
  ]);
}

describe('Caregivers, for the owner', () => {
  it('lists a pending invitation with its expiry', async () => {
    const invitations = [{ id: 'invitation', email: 'nanny@spoonlet.test', expiresAt: EXPIRES_AT }];
    await renderApp(CAREGIVERS_PATH, {
      members: [OWNER],
      routes: { 'GET /household': respondWithJson({ invitations }) },
    });

    expect(await screen.findByText('nanny@spoonlet.test')).toBeVisible();
    expect(screen.getByText('Expires Jan 16')).toBeVisible();
  });

  it('lists the members offline, and says that the invitations did not load', async () => {
    await renderApp(CAREGIVERS_PATH, { members: [OWNER, CAREGIVER] });

    expect(await screen.findByText('Invitations didn’t load')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Remove Sam' })).toBeVisible();
  });

  it('keeps the address of an existing member and says why it was refused', async () => {
    await renderApp(CAREGIVERS_PATH, {
      routes: { 'POST /household/invitations': respondWithError(409, 'already_member') },
    });

    await tapButton('Invite a caregiver');
    await fillField('Email address', CAREGIVER.email);
    await tapButton('Send invitation');

    expect(screen.getByText('This person is already in your family.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@spoonlet.test');
  });
});

describe('Caregivers, for a member', () => {
  it('offers neither inviting nor removing', async () => {
    await renderApp(CAREGIVERS_PATH, AS_MEMBER);

    expect(await screen.findByText('Sam')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Invite|Remove)/ })).toBeNull();
  });

  it('warns about unsynced changes before leaving', async () => {
    await renderApp(CAREGIVERS_PATH, AS_MEMBER);

    await tapButton('Leave this family');

    expect(screen.getByText(/^This phone has 1 change not synced yet/)).toBeVisible();
  });

  it('explains a removal, and counts the changes that it lost', async () => {
    const householdId = randomUUID();
    const routes = {
      ...ONLINE_ROUTES,
      'PUT /foodlogs': respondWithError(409, 'household_changed'),
      'POST /account/reconcile': jest
        .fn(respondWithAccount({ householdId }))
        .mockImplementationOnce(respondWithAccount({ householdId }, 'membership_ended')),
    };
    await renderApp('/', { ...AS_MEMBER, foodLogs: [buildFoodLog(), buildFoodLog()], routes });

    expect(await screen.findByText('2 changes didn’t reach the family')).toBeVisible();
    await tapButton('Continue');

    expect(await screen.findByText('Meet your baby')).toBeVisible();
  });
});

describe('a received invitation', () => {
  it('comes before Baby Setup and names the inviter', async () => {
    await renderApp('/', { babies: [], prepareSession: storeInvitation });

    expect(await screen.findByText('From Sam')).toBeVisible();
    expect(screen.queryByText('Meet your baby')).toBeNull();
  });

  it('keeps the text of Baby Setup when it arrives during typing', async () => {
    const routes = {
      ...ONLINE_ROUTES,
      'POST /invitations/invitation/decline': respondWithJson({}),
    };
    const { databaseStore } = await renderApp('/', { babies: [], routes });
    await fillField('Name', 'Noé');
    await storeInvitation(await createTestSession({ databaseStore }));
    Object.assign(routes, { 'GET /invitations': dropRequest });
    await enterForeground();
    await tapButton('Decline');
    Object.assign(routes, ONLINE_ROUTES);

    await tapButton('Decline invitation');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Noé');
  });

  it('stays open when joining fails offline', async () => {
    await renderApp('/', { babies: [], prepareSession: storeInvitation });

    await tapButton('Join the family');

    expect(await screen.findByText(/^Spoonlet can’t connect/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join the family' })).toBeEnabled();
  });

  it('offers the export instead of joining to a parent who has a baby', async () => {
    await renderApp('/profile', { prepareSession: storeInvitation });

    await tapButton(/^You’re invited/);

    expect(await screen.findByText(/^To join, first remove Léa/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Export your logs' })).toBeVisible();
    expect(screen.queryByText('Join the family')).toBeNull();
  });
});
