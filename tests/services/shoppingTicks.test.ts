import { addDays } from 'date-fns/addDays';
import type { PlannedMeal } from '@/lib/types';
import { mergeCustomFood } from '@/services/customFoodService';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { addTypedItems, setLineChecked } from '@/services/shoppingService';
import { addCalendarDays } from '@/utils/dates';
import { acceptConfirmation } from '@tests/support/confirmations';
import { buildCustomFood, buildFoodLog, NOW, TODAY } from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import {
  buildRecipeWith,
  findLine,
  listLineTexts,
  planRecipe,
  toggleLine,
} from '@tests/support/shopping';
import { createStarterSession } from '@tests/support/starterSession';

const SOUP = buildRecipeWith('Soup', [[1, '', 'Onions', 'onion']]);
const STEW = buildRecipeWith('Stew', [
  [1, '', 'Onions', 'onion'],
  [2, '', 'Carrots', 'carrot'],
]);

function createPlan(...plannedMeals: PlannedMeal[]) {
  return createStarterSession({ recipes: [SOUP, STEW], plannedMeals });
}

function saveMeals(session: Session, ...plannedMeals: PlannedMeal[]) {
  return saveRecords(session, { plannedMeals });
}

/** Takes half a banana. */
function planBanana(dayOffset: number) {
  return buildPlannedMeal({ date: addCalendarDays(TODAY, dayOffset) });
}

async function createTickedSoups(...dayOffsets: number[]) {
  const session = await createPlan(...dayOffsets.map((offset) => planRecipe(SOUP, offset)));
  await toggleLine(session, 'Onions');
  return session;
}

it('removes only a swapped meal’s share, and keeps ticks and typed items', async () => {
  const session = await createPlan(planRecipe(STEW, 0), planRecipe(STEW, 1));
  await toggleLine(session, 'Onions');
  await addTypedItems(session, 'wipes', NOW);

  await saveMeals(session, { ...planBanana(1), slot: 'dinner' });

  expect(await listLineTexts(session)).toEqual([
    'Bananas, 1',
    'Carrots, 2',
    '✓ Onions, 1',
    'Wipes',
  ]);
});

it('returns a ticked line with the difference when more is needed', async () => {
  const session = await createTickedSoups(0, 1);

  await saveMeals(session, planRecipe(SOUP, 2));

  expect(await listLineTexts(session)).toEqual(['Onions, 1 more']);
});

it('unticks only the latest tick', async () => {
  const session = await createTickedSoups(0, 1);
  await saveMeals(session, planRecipe(SOUP, 2));
  await toggleLine(session, 'Onions');
  expect(await listLineTexts(session)).toEqual(['✓ Onions, 3']);

  await toggleLine(session, 'Onions');

  expect(await listLineTexts(session)).toEqual(['Onions, 1 more']);
});

it('unticks a line that an earlier tick would still cover', async () => {
  const session = await createTickedSoups(0);
  await saveMeals(session, planRecipe(SOUP, 2));
  await toggleLine(session, 'Onions');
  await saveMeals(session, planRecipe(SOUP, 2, { deleted: true }));

  await toggleLine(session, 'Onions');

  expect(await listLineTexts(session)).toEqual(['Onions, 1']);
});

it('keeps a tick when yesterday’s meal drops out', async () => {
  const session = await createTickedSoups(0, 3);

  expect(await listLineTexts(session, addDays(NOW, 1))).toEqual(['✓ Onions, 1']);
});

it.each([
  [6, 7],
  [1, 5],
  [3, 0],
])('keeps a tick when the meal moves from day %i to day %i', async (oldOffset, newOffset) => {
  const session = await createTickedSoups(oldOffset);

  await saveMeals(
    session,
    planRecipe(SOUP, oldOffset, { deleted: true }),
    planRecipe(SOUP, newOffset),
  );

  expect(await listLineTexts(session)).toEqual(['✓ Onions, 1']);
});

it('lists next week’s onions once this week’s are used', async () => {
  const session = await createTickedSoups(0, 3);

  await saveMeals(session, planRecipe(SOUP, 6), planRecipe(SOUP, 8));

  expect(await listLineTexts(session, addDays(NOW, 5))).toEqual(['Onions, 2']);
});

it('covers next week with a second tick', async () => {
  const session = await createTickedSoups(0, 6);
  await saveMeals(session, planRecipe(SOUP, 8), planRecipe(SOUP, 11));
  expect(await listLineTexts(session, addDays(NOW, 5))).toEqual(['Onions, 2 more']);

  await toggleLine(session, 'Onions', addDays(NOW, 5));

  expect(await listLineTexts(session, addDays(NOW, 10))).toEqual(['✓ Onions, 1']);
});

it('does not count on an unused onion weeks later', async () => {
  const session = await createTickedSoups(1);

  await saveMeals(session, planRecipe(SOUP, 1, { deleted: true }), planRecipe(SOUP, 21));

  expect(await listLineTexts(session, addDays(NOW, 20))).toEqual(['Onions, 1']);
});

it('uses the other half of a banana within the plan', async () => {
  const session = await createPlan(planBanana(2));
  await toggleLine(session, 'Bananas');

  await saveMeals(session, planBanana(1));

  expect(await listLineTexts(session)).toEqual(['✓ Bananas, 1']);
});

it('does not count on that half in the next plan', async () => {
  const session = await createPlan(planBanana(0));
  await toggleLine(session, 'Bananas');

  await saveMeals(session, planBanana(4));

  expect(await listLineTexts(session, addDays(NOW, 3))).toEqual(['Bananas, 1']);
});

it('does not take a meal that was logged before the tick from what was bought', async () => {
  const session = await createPlan(planRecipe(SOUP, 0), planRecipe(SOUP, 2));
  const log = buildFoodLog({ foodId: 'onion', recipeId: SOUP.id, eatenAt: NOW.toISOString() });
  await saveRecords(session, { foodLogs: [log] });

  await toggleLine(session, 'Onions');

  expect(await listLineTexts(session)).toEqual(['✓ Onions, 1']);
  expect(await listLineTexts(session, addDays(NOW, 1))).toEqual(['✓ Onions, 1']);
});

it('ticks the amount on screen, when a sync has added a meal meanwhile', async () => {
  const session = await createPlan(planRecipe(SOUP, 0));
  const line = await findLine(session, 'Onions');
  await saveMeals(session, planRecipe(SOUP, 1));

  await setLineChecked(session, line, true, NOW);

  expect(await listLineTexts(session)).toEqual(['Onions, 1 more']);
});

it.each([
  [200, '✓ Carrots, 2'],
  [60, 'Carrots, 1 more'],
])('counts a ticked %i g toward two carrots: %j', async (grams, expectedLine) => {
  const mash = buildRecipeWith('Mash', [[grams, 'g', 'Carrots', 'carrot']]);
  const session = await createStarterSession({
    recipes: [mash, STEW],
    plannedMeals: [planRecipe(mash, 0)],
  });
  await toggleLine(session, 'Carrots');

  await saveMeals(session, planRecipe(STEW, 0));

  expect(await listLineTexts(session)).toEqual([expectedLine, 'Onions, 1']);
});

it.each([
  [['Bannana'], 'Bananas, 1 more'],
  [['Bannana', 'Bananas'], '✓ Bananas, 2'],
])('keeps the ticks of %j through a food merge', async (tickedNames, expectedLine) => {
  const food = buildCustomFood({ id: 'custom:bannana', name: 'Bannana' });
  const session = await createStarterSession({
    customFoods: [food],
    plannedMeals: [buildPlannedMeal({ foodIds: [food.id] }), planBanana(1), planBanana(2)],
  });
  for (const name of tickedNames) await toggleLine(session, name);

  await mergeCustomFood(
    session,
    { sourceId: food.id, targetId: 'banana' },
    acceptConfirmation,
    NOW,
  );

  expect(await listLineTexts(session)).toEqual([expectedLine]);
});
