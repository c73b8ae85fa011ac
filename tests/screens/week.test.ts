import { act, screen } from '@testing-library/react-native';
import { toLogTime } from '@/domain/logging/mealTime';
import { createRecipeContent } from '@/domain/planning/dishContent';
import { TWIN } from '@tests/support/accountFixtures';
import {
  buildBaby,
  buildFood,
  buildFoodLog,
  buildRecipe,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { buildPlannedMeal } from '@tests/support/planRecords';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { PEAR_FOR_YOGURT, YOGURT_OATS } from '@tests/support/testRecipes';

const SEARCH_LABEL = 'Search foods, dishes and recipes';

function renderWeek(options: AppOptions = {}) {
  return renderApp('/plan', { plannedMeals: [buildPlannedMeal()], ...options });
}

async function searchSwap(query: string) {
  await tapButton('Swap lunch');
  await fillField(SEARCH_LABEL, query);
}

it('asks what an older baby has tried before planning', async () => {
  const foods = [
    buildFood({ id: 'carrot', group: 'vegetable', isCommon: true, mealTypes: ['dinner'] }),
  ];
  await renderApp('/', { baby: { birthDate: '2026-03-01' }, foods });

  await tapButton('Plan my week');
  await tapButton('Nothing yet. Plan my week');

  expect(await screen.findByRole('button', { name: 'Swap dinner' })).toBeVisible();
});

it('swaps a meal for a search result, and undoes it', async () => {
  await renderWeek();
  await searchSwap('pear');

  await tapButton(/^Pear/);
  await screen.findByRole('button', { name: 'Swap lunch' });
  expect(await screen.findByText('Pear')).toBeVisible();
  await tapButton('Undo');

  expect(await screen.findByText('Banana')).toBeVisible();
});

it('disables a search result that the baby cannot have', async () => {
  await renderWeek({ baby: { knownAllergenIds: ['milk'] } });

  await searchSwap('yogurt');

  expect(await screen.findByRole('button', { name: /Don’t give: milk/ })).toBeDisabled();
});

it('leads from a locked recipe to the paywall', async () => {
  await renderWeek({ recipes: [buildRecipe({ premium: true })] });
  await searchSwap('porridge');

  await tapButton('20 min · Premium');

  expect(screen).toHavePathname('/paywall');
});

it.each([
  [false, 'Lunch removed for Léa'],
  [true, 'Lunch removed for Léa and Noé'],
])('with the twin included: %s, confirms "%s"', async (includesTwin, expected) => {
  await renderWeek({
    babies: [buildBaby(), TWIN],
    plannedMeals: [buildPlannedMeal(), buildPlannedMeal({ babyId: TWIN.id })],
  });
  await tapButton('Swap lunch');

  if (includesTwin) await tapByRole('switch', 'Also for Noé');
  await tapButton('Remove meal');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  ['the same meal', { foodIds: ['banana', 'pear'], sideFoodIds: ['pear'] }, [], /With Noé$/],
  ['no side', {}, [], /Noé has it without pear$/],
  ['a marked meal', {}, [buildFoodLog({ babyId: TWIN.id, reaction: 'moderate' })], /^(?!.*Noé)/],
])('describes a meal whose twin has %s', async (_, twinMeal, foodLogs, expected) => {
  await renderWeek({
    babies: [buildBaby(), TWIN],
    foodLogs,
    plannedMeals: [
      buildPlannedMeal({ foodIds: ['banana', 'pear'], sideFoodIds: ['pear'], isChosen: true }),
      buildPlannedMeal({ babyId: TWIN.id, isChosen: true, ...twinMeal }),
    ],
  });

  expect(await screen.findByText(/^Lunch/)).toHaveTextContent(expected);
});

it('names the substitutions of a planned variant', async () => {
  const content = createRecipeContent(YOGURT_OATS, [PEAR_FOR_YOGURT], TODAY);

  await renderWeek({
    recipes: [YOGURT_OATS],
    foodLogs: [buildFoodLog({ foodId: 'oats' })],
    plannedMeals: [buildPlannedMeal({ ...content, isChosen: true })],
  });

  expect(await screen.findByText('With pear instead of yogurt.')).toBeVisible();
});

it('adds a recipe to the plan from its screen', async () => {
  await renderApp('/recipes/porridge', { recipes: [buildRecipe()] });

  await tapButton('Add to plan');
  await tapByRole('radio', 'Monday');
  await tapButton(/^Breakfast/);

  expect(await screen.findByText('Added to Monday’s breakfast')).toBeOnTheScreen();
});

it('prints no amount for an allergen step that was logged with a reaction', async () => {
  const allergenStep = {
    allergenId: 'milk',
    foodId: 'yogurt',
    dayNumber: 1,
    amount: '¼ tsp',
  } as const;
  const { documentSharing } = await renderWeek({
    plannedMeals: [buildPlannedMeal({ foodIds: ['yogurt'], allergenStep })],
    foodLogs: [buildFoodLog({ foodId: 'yogurt', reaction: 'moderate', ...toLogTime(NOW) })],
  });
  await screen.findByText(/Lunch · Liked/);

  await tapButton(/^Print the week/);

  const markup = jest.mocked(documentSharing.sharePdf).mock.lastCall?.[1];
  expect(markup).toContain('Don’t serve');
  expect(markup).not.toContain('¼ tsp');
});

it('prints a marked meal as one not to serve', async () => {
  const { documentSharing } = await renderWeek({
    foodLogs: [buildFoodLog({ reaction: 'moderate' })],
  });

  await tapButton(/^Print the week/);

  expect(documentSharing.sharePdf).toHaveBeenCalledWith(
    'spoonlet-week-2027-01-09.pdf',
    expect.stringMatching(/<s>Banana<\/s>.*Don’t serve/s),
  );
});

it('removes the first taste card from Today after two hours', async () => {
  await renderApp('/', { foodLogs: [buildFoodLog({ foodId: 'egg', ...toLogTime(NOW) })] });
  await screen.findByText('First taste of egg');

  jest.setSystemTime(new Date(2027, 0, 9, 14));
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.queryByText('First taste of egg')).toBeNull();
});

it('cautions about a chosen meal with too many new foods, and still offers to log it', async () => {
  const meal = buildPlannedMeal({ foodIds: ['banana', 'pear', 'oats'], isChosen: true });

  await renderApp('/', { plannedMeals: [meal] });

  expect(await screen.findByText(/Several foods are new on this day/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log lunch' })).toBeOnTheScreen();
});
