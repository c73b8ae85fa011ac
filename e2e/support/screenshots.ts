import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { findColorViolations, findWcagViolations } from './accessibility';
import { PHONE_VIEWPORT, type Phone } from './phone';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const NARROW_VIEWPORT = { width: 320, height: 692 };
const ANIMATION_DURATION_MS = 400;

/** The app reads the text size when the viewport changes, so the viewport is set last. */
async function setDisplay(
  page: Page,
  viewport: typeof PHONE_VIEWPORT,
  textSize: string,
): Promise<void> {
  await page.evaluate((fontSize) => (document.documentElement.style.fontSize = fontSize), textSize);
  await page.setViewportSize(viewport);
}

/**
 * Saves the screen in dark and light, at 320 points wide and at 200% text, and runs axe on it.
 * `scrollContent` runs before each screenshot, since the width and the text size move the content.
 */
export async function captureScreen(
  { page }: Phone,
  name: string,
  scrollContent?: () => Promise<void>,
): Promise<void> {
  async function saveScreenshot(variant: string): Promise<void> {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await scrollContent?.();
    await page.waitForFunction(() =>
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
  }

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('dark');
  expect.soft(await findColorViolations(page), `${name}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot('light');
  expect.soft(await findWcagViolations(page), `${name}, light`).toEqual([]);
  await setDisplay(page, NARROW_VIEWPORT, '100%');
  await saveScreenshot('narrow');
  await setDisplay(page, { width: 375, height: 812 }, '200%');
  await saveScreenshot('large-text');
  await setDisplay(page, PHONE_VIEWPORT, '100%');
}

/** Leaves room above the heading for a header that floats over the content. */
export async function scrollToHeading(phone: Phone, name: string): Promise<void> {
  await phone.getByRole('heading', name).evaluate((element) => {
    element.style.scrollMarginTop = '76px';
    element.scrollIntoView();
  });
}

/** Captures the screen with `heading` at its top. */
export function captureSection(phone: Phone, name: string, heading: string): Promise<void> {
  return captureScreen(phone, name, () => scrollToHeading(phone, heading));
}

/** Captures the screen with `element` in the viewport. */
export function captureElement(phone: Phone, name: string, element: Locator): Promise<void> {
  return captureScreen(phone, name, () => element.scrollIntoViewIfNeeded());
}
