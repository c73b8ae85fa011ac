import { selectCustomFoods } from '@/db/recordQueries';
import { getFood } from '@/domain/foods/catalog';
import { createCustomFood } from '@/domain/foods/customFood';
import { createIngredient } from '@/domain/foods/dishIngredients';
import { getAllergenStatus } from '@/domain/foods/feedingProfile';
import { addItem, addNewFood, removeItem } from '@/domain/logging/draftItems';
import { createFoodItem } from '@/domain/logging/mealItems';
import { getMealWarnings } from '@/domain/logging/mealOptions';
import { listMealItems } from '@/domain/logging/meals';
import { filterTracker } from '@/domain/tracker/tracker';
import type { AllergenId } from '@/lib/types';
import { loadCatalog } from '@/services/catalogService';
import { getDiaryWeek } from '@/services/diaryService';
import { saveMealAsDish } from '@/services/dishService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { getTracker } from '@/services/foodService';
import {
  deleteLogs,
  getMealOptions,
  openMealDraft,
  restoreLogs,
  saveMeal,
} from '@/services/mealService';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { openVisit } from '@/services/visitService';
import { TWIN } from '@tests/support/accountFixtures';
import { acceptConfirmation } from '@tests/support/confirmations';
import {
  addDish,
  editDish,
  loadPausedAllergenIds,
  loadVerdict,
  logFoods,
} from '@tests/support/dishes';
import {
  BABY_ID,
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildRecipe,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { editLogs, listLogs } from '@tests/support/mealEdits';
import type { SessionSeed } from '@tests/support/seededSession';
import { createStarterSession } from '@tests/support/starterSession';

const DISH_ID = 'custom:supper';

async function createSessionWithDish(labelText: string, seed?: SessionSeed) {
  const session = await createStarterSession(seed);
  await addDish(session, 'Supper', labelText);
  return session;
}

async function listLoggedIds(session: Session) {
  return (await listLogs(session)).map((log) => log.foodId);
}

async function listDiaryRows(session: Session) {
  const { days } = await getDiaryWeek(session, BABY_ID, TODAY);
  return days
    .flatMap((day) => day.meals)
    .flatMap(listMealItems)
    .map((item) => item.name);
}

async function listShortcuts(session: Session) {
  const { mealShortcuts } = await getMealOptions(session, BABY_ID, TODAY);
  return mealShortcuts.map(({ items }) => items.map((item) => item.name));
}

async function isTasted(session: Session, allergenId: AllergenId) {
  return getAllergenStatus(await loadFeedingProfile(session, BABY_ID, TODAY), allergenId).isTasted;
}

describe('a logged dish', () => {
  let session: Session;

  beforeEach(async () => {
    session = await createSessionWithDish('carrot, rice, olive oil, cumin');
    await logFoods(session, [DISH_ID]);
  });

  it('is an offer of each ingredient', async () => {
    expect(await listLoggedIds(session)).toEqual(['carrot', 'cumin', DISH_ID, 'olive-oil', 'rice']);
  });

  it('is one row in the diary', async () => {
    expect(await listDiaryRows(session)).toEqual(['Supper']);
  });

  it('is a shortcut of the Log sheet', async () => {
    expect(await listShortcuts(session)).toEqual([['Supper']]);
  });

  it('keeps its oil and spices out of the recent foods', async () => {
    const { shortcutFoods } = await getMealOptions(session, BABY_ID, TODAY);

    expect(shortcutFoods.slice(0, 2).map((food) => food.id)).toEqual(['carrot', 'rice']);
  });

  it('keeps its ingredients when the dish changes', async () => {
    await editDish(session, DISH_ID, { ingredients: [], labelText: 'egg' });

    expect(await listLoggedIds(session)).toEqual(['carrot', 'cumin', DISH_ID, 'olive-oil', 'rice']);
  });

  it.each(['yogurt', 'whey'])(
    'is no exposure to the milk of %s that is added later',
    async (labelText) => {
      await editDish(session, DISH_ID, { labelText });

      expect(await isTasted(session, 'milk')).toBe(false);
    },
  );

  it('is deleted and restored with its ingredients', async () => {
    const logIds = (await listLogs(session))
      .filter((log) => log.foodId === DISH_ID)
      .map((log) => log.id);

    await deleteLogs(session, logIds, acceptConfirmation, NOW);
    expect(await listLogs(session)).toEqual([]);
    await restoreLogs(session, logIds, NOW);
    expect(await listLogs(session)).toHaveLength(5);
  });

  it('can be corrected to a single food', async () => {
    const catalog = await loadCatalog(session);

    await editLogs(session, await listLogs(session), (draft) =>
      addItem(removeItem(draft, createFoodItem(catalog, DISH_ID)), createFoodItem(catalog, 'pear')),
    );

    expect(await listLogs(session)).toMatchObject([{ foodId: 'pear', dishId: null }]);
  });
});

it.each([
  ['liked', 'loved'],
  ['toRetry', 'neutral'],
] as const)('keeps a dish’s oil and spices out of the tab %s', async (tab, liking) => {
  const session = await createSessionWithDish('carrot, olive oil, cumin');

  await logFoods(session, [DISH_ID], {
    valuesByFoodId: {},
    defaultValues: { form: 'puree', amount: 'some', liking },
  });

  const { rows } = filterTracker(await getTracker(session, BABY_ID, TODAY), {
    tab,
    group: null,
    query: '',
  });
  expect(rows.map(({ food }) => food.id)).toEqual(['carrot', DISH_ID]);
});

it('shows a logged recipe as one row and one shortcut', async () => {
  const recipe = buildRecipe({ title: 'Porridge', foodIds: ['oats', 'pear'] });
  const session = await createStarterSession({ recipes: [recipe] });
  const draft = await openMealDraft(
    session,
    { babyId: BABY_ID, recipeId: recipe.id, foodIds: recipe.foodIds },
    NOW,
  );

  await saveMeal(session, draft, acceptConfirmation, NOW);

  expect(await listDiaryRows(session)).toEqual(['Porridge']);
  expect(await listShortcuts(session)).toEqual([['Porridge']]);
});

it('offers a recent meal of several foods', async () => {
  const session = await createStarterSession();

  await logFoods(session, ['banana', 'pear']);

  expect(await listShortcuts(session)).toEqual([['Banana', 'Pear']]);
});

it('names the foods of a logged meal with "Save as a dish"', async () => {
  const session = await createStarterSession();
  await logFoods(session, ['banana', 'pear']);
  const catalog = await loadCatalog(session);
  const ingredients = ['banana', 'pear'].map((id) => createIngredient(getFood(catalog, id)));
  const dish = createCustomFood(
    { name: 'Supper', group: 'other', allergenIds: [], ingredients },
    [],
    NOW,
  );

  await saveMealAsDish(
    session,
    (await listLogs(session)).map((log) => log.id),
    dish,
    NOW,
  );

  expect(await listDiaryRows(session)).toEqual(['Supper']);
});

it('keeps an ingredient of two dishes when one of them is deselected', async () => {
  const session = await createSessionWithDish('carrot, rice');
  const otherId = await addDish(session, 'Side', 'carrot, pear');
  const draft = await openMealDraft(session, { babyId: BABY_ID, foodIds: [DISH_ID, otherId] }, NOW);

  const { foodIds } = removeItem(draft, createFoodItem(await loadCatalog(session), DISH_ID));

  expect(foodIds).toEqual(['carrot', otherId, 'pear']);
});

describe('a food that is created in the Log sheet', () => {
  async function saveWithNewFood(foodIds: string[]) {
    const session = await createStarterSession();
    const emptyDraft = await openMealDraft(session, { babyId: BABY_ID }, NOW);
    const draft = addNewFood(await loadCatalog(session), emptyDraft, buildCustomFood());
    await saveMeal(session, { ...draft, foodIds }, acceptConfirmation, NOW);
    return selectCustomFoods(session.database);
  }

  it('is stored with the meal', async () => {
    expect(await saveWithNewFood(['custom:injera'])).toMatchObject([{ name: 'Injera' }]);
  });

  it('is dropped when it is deselected', async () => {
    expect(await saveWithNewFood(['pear'])).toEqual([]);
  });
});

describe('a reaction to a dish', () => {
  let session: Session;

  beforeEach(async () => {
    const babies = [
      buildBaby({ birthDate: '2026-05-01' }),
      buildBaby({ id: TWIN.id, birthDate: '2026-05-01' }),
    ];
    session = await createSessionWithDish('carrot, oats, egg, whey', { babies });
    await logFoods(session, [DISH_ID], {
      reaction: 'moderate',
      ruledOutFoodIds: ['carrot', 'egg'],
    });
  });

  it.each([DISH_ID, 'oats', 'yogurt'])('pauses %s', async (foodId) => {
    expect(await loadVerdict(session, foodId)).toMatchObject({ level: 'dont_give' });
  });

  it('pauses another dish with a suspected ingredient', async () => {
    const otherId = await addDish(session, 'Side', 'pear, oat flour');

    expect(await loadVerdict(session, otherId)).toMatchObject({ level: 'dont_give' });
  });

  it('pauses no ingredient that is ruled out', async () => {
    expect(await loadVerdict(session, 'carrot')).toMatchObject({ level: 'eats_already' });
  });

  it('pauses the dish’s own allergen, and not that of an ingredient that is ruled out', async () => {
    expect(await loadPausedAllergenIds(session)).toEqual(['milk']);
  });

  it('keeps pausing an ingredient that is later removed from the dish', async () => {
    await editDish(session, DISH_ID, { removedKeys: ['main Oats'] });

    expect(await loadVerdict(session, 'oats')).toMatchObject({ level: 'dont_give' });
  });

  it('asks the doctor about the suspects only', async () => {
    const { visit } = await openVisit(session, { babyId: BABY_ID }, NOW);

    expect(visit.outcomes).toMatchObject([
      { allergenId: 'milk' },
      { foodId: DISH_ID },
      { foodId: 'oats' },
    ]);
  });

  it('removes its shortcut', async () => {
    expect(await listShortcuts(session)).toEqual([]);
  });

  it('pauses nothing for the twin', async () => {
    expect(await loadVerdict(session, DISH_ID, TWIN.id)).toMatchObject({ level: 'first_allergen' });
  });
});

it('pauses every ingredient of a dish that a 1.0 phone logged as one food', async () => {
  const session = await createSessionWithDish('carrot, egg');

  await saveRecords(session, {
    foodLogs: [buildFoodLog({ foodId: DISH_ID, reaction: 'moderate' })],
  });

  expect(await loadVerdict(session, 'carrot')).toMatchObject({ level: 'dont_give' });
  expect(await loadPausedAllergenIds(session)).toEqual(['egg']);
});

describe('a saved product', () => {
  it.each<[string, AllergenId, boolean]>([
    ['pear, whey', 'milk', true],
    ['pear, soy lecithin', 'soy', false],
    ['pear, less than 2% of egg', 'egg', false],
    ['Pear. May contain sesame.', 'sesame', false],
  ])('with "%s" counts as an exposure to %s: %s', async (labelText, allergenId, expected) => {
    const session = await createSessionWithDish(labelText);

    await logFoods(session, [DISH_ID]);

    expect(await isTasted(session, allergenId)).toBe(expected);
  });

  it.each<[string, SessionSeed]>([
    ['Pear. May contain sesame.', { baby: { knownAllergenIds: ['sesame'] } }],
    [
      'Pear. May contain nuts.',
      { foodStates: [buildFoodState({ foodId: 'cashew', isAvoided: true })] },
    ],
    [
      'pear, acerolas',
      {
        customFoods: [buildCustomFood({ id: 'custom:acerola', name: 'Acerola' })],
        foodStates: [buildFoodState({ foodId: 'custom:acerola', isAvoided: true })],
      },
    ],
    ['pear, soy lecithin', { baby: { knownAllergenIds: ['soy'] } }],
    [
      'pear, less than 2% of oats',
      { foodStates: [buildFoodState({ foodId: 'oats', isAvoided: true })] },
    ],
  ])('with "%s" is Don’t give for a baby who avoids that', async (labelText, seed) => {
    const session = await createSessionWithDish(labelText, seed);

    expect(await loadVerdict(session, DISH_ID)).toMatchObject({ level: 'dont_give' });
  });

  it.each([
    ['pear, banana', 'eats_already'],
    ['pear, zzyzx', 'new'],
  ])('with "%s" has the level %s once it is eaten', async (labelText, level) => {
    const session = await createSessionWithDish(labelText);

    await logFoods(session, [DISH_ID]);

    expect(await loadVerdict(session, DISH_ID)).toMatchObject({ level });
  });

  it('has its ingredients’ allergens in the field that release 1.0 reads', async () => {
    const session = await createSessionWithDish('egg, whey, soy lecithin');

    expect(await selectCustomFoods(session.database)).toMatchObject([
      { allergenIds: ['egg', 'milk', 'soy'] },
    ]);
  });
});

it('warns once of "Honey toast" at 8 months', async () => {
  const session = await createStarterSession();
  const foodIds = [await addDish(session, 'Honey toast')];
  const draft = await openMealDraft(session, { babyId: BABY_ID, foodIds }, NOW);

  const warnings = getMealWarnings(await getMealOptions(session, BABY_ID, TODAY), draft);

  expect(warnings).toMatchObject([
    { food: { name: 'Honey toast' }, verdict: { level: 'too_early' } },
  ]);
});
