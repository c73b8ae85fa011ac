import { applyRecords } from '@/domain/planning/batchRepair';
import { listAlternatives } from '@/domain/planning/alternatives';
import { findMealProblem } from '@/domain/planning/mealProblems';
import { summarizeMeal } from '@/domain/planning/mealSummary';
import { getPlanBaby, listBabyMeals, type PlanContext } from '@/domain/planning/planContext';
import { getBatchKey } from '@/domain/planning/plannedMeals';
import { findPlannedDates, findPrecondition } from '@/domain/planning/schedule';
import { listShortfalls } from '@/domain/planning/shortfalls';
import {
  BABY_ID,
  buildBaby,
  buildFoodLog,
  buildProgress,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import { applyPlan, buildEater, buildSettings, LAST_MONTH, loadContext } from './planHelpers';
import { buildFamilyDish, getStarterFood } from './scenarios';

const TWIN_ID = '00000000-0000-4000-8000-0000000000c2';
const EGG_IN_PROGRESS = { progress: [buildProgress({ allergenId: 'egg', state: 'in_progress' })] };
const THIS_MORNING = `${TODAY}T08:00:00.000Z`;

function listSteps({ meals }: PlanContext) {
  return meals.flatMap(({ date, allergenStep: step }) =>
    step ? `${date} ${step.foodId} ${step.amount}` : [],
  );
}

it.each([
  ['too_young', '2026-10-01', { isReadinessConfirmed: true }],
  ['confirm_readiness', '2026-08-01', {}],
  [null, '2026-08-01', { isReadinessConfirmed: true }],
  [null, '2026-06-01', {}],
  ['report_tried_foods', '2026-03-01', {}],
  [null, '2026-03-01', { isNewToSolids: true }],
])('has the precondition %s for a baby born %s with %j', async (expected, birthDate, settings) => {
  const context = await loadContext({
    babies: [buildBaby({ birthDate })],
    planSettings: [buildSettings(settings)],
  });

  expect(findPrecondition(getPlanBaby(context, BABY_ID))).toBe(expected);
  expect(applyPlan(context).meals.length > 0).toBe(expected === null);
});

it('gives the same plan for the same seed, and another for another', async () => {
  const context = await loadContext(buildEater());

  expect(applyPlan(context, 1).meals).toEqual(applyPlan(context, 1).meals);
  expect(applyPlan(context, 2).meals).not.toEqual(applyPlan(context, 1).meals);
});

describe('preferences', () => {
  it.each(['puree', 'blw'] as const)('start %s with iron and vegetables', async (feedingStyle) => {
    const context = await loadContext({
      babies: [buildBaby({ birthDate: '2026-07-09', feedingStyle })],
    });

    const foods = [...new Set(applyPlan(context).meals.flatMap(({ foodIds }) => foodIds))].map(
      getStarterFood,
    );

    expect(foods[0]?.isIronRich).toBe(true);
    expect(
      foods.filter(({ id, group }) => group === 'vegetable' || id === 'avocado').length,
    ).toBeGreaterThanOrEqual(3);
    expect(foods.slice(0, 6).filter(({ flavor }) => flavor === 'sweet')).toEqual([]);
    expect(foods.filter(({ isCommon, isSeasoning }) => !isCommon && !isSeasoning)).toEqual([]);
  });

  it('cook one dinner for twins with different allergies', async () => {
    const context = await loadContext(
      buildEater({ knownAllergenIds: ['egg'] }, ['milk', 'wheat']),
      buildEater({ id: TWIN_ID, knownAllergenIds: ['milk'] }, ['wheat']),
    );

    const [first, second] = [BABY_ID, TWIN_ID].map((babyId) =>
      listBabyMeals(applyPlan(context), babyId)
        .filter(({ slot }) => slot === 'dinner')
        .map(getBatchKey),
    );

    expect(second).toEqual(first);
    expect(first?.filter(Boolean).length).toBeGreaterThanOrEqual(4);
  });

  it.each([1, 2, 3])('rotate the nuts that the baby has eaten, with seed %i', async (seed) => {
    const foodLogs = ['walnut', 'hazelnut', 'pistachio', 'pecan'].map((foodId) =>
      buildFoodLog({ foodId }),
    );
    const { meals } = applyPlan(await loadContext(buildEater({}, ['treenut']), { foodLogs }), seed);

    const nutIds = meals
      .flatMap(({ foodIds }) => foodIds.map(getStarterFood))
      .filter(({ allergenIds }) => allergenIds.includes('treenut'))
      .map(({ id, sourceFoodIds }) => sourceFoodIds[0] ?? id);

    expect(new Set(nutIds).size).toBeGreaterThan(1);
  });

  it('offer a To Retry food again beside a liked one', async () => {
    const refusal = buildFoodLog({ foodId: 'broccoli', liking: 'refused' });

    const { meals } = applyPlan(await loadContext(buildEater(), { foodLogs: [refusal] }));

    const retries = meals.filter(({ foodIds }) => foodIds.includes('broccoli'));
    expect(retries.length).toBeGreaterThan(0);
    expect(retries.filter(({ foodIds }) => foodIds.length === 1)).toEqual([]);
  });

  it('include a family’s dish as a main course', async () => {
    const customFoods = [buildFamilyDish('custom:soup')];

    const { meals } = applyPlan(await loadContext(buildEater(), { customFoods }));

    const slots = meals.filter(({ dishId }) => dishId === 'custom:soup').map(({ slot }) => slot);
    expect(slots.join()).toMatch(/^((lunch|dinner),?)+$/);
  });
});

describe('allergen steps', () => {
  it('build up by the guide’s amounts', async () => {
    const context = await loadContext(buildEater(), EGG_IN_PROGRESS);

    expect(listSteps(applyPlan(context))).toEqual([
      '2027-01-09 egg ¼ tsp',
      '2027-01-11 egg ½ tsp',
      '2027-01-13 egg 1 tsp',
    ]);
  });

  it('continue from today’s taste', async () => {
    const foodLogs = [buildFoodLog({ foodId: 'egg', eatenAt: THIS_MORNING })];
    const context = await loadContext(buildEater(), EGG_IN_PROGRESS, { foodLogs });

    expect(listSteps(applyPlan(context))).toEqual(['2027-01-11 egg ½ tsp', '2027-01-13 egg 1 tsp']);
  });

  it('wait for a food that was really eaten', async () => {
    const context = await loadContext({ babies: [buildBaby()] }, EGG_IN_PROGRESS);

    expect(listSteps(applyPlan(context))).toEqual([]);
  });

  it('skip a day on which the baby had a new food', async () => {
    const foodLogs = [buildFoodLog({ foodId: 'guava', eatenAt: THIS_MORNING })];
    const context = await loadContext(buildEater(), EGG_IN_PROGRESS, { foodLogs });

    expect(listSteps(applyPlan(context))[0]).toBe('2027-01-10 egg ¼ tsp');
  });
});

describe('planning again', () => {
  it('keeps a chosen meal, an emptied slot, a logged meal and a past one', async () => {
    const plannedMeals = [
      buildPlannedMeal({ date: '2027-01-08' }),
      buildPlannedMeal({ slot: 'breakfast' }),
      buildPlannedMeal({ date: '2027-01-10', foodIds: ['guava'], isChosen: true }),
      buildPlannedMeal({ date: '2027-01-11', foodIds: [], isChosen: true, deleted: true }),
    ];
    const foodLogs = [buildFoodLog({ foodId: 'banana', eatenAt: THIS_MORNING })];

    const context = applyPlan(await loadContext(buildEater(), { plannedMeals, foodLogs }));

    expect(context.meals.filter(({ updatedAt }) => updatedAt !== NOW.toISOString())).toEqual(
      plannedMeals,
    );
    expect(listShortfalls(context, BABY_ID)).toEqual([]);
  });

  it('keeps the leftover of a logged dish', async () => {
    const dishId = 'custom:soup';
    const soup = {
      dishId,
      foodIds: [dishId, 'potato', 'zucchini', 'white-beans'],
      cookingDate: TODAY,
    };
    const leftover = buildPlannedMeal({ ...soup, date: '2027-01-11', storage: 'refrigerator' });
    const context = await loadContext(buildEater(), {
      customFoods: [buildFamilyDish(dishId)],
      plannedMeals: [buildPlannedMeal(soup), leftover],
      foodLogs: [buildFoodLog({ foodId: dishId, dishId, eatenAt: THIS_MORNING })],
    });

    expect(applyPlan(context).meals).toContainEqual(leftover);
  });

  it('empties the lunches that daycare now provides', async () => {
    const { meals } = applyPlan(await loadContext(buildEater()));
    const planSettings = [buildSettings({ daycareWeekdays: [1, 2, 3, 4, 5] })];

    const context = applyPlan(
      await loadContext(buildEater(), { plannedMeals: meals, planSettings }),
    );

    const lunches = listBabyMeals(context, BABY_ID).filter(({ slot }) => slot === 'lunch');
    expect(lunches.map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-10']);
  });
});

it('keeps a plan’s dates when the parent chooses its last meal', async () => {
  const planned = applyPlan(await loadContext({ babies: [buildBaby()] }));
  const context = applyRecords(planned, [buildPlannedMeal({ date: '2027-01-15', isChosen: true })]);

  expect(findPlannedDates({ ...context, today: '2027-01-12' }, BABY_ID)?.[0]).toBe(TODAY);
  expect(findPlannedDates({ ...context, today: '2027-01-16' }, BABY_ID)).toBeNull();
});

describe('listAlternatives', () => {
  it('lists distinct meals that the baby can have, without the current one', async () => {
    const context = applyPlan(await loadContext(buildEater({ knownAllergenIds: ['milk'] })));
    const dinner = context.meals.find(({ slot }) => slot === 'dinner') ?? buildPlannedMeal();

    const meals = listAlternatives(context, dinner, 1).map((content) => ({
      ...dinner,
      ...content,
    }));

    const titles = [dinner, ...meals].map((meal) => summarizeMeal(context, meal).mainTitle);
    expect(meals.length).toBeGreaterThanOrEqual(6);
    expect([...new Set(titles)]).toEqual(titles);
    expect(meals.filter((meal) => findMealProblem(context, meal))).toEqual([]);
  });

  it('offers recipes to twins on a cooking day', async () => {
    const context = applyPlan(await loadContext(buildEater(), buildEater({ id: TWIN_ID })));

    const contents = listAlternatives(context, buildPlannedMeal({ date: '2027-01-10' }), 1);

    expect(contents.filter(({ recipeId }) => recipeId)).toHaveLength(8);
  });

  it('adds no cooking day once the plan’s cooking days have passed', async () => {
    const planSettings = [buildSettings({ cookingDayCount: 2 })];
    const planned = applyPlan(await loadContext(buildEater(), { planSettings }));
    const context = { ...planned, today: '2027-01-14' };

    const contents = listAlternatives(context, buildPlannedMeal({ date: context.today }), 1);

    expect(new Set(contents.map(({ cookingDate }) => cookingDate))).toEqual(new Set([null]));
  });

  it('keeps the iron of a day with one meal', async () => {
    const foodLogs = ['beef', 'carrot', 'broccoli'].map((foodId) =>
      buildFoodLog({ foodId, eatenAt: LAST_MONTH }),
    );
    const planSettings = [buildSettings({ mealCount: 1 })];
    const context = applyPlan(await loadContext({ babies: [buildBaby()], foodLogs, planSettings }));

    const contents = listAlternatives(context, buildPlannedMeal(), 1);

    expect(
      new Set(contents.map(({ foodIds }) => foodIds.some((id) => getStarterFood(id).isIronRich))),
    ).toEqual(new Set([true]));
  });
});
