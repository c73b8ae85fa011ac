import { screen } from '@testing-library/react-native';
import { BABY_ID, buildFoodState } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';

const BABY_PATH = `/babies/${BABY_ID}`;

it('adds another food with its reason, and a shortcut, in Baby edit', async () => {
  await renderApp(BABY_PATH);

  await tapButton('Another food');
  await fillField('Search foods', 'oats');
  await tapButton(/^Oats/);
  await tapButton(/^FPIES/);
  await tapByRole('checkbox', 'No beef');
  await tapButton('Save');

  expect(await screen.findByText('Leave out oats and beef')).toBeVisible();
});

it('asks before Baby edit ends a food allergy', async () => {
  await renderApp(BABY_PATH, {
    foodStates: [buildFoodState({ isAvoided: true, avoidReason: 'allergy' })],
  });

  await tapButton('Stop avoiding Banana');
  await tapButton('Save');

  expect(screen.getByText(/^Nobody will be warned of an allergy to banana/)).toBeVisible();
});

it('gives a reason on Food Detail to a food that was avoided without one', async () => {
  await renderApp('/foods/banana', { foodStates: [buildFoodState({ isAvoided: true })] });

  await tapButton(/Tap to give a reason/);
  await tapButton(/^Intolerance/);

  expect(await screen.findByRole('button', { name: /^Reason/ })).toHaveTextContent(/Intolerance/);
});

it('removes only one food on a double tap', async () => {
  const foodStates = ['banana', 'oats'].map((foodId) =>
    buildFoodState({ foodId, isAvoided: true }),
  );
  await renderApp(BABY_PATH, { foodStates });

  await tapButton('Stop avoiding Banana');
  await tapButton('Stop avoiding Oats');

  expect(screen.getByText('Oats')).toBeVisible();
});
