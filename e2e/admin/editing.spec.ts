import { expect } from '@playwright/test';
import { test } from '../support/editorFixtures';
import {
  archiveRecipe,
  fillIngredient,
  fillNewRecipe,
  getButton,
  getField,
  publishRecipe,
} from '../support/editorSite';

test('publishes a recipe, then archives it', async ({ page }) => {
  await publishRecipe(page, 'Sunday banana');
  await archiveRecipe(page, 'Sunday banana');

  await page.goto('/admin/recipes?status=archived');

  await expect(page.getByRole('link', { name: 'Sunday banana' })).toBeVisible();
});

test('computes allergens and the minimum age while ingredients are linked', async ({ page }) => {
  await fillNewRecipe(page, 'Banana with soy sauce');

  await getButton(page, 'Add ingredient').click();
  await fillIngredient(page, 2, 'Soy sauce');

  const facts = page.getByRole('region', { name: 'Preview' }).getByRole('definition');
  await expect(facts).toHaveText([/Wheat\s*Soy/, '12 months', 'Vegan']);
});

test('previews Markdown while it is typed', async ({ page }) => {
  await page.goto('/admin/articles/new');

  await getField(page, 'Text').fill('## First sips\n\n<i>Water</i> is enough.');

  const preview = page.getByRole('region', { name: 'Preview' });
  await expect(preview.getByRole('heading', { name: 'First sips' })).toBeVisible();
  await expect(preview).toContainText('<i>Water</i> is enough.');
});

test('asks before leaving unsaved text', async ({ page }) => {
  await page.goto('/admin/tips/new');
  await getField(page, 'Text').pressSequentially('Unsaved');
  const dialogTypes: string[] = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.dismiss();
  });

  await page.getByRole('link', { name: 'Overview' }).click();

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
  await expect(getField(page, 'Text')).toHaveValue('Unsaved');
});

test('saves one item on a double click', async ({ page }) => {
  await page.goto('/admin/tips/new');
  await getField(page, 'Text').fill('Wombat tip');
  await getField(page, 'Stage').selectOption('4');

  await getButton(page, 'Save draft').dblclick();
  await expect(page.getByRole('status')).toContainText('Draft saved.');

  await page.goto('/admin/tips?search=wombat');
  await expect(page.getByRole('listitem')).toHaveCount(1);
});

test('warns while the server is unreachable, and keeps the text', async ({ page, context }) => {
  await page.goto('/admin/tips/new');
  await context.setOffline(true);
  await getField(page, 'Text').fill('Written on a train');
  await expect(page.getByRole('alert')).toContainText('isn’t responding');

  await context.setOffline(false);
  await getField(page, 'Text').press('.');

  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Written on a train.');
});

test.describe('without scripts', () => {
  test.use({ javaScriptEnabled: false });

  test('adds a row and updates the preview', async ({ page }) => {
    await fillNewRecipe(page, 'Banana with tahini');

    await getButton(page, 'Add ingredient').click();
    await fillIngredient(page, 2, 'Tahini');
    await getButton(page, 'Update preview').click();

    await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Sesame');
  });
});
