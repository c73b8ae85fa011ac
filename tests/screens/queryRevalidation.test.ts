import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import * as foodService from '@/services/foodService';
import { EMPTY_OVERVIEW, TWIN } from '@tests/support/accountFixtures';
import { enterForeground } from '@tests/support/appState';
import { BABY_ID, buildBaby, buildFood, buildFoodLog, NOW } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import type { AppOptions } from '@tests/support/renderApp';
import { renderOnlineApp } from '@tests/support/renderOnlineApp';
import { dropRequest, respondWithJson } from '@tests/support/testNetwork';
import { PREMIUM_OAT_BARS } from '@tests/support/testRecipes';

const WARNING = /Don’t give/;
const YOGURT_LOG = buildFoodLog({ foodId: 'yogurt' });
const MILK_ALLERGY = { babies: [buildBaby({ knownAllergenIds: ['milk'] })] };

const getTracker = jest.spyOn(foodService, 'getTracker');
const getFoodDetail = jest.spyOn(foodService, 'getFoodDetail');

async function renderYogurtRow(options: AppOptions = {}) {
  const app = await renderOnlineApp('/foods', { foodLogs: [YOGURT_LOG], ...options });
  await fillField('Search foods', 'yogurt');
  await screen.findByText('Yogurt');
  expect(screen.queryByText(WARNING)).toBeNull();
  return app;
}

describe('a tab that missed a change', () => {
  it.each([
    { change: 'an allergy edit', changes: MILK_ALLERGY },
    {
      change: 'a reaction',
      changes: { foodLogs: [buildFoodLog({ ...YOGURT_LOG, reaction: 'moderate' })] },
    },
    {
      change: 'a merge with an allergic baby',
      changes: {
        babies: [
          TWIN,
          {
            id: BABY_ID,
            mergedIntoBabyId: TWIN.id,
            updatedAt: NOW.toISOString(),
            deleted: true as const,
          },
        ],
      },
    },
  ])('shows the answer after $change', async ({ changes }) => {
    const { pullPartnerChanges } = await renderYogurtRow();
    await tapByRole('tab', 'Advice');
    await pullPartnerChanges(changes);

    await tapByRole('tab', 'Foods');

    expect(screen.getByText(WARNING)).toBeVisible();
  });

  it('shows the answer for the baby that became active', async () => {
    await renderYogurtRow({ babies: [buildBaby(), TWIN] });
    await tapByRole('tab', 'Advice');
    await tapButton('Switch baby, now Léa');
    await tapByRole('radio', /Noé/);

    await tapByRole('tab', 'Foods');

    expect(screen.getByText(WARNING)).toBeVisible();
  });

  it('shows the answer after a content change', async () => {
    const { routes } = await renderYogurtRow({ baby: { knownAllergenIds: ['soy'] } });
    await tapByRole('tab', 'Advice');
    const contentCursors = { ...EMPTY_OVERVIEW.contentCursors, foods: '2' };
    const items = [buildFood({ id: 'yogurt', name: 'Yogurt', allergenIds: ['milk', 'soy'] })];
    routes['GET /overview'] = respondWithJson({ ...EMPTY_OVERVIEW, contentCursors });
    routes['GET /content/foods'] = respondWithJson({ items, removedIds: [], cursor: '2' });
    await enterForeground();

    await tapByRole('tab', 'Foods');

    expect(screen.getByText(WARNING)).toBeVisible();
  });

  it('shows only its header until it has reloaded', async () => {
    const { pullPartnerChanges } = await renderYogurtRow();
    await tapByRole('tab', 'Advice');
    await pullPartnerChanges(MILK_ALLERGY);
    getTracker.mockReturnValueOnce(new Promise(() => {}));

    await tapByRole('tab', 'Foods');

    expect(screen.getByRole('heading', { name: 'Foods' })).toBeVisible();
    expect(screen.getByText('Yogurt', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('shows a failed reload, and the new answer after a retry', async () => {
    const { pullPartnerChanges } = await renderYogurtRow();
    await tapByRole('tab', 'Advice');
    await pullPartnerChanges(MILK_ALLERGY);
    getTracker.mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await tapByRole('tab', 'Foods');
    expect(screen.queryByText('Yogurt')).toBeNull();

    await tapButton('Try again');

    expect(screen.getByText(WARNING)).toBeVisible();
  });
});

it('updates the selected tab under another screen, where a back swipe shows it', async () => {
  const { pullPartnerChanges } = await renderYogurtRow();
  await act(async () => router.push('/profile/credits'));

  await pullPartnerChanges(MILK_ALLERGY);

  expect(screen.getByText(WARNING, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('updates an open sheet and the tab under it', async () => {
  const { pullPartnerChanges } = await renderYogurtRow();
  await tapButton('Log food');
  await tapByRole('checkbox', /^Yogurt/);

  await pullPartnerChanges(MILK_ALLERGY);

  expect(screen.getByText('Léa has a known allergy to milk.')).toBeOnTheScreen();
  expect(screen.getByText(WARNING, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('opens a screen again without its result from before a change', async () => {
  const { pullPartnerChanges } = await renderYogurtRow();
  await tapButton(/^Yogurt/);
  await screen.findByRole('heading', { name: 'Yogurt' });
  await tapButton('Back');
  await pullPartnerChanges(MILK_ALLERGY);
  getFoodDetail.mockReturnValueOnce(new Promise(() => {}));

  await tapButton(/^Yogurt/);

  expect(screen).toHavePathname('/foods/yogurt');
  expect(screen.queryByRole('heading', { name: 'Yogurt' })).toBeNull();
});

describe.each([
  {
    trigger: 'in the foreground',
    triggerClockCheck: () => act(() => jest.advanceTimersByTimeAsync(30_000)),
  },
  { trigger: 'in the background', triggerClockCheck: enterForeground },
])('time that passes $trigger', ({ triggerClockCheck }) => {
  it.each(['Foods', 'Advice'])(
    'ends an age limit at midnight while %s is selected',
    async (tabName) => {
      await renderOnlineApp('/foods', { baby: { birthDate: '2026-01-20' } });
      await fillField('Search foods', 'honey');
      await screen.findByText(/^Wait until 12 months/);
      await tapByRole('tab', tabName);

      jest.setSystemTime(new Date(2027, 0, 20));
      await triggerClockCheck();
      await tapByRole('tab', 'Foods');

      expect(screen.getByText('Honey')).toBeVisible();
      expect(screen.queryByText(/^Wait until 12 months/)).toBeNull();
    },
  );

  it.each(['Recipes', 'Advice'])(
    'locks a recipe at expiry while %s is selected',
    async (tabName) => {
      const expiry = new Date(NOW.getTime() + 600_000);
      await renderOnlineApp('/recipes', {
        recipes: [PREMIUM_OAT_BARS],
        premiumExpiresAt: expiry.toISOString(),
        routes: { 'GET /changes': dropRequest },
      });
      await screen.findByText('Oat bars');
      expect(screen.queryByRole('button', { name: /^Oat bars.*Premium$/ })).toBeNull();
      await tapByRole('tab', tabName);

      jest.setSystemTime(expiry);
      await triggerClockCheck();
      await tapByRole('tab', 'Recipes');

      expect(screen.getByRole('button', { name: /^Oat bars.*Premium$/ })).toBeVisible();
    },
  );
});
