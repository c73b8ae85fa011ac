import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { CAREGIVER, OWNER } from '@tests/support/accountFixtures';
import { buildFoodLog } from '@tests/support/factories';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { TEST_USER } from '@tests/support/testSession';

const mealId = randomUUID();
const eatenAt = '2027-01-09T08:00:00.000Z';
const BREAKFAST = ['beef', 'egg'].map((foodId) => buildFoodLog({ foodId, mealId, eatenAt }));

it('groups the foods of a meal under its time', async () => {
  await renderApp('/diary', { foodLogs: BREAKFAST });

  expect(await screen.findByRole('heading', { name: '8:00 AM' })).toBeVisible();
  expect(screen.getAllByText('Liked · Mashed · Some')).toHaveLength(2);
});

it('shows the meals of the previous week', async () => {
  await renderApp('/diary', {
    foodLogs: [buildFoodLog({ foodId: 'pear', eatenAt: '2027-01-02T12:00:00.000Z' })],
  });

  await tapButton('Previous week');

  expect(await screen.findByText('Pear')).toBeVisible();
});

it('names the author in a family with several members', async () => {
  await renderApp('/diary', {
    foodLogs: [buildFoodLog({ eatenAt, createdByUserId: CAREGIVER.userId })],
    members: [OWNER, CAREGIVER],
  });

  expect(await screen.findByText('Logged by Sam')).toBeVisible();
});

it('names no author in a family of one', async () => {
  await renderApp('/diary', {
    foodLogs: [buildFoodLog({ eatenAt, createdByUserId: TEST_USER.id })],
  });

  await screen.findByText('Banana');

  expect(screen.queryByText(/^Logged by/)).toBeNull();
});

it('logs a meal again', async () => {
  await renderApp('/diary', { foodLogs: BREAKFAST });

  await tapButton('Log again');
  await tapButton('Save');

  expect(await screen.findByRole('radio', { name: 'Saturday, 2 meals' })).toBeVisible();
});

it('adds a meal to the selected day', async () => {
  await renderApp('/diary', { foodLogs: BREAKFAST });
  await tapByRole('radio', 'Tuesday, 0 meals');

  await tapButton('Add a meal');
  await tapByRole('checkbox', 'Beef');
  await tapButton('Save');

  expect(await screen.findByRole('radio', { name: 'Tuesday, 1 meal' })).toBeVisible();
});

it('deletes every food of a meal', async () => {
  await renderApp('/diary', { foodLogs: BREAKFAST });

  await tapButton(/^Edit or delete/);
  await tapButton('Delete');

  expect(await screen.findByText('No meals logged')).toBeVisible();
});

it('shows the days of the week with iron and with each allergen', async () => {
  await renderApp('/diary', { foodLogs: [...BREAKFAST, buildFoodLog({ foodId: 'egg' })] });

  await tapByRole('radio', 'Whole week');

  expect(screen.getByLabelText('1 day: Saturday')).toBeVisible();
  expect(screen.getByLabelText('Egg: Friday and Saturday')).toBeVisible();
});
