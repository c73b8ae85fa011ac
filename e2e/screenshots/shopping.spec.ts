import { createAccount, createDemoAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { addItem, createShoppingAccount, getLine } from '../support/shopping';

test('shopping list of a week', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.launchApp('/shopping');
  await expect(getLine(phone, 'Bananas')).toBeChecked();
  await captureScreen(phone, 'shopping');

  await phone.tapButton('Meals with Bananas');
  await captureScreen(phone, 'shopping-line');
  await phone.tapButton('Close');

  await getLine(phone, 'Bananas').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getByRole('radio', 'US measures')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(phone, 'shopping-end');
});

test('shopping list with an affected meal', async ({ phone }) => {
  const name = 'Marie-Charlotte Anne Joséphine';
  await phone.signIn(
    await createShoppingAccount({ baby: { name, knownAllergenIds: ['wheat', 'milk'] } }),
  );
  await phone.launchApp('/shopping');
  await addItem(phone, 'cheddar');
  await expect(phone.getByRole('button', 'Replace it')).toBeVisible();
  await captureScreen(phone, 'shopping-affected');

  await phone.tapButton('Edit Cheddar');
  await captureScreen(phone, 'shopping-edit');
});

test('shopping list without a plan', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.launchApp('/shopping');
  await expect(phone.getByText('Nothing to buy yet')).toBeVisible();
  await captureScreen(phone, 'shopping-empty');

  await addItem(phone, 'wipes');
  await getLine(phone, 'Wipes').click();
  await phone.fillField('Add anything', 'a very long note '.repeat(7));
  await phone.tapButton('Add to the list');
  await captureScreen(phone, 'shopping-done-and-error');
});
