import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addMember } from '../support/households';
import { openLogSheet, saveLogSheet, selectFood } from '../support/logSheet';
import type { Phone } from '../support/phone';

async function reconnectAndPush(phone: Phone): Promise<void> {
  const pushResponse = phone.page.waitForResponse(/\/foodlogs$/);
  await phone.goOnline();
  await pushResponse;
}

async function openMealEditor(phone: Phone): Promise<void> {
  await phone.tapButton('Diary');
  await phone.tapButton(/^Edit or delete the/);
  await phone.tapButton('Edit');
  await expect(phone.getByRole('button', 'Save')).toBeInViewport({ ratio: 1 });
}

async function addNote(phone: Phone, note: string): Promise<void> {
  await phone.tapButton('Add a note');
  await phone.fillField('Note', note);
}

test('two phones edit a meal that was logged offline, and both show every entry', async ({
  phone,
  secondPhone,
}) => {
  const ownerEmail = await createAccount();
  const memberEmail = await addMember(ownerEmail, 'Sam');
  await Promise.all([phone.signIn(ownerEmail), secondPhone.signIn(memberEmail)]);
  await Promise.all([phone.goOffline(), secondPhone.goOffline()]);
  await openLogSheet(phone);
  await selectFood(phone, 'Mango');
  await selectFood(phone, 'Pear');
  await saveLogSheet(phone);
  await reconnectAndPush(phone);
  await secondPhone.goOnline();
  for (const device of [phone, secondPhone]) {
    await openMealEditor(device);
    await device.goOffline();
  }

  await phone.tap('radio', 'Loved');
  await phone.tap('radio', 'Mild');
  await phone.tap('checkbox', 'A few hives (raised bumps)');
  await addNote(phone, 'Gagged once');
  await saveLogSheet(phone);
  await selectFood(secondPhone, 'Peanut butter');
  await secondPhone.tap('radio', 'Mild');
  await secondPhone.tapButton('Tummy');
  await secondPhone.tap('checkbox', /^Vomited once/);
  await addNote(secondPhone, 'Ate at Grandma’s');
  await saveLogSheet(secondPhone);
  for (const device of [phone, secondPhone]) await reconnectAndPush(device);
  // Reconnecting starts the sync that pulls the merged meal.
  await phone.goOffline();
  await phone.goOnline();

  for (const device of [phone, secondPhone]) {
    await expect(device.getByRole('heading', 'Léa’s reaction is severe')).toBeVisible();
    await device.tapButton('Close');
    await device.page.goBack();
    await expect(device.getByRole('button', /A few hives.*Vomited once/)).toBeVisible();
    await expect(device.getByText(/Gagged once\sAte at Grandma’s/)).toHaveCount(1);
    await expect(device.getByRole('button', /^Mango.*Loved/)).toBeVisible();
    await expect(device.getByRole('button', /^Peanut butter.*Severe/)).toBeVisible();
  }
});
