import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { DOWNLOAD_TIMEOUT_MS, type Phone } from '../support/phone';
import { searchRecipes } from '../support/recipes';

const FIRST_STEP = 'Simmer the blackberries';

async function openPremiumRecipe(phone: Phone): Promise<void> {
  await phone.signIn(await createAccount());
  await searchRecipes(phone, 'Blackberry chia');
  await phone.tapButton(/^Blackberry chia pudding/);
}

test('acceptance check 11: a purchase opens the premium recipe, and Profile shows premium', async ({
  phone,
}) => {
  await openPremiumRecipe(phone);
  await expect(phone.getByRole('heading', 'Spoonlet Premium')).toBeVisible();

  await phone.tapButton('Subscribe for $39.99 a year');
  await phone.tapButton('Succeed');
  await expect(phone.getByText(FIRST_STEP)).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });

  await phone.tapButton('Back');
  await phone.tapButton('Profile');
  await expect(phone.getByText('Spoonlet Premium')).toBeVisible();
  await expect(phone.getByText('Active until')).toBeVisible();
});

test('retries a receipt that failed to send, then opens the recipe', async ({ phone }) => {
  await openPremiumRecipe(phone);
  await phone.tapButton('Subscribe for $39.99 a year');
  await expect(phone.getByText('Sandbox store')).toBeVisible();

  await phone.goOffline();
  await phone.tapButton('Succeed');
  await expect(phone.getByRole('heading', 'Your purchase is saved')).toBeVisible();
  await phone.goOnline();

  await expect(phone.getByText(FIRST_STEP)).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
});
