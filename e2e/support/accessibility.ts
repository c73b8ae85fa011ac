import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** These check the browser's Tab order, which says nothing about the app on a phone. */
const BROWSER_ONLY_RULES = [
  // VoiceOver and TalkBack scroll a native scroll view without focusing it.
  'scrollable-region-focusable',
  // react-native-web's Pressable ignores `focusable={false}`.
  'aria-hidden-focus',
];

const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function createAxeBuilder(page: Page): Promise<AxeBuilder> {
  // Each analysis evaluates `axeSource` twice, so a page that has axe gets an empty statement.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  return new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode();
}

async function listViolations(builder: AxeBuilder): Promise<string[]> {
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Returns one line per element that violates a WCAG A or AA rule. */
export async function findWcagViolations(page: Page): Promise<string[]> {
  const builder = await createAxeBuilder(page);
  return listViolations(builder.withTags(WCAG_TAGS).disableRules(BROWSER_ONLY_RULES));
}

/** Checks only the WCAG rules whose result depends on the color scheme. */
export async function findColorViolations(page: Page): Promise<string[]> {
  const builder = await createAxeBuilder(page);
  return listViolations(builder.withRules(COLOR_RULES));
}
