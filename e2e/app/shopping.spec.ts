import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/fixtures';
import { addMember } from '../support/households';
import type { Phone } from '../support/phone';
import { addItem, createShoppingAccount, getLine } from '../support/shopping';

async function shopOffline(phone: Phone, email: string, name: string, text: string): Promise<void> {
  await phone.signIn(email);
  await phone.tapButton('Shopping');
  await expect(getLine(phone, name)).toBeVisible();
  await phone.goOffline();
  await getLine(phone, name).click();
  await addItem(phone, text);
}

async function reconnectPhone(phone: Phone): Promise<void> {
  const pushResponse = phone.page.waitForResponse(
    (response) =>
      response.url().endsWith('/shoppingitems') && response.request().method() === 'PUT',
  );
  await phone.goOnline();
  await pushResponse;
}

test('two phones tick different lines and type the same item offline', async ({
  phone,
  secondPhone,
}) => {
  const email = await createShoppingAccount();
  const memberEmail = await addMember(email, 'Sam');
  await Promise.all([
    shopOffline(phone, email, 'Avocados', 'Wipes'),
    shopOffline(secondPhone, memberEmail, 'Bananas', 'wipes'),
  ]);

  await reconnectPhone(phone);
  await reconnectPhone(secondPhone);
  await phone.goOffline();
  await phone.goOnline();

  for (const device of [phone, secondPhone]) {
    await expect(getLine(device, 'Avocados')).toBeChecked();
    await expect(getLine(device, 'Bananas')).toBeChecked();
    await expect(getLine(device, 'Bread')).not.toBeChecked();
    await expect(getLine(device, 'Wipes')).toHaveCount(1);
  }
});

test('a ticked line keeps its position, and is left out of the shared text', async ({ phone }) => {
  await phone.signIn(await createShoppingAccount());
  await phone.launchApp('/shopping');
  await getLine(phone, 'Avocados').hover();
  const bounds = await getLine(phone, 'Avocados').boundingBox();

  await getLine(phone, 'Avocados').click();

  await expect(getLine(phone, 'Avocados')).toBeChecked();
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Share the list');
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    'Shopping list\n\nFruit and vegetables\n- Bananas, 1\n\nBakery\n- Bread, 1 slice',
  );
  expect(await getLine(phone, 'Avocados').boundingBox()).toEqual(bounds);
});
