import { createAccount, fetchCredentials } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addMember, createClientFor } from '../support/households';
import { logFood } from '../support/logSheet';
import { fulfillWithError } from '../support/responses';
import { captureScreen } from '../support/screenshots';

test('deletion by a member who has become the owner, then on another phone', async ({ phone }) => {
  const ownerEmail = await createAccount();
  const { user } = await fetchCredentials(await addMember(ownerEmail, 'Sam'));
  await phone.signIn(user.email);
  await phone.tapButton(/^Profile/);
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');

  const ownerApi = await createClientFor(ownerEmail);
  await ownerApi.delete('/account', { query: { successorUserId: user.id } });
  await phone.tapButton('Delete for good');
  await expect(phone.getByText('You’re now the family’s owner')).toBeVisible();
  await captureScreen(phone, 'delete-account-role-changed');

  const memberApi = await createClientFor(user.email);
  await memberApi.delete('/account');
  await phone.launchApp();
  await expect(phone.getByText('Your account was deleted')).toBeVisible();
  await captureScreen(phone, 'welcome-account-deleted');
});

test('a membership that a restore lost', async ({ phone }) => {
  await phone.signIn(await addMember(await createAccount(), 'Sam'));
  await phone.page.route('**/account/reconcile', (route) =>
    fulfillWithError(route, 409, { code: 'membership_unconfirmed' }),
  );
  await phone.launchApp('/profile');
  await expect(phone.getByText('Waiting to rejoin your family')).toBeVisible();
  await captureScreen(phone, 'profile-unconfirmed-membership');

  await phone.tapButton('Continue on my own');
  await captureScreen(phone, 'profile-continue-alone');
});

test('sign-out with a queued log', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.page.route('**/foodlogs', () => {});
  await logFood(phone, { foodName: 'Banana' });
  await phone.tapButton(/^Profile/);
  await phone.tapButton('Sign out');
  await expect(phone.getByText('Sending your changes first')).toBeVisible();
  await captureScreen(phone, 'profile-sign-out-syncing');
});
