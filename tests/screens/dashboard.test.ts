import { act, screen } from '@testing-library/react-native';
import { TWIN } from '@tests/support/accountFixtures';
import {
  buildArticle,
  buildBaby,
  buildFood,
  buildFoodLog,
  buildTip,
} from '@tests/support/factories';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';

it('shows the age, the stage and the counts', async () => {
  await renderApp('/', {
    foodLogs: [buildFoodLog(), buildFoodLog({ foodId: 'pear', liking: 'refused' })],
  });

  expect(await screen.findByText('7 months, 2 weeks')).toBeVisible();
  expect(screen.getByText('Stage 2 · New textures')).toBeVisible();
  expect(screen.getAllByLabelText(/^(2 Tried|1 Liked|1 To Retry)$/)).toHaveLength(3);
});

it('shows both ages of a preterm baby', async () => {
  await renderApp('/', { baby: { dueDate: '2026-07-09' } });

  expect(await screen.findByText('7 months, 2 weeks')).toBeVisible();
  expect(screen.getByText('Corrected age: 6 months')).toBeVisible();
});

it('shows articles and no feeding prompt under 4 months', async () => {
  await renderApp('/', {
    baby: { birthDate: '2026-10-09' },
    articles: [buildArticle({ stage: 1 })],
    tips: [buildTip({ stage: 1 })],
  });

  expect(await screen.findByText('First meals')).toBeVisible();
  expect(screen.queryByText(/Try next|Today’s tip|Log food/)).toBeNull();
});

it('adds the readiness signs at 5 months', async () => {
  await renderApp('/', { baby: { birthDate: '2026-08-01' } });

  expect(await screen.findByText('Stays seated with a steady head')).toBeVisible();
});

it('shows a free tip and a locked row when the tip of the day is premium', async () => {
  const tips = [
    buildTip(),
    buildTip({ id: 'premium-tip', dayIndex: 1, premium: true, body: null }),
  ];

  await renderApp('/', { tips, baby: { createdAt: new Date(2027, 0, 8, 12).toISOString() } });

  expect(await screen.findByText('A funny face isn’t a no.')).toBeVisible();
  expect(screen.getByText('Unlock today’s tip')).toBeVisible();
});

it('suggests another food on request', async () => {
  await renderApp('/', {
    foods: [buildFood(), buildFood({ id: 'prune', name: 'Prune', isIronRich: true })],
  });
  await screen.findByText('Prune');

  await tapButton('Show another');

  expect(await screen.findByText('Banana')).toBeVisible();
});

it('shows the counts of the baby that is switched to', async () => {
  await renderApp('/', {
    babies: [buildBaby(), TWIN],
    foodLogs: [buildFoodLog({ babyId: TWIN.id })],
  });

  await tapButton('Switch baby, now Léa');
  await tapByRole('radio', /Noé/);

  expect(await screen.findByLabelText('1 Tried')).toBeVisible();
});

it('refreshes when the day changes', async () => {
  await renderApp('/', { baby: { birthDate: '2026-06-10' } });
  await screen.findByText('Stage 1 · First tastes');

  jest.setSystemTime(new Date(2027, 0, 10));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(await screen.findByText('Stage 2 · New textures')).toBeVisible();
});
