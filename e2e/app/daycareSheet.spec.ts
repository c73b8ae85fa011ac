import { readFile } from 'node:fs/promises';
import { buildFoodState } from '@tests/support/factories';
import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';

/** The width of A4 and the height of US Letter, inside the margins, in CSS pixels. */
const PRINTABLE_AREA = { width: 697, height: 960 };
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

for (const foodIds of [[], AVOIDED_FOOD_IDS]) {
  test(`the first page has all safety advice with 6 allergies and ${foodIds.length} avoided foods`, async ({
    phone,
    page,
  }) => {
    const email = await createAccount({
      baby: {
        knownAllergenIds: ['egg', 'milk', 'wheat', 'soy', 'treenut', 'fish'],
        diet: 'vegetarian',
      },
      foodStates: foodIds.map((foodId) =>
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
