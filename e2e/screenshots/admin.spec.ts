import path from 'node:path';
import type { Page } from '@playwright/test';
import { test } from '../support/editorFixtures';
import { EDITOR_SITE_STATES } from '../support/editorSiteStates';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const VARIANTS = [
  { directory: 'admin-light', colorScheme: 'light', width: 1440 },
  { directory: 'admin-dark', colorScheme: 'dark', width: 1440 },
  { directory: 'admin-narrow', colorScheme: 'light', width: 390 },
] as const;

/** Rejects on a broken image. */
async function loadImages(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const images = Array.from(document.images).filter((image) => image.checkVisibility());
    for (const image of images) image.loading = 'eager';
    await Promise.all(images.map((image) => image.decode()));
  });
}

for (const { name, showState } of EDITOR_SITE_STATES) {
  test(`editor site: ${name}`, async ({ page }) => {
    await showState(page);
    await page.waitForLoadState();
    await loadImages(page);
    const overlay = page.locator(':popover-open, details[open]');
    const hasOverlay = await overlay.isVisible();

    for (const { directory, colorScheme, width } of VARIANTS) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height: 900 });
      await (hasOverlay ? overlay : page.locator('body')).evaluate((element) =>
        element.scrollIntoView(),
      );
      const file = path.join(OUTPUT_DIRECTORY, directory, `${name}.png`);
      await page.screenshot({ path: file, fullPage: !hasOverlay, caret: 'initial' });
    }
  });
}
