import { randomUUID } from 'node:crypto';
import { buildBaby, buildFoodLog, buildFoodState } from '@tests/support/factories';
import { createAccount, getPastDate, getPastInstant } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureSection } from '../support/screenshots';

const SEARCH_LABEL = 'Search, or paste a list';

test('already tried', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await expect(phone.getByText('Has Léa already started?')).toBeVisible();
  await captureScreen(phone, 'already-tried-prompt');

  await phone.tapButton('Choose foods');
  for (const name of ['Banana', 'Apple', 'Pear', 'Avocado']) await phone.tap('checkbox', name);
  await captureScreen(phone, 'already-tried-grid');

  await phone.fillField(SEARCH_LABEL, '- carrots\n- zuchini\n- egg and salmon\n- Sunday hotpot');
  await captureScreen(phone, 'already-tried-list');
  await phone.tapButton('Zucchini');
  await phone.tapButton('Add Sunday hotpot as your own food');
  await phone.tapButton('Add as tried');
  await phone.tapButton('Clear search');
  await phone.page.mouse.wheel(0, 10_000);
  await captureScreen(phone, 'already-tried-last-groups');

  await phone.tapButton('Continue with 9 foods');
  for (const name of ['Egg', 'Milk']) await phone.tap('checkbox', name);
  await captureScreen(phone, 'already-tried-allergens');

  await phone.tapButton('Save for Léa');
  await phone.tap('tab', 'Foods');
  await expect(phone.getByText('Reported by you').first()).toBeVisible();
  await captureScreen(phone, 'already-tried-tracker');
  await phone.tapButton(/^Apple/);
  await captureSection(phone, 'already-tried-food-detail', 'History');
  await phone.tapButton('Back');
  await phone.tap('tab', 'Allergens');
  await captureScreen(phone, 'already-tried-timeline');
  await phone.tapButton(/^Egg, Introduced/);
  await captureScreen(phone, 'already-tried-allergen-step');
});

test('already tried, with exclusions and a twin', async ({ phone }) => {
  const birthDate = getPastDate({ months: 10 });
  const eatenAt = getPastInstant({ days: 6 });
  const email = await createAccount({
    babies: [
      buildBaby({ birthDate, knownAllergenIds: ['sesame'] }),
      buildBaby({
        birthDate,
        id: randomUUID(),
        name: 'Noah',
        knownAllergenIds: ['milk'],
        createdAt: new Date().toISOString(),
      }),
    ],
    foodLogs: [
      buildFoodLog({ eatenAt }),
      buildFoodLog({
        eatenAt,
        foodId: 'egg',
        reaction: 'moderate',
        symptoms: ['localized_urticaria'],
      }),
    ],
    foodStates: ['peach', 'cashew'].map((foodId) =>
      buildFoodState({ foodId, isAvoided: true, avoidReason: 'allergy' }),
    ),
  });
  await phone.signIn(email);
  await phone.tapButton('Choose foods');
  await phone.tapButton('Select all: Fruit');
  await captureScreen(phone, 'already-tried-select-all');
  await phone.fillField(SEARCH_LABEL, 'chee');
  await captureScreen(phone, 'already-tried-search');

  await phone.tapButton(/^Continue with/);
  await phone.tap('checkbox', 'Milk');
  await captureScreen(phone, 'already-tried-unavailable');
  await phone.tap('switch', 'Same for Noah');
  for (const name of ['Tree nuts', /^Almond/]) await phone.tap('checkbox', name);
  await captureScreen(phone, 'already-tried-species-twin');
});
