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

/** Returns one line per element that violates a WCAG A or AA rule. */
export async function findWcagViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
