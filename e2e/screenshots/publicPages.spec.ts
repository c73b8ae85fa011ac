import path from 'node:path';
import type { Page } from '@playwright/test';
import { fetchSignInCode } from '@tests/support/serverProcess';
import { findWcagViolations } from '../support/accessibility';
import { createAccount, generateEmail } from '../support/accounts';
import { getServerUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { addMember } from '../support/households';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const VARIANTS = [
  { directory: 'public-light', colorScheme: 'light', width: 800 },
  { directory: 'public-dark', colorScheme: 'dark', width: 390 },
  { directory: 'public-narrow', colorScheme: 'light', width: 320 },
] as const;

async function captureState(page: Page, name: string): Promise<void> {
  for (const { directory, colorScheme, width } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 640 });
    const file = path.join(OUTPUT_DIRECTORY, directory, `${name}.png`);
    await page.screenshot({ path: file, fullPage: true });
    expect.soft(await findWcagViolations(page), file).toEqual([]);
    expect.soft(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  }
}

async function submitForm(page: Page, name: string): Promise<void> {
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name }).click()]);
}

async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel('The email you sign in with').fill(email);
  await submitForm(page, 'Email me a code');
}

async function submitCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('6-digit code').fill(code);
  await submitForm(page, 'Continue');
}

test('public pages: from the privacy page to a deleted account', async ({ page }) => {
  const email = await createAccount();
  await page.goto('/privacy');
  await captureState(page, 'privacy');
  await page.getByRole('link', { name: 'Delete your account' }).click();
  await page.waitForURL('/delete-account');
  await captureState(page, 'deletion-email');
  await submitEmail(page, email);
  await submitCode(page, '12');
  await captureState(page, 'deletion-wrong-code');
  await submitCode(page, await fetchSignInCode(getServerUrl(), email));
  await captureState(page, 'deletion-review');

  await addMember(email, 'Sam');
  await submitForm(page, 'Delete my account');
  await page.getByLabel('Hand it over to Sam').check();
  await captureState(page, 'deletion-changed-family');
  await submitForm(page, 'Delete my account');
  await captureState(page, 'deletion-confirmation');
  await submitForm(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await captureState(page, 'deletion-done');
});

test('public pages: an address without an account', async ({ page }) => {
  const email = generateEmail();
  await page.goto('/delete-account');
  await submitEmail(page, email);
  await submitForm(page, 'Send a new code');
  await submitCode(page, await fetchSignInCode(getServerUrl(), email));
  await captureState(page, 'deletion-no-account');

  await submitForm(page, 'Try another email');

  await expect(page.getByLabel('The email you sign in with')).toBeEmpty();
});
