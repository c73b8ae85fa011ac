import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { findChromium } from '../support/chromium';
import { test as editorTest } from '../support/editorFixtures';
import {
  askQuestion,
  getButton,
  getField,
  openQuestion,
  signInEditor,
  submitForm,
} from '../support/editorSite';

/** Playwright turns the cache off by default. With it on, no-store must keep staff pages out of it. */
const cachingTest = editorTest.extend({
  page: async ({ playwright, baseURL, storageState }, provide) => {
    const browser = await playwright.chromium.launch({
      executablePath: findChromium(),
      ignoreDefaultArgs: ['--disable-back-forward-cache'],
    });
    const context = await browser.newContext({ baseURL, storageState });
    await provide(await context.newPage());
    await browser.close();
  },
});

/** Waits for the script, which hides the preview button once it has restored the form. */
async function returnToForm(page: Page): Promise<void> {
  await page.goBack({ waitUntil: 'commit' });
  await expect(page.locator('button[value="preview"][hidden]')).toBeAttached();
}

for (const [name, test] of Object.entries({ with: cachingTest, without: editorTest })) {
  test.describe(`Back ${name} the back/forward cache`, () => {
    test('keeps an allergen that a colleague added meanwhile', async ({ page }) => {
      const colleaguePage = await page.context().newPage();
      await page.goto('/admin/foods/new');
      await getField(page, 'Name').fill(`Paste ${randomUUID()}`);
      await submitForm(page, 'Save draft', 'Draft saved.');
      await colleaguePage.goto(page.url());
      await page.getByRole('checkbox', { name: 'Egg' }).check();
      page.once('dialog', (dialog) => dialog.accept());
      await page.getByRole('link', { name: 'Overview' }).click();
      await colleaguePage.getByRole('checkbox', { name: 'Sesame' }).check();
      await getButton(colleaguePage, 'Save draft').click();
      await expect(colleaguePage.locator('[name="version"]')).toHaveValue('2');

      await returnToForm(page);
      await getButton(page, 'Save draft').click();

      await expect(page.getByRole('alert')).toContainText('while you were editing');
      await expect(page.getByRole('checkbox', { name: 'Sesame' })).toBeChecked();
      await expect(page.getByRole('checkbox', { name: 'Egg' })).toBeChecked();
    });

    test('corrects a new tip instead of adding a second', async ({ page }) => {
      const keyword = randomUUID();
      await page.goto('/admin/tips/new');
      await getField(page, 'Text').fill(`Eat togehter ${keyword}`);
      await getField(page, 'Stage').selectOption('4');
      await submitForm(page, 'Publish', 'Published.');

      await returnToForm(page);
      await expect(getField(page, 'Text')).toHaveValue(`Eat togehter ${keyword}`);
      await getField(page, 'Text').fill(`Eat together ${keyword}`);
      await submitForm(page, 'Publish', 'Published.');

      await page.goto(`/admin/tips?search=${keyword}`);
      await expect(page.getByRole('listitem').getByRole('link')).toHaveText([/Eat together/]);
    });

    test('returns the text and rows of a save that reached no server', async ({ page }) => {
      await page.goto('/admin/recipes/new');
      await getButton(page, 'Publish').click();
      await expect(page.getByRole('alert')).toContainText('Nothing was saved');
      await getButton(page, 'Add step').click();
      await getField(page, 'Step 2').fill('Let it cool.');
      await page.route(
        '**/recipes/new',
        (route) => route.fulfill({ status: 502, body: 'Bad gateway' }),
        { times: 1 },
      );
      await getButton(page, 'Save draft').click();
      await expect(page.getByText('Bad gateway')).toBeVisible();

      await returnToForm(page);

      await expect(getField(page, 'Step 2')).toHaveValue('Let it cool.');
    });

    test('returns an unsent answer', async ({ page }) => {
      const question = `How much water? ${randomUUID()}`;
      await askQuestion(question);
      await openQuestion(page, question);
      await page.waitForLoadState();
      await getField(page, 'Your answer').fill('A few sips with meals.');
      await page.getByRole('radio', { name: 'Allergist' }).check();
      page.once('dialog', (dialog) => dialog.accept());
      await page.getByRole('link', { name: 'Overview' }).click();

      await page.goBack({ waitUntil: 'commit' });

      await expect(getField(page, 'Your answer')).toHaveValue('A few sips with meals.');
      await expect(page.getByRole('radio', { name: 'Allergist' })).toBeChecked();
    });

    test('returns an unsent review comment', async ({ page }) => {
      await page.goto('/admin/review/foods/pear');
      await getField(page, 'What should change?').fill('Say how ripe.');
      page.once('dialog', (dialog) => dialog.accept());
      await page.getByRole('link', { name: 'its history' }).click();

      await page.goBack({ waitUntil: 'commit' });

      await expect(getField(page, 'What should change?')).toHaveValue('Say how ripe.');
    });

    test('shows no question after signing out', async ({ page }) => {
      const question = `Is this rash from strawberries? ${randomUUID()}`;
      await askQuestion(question);
      await signInEditor(page);
      await openQuestion(page, question);
      await expect(page.getByRole('heading', { name: 'Open question' })).toBeVisible();
      await getButton(page, 'Sign out').click();
      await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

      await page.goBack({ waitUntil: 'commit' });

      await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
      await expect(page.getByText(question)).toBeHidden();
    });
  });
}
