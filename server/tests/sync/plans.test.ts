import { describe, expect, it } from 'vitest';
import type { PlannedMeal } from '../../src/plannedMeals/schemas.js';
import { ARRIVAL_ORDERS, pushConcurrentEdits, pushInOrder } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import { buildPlannedMeal, buildPlanSettings } from '../support/planRecords.js';
import { LATER_INSTANT } from '../support/records.js';
import { pullPage, pushRecords } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const PORRIDGE: Partial<PlannedMeal> = {
  recipeId: 'porridge',
  foodIds: ['oats', 'oat-drink', 'pear'],
  sideFoodIds: ['pear'],
  substitutions: [{ replacedFoodId: 'milk', foodId: 'oat-drink' }],
  cookingDate: '2027-01-04',
  storage: 'refrigerator',
};
const LATER_EGG_STEP: Partial<PlannedMeal> = {
  foodIds: ['avocado', 'egg'],
  allergenStep: { allergenId: 'egg', foodId: 'egg', dayNumber: 2, amount: '½ tsp' },
  updatedAt: LATER_INSTANT,
};

async function mergeEdits(changes: Partial<PlannedMeal>[], meal = buildPlannedMeal()) {
  return pushConcurrentEdits(await createOwner(server), '/plannedmeals', meal, changes);
}

it('stores one meal per baby, date and slot', async () => {
  const owner = await createOwner(server);
  const meals = [
    buildPlannedMeal(PORRIDGE),
    buildPlannedMeal({ ...LATER_EGG_STEP, slot: 'breakfast' }),
    buildPlannedMeal({ date: '2027-01-06' }),
  ];

  await pushRecords(owner, '/plannedmeals', meals);

  expect((await pullPage(owner)).plannedMeals).toMatchObject(meals);
});

it('lets a phone that has seen a chosen meal replace it with a generated one', async () => {
  const changes = { ...PORRIDGE, isChosen: false };

  const row = await mergeEdits([changes], buildPlannedMeal({ isChosen: true }));

  expect(row).toMatchObject(buildPlannedMeal(changes));
});

describe.each(ARRIVAL_ORDERS)('two phones, the $order arriving first', ({ orderItems }) => {
  it('keep the whole of the later edit', async () => {
    const row = await mergeEdits(orderItems([PORRIDGE, LATER_EGG_STEP]));

    expect(row).toMatchObject(buildPlannedMeal(LATER_EGG_STEP));
  });

  it('keep the whole of the later meal when both planned the slot', async () => {
    const items = orderItems([buildPlannedMeal(PORRIDGE), buildPlannedMeal(LATER_EGG_STEP)]);

    const row = await pushInOrder(await createOwner(server), '/plannedmeals', items);

    expect(row).toMatchObject(buildPlannedMeal(LATER_EGG_STEP));
  });

  it.each<[string, Partial<PlannedMeal>]>([
    ['choice', { ...PORRIDGE, isChosen: true }],
    ['removal', { foodIds: [], deleted: true, isChosen: true }],
  ])('keep a parent’s %s over a later generated meal', async (_, choice) => {
    const row = await mergeEdits(orderItems([choice, LATER_EGG_STEP]));

    expect(row).toMatchObject(buildPlannedMeal({ ...choice, updatedAt: LATER_INSTANT }));
  });

  it('keep both settings when each created the record', async () => {
    const items = orderItems([
      buildPlanSettings({ cookingDayCount: 2 }),
      buildPlanSettings({ daycareWeekdays: [1, 2], updatedAt: LATER_INSTANT }),
    ]);

    const row = await pushInOrder(await createOwner(server), '/plansettings', items);

    expect(row).toMatchObject({ cookingDayCount: 2, daycareWeekdays: [1, 2] });
  });
});
