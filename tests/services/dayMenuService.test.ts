import { subMinutes } from 'date-fns/subMinutes';
import { toLogTime } from '@/domain/logging/mealTime';
import type { FoodLog } from '@/lib/types';
import { getDashboard } from '@/services/dashboardService';
import { BABY_ID, buildFoodLog, buildProgress, NOW, TODAY } from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import { createPlanSession } from '@tests/support/planSession';
import type { SessionSeed } from '@tests/support/seededSession';

function buildRecentLog(foodId: string, minuteCount: number, overrides: Partial<FoodLog> = {}) {
  return buildFoodLog({ foodId, ...toLogTime(subMinutes(NOW, minuteCount)), ...overrides });
}

async function loadMenu(seed: SessionSeed) {
  return (await getDashboard(await createPlanSession(seed), BABY_ID, NOW)).menu;
}

describe('the day’s meals', () => {
  const foodLogs = [buildFoodLog(), buildRecentLog('banana', 10), buildRecentLog('pear', 200)];

  it('lists the logged meals in order when the plan has only an emptied slot', async () => {
    const plannedMeals = [buildPlannedMeal({ foodIds: [], deleted: true })];

    const menu = await loadMenu({ foodLogs, plannedMeals });

    expect(menu?.plan).toBeNull();
    expect(menu?.unplannedMeals.map(({ entries }) => entries[0].food.id)).toEqual([
      'pear',
      'banana',
    ]);
  });

  it('does not repeat a logged meal that was planned', async () => {
    const foodIds = ['oats', 'mango'];
    const mealLogs = foodIds.map((foodId) => buildRecentLog(foodId, 10, { mealId: 'lunch' }));

    const menu = await loadMenu({
      foodLogs: [...mealLogs, buildRecentLog('pear', 200)],
      plannedMeals: [buildPlannedMeal({ foodIds })],
    });

    expect(menu?.unplannedMeals).toMatchObject([{ entries: [{ food: { id: 'pear' } }] }]);
  });
});

describe('allergen days', () => {
  const seed = {
    progress: [buildProgress({ state: 'introduced' })],
    foodLogs: [buildFoodLog({ foodId: 'egg' })],
  };

  it('covers the last seven days without a plan', async () => {
    expect((await loadMenu(seed))?.allergenDays).toMatchObject([
      { allergenId: 'egg', eatenDates: ['2027-01-08'], plannedDates: [] },
    ]);
  });

  it('adds the planned days', async () => {
    const menu = await loadMenu({
      ...seed,
      plannedMeals: [buildPlannedMeal({ foodIds: ['egg'] })],
    });

    expect(menu?.allergenDays).toMatchObject([
      { eatenDates: ['2027-01-08'], plannedDates: [TODAY] },
    ]);
  });
});

describe('the watch after a first taste', () => {
  it('ends two hours after the first of two servings', async () => {
    const menu = await loadMenu({
      foodLogs: [buildRecentLog('egg', 90), buildRecentLog('egg', 5)],
    });

    expect(menu?.tasteWatches).toEqual([
      { title: 'First taste of egg', endsAt: new Date(2027, 0, 9, 12, 30).toISOString() },
    ]);
  });

  it('covers a new species of an introduced allergen', async () => {
    const menu = await loadMenu({
      progress: [buildProgress({ allergenId: 'treenut', state: 'introduced' })],
      foodLogs: [buildFoodLog({ foodId: 'almond' }), buildRecentLog('cashew', 5)],
    });

    expect(menu?.tasteWatches).toMatchObject([{ title: 'First taste of cashew' }]);
  });

  it.each([
    ['two hours later', [buildRecentLog('egg', 120)]],
    ['when none was eaten', [buildRecentLog('egg', 5, { amount: 'none' })]],
    ['for cheese after yogurt', [buildFoodLog({ foodId: 'yogurt' }), buildRecentLog('cheddar', 5)]],
  ])('is absent %s', async (_name, foodLogs) => {
    expect((await loadMenu({ foodLogs }))?.tasteWatches).toEqual([]);
  });
});

it.each<[SessionSeed['baby'], string]>([
  [{ birthDate: '2026-04-01' }, 'About 3 to 4 feeds'],
  [{ birthDate: '2026-04-01', dueDate: '2026-06-01' }, 'About 4 feeds'],
  [{ birthDate: '2025-10-01' }, 'whole milk'],
  [{ birthDate: '2025-10-01', knownAllergenIds: ['milk'] }, 'in place of cow’s milk'],
  [{ birthDate: '2025-10-01', diet: 'vegan' }, 'in place of cow’s milk'],
])('gives the milk of a day for %j', async (baby, expected) => {
  expect((await loadMenu({ baby }))?.dailyAmounts.milk).toContain(expected);
});
