import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { logFood, openLogSheet, swipeLogRow } from '../support/logSheet';

const BANANA_ROW = /^Banana/;

test('acceptance check 3: a loved banana is under Tried and Liked with 1 offering', async ({
  phone,
}) => {
  await phone.signIn(await createAccount());
  await phone.tap('tab', 'Foods');
  await phone.tap('radio', 'Tried 0');
  await expect(phone.getByText('First tastes go here')).toBeVisible();

  await logFood(phone, { foodName: 'Banana', liking: 'loved' });

  await expect(phone.getByRole('radio', 'Tried 1')).toBeChecked();
  await expect(phone.getByRole('button', BANANA_ROW)).toContainText('Offered once · Today');
  await phone.tap('radio', 'Liked 1');
  await expect(phone.getByRole('radio', 'Liked 1')).toBeChecked();
  await expect(phone.getByRole('button', BANANA_ROW)).toContainText('Offered once · Today');
});

test('acceptance check 4: a later refusal moves banana from Liked to To Retry', async ({
  phone,
}) => {
  await phone.signIn(await createAccount());
  await logFood(phone, { foodName: 'Banana', liking: 'loved', isYesterday: true });
  await phone.tapButton('1 Liked');
  await expect(phone.getByRole('button', BANANA_ROW)).toContainText('Offered once · Yesterday');

  await logFood(phone, { foodName: 'Banana', liking: 'refused' });

  await expect(phone.getByRole('radio', 'Liked 0')).toBeChecked();
  await expect(phone.getByRole('button', BANANA_ROW)).toBeHidden();
  await phone.tap('radio', 'To Retry 1');
  await expect(phone.getByRole('button', BANANA_ROW)).toContainText('Offered twice · Today');
});

test('acceptance check 10: an offline log survives a restart and reaches a second phone', async ({
  phone,
  secondPhone,
}) => {
  const email = await createAccount();
  await phone.signIn(email);
  await expect(phone.getByText('Try next')).toBeVisible();
  await phone.goOffline();

  await logFood(phone, { foodName: 'Banana' });
  await phone.launchApp('/foods');
  await expect(phone.getByRole('button', BANANA_ROW)).toContainText('Offered once');
  await secondPhone.signIn(email);
  await expect(secondPhone.getByRole('button', '0 Tried')).toBeVisible();

  const pushResponse = phone.page.waitForResponse(/\/foodlogs$/);
  await phone.goOnline();
  await pushResponse;

  await secondPhone.launchApp('/foods');
  await expect(secondPhone.getByRole('button', BANANA_ROW)).toContainText('Offered once');
});

test('a swipe deletes a log, and Undo restores it', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await logFood(phone, { foodName: 'Banana' });
  await phone.launchApp('/foods/banana');

  await swipeLogRow(phone);
  await phone.getByText('Delete').click();
  await expect(phone.getByText('Not offered yet')).toBeVisible();
  await phone.tapButton('Undo');

  await expect(phone.getByText('Offered once')).toBeVisible();
});

test('an emergency symptom brings the call button into view', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await openLogSheet(phone);
  await phone.tap('radio', 'Mild');

  await phone.tap('checkbox', 'Swollen lips or face');

  await expect(phone.getByRole('button', 'Call 911')).toBeInViewport({ ratio: 1 });
});
