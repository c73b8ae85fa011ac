import { summarizeMeal } from '@/domain/planning/mealSummary';
import type { PlanContext } from '@/domain/planning/planContext';
import type { PlannedMeal } from '@/lib/types';
import { groupBy } from '@/utils/collections';
import { buildBaby, buildFoodLog, buildProgress, TODAY } from '@tests/support/factories';
import { applyPlan, buildEater, buildSettings, LAST_MONTH, loadContext } from './planHelpers';
import { addDays, getStarterFood } from './scenarios';

const LIKED_IDS =
  'banana apple strawberry pasta bread rice yogurt cheddar chicken egg potato corn cucumber oats'.split(
    ' ',
  );
const REFUSED_IDS = 'broccoli peas spinach carrot ground-beef tomato zucchini avocado'.split(' ');
const CLASSIC_IDS = ['avocado', 'sweet-potato', 'broccoli', 'carrot', 'banana'];

function loadPickyToddler() {
  return loadContext({
    babies: [buildBaby({ birthDate: '2024-12-05' })],
    foodLogs: [
      ...LIKED_IDS.map((foodId) => buildFoodLog({ foodId, liking: 'liked', eatenAt: LAST_MONTH })),
      ...REFUSED_IDS.map((foodId) => buildFoodLog({ foodId, liking: 'refused' })),
    ],
    progress: (['wheat', 'milk', 'egg'] as const).map((allergenId) =>
      buildProgress({ allergenId, state: 'introduced' }),
    ),
  });
}

function listCookedRecipes({ recipesById }: PlanContext, meals: PlannedMeal[]) {
  return meals
    .filter(({ storage }) => storage === 'none')
    .flatMap(({ recipeId }) => recipesById.get(recipeId ?? '') ?? []);
}

function getMaxUseCount(keys: string[]) {
  return Math.max(...[...groupBy(keys, (key) => key).values()].map(({ length }) => length));
}

describe.each([1, 2, 3])('with seed %i', (seed) => {
  it.each(['puree', 'blw'] as const)(
    'a first %s week rotates iron foods beside easy classics',
    async (feedingStyle) => {
      const context = await loadContext({
        babies: [buildBaby({ birthDate: '2026-07-09', feedingStyle })],
      });

      const foodIds = applyPlan(context, seed).meals.flatMap((meal) => meal.foodIds);

      const ironIds = foodIds.filter((id) => getStarterFood(id).isIronRich);
      expect(new Set(ironIds).size).toBe(3);
      expect(getMaxUseCount(ironIds)).toBeLessThanOrEqual(4);
      expect(CLASSIC_IDS.filter((id) => foodIds.includes(id)).length).toBeGreaterThanOrEqual(3);
    },
  );

  it('baby-led starts with something to hold', async () => {
    const context = await loadContext({
      babies: [buildBaby({ birthDate: '2026-07-09', feedingStyle: 'blw' })],
    });

    const titles = applyPlan(context, seed).meals.map((meal) => summarizeMeal(context, meal).title);

    expect(titles[0]).toMatch(/ (strips|fingers)$/);
  });

  it.each([2, 4, 7] as const)(
    'each of %i cooking days has at most 2 recipes and an hour',
    async (cookingDayCount) => {
      const context = await loadContext(buildEater({}, ['milk', 'wheat', 'egg']), {
        planSettings: [buildSettings({ cookingDayCount })],
      });

      const { meals } = applyPlan(context, seed);

      expect(listCookedRecipes(context, meals).length).toBeGreaterThanOrEqual(3);
      for (const [date, dayMeals] of groupBy(meals, (meal) => meal.date)) {
        const recipes = listCookedRecipes(context, dayMeals);
        const minutes = recipes.reduce((sum, { prepMinutes }) => sum + prepMinutes, 0);
        expect(recipes.length).toBeLessThanOrEqual(date === TODAY ? 1 : 2);
        expect(minutes).toBeLessThanOrEqual(date === TODAY ? 30 : 60);
      }
    },
  );

  it('a picky toddler has a liked food at every meal', async () => {
    const { meals } = applyPlan(await loadPickyToddler(), seed);

    expect(
      meals.filter(({ foodIds }) => foodIds.some((id) => LIKED_IDS.includes(id))),
    ).toHaveLength(35);
  });

  it('a picky toddler retries up to 3 foods, once each and beside nothing new', async () => {
    const context = applyPlan(await loadPickyToddler(), seed);

    const tags = context.meals
      .map((meal) => summarizeMeal(context, meal).tags)
      .filter((mealTags) => mealTags.some(({ type }) => type === 'retry'))
      .flat();

    expect(tags.map(({ type }) => type).join()).toMatch(/^(retry,?){1,3}$/);
    expect(getMaxUseCount(tags.map(({ foodId }) => foodId))).toBe(1);
  });

  it('a toddler’s 35 meals need at most 30 foods', async () => {
    const { meals } = applyPlan(await loadPickyToddler(), seed);

    const foods = meals.flatMap(({ foodIds }) => foodIds.map(getStarterFood));

    expect(new Set(foods.filter(({ isSeasoning }) => !isSeasoning)).size).toBeLessThanOrEqual(30);
  });

  it('no breakfast is a single food', async () => {
    const { meals } = applyPlan(await loadPickyToddler(), seed);

    expect(
      meals.filter(({ slot, foodIds }) => slot === 'breakfast' && foodIds.length === 1),
    ).toEqual([]);
  });

  it('a plate of pasta has no egg, corn or cucumber', async () => {
    const { meals } = applyPlan(await loadPickyToddler(), seed);

    const foodIds = meals.flatMap((meal) =>
      meal.cookingDate === null && meal.foodIds.includes('pasta') ? meal.foodIds : [],
    );

    expect(foodIds.filter((id) => ['egg', 'corn', 'cucumber'].includes(id))).toEqual([]);
  });

  it('no recipe fills the same slot more than twice', async () => {
    const { meals } = applyPlan(
      await loadContext(buildEater({ birthDate: '2026-06-01', feedingStyle: 'puree' })),
      seed,
    );

    const keys = meals.flatMap(({ recipeId, slot }) => (recipeId ? `${recipeId}/${slot}` : []));

    expect(getMaxUseCount(keys)).toBe(2);
  });

  it('the second week repeats no recipe of the first', async () => {
    const firstWeek = applyPlan(await loadContext(buildEater({}, ['wheat', 'fish'])), seed);
    const today = addDays(TODAY, 7);

    const { meals } = applyPlan({ ...firstWeek, today }, seed + 1);

    const recipeIds = meals.flatMap(({ date, recipeId }) =>
      date >= today ? (recipeId ?? []) : [],
    );
    expect(recipeIds.length).toBeGreaterThan(0);
    expect(firstWeek.meals.filter(({ recipeId }) => recipeIds.includes(recipeId ?? ''))).toEqual(
      [],
    );
  });
});

it('plans no recipe in more than half of 100 weeks, not even the only one with fish', async () => {
  const context = await loadContext(
    buildEater({ birthDate: '2026-05-20', feedingStyle: 'puree' }, [
      'egg',
      'milk',
      'wheat',
      'fish',
      'peanut',
    ]),
  );

  const weeks = Array.from({ length: 100 }, (_, index) => applyPlan(context, index + 1).meals);

  const recipeIds = weeks.flatMap((meals) => [
    ...new Set(meals.flatMap(({ recipeId }) => recipeId ?? [])),
  ]);
  expect(getMaxUseCount(recipeIds)).toBeLessThanOrEqual(50);
});
