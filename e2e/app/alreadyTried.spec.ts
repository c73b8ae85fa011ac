import { createAccount, getPastDate } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';

const FOOD_COUNT = 45;
const ALLERGEN_NAMES = ['Egg', 'Peanut', 'Milk', 'Wheat'];
const MAX_TAP_COUNT = 60;

/** Counts the page's own events, so that no step of the test can go uncounted. */
async function startCountingInput({ page }: Phone) {
  const counts = await page.evaluateHandle(() => {
    const eventCounts = { pointerdown: 0, input: 0 };
    for (const type of ['pointerdown', 'input'] as const) {
      addEventListener(type, () => (eventCounts[type] += 1), { capture: true });
    }
    return eventCounts;
  });
  return () => counts.jsonValue();
}

/** Scrolls the virtualized grid until it has a tile that is not in `seenNames`. */
async function findNextName({ page }: Phone, seenNames: string[]): Promise<string> {
  let nextName = '';
  await expect(async () => {
    const names = await page
      .getByRole('checkbox')
      .evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel ?? ''));
    nextName = names.find((name) => !seenNames.includes(name)) ?? '';
    if (nextName === '') await page.mouse.wheel(0, 300);
    expect(nextName).not.toBe('');
  }).toPass({ timeout: 10_000 });
  return nextName;
}

/** Taps two of every three tiles, so that the foods span several groups and none comes from Select all. */
async function selectFoods(phone: Phone): Promise<void> {
  const seenNames: string[] = [];
  let selectedCount = 0;
  while (selectedCount < FOOD_COUNT) {
    const name = await findNextName(phone, seenNames);
    seenNames.push(name);
    if (seenNames.length % 3 === 0) continue;
    await phone.tap('checkbox', name);
    selectedCount += 1;
  }
}

test('45 foods and 4 allergens take at most 60 taps and no typing', async ({
  phone,
  secondPhone,
}) => {
  const email = await createAccount({ baby: { birthDate: getPastDate({ months: 24 }) } });
  await phone.signIn(email);
  const getInputCounts = await startCountingInput(phone);

  await phone.tapButton('Choose foods');
  await expect(phone.getByRole('checkbox', 'Banana')).toBeVisible();
  await selectFoods(phone);
  await phone.tapButton('Continue with 45 foods');
  for (const name of ALLERGEN_NAMES) await phone.tap('checkbox', name);
  const push = phone.page.waitForResponse(/\/progress$/);
  await phone.tapButton('Save for Léa');

  await expect(phone.getByRole('button', /^45 .*tried/i)).toBeVisible();
  const counts = await getInputCounts();
  expect(counts.pointerdown).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(counts).toEqual({ pointerdown: 52, input: 0 });

  await push;
  await secondPhone.signIn(email);
  await expect(secondPhone.getByRole('button', /^45 .*tried/i)).toBeVisible();
  await secondPhone.tap('tab', 'Allergens');
  await expect(secondPhone.getByRole('button', /Introduced, Reported by you,/)).toHaveCount(4);
});
