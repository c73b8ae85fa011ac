import { readFile } from 'node:fs/promises';
import { buildFoodState } from '@tests/support/factories';
import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';

/** The width of A4 and the height of US Letter, inside the margins, in CSS pixels. */
const PRINTABLE_AREA = { width: 697, height: 960 };
const ALLERGEN_IDS = ['milk', 'wheat', 'fish', 'egg', 'soy', 'treenut'] as const;
const AVOIDED_FOOD_IDS = [
  'oats',
  'rice',
  'corn',
  'chicken',
  'pork',
  'beef',
  'cashew',
  'chickpeas',
  'banana',
  'avocado',
  'sweet-potato',
  'grape',
  'kiwi',
  'mango',
  'strawberry',
  'tomato',
];

for (const [allergenCount, foodCount] of [
  [3, 0],
  [6, 16],
]) {
  test(`the first page has all safety advice with ${allergenCount} allergies and ${foodCount} avoided foods`, async ({
    phone,
    page,
  }) => {
    const email = await createAccount({
      baby: {
        knownAllergenIds: ALLERGEN_IDS.slice(0, allergenCount),
        diet: 'vegetarian',
      },
      foodStates: AVOIDED_FOOD_IDS.slice(0, foodCount).map((foodId) =>
        buildFoodState({ foodId, isAvoided: true, avoidReason: 'intolerance' }),
      ),
    });
    await phone.signIn(email);
    await phone.tapButton(/^Leave out/);
    const download = phone.page.waitForEvent('download');
    await phone.tapButton('Share as a PDF');

    await page.setViewportSize(PRINTABLE_AREA);
    await page.setContent(await readFile(await (await download).path(), 'utf8'));

    await expect(page.getByText('Always seated upright')).toBeInViewport({ ratio: 1 });
  });
}
