import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureSection } from '../support/screenshots';

test('the Urgent Notice and CPR, signed out', async ({ phone }) => {
  await phone.launchApp();
  await phone.tapButton('Emergency help');
  await captureScreen(phone, 'urgent-notice');
  await captureSection(phone, 'urgent-notice-positions', 'Afterward');
  await phone.tapButton('Show CPR steps');
  await captureScreen(phone, 'cpr');
});

test('choking first aid', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.tapButton('Emergency help');
  await phone.tapButton('Choking? First aid');
  await captureScreen(phone, 'first-aid');
  await phone.tap('radio', '12 months and up');
  await captureSection(phone, 'first-aid-child', 'If it’s choking');
  await captureSection(phone, 'first-aid-cpr', 'Not responding? Start CPR');
});

test('emergency help in an unknown region', async ({ phone }) => {
  await phone.page.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', { value: ['en-KE'] }),
  );
  await phone.launchApp('/urgent-notice');
  await expect(phone.getByText('Call your local emergency number')).toBeVisible();
  await captureScreen(phone, 'urgent-notice-unknown-region');
});
