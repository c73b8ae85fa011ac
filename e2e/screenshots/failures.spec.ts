import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { selectFood } from '../support/logSheet';
import type { Phone } from '../support/phone';
import { captureScreen } from '../support/screenshots';

/** In a browser, expo-sqlite posts each statement to a worker. */
async function disableDatabase({ page }: Phone, failureMode: 'hang' | 'throw') {
  await page.evaluate((mode) => {
    Worker.prototype.postMessage = () => {
      if (mode === 'throw') throw new Error('disk I/O error');
    };
  }, failureMode);
}

async function openDashboard(phone: Phone) {
  await phone.signIn(await createAccount());
  await expect(phone.getByText('Try next')).toBeVisible();
  await phone.page.waitForLoadState('networkidle');
}

test('loading', async ({ phone }) => {
  await openDashboard(phone);
  await disableDatabase(phone, 'hang');
  await phone.tap('tab', 'Foods');
  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
  await captureScreen(phone, 'loading');
});

test('failed read', async ({ phone }) => {
  await openDashboard(phone);
  await disableDatabase(phone, 'throw');
  await phone.tapButton('Diary');
  await expect(phone.getByRole('heading', 'This didn’t load').last()).toBeVisible();
  await captureScreen(phone, 'read-failed');
});

test('failed save', async ({ phone }) => {
  await openDashboard(phone);
  await phone.tapButton('Log food');
  await selectFood(phone, 'Banana');
  await disableDatabase(phone, 'throw');
  await phone.tapButton('Save');
  await expect(phone.getByText(/try again/i)).toBeVisible();
  await captureScreen(phone, 'log-save-failed');
});

test('error boundary', async ({ phone }) => {
  await phone.page.addInitScript(() => localStorage.setItem('spoonlet.session', 'invalid JSON'));
  await phone.launchApp();
  await expect(phone.getByRole('heading', 'Something went wrong')).toBeVisible();
  await captureScreen(phone, 'error-boundary');
});
