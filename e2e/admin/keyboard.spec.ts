import { expect, type Locator, type Page } from '@playwright/test';
import { fetchSignInCode } from '@tests/support/serverProcess';
import { test } from '../support/editorFixtures';
import { createEditor, getButton, getField, getGroup, saveDraftTip } from '../support/editorSite';
import { getServerUrl } from '../support/environment';

const MAX_TAB_COUNT = 80;

async function tabToElement(target: Locator): Promise<void> {
  await target.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    await target.page().keyboard.press('Tab');
    if (await target.evaluate((element) => element === document.activeElement)) return;
  }
  throw new Error(`${MAX_TAB_COUNT} presses of Tab did not reach ${target}`);
}

async function submitText(page: Page, text: string): Promise<void> {
  await page.keyboard.type(text);
  await page.keyboard.press('Enter');
}

test('signs in and skips the navigation', async ({ page }) => {
  const email = await createEditor();
  await page.context().clearCookies();
  await page.goto('/admin');

  await expect(getField(page, 'Work email')).toBeFocused();
  await submitText(page, email);
  await expect(getField(page, '6-digit code')).toBeFocused();
  await submitText(page, await fetchSignInCode(getServerUrl(), email));
  await tabToElement(page.getByRole('link', { name: 'Skip to content' }));
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');

  await expect(page.getByRole('link', { name: 'Open questions' })).toBeFocused();
});

test('keeps the focus on a step while adding, moving and removing it', async ({ page }) => {
  await page.goto('/admin/recipes/new');
  await tabToElement(getField(page, 'Step 1'));
  await page.keyboard.type('Mash.');

  await tabToElement(getButton(page, 'Add step'));
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Step 2')).toBeFocused();
  await page.keyboard.type('Peel.');

  await tabToElement(getButton(page, 'Move step 2 up'));
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Step 1')).toBeFocused();
  await expect(getField(page, 'Step 1')).toHaveValue('Peel.');

  await tabToElement(getButton(page, 'Remove step 2'));
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Add step')).toBeFocused();
});

test('finds and chooses an illustration', async ({ page }) => {
  await page.goto('/admin/foods/new');
  const summary = getGroup(page, 'Illustration').locator('summary');

  await tabToElement(summary);
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await submitText(page, 'fenn');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await page.keyboard.press('Enter');

  await expect(summary).toBeFocused();
  await expect(summary).toHaveText('Fennel');
  await expect(page.locator('#preview img')).toHaveAttribute('src', /fennel/);
});

test('goes from the error summary to the field', async ({ page }) => {
  await page.goto('/admin/articles/new');
  await getField(page, 'Title').fill('Picnics');
  await getButton(page, 'Publish').press('Enter');
  await expect(page.getByRole('alert')).toBeFocused();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(getField(page, 'Summary')).toBeFocused();
});

test('reorders tips and returns the focus to the moved one', async ({ page }) => {
  await saveDraftTip(page, 3, 'Quokka first');
  await saveDraftTip(page, 3, 'Quokka second');
  await page.goto('/admin/tips?search=quokka');
  const rows = page.getByRole('listitem');

  await tabToElement(rows.last().getByRole('button', { name: 'Move up' }));
  await page.keyboard.press('Enter');

  await expect(rows.getByRole('link')).toHaveText(['Quokka second', 'Quokka first']);
  await expect(rows.first().getByRole('button', { name: 'Move up' })).toBeFocused();
});

test('closes a confirmation with Escape', async ({ page }) => {
  await saveDraftTip(page, 4, 'Eat together when you can.');
  await tabToElement(getButton(page, 'Archive'));
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Archive')).toBeFocused();
});
