import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { insertNotice } from '@/db/noticeQueries';
import { serverCacheTable } from '@/db/stateTables';
import type { Session } from '@/services/session';
import {
  CAREGIVER,
  ONLINE_ROUTES,
  OWNER,
  respondWithAccount,
  TWIN,
} from '@tests/support/accountFixtures';
import { enterForeground } from '@tests/support/appState';
import { BABY_ID, buildBaby, buildFoodLog } from '@tests/support/factories';
import { fillField, tapButton } from '@tests/support/gestures';
import { getAppSession, renderApp, type AppOptions } from '@tests/support/renderApp';
import { dropRequest, respondWithError, respondWithJson } from '@tests/support/testNetwork';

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
    await renderApp('/', { babies: [], routes });
    await fillField('Name', 'Noé');
    await storeInvitation(getAppSession());
    Object.assign(routes, { 'GET /overview': dropRequest });
    await enterForeground();
    await tapButton('Decline');
    Object.assign(routes, ONLINE_ROUTES);

    await tapButton('Decline invitation');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Noé');
  });

  it('stays open when joining fails offline', async () => {
    await renderApp('/', { babies: [], prepareSession: storeInvitation });

    await fillField('Your name', 'Alex');
    await tapButton('Join the family');

    expect(await screen.findByText(/^Spoonlet can’t connect/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join the family' })).toBeEnabled();
  });

  it('asks for a name before joining', async () => {
    await renderApp('/', { babies: [], prepareSession: storeInvitation });

    await tapButton('Join the family');

    expect(await screen.findByText('Enter your name.')).toBeVisible();
  });

  describe('for a parent who has a baby', () => {
    const twin = { id: randomUUID(), name: 'Noé', hasSameBirthDate: true };
    const baby = { id: BABY_ID, name: 'Léa', candidates: [twin], suggestedBabyId: null };

    async function openInvitation(preview?: object, options: AppOptions = {}) {
      const routes = preview && { 'GET /invitations/invitation/preview': respondWithJson(preview) };
      await renderApp('/', { prepareSession: storeInvitation, routes, ...options });
      await tapButton(/^You’re invited/);
    }

    it('opens from Today, says who will see the baby, and keeps a twin separate', async () => {
      await openInvitation({ obstacle: null, caregiverNames: ['Nana', null], babies: [baby] });

      expect(await screen.findByText('Sam, Nana and 1 other caregiver will see Léa')).toBeVisible();
      await fillField('Your name', 'Alex');
      await tapButton('Continue');

      expect(await screen.findByRole('radio', { name: /^Keep separate/ })).toBeChecked();
    });

    it('cannot be accepted before it has said who will see the baby', async () => {
      await openInvitation();

      expect(await screen.findByText('The details didn’t load')).toBeVisible();
      expect(screen.getByRole('button', { name: 'Join the family' })).toBeDisabled();
    });

    it('names the caregivers who must be removed first', async () => {
      const preview = { obstacle: 'household_has_members', caregiverNames: [], babies: [] };
      await openInvitation(preview, { members: [OWNER, { ...CAREGIVER, displayName: 'Nana' }] });

      expect(await screen.findByText(/first remove Nana from your family/)).toBeVisible();
      expect(screen.queryByText('Join the family')).toBeNull();
    });
  });
});

describe('adding a baby', () => {
  it('tells a parent on Baby Setup which address a partner must invite', async () => {
    await renderApp('/', { babies: [] });

    await tapButton(/^Joining a partner/);

    expect(await screen.findByText(OWNER.email)).toBeOnTheScreen();
  });

  it('says who will see the baby in a shared household', async () => {
    await renderApp('/babies/new', AS_MEMBER);

    expect(await screen.findByText(/^Sam will see this baby/)).toBeVisible();
  });

  it('lets a member delete, but not merge, a baby that they added', async () => {
    const babies = [buildBaby({ createdByUserId: OWNER.userId }), TWIN];
    await renderApp(`/babies/${BABY_ID}`, { ...AS_MEMBER, babies });

    expect(await screen.findByRole('button', { name: 'Delete Léa' })).toBeVisible();
    expect(screen.queryByText('Merge with a duplicate')).toBeNull();
  });
});

it.each([
  { screenName: 'Today', babies: [buildBaby()] },
  { screenName: 'Baby Setup', babies: [] },
])('shows a notice on $screenName until it is dismissed', async ({ babies }) => {
  await renderApp('/', {
    babies,
    prepareSession: ({ database }) =>
      insertNotice(database, { type: 'babyDeleted', id: TWIN.id, babyName: 'Noé' }),
  });

  await tapButton('Got it: Noé’s profile was deleted');

  await waitFor(() => expect(screen.queryByText('Noé’s profile was deleted')).toBeNull());
});
