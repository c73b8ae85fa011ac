import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openLogSheet, saveLogSheet, selectFood } from '../support/logSheet';
import { captureScreen } from '../support/screenshots';

test('severe reaction from another phone', async ({ phone, secondPhone }) => {
  const email = await createAccount();
  await phone.signIn(email);
  await phone.goOffline();
  await secondPhone.signIn(email);
  await openLogSheet(secondPhone);
  await selectFood(secondPhone, 'Egg');
  await secondPhone.tap('radio', 'Mild');
  await secondPhone.tap('checkbox', 'Swollen lips or face');
  const pushResponse = secondPhone.page.waitForResponse('**/foodlogs');
  await saveLogSheet(secondPhone);
  await pushResponse;

  await phone.goOnline();

  await expect(phone.getByRole('heading', 'Léa’s reaction is severe')).toBeVisible();
  await captureScreen(phone, 'severe-alert');
});
