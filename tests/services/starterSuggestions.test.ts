import { addDays } from 'date-fns';
import { getDashboard } from '@/services/dashboardService';
import { skipSuggestion } from '@/services/suggestionService';
import type { Food, FoodLog } from '@/lib/types';
import type { Session } from '@/services/session';
import { BABY_ID, buildFoodLog, NOW, TODAY } from '@tests/support/factories';
import { createStarterSession } from '@tests/support/starterSession';
import { STARTER_FOODS } from '../../scripts/starterContent';

async function getSuggestedStarterFood(session: Session, now: Date) {
  const foodId = (await getDashboard(session, BABY_ID, now)).suggestion?.food.id;
  const food = STARTER_FOODS.find(({ id }) => id === foodId);
  if (!food) throw new Error(`suggestion must be a starter food, received ${foodId}`);
  return food;
}

describe.each([
  [5, '2026-08-05'],
  [6, '2026-07-05'],
])('the first suggestions at %i months', (_months, birthDate) => {
  it('start a fortnight of common foods with a vegetable and two sources of iron', async () => {
    const foods: Food[] = [];
    const foodLogs: FoodLog[] = [];

    for (let dayIndex = 0; dayIndex < 14; dayIndex += 1) {
      const now = addDays(NOW, dayIndex);
      const session = await createStarterSession({ baby: { birthDate }, foodLogs, terms: [] });
      const food = await getSuggestedStarterFood(session, now);
      foods.push(food);
      foodLogs.push(
        buildFoodLog({ id: `log-${dayIndex}`, foodId: food.id, eatenAt: now.toISOString() }),
      );
    }

    expect(foods.slice(0, 3)).toMatchObject([
      { group: 'vegetable' },
      { isIronRich: true },
      { isIronRich: true },
    ]);
    expect(foods.filter(({ group }) => group === 'fruit').length).toBeLessThanOrEqual(4);
    expect(foods.filter(({ isCommon }) => !isCommon)).toEqual([]);
  });

  it('move to another group with each skip', async () => {
    const session = await createStarterSession({ baby: { birthDate } });
    const groups = [];

    for (let skipCount = 0; skipCount < 5; skipCount += 1) {
      const food = await getSuggestedStarterFood(session, NOW);
      groups.push(food.group);
      await skipSuggestion(session, BABY_ID, food.id, TODAY);
    }

    expect(groups).toEqual(['vegetable', 'protein', 'grain', 'fruit', 'vegetable']);
  });
});
