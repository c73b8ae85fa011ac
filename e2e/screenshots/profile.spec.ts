import { createAccount, createDemoAccount, generateEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addMember } from '../support/households';
import { logFood } from '../support/logSheet';
import { fulfillWithError } from '../support/responses';
import { captureScreen, captureSection } from '../support/screenshots';

test('profile', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tapButton('Profile');
  await expect(phone.getByText('Everything is synced')).toBeVisible();
  await expect(phone.getByText('Share with a partner')).toBeVisible();
  await captureScreen(phone, 'profile');

  await phone.tapButton(/^Edit your name/);
  await captureScreen(phone, 'profile-name');
  await phone.tapButton('Close');

  await phone.tap('switch', 'Daily tip');
  await phone.tapButton('Deny');
  await expect(phone.getByRole('button', 'Open settings')).toBeVisible();
  await captureSection(phone, 'profile-tip-denied', 'Notifications');

  await phone.tap('switch', 'Daily tip');
  await phone.tapButton('Allow');
  await expect(phone.getByText('Every day at')).toBeVisible();
  await captureSection(phone, 'profile-tip-on', 'Notifications');
  await captureSection(phone, 'profile-account', 'Account');

  await phone.tapButton('Credits');
  await captureScreen(phone, 'profile-credits');
});

test('profile without a baby', async ({ phone }) => {
  await phone.signIn(generateEmail());
  await phone.tapButton('Profile');
  await expect(phone.getByText('Add your name')).toBeVisible();
  await captureScreen(phone, 'profile-no-baby');
});

test('unsynced and flagged records', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.goOffline();
  await logFood(phone, { foodName: 'Banana' });
  await logFood(phone, { foodName: 'Egg', reaction: 'mild' });
  await phone.tapButton(/^Profile/);
  await expect(phone.getByText('You’re offline')).toBeVisible();
  await captureSection(phone, 'profile-offline', 'Sync');

  await phone.tapButton('Sign out');
  await captureScreen(phone, 'profile-sign-out-unsynced');
  await phone.tapButton('Stay signed in');

  const rejection = { code: 'invalid_request', message: 'items is invalid' };
  await phone.page.route('**/foodlogs', (route) => fulfillWithError(route, 400, rejection));
  await phone.goOnline();
  await phone.tapButton(/^2 changes need a look/);
  await expect(phone.getByText('Banana log')).toBeVisible();
  await captureScreen(phone, 'flagged-records');

  await phone.tapButton('Retry Banana log');
  await phone.tapButton('Discard Egg log');
  await captureScreen(phone, 'flagged-discard');
  await phone.tapButton('Discard');
  await phone.page.unroute('**/foodlogs');
  await phone.tapButton('Retry Banana log');
  await expect(phone.getByText('Nothing needs a look')).toBeVisible();
  await captureScreen(phone, 'flagged-empty');
});

test('account deletion', async ({ phone }) => {
  const email = await createAccount();
  await phone.signIn(email);
  await phone.tapButton('Profile');
  await phone.tapButton('Delete account');
  await captureScreen(phone, 'delete-account');

  await addMember(email, 'Sam');
  await phone.tapButton('Delete my account');
  await captureScreen(phone, 'delete-account-confirmation');
  await phone.tapButton('Delete for good');
  await expect(phone.getByText('Your caregivers just changed')).toBeVisible();
  await phone.tap('radio', /^Hand it over to Sam/);
  await expect(phone.getByText('Your caregivers just changed')).toBeHidden();
  await captureScreen(phone, 'delete-account-owner');
});
