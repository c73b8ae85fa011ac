import { screen } from '@testing-library/react-native';
import { TWIN } from '@tests/support/accountFixtures';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { selectFood } from '@tests/support/logSheet';
import { renderApp, type AppOptions } from '@tests/support/renderApp';

const MEAL = { mealId: 'breakfast', eatenAt: new Date(2027, 0, 9, 9).toISOString() };
const MEAL_LOGS = [
  buildFoodLog({ ...MEAL, foodId: 'egg', liking: 'refused', amount: 'none' }),
  buildFoodLog({ ...MEAL, foodId: 'pear', liking: 'loved' }),
];

async function openMealEditor(options: AppOptions = {}) {
  await renderApp('/diary', { foodLogs: MEAL_LOGS, ...options });
  await tapButton(/^Edit or delete/);
  await tapButton('Edit');
}

it('shows a swapped food with the values of the one that it corrects', async () => {
  await openMealEditor();

  await tapByRole('checkbox', 'Pear');
  await selectFood('Banana');

  expect(screen.getByRole('radio', { name: 'Banana: Loved' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Egg: Refused' })).toBeChecked();
});

it('keeps a refused food uneaten after a tap on Lots', async () => {
  await openMealEditor();

  await tapByRole('radio', 'Lots');
  await tapButton('Save');

  await screen.findByText('Changes saved');
  expect(await screen.findByText('Loved · Mashed · Lots')).toBeVisible();
  expect(screen.getByText('Refused · Mashed · None eaten')).toBeVisible();
});

it('moves a meal to the twin', async () => {
  await openMealEditor({ babies: [buildBaby(), TWIN] });

  await tapByRole('radio', 'Noé');
  await tapButton('Save');

  expect(await screen.findByText('No meals logged')).toBeVisible();
});

it('says that a corrected time also applies to the twin who shared the meal', async () => {
  const foodLogs = [...MEAL_LOGS, buildFoodLog({ ...MEAL, babyId: TWIN.id })];
  await openMealEditor({ babies: [buildBaby(), TWIN], foodLogs });

  await tapButton(/^Meal time/);
  await tapButton('Yesterday');

  expect(screen.getByRole('switch', { name: 'Change the time for Noé too' })).toBeChecked();
});

it('says that a corrected food does not apply to the twin who shared the meal', async () => {
  const foodLogs = [...MEAL_LOGS, buildFoodLog({ ...MEAL, babyId: TWIN.id })];

  await openMealEditor({ babies: [buildBaby(), TWIN], foodLogs });

  expect(
    await screen.findByText('Noé shared this meal. Foods and reactions change here for Léa only.'),
  ).toBeVisible();
});

it('says that choosing the twin takes the meal out of the first baby’s diary', async () => {
  await openMealEditor({ babies: [buildBaby(), TWIN] });

  await tapByRole('radio', 'Noé');

  expect(screen.getByText('Saving moves this from Léa’s diary to Noé’s.')).toBeVisible();
});
