import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen, scrollToHeading } from '../support/screenshots';

test('the Urgent Notice and CPR, signed out', async ({ phone }) => {
  await phone.launchApp();
  await phone.tapButton('Emergency help');
  await captureScreen(phone, 'urgent-notice');
  await scrollToHeading(phone, 'Afterward');
  await captureScreen(phone, 'urgent-notice-positions');
  await phone.tapButton('Show CPR steps');
  await captureScreen(phone, 'cpr');
});

test('choking first aid', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.tapButton('Emergency help');
  await phone.tapButton('Choking? First aid');
  await captureScreen(phone, 'first-aid');
  await phone.tap('radio', '12 months and up');
  await scrollToHeading(phone, 'If it’s choking');
  await captureScreen(phone, 'first-aid-child');
  await scrollToHeading(phone, 'Not responding? Start CPR');
  await captureScreen(phone, 'first-aid-cpr');
});

test('emergency help in an unknown region', async ({ phone }) => {
  await phone.page.addInitScript(() =>
    Object.defineProperty(navigator, 'languages', { value: ['en-KE'] }),
  );
  await phone.launchApp('/urgent-notice');
  await expect(phone.getByText('Call your local emergency number')).toBeVisible();
  await captureScreen(phone, 'urgent-notice-unknown-region');
});
