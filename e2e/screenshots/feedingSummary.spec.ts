import { buildFoodLog, buildFoodState, buildProgress } from '@tests/support/factories';
import { createAccount, getPastInstant } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureElement, captureScreen, captureSection } from '../support/screenshots';

const EATEN_FOOD_IDS = [
  'banana',
  'avocado',
  'egg',
  'broccoli',
  'pear',
  'carrot',
  'yogurt',
  'apple',
];
const INTRODUCED_ALLERGEN_IDS = ['egg', 'peanut', 'milk', 'wheat', 'fish'] as const;

function createAccountWithExclusions() {
  const eatenAt = getPastInstant({ days: 4 });
  return createAccount({
    baby: { knownAllergenIds: ['sesame'] },
    foodLogs: [
      ...EATEN_FOOD_IDS.map((foodId) => buildFoodLog({ foodId, eatenAt })),
      buildFoodLog({
        foodId: 'kiwi',
        eatenAt,
        reaction: 'moderate',
        symptoms: ['localized_urticaria'],
      }),
    ],
    foodStates: [buildFoodState({ foodId: 'oats', isAvoided: true, avoidReason: 'fpies' })],
    progress: INTRODUCED_ALLERGEN_IDS.map((allergenId) =>
      buildProgress({ allergenId, state: 'introduced' }),
    ),
  });
}

test('what the baby can eat', async ({ phone }) => {
  await phone.signIn(await createAccountWithExclusions());
  await phone.tapButton(/^Leave out sesame, oats and kiwi/);
  await expect(phone.getByText('FPIES')).toBeVisible();
  await captureScreen(phone, 'feeding-summary');

  await phone.tapButton('Add a phone number');
  await phone.fillField('Name', 'Mom');
  await phone.tapButton('Save');
  await captureScreen(phone, 'contact-form-error');
  await phone.fillField('Phone number', '555-0142');
  await phone.tapButton('Save');
  await captureSection(phone, 'feeding-summary-contacts', 'Eats already');

  await phone.fillField('Check a food or paste a label', 'oat');
  await captureScreen(phone, 'food-check');
  await phone.fillField('Check a food or paste a label', 'banana muffin');
  await captureScreen(phone, 'food-check-unknown');
});

test('what a baby without records can eat', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.tapButton(/^Leave out honey/);
  await expect(phone.getByText('No allergy, pause or avoided food')).toBeVisible();
  await captureScreen(phone, 'feeding-summary-empty');
});

test('foods to avoid', async ({ phone }) => {
  await phone.signIn(await createAccountWithExclusions());
  await phone.tap('tab', 'Allergens');
  await expect(phone.getByText('5 of 9')).toBeVisible();
  await captureSection(phone, 'allergens-other-foods', 'Other foods to leave out');

  await phone.tapButton('Edit foods to avoid');
  await phone.tap('checkbox', 'No pork');
  await phone.tapButton('Another food');
  await phone.fillField('Search foods', 'lentil');
  await captureScreen(phone, 'avoid-food-search');
  await phone.tapButton(/^Red lentils/);
  await captureScreen(phone, 'avoid-reason');
  await phone.tapButton(/^Allergy/);
  await captureElement(phone, 'baby-avoided-foods', phone.getByRole('button', 'Delete Léa'));
});
