import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../support/editorFixtures';
import { EDITOR_SITE_STATES } from '../support/editorSiteStates';

for (const { name, showState } of EDITOR_SITE_STATES) {
  test(`${name} passes every axe rule in light and dark, and fits 320 pixels`, async ({ page }) => {
    await showState(page);
    await page.waitForLoadState();

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const failures = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
      expect.soft(failures, colorScheme).toEqual([]);
    }

    await page.setViewportSize({ width: 320, height: 640 });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });
}
