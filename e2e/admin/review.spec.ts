import { expect, type Page } from '@playwright/test';
import { test } from '../support/editorFixtures';
import { getButton, getField, requestTipChange, submitForm } from '../support/editorSite';

async function readApprovedCount(page: Page): Promise<number> {
  return Number(await page.getByRole('progressbar').getAttribute('value'));
}

test('approves ten items in ten clicks, without moving the pointer', async ({ page }) => {
  await page.goto('/admin/review/feeding_therapist');
  const initialCount = await readApprovedCount(page);
  await getButton(page, 'Approve and next').hover();

  for (let clickCount = 1; clickCount <= 10; clickCount += 1) {
    await Promise.all([page.waitForEvent('load'), page.mouse.down().then(() => page.mouse.up())]);
  }

  expect(await readApprovedCount(page)).toBe(initialCount + 10);
});

test('ignores the second click of a double click on the next item', async ({ page }) => {
  await page.goto('/admin/review/terms/whey');
  await getButton(page, 'Approve and next').hover();

  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  await page.getByRole('link', { name: 'its history' }).click();
  await expect(page).toHaveURL(/whey\/history$/);
  await expect(page.getByRole('listitem')).toHaveCount(1);
});

test('takes a change request to an editor and back, then restores the text', async ({ page }) => {
  const reviewPath = await requestTipChange(page, 'Offer juice at noon.', 'No juice, please.');
  await page.getByRole('link', { name: /^Requests/ }).click();
  await page.getByRole('link', { name: 'Offer juice at noon.' }).click();
  await getField(page, 'Text').fill('Offer water at noon.');
  await submitForm(page, 'Save and send back to review', 'sent back');

  await page.goto(reviewPath);
  await expect(page.getByRole('insertion')).toHaveText('water');

  await page.getByRole('link', { name: 'its history' }).click();
  await getButton(page, 'Restore').last().click();
  await submitForm(page, 'Restore version 1', 'Draft saved.');
  await expect(getField(page, 'Text')).toHaveValue('Offer juice at noon.');
});
