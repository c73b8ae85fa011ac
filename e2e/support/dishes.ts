import { expect } from '@playwright/test';
import type { Phone } from './phone';

export const LABEL_FIELD = 'What’s in it?';

/** Starts in the Log sheet, and waits for the opening animation. */
export async function openNewDishSheet(phone: Phone): Promise<void> {
  await phone.tapButton('New dish or product');
  await expect(phone.getByRole('button', 'Add food')).toBeInViewport({ ratio: 1 });
}

/** Counts the taps that the page receives while `performSteps` runs. */
export async function countTaps(
  { page }: Phone,
  performSteps: () => Promise<void>,
): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await performSteps();
  return counter.evaluate(({ tapCount }) => tapCount);
}
