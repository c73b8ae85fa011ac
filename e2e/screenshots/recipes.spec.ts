import { addYears } from 'date-fns/addYears';
import { createAccount, createDemoAccount } from '../support/accounts';
import { getServerUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { addSubscription } from '../support/households';
import { openRecipe, searchRecipes } from '../support/recipes';
import { captureElement, captureScreen, captureSection } from '../support/screenshots';

test('recipe list', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await captureElement(phone, 'dashboard-recipes', phone.getByText('min read'));

  await phone.tapButton('See all recipes');
  await expect(phone.getByRole('button', 'Filters')).toBeVisible();
  await captureScreen(phone, 'recipes');

  await phone.tapButton('Filters');
  await captureScreen(phone, 'recipes-filters');
  await phone.tapButton('Close');

  await searchRecipes(phone, 'goguma sticks');
  await expect(phone.getByText('Nothing fits these filters')).toBeVisible();
  await captureScreen(phone, 'recipes-hidden-by-filters');

  await phone.tapButton(/^Remove filter: No /);
  await captureScreen(phone, 'recipes-exclusions-off');

  await searchRecipes(phone, 'brocolli');
  await captureScreen(phone, 'recipes-near-match');

  await searchRecipes(phone, 'dragon fruit');
  await captureScreen(phone, 'recipes-no-results');

  await phone.tapButton('Clear search');
  await phone.tap('radio', 'Favorites');
  await captureScreen(phone, 'recipes-favorites');

  await phone.tap('checkbox', 'Favorite: Little banana pancakes');
  await expect(phone.getByText('No favorites yet')).toBeVisible();
  await captureScreen(phone, 'recipes-favorites-empty');
});

test('recipe detail', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await openRecipe(phone, 'Pear and blueberry porridge');
  await captureScreen(phone, 'recipe');

  await phone.tap('checkbox', /Rolled oats/);
  await captureSection(phone, 'recipe-steps', 'Ingredients');
});

test('recipe warnings with a long name', async ({ phone }) => {
  const name = 'Marie-Charlotte Anne Joséphine';
  await phone.signIn(await createAccount({ baby: { name, knownAllergenIds: ['milk'] } }));
  await searchRecipes(phone, 'egg');
  await captureScreen(phone, 'recipes-search');

  await openRecipe(phone, 'Little banana pancakes');
  await captureScreen(phone, 'recipe-new-allergen');

  await phone.launchApp('/recipes/first-yogurt-with-peach');
  await expect(phone.getByText('has a known allergy to milk')).toBeVisible();
  await captureScreen(phone, 'recipe-warning');

  await captureSection(phone, 'recipe-new-foods', 'Ingredients');
});

test('recipe variants', async ({ phone }) => {
  await phone.signIn(await createAccount({ baby: { knownAllergenIds: ['milk'] } }));
  await searchRecipes(phone, 'yogurt snack');
  await captureScreen(phone, 'recipes-variants');

  await openRecipe(phone, 'Strawberry coconut yogurt');
  await captureScreen(phone, 'recipe-variant');

  await captureSection(phone, 'recipe-swaps', 'Ingredients');

  await phone.tapButton('See the original');
  await expect(phone.getByText('has a known allergy to milk')).toBeVisible();
  await captureScreen(phone, 'recipe-original');

  await phone.tapButton('Log as eaten');
  await expect(phone.getByRole('button', 'Log that version')).toBeVisible();
  await captureScreen(phone, 'log-variant-offer');
});

test('unavailable recipes', async ({ phone }) => {
  const email = await createAccount();
  await phone.signIn(email);
  await phone.launchApp('/recipes/withdrawn');
  await expect(phone.getByText('no longer available')).toBeVisible();
  await captureScreen(phone, 'recipe-withdrawn');

  await phone.launchApp('/recipes/blackberry-chia-pudding');
  await expect(phone.getByRole('button', 'Unlock with Premium')).toBeVisible();
  await captureScreen(phone, 'recipe-locked');

  await phone.page.route(`${getServerUrl()}/content/**`, (route) => route.abort());
  await addSubscription(email, addYears(new Date(), 1));
  await phone.page.reload();
  await expect(phone.getByText('The full recipe isn’t here yet')).toBeVisible();
  await captureScreen(phone, 'recipe-not-downloaded');

  await phone.launchApp('/recipes/published-today');
  await expect(phone.getByText('This recipe isn’t on this phone')).toBeVisible();
  await captureScreen(phone, 'recipe-not-cached');
});
