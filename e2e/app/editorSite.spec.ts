import { expect, type Locator, type Page } from '@playwright/test';
import { createAccount } from '../support/accounts';
import { test } from '../support/editorFixtures';
import {
  answerQuestion,
  archiveRecipe,
  fillIngredient,
  fillNewRecipe,
  getField,
  getGroup,
  publishRecipe,
  submitForm,
} from '../support/editorSite';
import { sendQuestion } from '../support/questions';
import { getRecipeCard, openRecipe, searchRecipes } from '../support/recipes';

async function selectFirstPicture(picker: Locator): Promise<void> {
  await picker.getByText('Choose a picture').click();
  await picker.locator('label').first().click();
}

/** Publishes a food with no allergen, and returns the URL of its form. */
async function publishFood(page: Page, name: string): Promise<string> {
  await page.goto('/admin/foods/new');
  await getField(page, 'Name').fill(name);
  await getField(page, 'Food group').selectOption('other');
  await getField(page, 'Strictest diet that allows it').selectOption('vegan');
  await getField(page, 'Choking note').fill('Thin it until it drips from the spoon.');
  await selectFirstPicture(getGroup(page, 'Illustration'));
  for (const stage of [1, 2, 3, 4]) {
    const stageGroup = page.getByRole('group', { name: new RegExp(`^Stage ${stage}`) });
    await stageGroup.getByRole('button', { name: 'Add serving' }).click();
    await getField(stageGroup, 'Texture').selectOption('puree');
    await selectFirstPicture(getGroup(stageGroup, 'Cut picture'));
    await getField(stageGroup, 'Instructions').fill('Stir a little into a purée.');
  }
  await submitForm(page, 'Publish', 'Published.');
  return page.url();
}

test('a published recipe appears in the app, and leaves when it is archived', async ({
  page,
  phone,
}) => {
  const title = 'Moonbeams';
  await phone.signIn(await createAccount());
  await searchRecipes(phone, title);
  await expect(phone.getByText('No recipes found')).toBeVisible();

  await publishRecipe(page, title);
  await phone.launchApp();
  await openRecipe(phone, title);
  await expect(phone.getByText('Mash the banana with a fork.')).toBeVisible();

  await phone.goOffline();
  await archiveRecipe(page, title);
  await phone.goOnline();
  await expect(phone.getByText('This recipe is no longer available')).toBeVisible();

  await phone.tapButton('Browse recipes');
  await searchRecipes(phone, title);
  await expect(phone.getByText('No recipes found')).toBeVisible();
});

test('a parent asks offline, an editor answers, and the parent reads the answer', async ({
  page,
  phone,
}) => {
  const question = 'Can rhubarb go in a <b>first</b> purée?';
  const answer = 'Cook the stalks until soft, and blend them with ripe pear.';
  await phone.signIn(await createAccount());
  await phone.tap('tab', 'Advice');
  await phone.goOffline();
  await sendQuestion(phone, question);
  await expect(phone.getByText('Sending')).toBeVisible();
  await phone.goOnline();
  await expect(phone.getByText('Waiting for a reply')).toBeVisible();

  await answerQuestion(page, { question, answer, role: 'Dietitian' });
  await phone.tapButton(/Can rhubarb/);

  await expect(phone.getByRole('heading', 'Your question')).toBeVisible();
  await expect(phone.getByText(question)).toBeVisible();
  await expect(phone.getByText('Answered by a dietitian')).toBeVisible();
  await expect(phone.getByText(answer)).toBeVisible();
});

test('a corrected food allergen reaches its recipe on the phone', async ({ page, phone }) => {
  const title = 'Harvest paste on a spoon';
  const foodUrl = await publishFood(page, 'Harvest paste');
  await fillNewRecipe(page, title);
  await fillIngredient(page, 1, 'Harvest paste');
  await getField(page, 'Step 1').fill('Thin the paste with water.');
  await submitForm(page, 'Publish', 'Published.');
  await phone.signIn(await createAccount({ baby: { knownAllergenIds: ['sesame'] } }));
  await openRecipe(phone, title);
  await expect(phone.getByText('Contains sesame')).toBeHidden();

  await phone.goOffline();
  await page.goto(foodUrl);
  await getGroup(page, 'Allergens').getByRole('checkbox', { name: 'Sesame' }).check();
  await submitForm(page, 'Save changes', 'Saved.');
  await phone.goOnline();

  await expect(phone.getByText('Contains sesame')).toBeVisible();
  await expect(phone.getByText('Léa has a known allergy to sesame.')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getByText('Your filters are hiding 1 recipe.')).toBeVisible();
  await expect(getRecipeCard(phone, title)).toBeHidden();
});
