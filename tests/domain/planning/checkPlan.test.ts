import type { RecordChanges } from '@/db/recordTypes';
import { listAllergenDays } from '@/domain/planning/allergenDays';
import { getMealComposition } from '@/domain/planning/mealComposition';
import { checkPlan } from '@/domain/planning/mealProblems';
import { summarizeMeal } from '@/domain/planning/mealSummary';
import { getPlanBaby, type PlanContext } from '@/domain/planning/planContext';
import { formatStorageNote } from '@/domain/planning/planText';
import { replaceMeals } from '@/domain/planning/replaceMeals';
import { listStorageNotes } from '@/domain/planning/storageNotes';
import type { PlannedMeal, Recipe } from '@/lib/types';
import { listDates } from '@/utils/dates';
import {
  BABY_ID,
  buildBaby,
  buildFoodLog,
  buildProgress,
  buildRecipe,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import { buildEater, loadContext } from './planHelpers';
import { buildFamilyDish } from './scenarios';

const RECIPE = buildRecipe({ isFreezable: true });
const PORRIDGE = buildPlannedMeal({ recipeId: 'porridge', foodIds: ['oats'], cookingDate: TODAY });
const LEFTOVER = buildPlannedMeal({ ...PORRIDGE, date: '2027-01-10', storage: 'refrigerator' });
const FROZEN = buildPlannedMeal({ ...PORRIDGE, date: '2027-01-14', storage: 'freezer' });
const WITH_YOGURT = { ...PORRIDGE, foodIds: ['oats', 'yogurt'], sideFoodIds: ['yogurt'] };
const MILK_ALLERGY = {
  babies: [buildBaby({ birthDate: '2026-03-01', knownAllergenIds: ['milk'] })],
};
const OAT_REACTION = {
  foodLogs: [buildFoodLog({ foodId: 'infant-oat-cereal', reaction: 'moderate' })],
};
const EGG_IN_PROGRESS = { progress: [buildProgress({ allergenId: 'egg' })] };
const THIS_MORNING = `${TODAY}T08:00:00.000Z`;

function buildEggStep(date: string, dayNumber: number): PlannedMeal {
  const allergenStep = { allergenId: 'egg', foodId: 'egg', dayNumber, amount: '½ tsp' } as const;
  return buildPlannedMeal({ date, foodIds: ['egg', 'avocado'], allergenStep });
}

async function loadPlan(
  plannedMeals: PlannedMeal[],
  records: RecordChanges = {},
  recipes = [RECIPE],
): Promise<PlanContext> {
  const context = await loadContext(buildEater({}, ['milk']), { plannedMeals }, records);
  return { ...context, recipesById: new Map(recipes.map((recipe) => [recipe.id, recipe])) };
}

async function listProblems(...parameters: Parameters<typeof loadPlan>) {
  return checkPlan(await loadPlan(...parameters), '2027-01-01').map(({ problem }) => problem);
}

describe('checkPlan', () => {
  it('marks the upcoming meals that a reaction affects', async () => {
    const meals = [
      { ...PORRIDGE, date: '2027-01-08' },
      PORRIDGE,
      buildPlannedMeal({ slot: 'dinner' }),
    ];

    expect(await listProblems(meals, OAT_REACTION)).toEqual([null, 'verdict', null]);
  });

  it('marks a chosen meal for a new allergy, but not for a first taste', async () => {
    const meals = [
      { ...WITH_YOGURT, isChosen: true },
      buildPlannedMeal({ slot: 'dinner', foodIds: ['egg'], isChosen: true }),
    ];

    expect(await listProblems(meals, MILK_ALLERGY)).toEqual(['verdict', null]);
  });

  it.each<[string, Partial<Recipe>]>([
    ['recipe_withdrawn', { id: 'other' }],
    ['recipe_locked', { premium: true }],
    ['recipe_changed', { foodIds: ['oats', 'pear'] }],
    ['verdict', { foodIds: ['oats', 'honey'] }],
  ])('reports %s for a recipe that became %j', async (expected, changes) => {
    expect(await listProblems([PORRIDGE], {}, [{ ...RECIPE, ...changes }])).toEqual([expected]);
  });

  it('marks an edited or archived dish', async () => {
    const soup = buildFamilyDish('custom:soup');
    const foodIds = [soup.id, 'potato', 'zucchini', 'white-beans'];
    const meals = [buildPlannedMeal({ dishId: soup.id, foodIds, cookingDate: TODAY })];
    const edited = { ...soup, ingredients: soup.ingredients.slice(1) };

    expect(await listProblems(meals, { customFoods: [soup] })).toEqual([null]);
    expect(await listProblems(meals, { customFoods: [edited] })).toEqual(['dish_changed']);
    expect(await listProblems(meals, { customFoods: [{ ...soup, status: 'archived' }] })).toEqual([
      'food_withdrawn',
    ]);
  });

  it.each<[string | null, string, PlannedMeal[]]>([
    [null, 'follows its cooking day', [PORRIDGE, LEFTOVER]],
    ['leftover_not_cooked', 'has its cooking swapped', [buildPlannedMeal(), LEFTOVER]],
    [
      'leftover_not_cooked',
      'has its cooking moved',
      [{ ...PORRIDGE, date: '2027-01-10', cookingDate: '2027-01-10' }, FROZEN],
    ],
    ['leftover_expired', 'is 3 days old', [PORRIDGE, { ...LEFTOVER, date: '2027-01-12' }]],
  ])('reports %s for a leftover that %s', async (expected, _, meals) => {
    expect(await listProblems(meals)).toEqual([null, expected]);
  });

  it.each<[string | null, string, PlannedMeal, RecordChanges]>([
    [null, 'the first is still to come', buildEggStep(TODAY, 1), EGG_IN_PROGRESS],
    [
      null,
      'the first was eaten',
      buildEggStep('2027-01-08', 1),
      { ...EGG_IN_PROGRESS, foodLogs: [buildFoodLog({ foodId: 'egg' })] },
    ],
    ['step_ahead', 'the first was skipped', buildEggStep('2027-01-08', 1), EGG_IN_PROGRESS],
    [
      'step_ahead',
      'the first was refused',
      buildEggStep(TODAY, 1),
      {
        ...EGG_IN_PROGRESS,
        foodLogs: [buildFoodLog({ foodId: 'egg', eatenAt: THIS_MORNING, amount: 'none' })],
      },
    ],
    [
      'step_ended',
      'egg is introduced',
      buildPlannedMeal(),
      { progress: [buildProgress({ state: 'introduced' })] },
    ],
  ])('reports %s for the second egg step when %s', async (expected, _, earlierMeal, records) => {
    const meals = [earlierMeal, buildEggStep('2027-01-11', 2)];

    expect(await listProblems(meals, records)).toEqual([null, expected]);
  });

  it('marks a step whose day got a new food', async () => {
    const meals = [
      buildPlannedMeal({ slot: 'breakfast', foodIds: ['guava'] }),
      buildEggStep(TODAY, 1),
    ];

    expect(await listProblems(meals, EGG_IN_PROGRESS)).toEqual([null, 'step_conflict']);
  });

  it('marks today’s step once the baby has had another new food', async () => {
    const foodLogs = [buildFoodLog({ foodId: 'peanut-butter', eatenAt: THIS_MORNING })];

    expect(await listProblems([buildEggStep(TODAY, 1)], { ...EGG_IN_PROGRESS, foodLogs })).toEqual([
      'step_conflict',
    ]);
  });

  it('matches a logged meal to the one planned meal that is most like it', async () => {
    const meals = [
      buildPlannedMeal({ slot: 'breakfast', foodIds: ['oats', 'banana'] }),
      buildPlannedMeal(),
    ];
    const foodLogs = [buildFoodLog({ foodId: 'banana', eatenAt: THIS_MORNING })];

    const checkedMeals = checkPlan(await loadPlan(meals, { foodLogs }));

    expect(checkedMeals.map(({ loggedMeal }) => loggedMeal !== null)).toEqual([false, true]);
  });
});

describe('replaceMeals', () => {
  async function listReplacements(...parameters: Parameters<typeof loadPlan>) {
    return replaceMeals(await loadPlan(...parameters), [BABY_ID], { seed: 1, now: NOW });
  }

  it('replaces only the marked meals', async () => {
    const records = await listReplacements(
      [PORRIDGE, LEFTOVER, buildPlannedMeal({ slot: 'dinner' })],
      OAT_REACTION,
    );

    expect(records).toMatchObject([
      { date: TODAY, slot: 'lunch', recipeId: null, deleted: false },
      { date: '2027-01-10', slot: 'lunch', recipeId: null, deleted: false },
    ]);
  });

  it('keeps a dish whose side is the problem', async () => {
    const records = await listReplacements([WITH_YOGURT, LEFTOVER], MILK_ALLERGY);

    expect(records).toMatchObject([
      { recipeId: 'porridge', foodIds: expect.not.arrayContaining(['yogurt']) },
    ]);
  });

  it('returns to the first amount after a skipped step', async () => {
    const records = await listReplacements([buildEggStep('2027-01-10', 2)], EGG_IN_PROGRESS);

    expect(records).toMatchObject([{ allergenStep: { dayNumber: 1, amount: '¼ tsp' } }]);
  });
});

it.each([
  [1, false],
  [4, true],
])('counts %i egg in 8 portions as iron-rich: %s', async (qty, expected) => {
  const ingredients = [{ name: 'Eggs', qty, unit: '', gramsPerCup: null, foodId: 'egg' }];
  const context = await loadPlan([], {}, [
    { ...RECIPE, ingredients, foodIds: ['egg'], baseServings: 8 },
  ]);

  expect(getMealComposition(context, { ...PORRIDGE, foodIds: ['egg'] }).isIronRich).toBe(expected);
});

it('says to freeze on the cooking day, and to thaw on the day before', async () => {
  const context = await loadPlan([PORRIDGE, LEFTOVER, FROZEN]);

  const notes = listDates(TODAY, 7).flatMap((date) =>
    listStorageNotes(context, checkPlan(context), date).map(
      (note) => `${date}: ${formatStorageNote(note, () => 'Thursday')}`,
    ),
  );

  expect(notes).toEqual([
    '2027-01-09: Freeze a portion of “Porridge” for Thursday.',
    '2027-01-13: Move a portion of “Porridge” to the fridge to thaw for Thursday.',
  ]);
});

it('counts an allergen’s eaten days, and its planned days from today on', async () => {
  const meals = ['2027-01-07', '2027-01-11'].map((date) =>
    buildPlannedMeal({ date, foodIds: ['yogurt'] }),
  );
  const foodLogs = [
    buildFoodLog({ foodId: 'cheddar' }),
    buildFoodLog({ foodId: 'butter', eatenAt: THIS_MORNING }),
  ];
  const context = await loadPlan(meals, { foodLogs });

  expect(
    listAllergenDays(
      getPlanBaby(context, BABY_ID),
      context.allergens,
      checkPlan(context, '2027-01-07'),
      listDates('2027-01-07', 7),
    ),
  ).toEqual([
    {
      allergenId: 'milk',
      eatenDates: ['2027-01-08'],
      plannedDates: ['2027-01-11'],
      targetDayCount: 2,
    },
  ]);
});

it.each<[string, string | null, string[], PlannedMeal]>([
  [
    'Banana with peanut butter',
    'No cooking',
    ['Peanut butter, new'],
    buildPlannedMeal({ foodIds: ['peanut-butter', 'banana'] }),
  ],
  [
    'Steamed apple with ground almond',
    null,
    ['Almond, new'],
    buildPlannedMeal({ foodIds: ['apple', 'almond'] }),
  ],
  [
    'Beef with peas and rice',
    null,
    ['Peas, to retry'],
    buildPlannedMeal({ foodIds: ['beef', 'peas', 'rice'] }),
  ],
  ['Avocado with a taste of egg', null, ['Egg, day 2'], buildEggStep(TODAY, 2)],
  ['Porridge with yogurt', '20 min', [], WITH_YOGURT],
  ['Porridge', 'From the freezer', [], FROZEN],
])('summarizes a meal as "%s", %s', async (title, preparation, labels, meal) => {
  const context = await loadPlan([], {
    foodLogs: [buildFoodLog({ foodId: 'peas', liking: 'refused' })],
  });

  expect(summarizeMeal(context, meal)).toMatchObject({
    title,
    preparation,
    tags: labels.map((label) => ({ label })),
  });
});
