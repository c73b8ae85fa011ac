import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { selectFood } from '../support/logSheet';

test('a switch to dark mode recolors the open Log sheet and keeps its draft', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.tapButton('Log food');
  await selectFood(phone, 'Banana');

  await phone.page.emulateMedia({ colorScheme: 'dark' });

  const closeIcon = phone.getByRole('button', 'Close').locator('div');
  await expect(closeIcon).toHaveCSS('color', 'rgb(245, 241, 232)');
  await expect(phone.getByRole('checkbox', 'Banana')).toBeChecked();
});
