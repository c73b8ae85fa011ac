import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { findWcagViolations } from './accessibility';
import { PHONE_VIEWPORT, type Phone } from './phone';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 692 };
const ANIMATION_DURATION_MS = 400;

async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
}

/** The app reads the text size when the viewport changes, so the viewport is set last. */
async function setDisplay(
  page: Page,
  viewport: typeof PHONE_VIEWPORT,
  textSize: string,
): Promise<void> {
  await page.evaluate((fontSize) => (document.documentElement.style.fontSize = fontSize), textSize);
  await page.setViewportSize(viewport);
}

/** Saves the screen in dark and light, at 320 points wide and at 200% text, and runs axe on it. */
export async function captureScreen({ page }: Phone, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, colorScheme, name);
    expect.soft(await findWcagViolations(page), `${name}, ${colorScheme}`).toEqual([]);
  }
  await setDisplay(page, NARROW_VIEWPORT, '100%');
  await saveScreenshot(page, 'narrow', name);
  await setDisplay(page, { width: 375, height: 812 }, '200%');
  await saveScreenshot(page, 'large-text', name);
  await setDisplay(page, PHONE_VIEWPORT, '100%');
}

/** Leaves room above the heading for a header that floats over the content. */
export async function scrollToHeading(phone: Phone, name: string): Promise<void> {
  await phone.getByRole('heading', name).evaluate((element) => {
    element.style.scrollMarginTop = '76px';
    element.scrollIntoView();
  });
}
