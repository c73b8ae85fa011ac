import { screen } from '@testing-library/react-native';
import { toLogTime } from '@/domain/logging/mealTime';
import { buildFoodLog, buildProgress, NOW } from '@tests/support/factories';
import { tapButton } from '@tests/support/gestures';
import { buildPlannedMeal } from '@tests/support/planRecords';
import { renderOnlineApp } from '@tests/support/renderOnlineApp';

const STEP_ADVICE = /about ¼ tsp, mixed well/;
const REACTION = { foodId: 'yogurt', reaction: 'moderate' } as const;
const MILK_STEP_MEAL = buildPlannedMeal({
  foodIds: ['banana', 'yogurt'],
  allergenStep: { allergenId: 'milk', foodId: 'yogurt', dayNumber: 1, amount: '¼ tsp' },
});

async function openServingSheet() {
  const app = await renderOnlineApp('/plan', {
    foodLogs: [buildFoodLog({ foodId: 'banana' })],
    plannedMeals: [MILK_STEP_MEAL],
    progress: [buildProgress({ allergenId: 'milk', state: 'in_progress' })],
  });
  await tapButton('Banana with a taste of yogurt');
  await screen.findByText(STEP_ADVICE);
  return app;
}

it.each([
  ['an earlier meal', buildFoodLog(REACTION)],
  ['this meal', buildFoodLog({ ...REACTION, ...toLogTime(NOW) })],
])(
  'replaces the step’s amount with a warning after a partner logs a reaction to %s',
  async (_, log) => {
    const { pullPartnerChanges } = await openServingSheet();

    await pullPartnerChanges({ foodLogs: [log] });

    expect(screen.queryByText(STEP_ADVICE)).toBeNull();
    expect(screen.getByText('Not for Léa: milk and yogurt')).toBeVisible();
  },
);

it('reports a meal that a partner removed', async () => {
  const { pullPartnerChanges } = await openServingSheet();

  await pullPartnerChanges({ plannedMeals: [{ ...MILK_STEP_MEAL, deleted: true }] });

  expect(screen.getByText('This meal is no longer in the plan.')).toBeVisible();
});
