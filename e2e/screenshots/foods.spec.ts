import { buildCustomFood, buildFoodLog, buildFoodState } from '@tests/support/factories';
import { createAccount, createDemoAccount, getPastDate, getPastInstant } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { swipeLogRow } from '../support/logSheet';
import type { Phone } from '../support/phone';
import { captureScreen, captureSection, scrollToHeading } from '../support/screenshots';

async function captureFood(phone: Phone, foodId: string, name: string) {
  await phone.launchApp(`/foods/${encodeURIComponent(foodId)}`);
  await expect(phone.getByRole('heading', 'History')).toBeVisible();
  await captureScreen(phone, name);
}

test('food tracker', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tap('tab', 'Foods');
  await expect(phone.getByRole('radio', /^Tried/)).toBeVisible();
  await captureScreen(phone, 'foods');

  await phone.tap('radio', /^All \d/);
  await captureScreen(phone, 'foods-all');

  await phone.tap('radio', 'Protein');
  await captureScreen(phone, 'foods-all-protein');

  await phone.tap('radio', 'All groups');
  await phone.tap('radio', /^Not Yet/);
  await captureScreen(phone, 'foods-not-yet');
});

test('food tracker search', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tap('tab', 'Foods');
  await phone.fillField('Search foods', 'ho');
  await captureScreen(phone, 'foods-search');

  await phone.fillField('Search foods', 'chickpea');
  await expect(phone.getByRole('heading', 'Recipes')).toBeVisible();
  await captureScreen(phone, 'foods-search-recipes');

  await phone.fillField('Search foods', 'yoghert');
  await captureScreen(phone, 'foods-near-match');

  await phone.fillField('Search foods', 'goulash');
  await captureScreen(phone, 'foods-no-results');
});

for (const [state, months] of Object.entries({ empty: 6, 'not-ready': 3 })) {
  test(`food tracker, ${state}`, async ({ phone }) => {
    await phone.signIn(await createAccount({ baby: { birthDate: getPastDate({ months }) } }));
    await phone.tap('tab', 'Foods');
    await expect(phone.getByRole('radio', 'Tried 0')).toBeVisible();
    await captureScreen(phone, `foods-all-${state}`);

    await phone.tap('radio', 'Tried 0');
    await captureScreen(phone, `foods-${state}`);
  });
}

test('food detail', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await captureFood(phone, 'honey', 'food-too-early');
  await captureFood(phone, 'tahini', 'food-avoided');
  await captureFood(phone, 'grape', 'food-spoon-fed');
  await phone.tap('radio', /^12/);
  await expect(phone.getByRole('heading', 'In quarters, never whole')).toBeVisible();
  await captureScreen(phone, 'food-close-up');
  await captureFood(phone, 'avocado', 'food');

  await captureSection(phone, 'food-recipes', 'Make it with avocado');

  await scrollToHeading(phone, 'History');
  await swipeLogRow(phone);
  await captureSection(phone, 'food-history', 'History');
});

test('the answer for related foods', async ({ phone }) => {
  const foodStates = [buildFoodState({ foodId: 'oats', isAvoided: true, avoidReason: 'fpies' })];
  const foodLogs = [
    buildFoodLog({ foodId: 'yogurt', reaction: 'moderate', eatenAt: getPastInstant({ days: 1 }) }),
  ];
  await phone.signIn(await createAccount({ foodStates, foodLogs }));
  await captureFood(phone, 'infant-oat-cereal', 'food-made-from');
  await captureFood(phone, 'infant-formula', 'food-formula');
  await captureFood(phone, 'peanut-butter', 'food-first-taste');

  await phone.launchApp('/foods/carrot');
  await phone.tapButton('See all');
  await expect(phone.page).toHaveURL('/foods/carrot/recipes');
  await captureScreen(phone, 'food-all-recipes');
});

test('paused food', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await captureFood(phone, 'cashew', 'food-paused');

  await phone
    .getByRole('button', /^Edit or delete/)
    .first()
    .click();
  await captureScreen(phone, 'food-log-menu');

  await phone.tapButton('Edit');
  await expect(phone.getByRole('heading', 'Edit log')).toBeInViewport();
  await captureScreen(phone, 'log-edit-reaction');

  await phone.tapButton('Close');
  await phone
    .getByRole('button', /^Edit or delete/)
    .first()
    .click();
  await phone.tapButton('Delete');
  await expect(phone.getByText('This will end a pause')).toBeVisible();
  await captureScreen(phone, 'food-pause-end');
});

test('foods outside the guide', async ({ phone }) => {
  const customFoods = [buildCustomFood({ allergenIds: ['wheat'] })];
  const foodLogs = [buildFoodLog({ foodId: 'dragon-stew', eatenAt: getPastInstant({ days: 1 }) })];
  await phone.signIn(await createAccount({ customFoods, foodLogs }));
  await captureFood(phone, 'custom:injera', 'food-custom');
  await captureFood(phone, 'dragon-stew', 'food-unknown');
});

test('full log history', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  for (const [name, path] of [
    ['food-logs', '/foods/avocado'],
    ['allergen-logs', '/allergens/egg'],
  ] as const) {
    await phone.launchApp(path);
    await phone.tapButton(/^See all \d+ logs$/);
    await expect(phone.page).toHaveURL(`${path}/logs`);
    await captureScreen(phone, name);
  }
});
