import { applyRecords } from '@/domain/planning/batchRepair';
import { moveMeal, setMeal } from '@/domain/planning/mealEdits';
import { checkPlan } from '@/domain/planning/mealProblems';
import type { PlanContext } from '@/domain/planning/planContext';
import { createFoodsContent } from '@/domain/planning/plannedMeals';
import { replaceMeals } from '@/domain/planning/replaceMeals';
import { buildPlanDay, checkWeek } from '@/domain/planning/weekView';
import type { FoodLog, PlannedMeal } from '@/lib/types';
import { BABY_ID, buildBaby, buildFoodLog, NOW, TODAY } from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import { loadContext } from './planHelpers';

const OPTIONS = { seed: 1, now: NOW };
const TODAY_LUNCH = { babyIds: [BABY_ID], date: TODAY, slot: 'lunch' as const };
const FIRST_MEAL = buildPlannedMeal({ foodIds: ['beef'] });
const PAST_MEAL = { ...FIRST_MEAL, date: '2027-01-08' };
const SECOND_MEAL = buildPlannedMeal({ date: '2027-01-10', foodIds: ['beef', 'broccoli'] });

function loadFirstWeek(plannedMeals: PlannedMeal[], foodLogs: FoodLog[] = []) {
  return loadContext({ babies: [buildBaby({ birthDate: '2026-07-01' })], plannedMeals, foodLogs });
}

function listProblems(context: PlanContext) {
  return checkPlan(context).map(({ problem }) => problem);
}

it.each([false, true])(
  'marks a meal after a skipped first taste, with isChosen %s',
  async (isChosen) => {
    const context = await loadFirstWeek([PAST_MEAL, { ...SECOND_MEAL, isChosen }]);

    expect(listProblems(context)).toEqual(['new_food_limit']);
  },
);

it('removes the mark once the first taste is logged', async () => {
  const context = await loadFirstWeek([PAST_MEAL, SECOND_MEAL], [buildFoodLog({ foodId: 'beef' })]);

  expect(listProblems(context)).toEqual([null]);
});

it('does not mark the new foods that a parent chose after the skipped taste', async () => {
  const chosenMeal = { ...SECOND_MEAL, isChosen: true, updatedAt: NOW.toISOString() };

  expect(listProblems(await loadFirstWeek([PAST_MEAL, chosenMeal]))).toEqual([null]);
});

it.each([
  [['beef'], false],
  [['beef', 'broccoli'], true],
])('gives a chosen first meal of %j isOverNewFoodLimit %s', async (foodIds, isOverNewFoodLimit) => {
  const context = await loadFirstWeek([buildPlannedMeal({ foodIds, isChosen: true })]);

  const week = checkWeek(context, BABY_ID);

  expect(week && buildPlanDay(context, week, TODAY).meals).toMatchObject([
    { problem: null, isOverNewFoodLimit },
  ]);
});

it('counts a new food that was eaten today without being planned', async () => {
  const log = buildFoodLog({ foodId: 'pear', eatenAt: `${TODAY}T08:00:00.000Z` });

  expect(listProblems(await loadFirstWeek([FIRST_MEAL], [log]))).toEqual(['new_food_limit']);
});

it('marks a meal whose first taste moved to a later day', async () => {
  const context = await loadFirstWeek([FIRST_MEAL, SECOND_MEAL]);

  const records = moveMeal(context, TODAY_LUNCH, { date: '2027-01-12', slot: 'lunch' }, OPTIONS);

  expect(listProblems(applyRecords(context, records))).toEqual(['new_food_limit', null]);
});

it('plans a later meal anew when a swap removes its first taste', async () => {
  const context = await loadFirstWeek([FIRST_MEAL, SECOND_MEAL]);

  const records = setMeal(context, TODAY_LUNCH, createFoodsContent(['carrot']), OPTIONS);

  expect(records.map(({ foodIds }) => foodIds)).toEqual([['carrot'], ['beef', 'carrot']]);
});

it('replaces a marked meal with a food that is already on the list', async () => {
  const context = await loadFirstWeek([PAST_MEAL, SECOND_MEAL]);

  expect(replaceMeals(context, [BABY_ID], OPTIONS)).toMatchObject([{ foodIds: ['beef'] }]);
});
