import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { createClientFor } from '../support/households';
import { getRecipeCard, openRecipe, searchRecipes } from '../support/recipes';

const PORRIDGE = 'Pear and blueberry porridge';

async function fetchMilkRecipeTitles(email: string): Promise<string[]> {
  const api = await createClientFor(email);
  const { items } = await api.get('/content/recipes');
  return items
    .filter((recipe) => recipe.allergenIds.includes('milk') && recipe.stage <= 2)
    .map((recipe) => recipe.title);
}

test('acceptance check 8: a milk allergy hides milk recipes until the filter is cleared', async ({
  phone,
}) => {
  const email = await createAccount({ baby: { knownAllergenIds: ['milk'] } });
  const milkRecipeTitles = await fetchMilkRecipeTitles(email);
  expect(milkRecipeTitles).toContain('Strawberry fromage blanc');
  await phone.signIn(email);

  for (const title of milkRecipeTitles) {
    await searchRecipes(phone, title);
    await expect(phone.getByText(/^Nothing fits these filters|^Without /).first()).toBeVisible();
    await expect(getRecipeCard(phone, title).filter({ hasNotText: 'Without ' })).toHaveCount(0);
    await expect(phone.getByText('Don’t give')).toHaveCount(0);
  }

  await openRecipe(phone, 'Strawberry coconut yogurt');
  await expect(phone.getByText('Contains milk')).toHaveCount(0);
  await phone.tapButton('Back');

  await phone.tapButton('Remove filter: No milk');

  for (const title of milkRecipeTitles) {
    await searchRecipes(phone, title);
    await expect(getRecipeCard(phone, title)).toContainText('Don’t give: milk');
  }
});

test('acceptance check 9: 100 g of oats for 2 servings becomes 250 g for 5', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await openRecipe(phone, PORRIDGE);
  const oatsRow = phone.getByRole('checkbox', /^Rolled oats/);
  await expect(phone.getByText('2 servings')).toBeVisible();
  await expect(oatsRow).toContainText('100 g');

  for (const servings of [3, 4, 5]) {
    await phone.tapButton('More servings');
    await expect(phone.getByText(`${servings} servings`)).toBeVisible();
  }

  await expect(oatsRow).toContainText('250 g');
});

test('a favorite chosen offline reaches a second phone', async ({ phone, secondPhone }) => {
  const email = await createAccount();
  await phone.signIn(email);
  await phone.goOffline();
  await searchRecipes(phone, PORRIDGE);
  await phone.tap('checkbox', `Favorite: ${PORRIDGE}`);
  await expect(phone.getByRole('checkbox', `Favorite: ${PORRIDGE}`)).toBeChecked();

  const pushResponse = phone.page.waitForResponse(
    (response) => response.url().endsWith('/favorites') && response.request().method() === 'PUT',
  );
  await phone.goOnline();
  await pushResponse;

  await secondPhone.signIn(email);
  await secondPhone.tap('tab', 'Recipes');
  await secondPhone.tap('radio', 'Favorites');
  await expect(getRecipeCard(secondPhone, PORRIDGE)).toBeVisible();
});
