import { fetchSignInCode } from '@tests/support/serverProcess';
import { createAccount, generateEmail, getPastDate } from '../support/accounts';
import { getServerUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { fulfillWithError } from '../support/responses';
import { captureScreen } from '../support/screenshots';

test('welcome', async ({ phone }) => {
  await phone.launchApp();
  for (const pageNumber of [1, 2, 3]) {
    await phone.tap('tab', `Page ${pageNumber} of 3`);
    await captureScreen(phone, `welcome-${pageNumber}`);
  }
});

test('sign-in', async ({ phone }) => {
  const email = generateEmail();
  await phone.launchApp();
  await phone.tapButton('Continue with email');
  await captureScreen(phone, 'sign-in-email');

  await phone.fillField('Email address', 'camille@');
  await phone.tapButton('Send code');
  await captureScreen(phone, 'sign-in-email-invalid');

  await phone.fillField('Email address', email);
  await phone.tapButton('Send code');
  await phone.fillField('Sign-in code', '');
  await captureScreen(phone, 'sign-in-code');

  const code = await fetchSignInCode(getServerUrl(), email);
  await phone.fillField('Sign-in code', code === '123456' ? '654321' : '123456');
  await captureScreen(phone, 'sign-in-code-wrong');

  await phone.page.route('**/changes?*', (route) => route.abort());
  await phone.fillField('Sign-in code', code);
  await expect(phone.getByRole('button', 'Try again')).toBeVisible();
  await captureScreen(phone, 'first-sync-failed');

  await phone.page.route('**/changes?*', () => {});
  await phone.tapButton('Try again');
  await captureScreen(phone, 'first-sync');
});

test('expired session', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.page.route('**/changes?*', (route) =>
    fulfillWithError(route, 401, { code: 'unauthorized' }),
  );
  await phone.launchApp();
  await expect(phone.getByText('You were signed out')).toBeVisible();
  await captureScreen(phone, 'welcome-signed-out');
});

test('baby setup', async ({ phone }) => {
  await phone.signIn(generateEmail());
  await captureScreen(phone, 'baby-setup');

  await phone.tapButton('Save');
  await captureScreen(phone, 'baby-setup-errors');

  await phone.fillField('Name', 'Léa');
  await phone.tapButton(/^Birth date/);
  await phone.answerPicker('date', getPastDate({ months: 6, days: 17 }));
  await phone.tap('checkbox', 'Milk');
  await phone.tapButton('Born early, eczema or a diet?');
  await phone.tap('radio', 'Vegetarian');
  await captureScreen(phone, 'baby-setup-optional');

  await phone.tapButton('Save');
  await expect(phone.getByRole('button', '0 Tried')).toBeVisible();
  await captureScreen(phone, 'dashboard-first-day');
});

test('not found', async ({ phone }) => {
  await phone.launchApp('/no-such-page');
  await expect(phone.getByRole('heading', 'We can’t find that page')).toBeVisible();
  await captureScreen(phone, 'not-found');
});
