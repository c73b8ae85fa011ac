import { randomUUID } from 'node:crypto';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { createAccount, createDemoAccount, getPastDate, getPastInstant } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openLogSheet, saveLogSheet, selectFood } from '../support/logSheet';
import { captureElement, captureScreen } from '../support/screenshots';

test('log sheet', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await openLogSheet(phone);
  await phone.page.getByRole('checkbox').first().click();
  await captureScreen(phone, 'log-sheet');

  await phone.fillField('Search or add a food', 'pe');
  const moreButton = phone.getByRole('button', 'Show more foods');
  await captureElement(phone, 'log-search', moreButton);
  await moreButton.click();
  await captureScreen(phone, 'log-search-more');

  await phone.fillField('Search or add a food', 'avacado');
  await captureScreen(phone, 'log-near-match');

  await phone.fillField('Search or add a food', 'Grandma’s goulash');
  await phone.tapButton(/^Add “/);
  await phone.tap('checkbox', 'Wheat');
  await captureScreen(phone, 'log-custom-food');

  await phone.tapButton('Add food');
  await phone.tapButton('Choose for each food');
  await phone.tap('radio', 'Grandma’s goulash: Refused');
  await captureScreen(phone, 'log-several-foods');

  await phone.tapButton('Meal time: Now');
  await captureScreen(phone, 'log-time');

  await phone.tapButton('Yesterday');
  await phone.tapButton('Add a note');
  await phone.fillField('Note', 'Held the spoon for the first time.');
  await captureScreen(phone, 'log-note');
  await saveLogSheet(phone);
});

test('log sheet with twins', async ({ phone }) => {
  const birthDate = getPastDate({ months: 8 });
  const twin = buildBaby({ id: randomUUID(), name: 'Marie-Charlotte Anne Joséphine', birthDate });
  const babies = [buildBaby({ birthDate, knownAllergenIds: ['egg'] }), twin];
  await phone.signIn(await createAccount({ babies }));
  await openLogSheet(phone);
  await phone.tapButton('Save');
  await expect(phone.getByText('Choose at least one food.')).toBeVisible();
  await captureScreen(phone, 'log-error');

  await phone.tap('checkbox', twin.name);
  await selectFood(phone, 'Egg');
  await selectFood(phone, 'Honey');
  await captureScreen(phone, 'log-warnings');

  await phone.tap('radio', 'Mild');
  await phone.tap('checkbox', 'Swollen lips or face');
  await captureScreen(phone, 'log-severe');

  await phone.tapButton('Save');
  await expect(phone.getByText('Choose who reacted.')).toBeInViewport();
  await captureScreen(phone, 'log-who-reacted');

  await phone.tapButton('Close');
  await captureScreen(phone, 'log-discard');
});

test('log sheet with two first allergens', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await openLogSheet(phone);
  await selectFood(phone, 'Egg');
  await selectFood(phone, 'Tahini');
  await expect(phone.getByText('First taste of egg and sesame')).toBeVisible();
  await captureScreen(phone, 'log-first-allergens');
});

test('editing a meal that twins shared', async ({ phone }) => {
  const birthDate = getPastDate({ months: 8 });
  const twin = buildBaby({ id: randomUUID(), name: 'Noé', birthDate });
  const meal = { mealId: randomUUID(), eatenAt: getPastInstant({ minutes: 0 }) };
  const foodLogs = [
    buildFoodLog({
      ...meal,
      foodId: 'broccoli',
      liking: 'refused',
      amount: 'none',
      isRuledOut: true,
    }),
    buildFoodLog({ ...meal, foodId: 'carrot', reaction: 'mild', symptoms: ['pruritic_rash'] }),
    buildFoodLog({ ...meal, foodId: 'carrot', babyId: twin.id }),
  ];
  await phone.signIn(await createAccount({ babies: [buildBaby({ birthDate }), twin], foodLogs }));
  await phone.tapButton('Diary');
  await expect(phone.getByText('New or itchy rash')).toBeVisible();
  await captureScreen(phone, 'diary-reaction');

  await phone.tapButton(/^Edit or delete/);
  await phone.tapButton('Edit');
  await captureScreen(phone, 'log-edit');

  await phone.tapButton(/^Meal time/);
  await phone.tapButton('Yesterday');
  await phone.tapButton(/^Broccoli/);
  await captureScreen(phone, 'log-edit-shared-time');
  await saveLogSheet(phone);
  await expect(phone.getByText('No meals logged')).toBeVisible();
});
