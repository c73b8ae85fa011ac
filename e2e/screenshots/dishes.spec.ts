import { buildCustomFood, buildFoodLog, buildFoodState } from '@tests/support/factories';
import { createAccount, createDemoAccount, getPastInstant } from '../support/accounts';
import { LABEL_FIELD, openNewDishSheet } from '../support/dishes';
import { expect, test } from '../support/fixtures';
import { openLogSheet, saveLogSheet } from '../support/logSheet';
import { captureElement, captureScreen } from '../support/screenshots';

const LABEL =
  'Organic pear purée (52%), bananas, whole grain oat flour, whey, camucamu. May contain sesame.';

test('label check', async ({ phone }) => {
  const foodStates = [buildFoodState({ foodId: 'oats', isAvoided: true })];
  await phone.signIn(await createAccount({ foodStates }));
  await openLogSheet(phone);
  await openNewDishSheet(phone);
  await phone.fillField('Name', 'Honey toast');
  await expect(phone.getByRole('checkbox', 'Wheat')).toBeChecked();
  await captureScreen(phone, 'dish-name');

  await phone.fillField('Name', 'Breakfast pouch');
  await phone.fillField(LABEL_FIELD, LABEL);
  await captureScreen(phone, 'dish-label');

  await phone.fillField(LABEL_FIELD, 'Pears, carrots, salt');
  await captureScreen(phone, 'dish-no-findings');

  await phone.fillField(LABEL_FIELD, LABEL.repeat(60));
  await captureScreen(phone, 'dish-too-long');

  await phone.launchApp('/feeding-summary');
  await phone.fillField('Check a food or paste a label', LABEL);
  await expect(phone.getByRole('button', 'Save as a product')).toBeVisible();
  await captureScreen(phone, 'dish-label-check');
});

test('dish', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await openLogSheet(phone);
  await phone.tap('checkbox', 'Family dal');
  await captureScreen(phone, 'dish-log');

  await phone.tap('radio', 'Mild');
  await phone.tap('checkbox', 'Anything else in Family dal');
  await captureScreen(phone, 'dish-suspects');
  await saveLogSheet(phone);

  await phone.launchApp('/diary');
  await captureElement(phone, 'dish-diary', phone.getByRole('button', /^Family dal/));

  await phone.tapButton(/^Family dal/);
  await captureScreen(phone, 'dish-detail');
});

test('merge of a custom food', async ({ phone }) => {
  const food = buildCustomFood({ id: 'custom:avacado', name: 'Avacado' });
  const foodLogs = [buildFoodLog({ foodId: food.id, eatenAt: getPastInstant({ days: 1 }) })];
  await phone.signIn(await createAccount({ customFoods: [food], foodLogs }));
  await phone.launchApp('/foods/custom%3Aavacado');
  await phone.tapButton(/^Merge with a food in our guide/);
  await expect(phone.getByRole('button', /^Avocado/)).toBeVisible();
  await captureScreen(phone, 'dish-merge');

  await phone.tapButton(/^Avocado/);
  await phone.tapButton('Merge');
  await expect(phone.getByRole('heading', 'Avocado')).toBeVisible();
  await expect(phone.getByRole('button', 'Log again')).toBeVisible();
});

test('names that the library has', async ({ phone }) => {
  const customFoods = [buildCustomFood({ id: 'custom:khichdi', name: 'Khichdi' })];
  await phone.signIn(await createAccount({ customFoods }));
  await openLogSheet(phone);
  await phone.fillField('Search or add a food', 'pizza');
  await captureScreen(phone, 'dish-own-version');

  await phone.launchApp('/foods/custom:khichdi');
  await phone.getByText('We have Khichdi too').waitFor();
  await captureScreen(phone, 'dish-library-duplicate');
});
