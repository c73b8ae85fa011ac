import { addDays } from 'date-fns/addDays';
import { createAccount, createDemoAccount } from '../support/accounts';
import { countTaps, LABEL_FIELD, openNewDishSheet } from '../support/dishes';
import { expect, test } from '../support/fixtures';
import { openLogSheet, saveLogSheet, selectFood } from '../support/logSheet';
import type { Phone } from '../support/phone';

const LABEL = 'Organic pear purée (52%), bananas, mango, whole grain oat flour, carrots';
/** A phone's Paste menu item, which a browser does not have. */
const PASTE_TAP_COUNT = 1;

function countTapsToLog(phone: Phone, name: string): Promise<number> {
  return countTaps(phone, async () => {
    await openLogSheet(phone);
    await expect(phone.getByRole('checkbox', name)).toBeInViewport({ ratio: 1 });
    await phone.tap('checkbox', name);
    await saveLogSheet(phone);
  });
}

test('a pasted label is a logged product in 6 taps, and in 3 on a second phone the next day', async ({
  phone,
  secondPhone,
}) => {
  const email = await createAccount();
  await phone.signIn(email);
  const pushResponse = phone.page.waitForResponse(/\/foodlogs$/);

  const tapCount = await countTaps(phone, async () => {
    await openLogSheet(phone);
    await openNewDishSheet(phone);
    await expect(phone.getByRole('textbox', 'Name')).toBeFocused();
    await phone.page.keyboard.insertText('Breakfast pouch');
    await phone.tap('textbox', LABEL_FIELD);
    await phone.page.keyboard.insertText(LABEL);
    await expect(phone.getByRole('button', /^Remove /)).toHaveCount(5);
    await phone.tapButton('Add food');
    await saveLogSheet(phone);
  });
  expect(tapCount + PASTE_TAP_COUNT).toBe(6);

  await pushResponse;
  await secondPhone.page.clock.setSystemTime(addDays(new Date(), 1));
  await secondPhone.signIn(email);
  expect(await countTapsToLog(secondPhone, 'Breakfast pouch')).toBe(3);

  await secondPhone.tapButton('6 Tried');
  await expect(secondPhone.getByRole('button', /^Mango/)).toContainText('Offered twice · Today');
});

test('yesterday’s dal of eight ingredients takes 3 taps', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());

  expect(await countTapsToLog(phone, 'Family dal')).toBe(3);

  await phone.launchApp('/diary');
  await expect(phone.getByRole('button', /^Family dal/)).toContainText('Turmeric');
});

test('discarding the Log sheet discards a dish that was added there', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await openLogSheet(phone);
  await selectFood(phone, 'Banana');
  await selectFood(phone, 'Mango');
  await phone.tapButton('Save as a dish');
  await phone.fillField('Name', 'Sunshine bowl');
  await phone.tapButton('Done');
  await expect(phone.getByRole('button', '2 foods in Sunshine bowl')).toBeVisible();

  await phone.tapButton('Close');
  await phone.tapButton('Discard');

  await openLogSheet(phone);
  await phone.fillField('Search or add a food', 'Sunshine bowl');
  await expect(phone.getByRole('button', /^Add “Sunshine bowl”/)).toBeVisible();
});
