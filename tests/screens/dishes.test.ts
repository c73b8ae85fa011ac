import { screen } from '@testing-library/react-native';
import { TWIN } from '@tests/support/accountFixtures';
import { buildBaby, buildCustomFood, buildFoodLog } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { SESAME_TERM } from '@tests/support/testTerms';

const FOOD_PATH = '/foods/custom%3Ainjera';
const CHECK_FIELD = 'Check a food or paste a label';

it('saves a checked label as a product that keeps its warning', async () => {
  await renderApp('/feeding-summary', {
    terms: [SESAME_TERM],
    baby: { knownAllergenIds: ['sesame'] },
  });

  await fillField(CHECK_FIELD, 'Pears, bananas. May contain sesame.');
  await tapButton('Save as a product');
  await fillField('Name', 'Pouch');
  await tapButton('Save');

  expect(await screen.findByRole('button', { name: 'Log this food' })).toBeVisible();
  expect(screen.getByText('Not for Léa: sesame')).toBeVisible();
});

it('warns of an allergen in the name of a food that the library lacks', async () => {
  await renderApp('/feeding-summary', {
    terms: [SESAME_TERM],
    baby: { knownAllergenIds: ['sesame'] },
  });

  await fillField(CHECK_FIELD, 'sesame snaps');

  expect(await screen.findByText('Not for Léa: sesame')).toBeVisible();
});

it('names an unknown word once for twins, in the dish sheet and the Log sheet', async () => {
  await renderApp('/', { terms: [SESAME_TERM], babies: [buildBaby(), TWIN] });
  await tapButton('Log food');
  await tapByRole('checkbox', TWIN.name);
  await tapButton('New dish or product');

  await fillField('Name', 'Pouch');
  await fillField('What’s in it?', 'acerola');
  expect(screen.getAllByText('We don’t know “acerola”')).toHaveLength(1);

  await tapButton('Add food');
  expect(await screen.findAllByText('We don’t know “acerola”')).toHaveLength(1);
});

it('says that a label is not checked before the terms are downloaded', async () => {
  await renderApp('/feeding-summary');

  await fillField(CHECK_FIELD, 'Pears, whey');

  expect(await screen.findByText('Not checked')).toBeVisible();
});

it('asks before the removal of an allergen ends a pause', async () => {
  await renderApp(FOOD_PATH, {
    customFoods: [buildCustomFood({ allergenIds: ['wheat'] })],
    foodLogs: [buildFoodLog({ foodId: 'custom:injera', reaction: 'moderate' })],
  });

  await tapButton(/^Your own food/);
  await tapByRole('checkbox', 'Wheat');
  await tapButton('Save');

  expect(await screen.findByText('This will end a pause')).toBeOnTheScreen();
});

it('archives a logged food', async () => {
  await renderApp(FOOD_PATH, {
    customFoods: [buildCustomFood()],
    foodLogs: [buildFoodLog({ foodId: 'custom:injera' })],
  });

  await tapButton(/^Archive/);

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});

it('deletes an unused food', async () => {
  await renderApp(FOOD_PATH, { customFoods: [buildCustomFood()] });

  await tapButton('Delete this food');

  expect(await screen.findByText('Food deleted')).toBeOnTheScreen();
});
