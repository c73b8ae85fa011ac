import { groupIntoSections } from '@/domain/shopping/householdList';
import { formatSharedList, listLineNotes } from '@/domain/shopping/lineText';
import { formatPurchaseAmounts } from '@/domain/shopping/purchaseAmounts';
import { createRecipeContent } from '@/domain/planning/dishContent';
import { UNSET_PLAN_SETTINGS } from '@/domain/planning/planSettings';
import type { Recipe } from '@/lib/types';
import { loadHouseholdList } from '@/services/shoppingService';
import { addCalendarDays } from '@/utils/dates';
import {
  BABY_ID,
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import type { SessionSeed } from '@tests/support/seededSession';
import {
  buildRecipeWith,
  findLine,
  listLineTexts,
  planRecipe,
  toggleLine,
  type IngredientRow,
} from '@tests/support/shopping';
import { createStarterSession } from '@tests/support/starterSession';
import { PEAR_FOR_YOGURT, YOGURT_OATS } from '@tests/support/testRecipes';

const ONION: IngredientRow = [1, '', 'Onions, diced', 'onion'];
const LENTILS: IngredientRow = [100, 'g', 'Red lentils', 'red-lentils'];
const TWINS = [buildBaby(), buildBaby({ id: 'twin', name: 'Tom' })];

/** Plans one recipe a day. */
function createPlan(recipes: Recipe[], seed: SessionSeed = {}) {
  const plannedMeals = recipes.map((recipe, index) => planRecipe(recipe, index));
  return createStarterSession({ recipes, plannedMeals, ...seed });
}

function planLeftover(recipe: Recipe, cookingOffset: number, dayOffset: number) {
  const date = addCalendarDays(TODAY, dayOffset);
  return planRecipe(recipe, cookingOffset, { date, storage: 'refrigerator' });
}

describe('amounts', () => {
  it('adds up the onions of three recipes, with the meals that need them', async () => {
    const session = await createPlan(
      ['Dal', 'Soup', 'Stew'].map((title) => buildRecipeWith(title, [ONION])),
    );

    expect(await listLineTexts(session)).toEqual(['Onions, 3']);
    expect(await findLine(session, 'Onions')).toMatchObject({
      demands: [{ dishTitle: 'Dal' }, { dishTitle: 'Soup' }, { dishTitle: 'Stew' }],
    });
  });

  it.each<[string[], IngredientRow, IngredientRow]>([
    [['Tahini, 2 tbsp'], [1, 'tbsp', 'Tahini', 'tahini'], [3, 'tsp', 'Tahini', 'tahini']],
    [['Carrots, 1 whole + 200 g'], [200, 'g', 'Carrots', 'carrot'], [1, '', 'Carrots', 'carrot']],
    [['Onions, 2'], ONION, [2, 'tbsp', 'Onion, grated', 'onion']],
    [
      ['Garlic, 3 cloves'],
      [1, '', 'Small garlic cloves', 'garlic'],
      [2, '', 'Garlic cloves', 'garlic'],
    ],
    [['Lemons, 1'], [1, 'tsp', 'Lemon zest', 'lemon'], [1, 'tbsp', 'Lemon juice', 'lemon']],
    [
      ['Bread, 5 slices'],
      [120, 'g', 'Sliced bread', 'bread'],
      [0.5, '', 'Slices of bread', 'bread'],
    ],
    [
      ['Parsley, 1 bunch'],
      [1, 'tbsp', 'Parsley', 'parsley'],
      [20, 'g', 'Parsley leaves', 'parsley'],
    ],
    [['Whole milk, 230 ml'], [200, 'ml', 'Milk', 'whole-milk'], [2, 'tbsp', 'Milk', 'whole-milk']],
    [['Red lentils, 150 g'], LENTILS, [50, 'g', 'Dried red lentils, rinsed', 'red-lentils']],
    [['Rice, 200 g'], [100, 'g', 'White rice', 'rice'], [250, 'g', 'Cooked rice', 'rice']],
    [
      ['Canned lentils, 400 g', 'Red lentils, 100 g'],
      LENTILS,
      [400, 'g', 'Canned lentils, rinsed', 'red-lentils'],
    ],
    [
      ['Boneless, skinless chicken thighs, 500 g', 'Ground chicken, 100 g'],
      [500, 'g', 'Boneless, skinless chicken thighs, diced', 'chicken'],
      [100, 'g', 'Ground chicken', 'chicken'],
    ],
    [[], [100, 'ml', 'Water', null], [60, 'ml', 'Breast milk', 'breast-milk']],
  ])('lists %j for %j and %j', async (expectedLines, firstRow, secondRow) => {
    const session = await createPlan([
      buildRecipeWith('Dal', [firstRow]),
      buildRecipeWith('Soup', [secondRow]),
    ]);

    expect(await listLineTexts(session)).toEqual(expectedLines);
  });

  it.each([
    [0.1 + 0.2 + 0.7 + 1e-9, '', '1', '1'],
    [333, 'g', '340 g', '12 oz'],
    [450, 'g', '450 g', '1 lb'],
    [1210, 'g', '1.25 kg', '2¾ lb'],
    [400, 'ml', '400 ml', '14 fl oz'],
    [4, 'tsp', '1½ tbsp', '1½ tbsp'],
  ])('rounds %d %s up to %j or %j', (qty, unit, metricText, usText) => {
    expect(formatPurchaseAmounts([{ qty, unit }], 'metric')).toBe(metricText);
    expect(formatPurchaseAmounts([{ qty, unit }], 'us')).toBe(usText);
  });

  it('buys a portion of each single food and side', async () => {
    const dal = buildRecipeWith('Dal', [LENTILS]);
    const plannedMeals = [
      buildPlannedMeal({ slot: 'breakfast' }),
      buildPlannedMeal({ foodIds: ['banana', 'broccoli'] }),
      planRecipe(dal, 0, { foodIds: ['red-lentils', 'banana'], sideFoodIds: ['banana'] }),
    ];

    expect(await listLineTexts(await createPlan([dal], { plannedMeals }))).toEqual([
      'Bananas, 2',
      'Broccoli, 50 g',
      'Red lentils, 100 g',
    ]);
  });

  it('buys the substitute of a variant', async () => {
    const plannedMeals = [
      buildPlannedMeal(createRecipeContent(YOGURT_OATS, [PEAR_FOR_YOGURT], TODAY)),
    ];

    expect(await listLineTexts(await createPlan([YOGURT_OATS], { plannedMeals }))).toEqual([
      'Oats, 40 g',
      'Pears, 50 g',
    ]);
  });

  it.each([
    [
      'the ingredients of a family’s dish without amounts',
      false,
      ['Asafoetida', 'Onions, 1 + extra'],
    ],
    ['a ready-made product without its ingredients', true, ['Injera', 'Onions, 1']],
  ])('lists %s', async (_, isProduct, expected) => {
    const ingredient = {
      role: 'main' as const,
      allergenIds: [],
      diet: 'vegan' as const,
      addedAt: null,
    };
    const dish = buildCustomFood({
      isProduct,
      ingredients: [
        { ...ingredient, name: 'onion', foodId: 'onion' },
        { ...ingredient, name: 'asafoetida', foodId: null },
      ],
    });
    const soup = buildRecipeWith('Soup', [ONION]);
    const plannedMeals = [
      buildPlannedMeal({ dishId: dish.id, foodIds: [dish.id, 'onion'], cookingDate: TODAY }),
      planRecipe(soup, 1),
    ];

    const session = await createPlan([soup], { customFoods: [dish], plannedMeals });

    expect(await listLineTexts(session)).toEqual(expected);
  });
});

describe('batches', () => {
  const dal = buildRecipeWith('Dal', [LENTILS], { baseServings: 4 });
  const threeMeals = [planRecipe(dal, 0), planLeftover(dal, 0, 1), planLeftover(dal, 0, 2)];
  const sixMeals = [...threeMeals, ...threeMeals.map((meal) => ({ ...meal, babyId: 'twin' }))];

  it('buys a dish that is eaten three times once', async () => {
    const session = await createPlan([dal], { plannedMeals: threeMeals });

    expect(await listLineTexts(session)).toEqual(['Red lentils, 100 g']);
  });

  it('buys enough portions for twins who share it', async () => {
    const session = await createPlan([dal], { babies: TWINS, plannedMeals: sixMeals });

    expect(await listLineTexts(session)).toEqual(['Red lentils, 150 g']);
  });

  it.each<[IngredientRow, string[]]>([
    [ONION, ['Onions, 1', 'Red lentils, 30 g']],
    [
      [2, '', 'Eggs', 'egg'],
      ['Eggs, 1', 'Red lentils, 50 g'],
    ],
    [
      [1, '', 'Eggs', 'egg'],
      ['Eggs, 1', 'Red lentils, 100 g'],
    ],
  ])('buys one baby only part of a family recipe with %j: %j', async (row, expectedLines) => {
    const recipe = buildRecipeWith('Dal', [LENTILS, row], { baseServings: 4, audience: 'family' });

    const session = await createPlan([recipe], { plannedMeals: threeMeals });

    expect(await listLineTexts(session)).toEqual(expectedLines);
  });

  it('doubles a recipe rather than split its egg', async () => {
    const recipe = buildRecipeWith('Dal', [LENTILS, [1, '', 'Eggs', 'egg']], { baseServings: 4 });

    const session = await createPlan([recipe], { babies: TWINS, plannedMeals: sixMeals });

    expect(await listLineTexts(session)).toEqual(['Eggs, 2', 'Red lentils, 200 g']);
  });

  it.each([
    ['family', 'dinner', 'Red lentils, 150 g'],
    ['family', 'lunch', 'Red lentils, 30 g'],
    ['baby', 'dinner', 'Red lentils, 100 g'],
  ] as const)(
    'with twins and four adults, lists a %s %s as %j',
    async (audience, slot, expectedLine) => {
      const session = await createPlan([{ ...dal, audience }], {
        babies: TWINS,
        plannedMeals: TWINS.map(({ id }) => planRecipe(dal, 0, { babyId: id, slot })),
        planSettings: TWINS.map(({ id, updatedAt }) => ({
          ...UNSET_PLAN_SETTINGS,
          babyId: id,
          adultCount: 4,
          updatedAt,
        })),
      });

      expect(await listLineTexts(session)).toEqual([expectedLine]);
    },
  );

  it('needs nothing for the leftovers of yesterday’s batch', async () => {
    const plannedMeals = [planRecipe(dal, -1), planLeftover(dal, -1, 0)];

    expect(await listLineTexts(await createPlan([dal], { plannedMeals }))).toEqual([]);
  });

  it('needs nothing once today’s batch is logged', async () => {
    const foodLogs = [
      buildFoodLog({ foodId: 'red-lentils', recipeId: dal.id, eatenAt: NOW.toISOString() }),
    ];

    expect(
      await listLineTexts(await createPlan([dal], { plannedMeals: threeMeals, foodLogs })),
    ).toEqual([]);
  });

  it('reveals no ingredient of a locked recipe, and counts its meal as affected', async () => {
    const session = await createPlan([{ ...dal, premium: true }]);

    expect(await loadHouseholdList(session, NOW)).toMatchObject({
      lines: [],
      affectedMealCount: 1,
    });
  });
});

describe('aisles and notes', () => {
  const toast = buildRecipeWith('Toast', [
    [1, 'tsp', 'Olive oil', 'olive-oil'],
    [0.25, 'tsp', 'Ground ginger', 'ginger'],
    [60, 'g', 'Frozen spinach', 'spinach'],
    [1, '', 'Slices of bread', 'bread'],
    ONION,
  ]);

  it('groups by aisle, with oil and spices last', async () => {
    const { lines } = await loadHouseholdList(await createPlan([toast]), NOW);

    expect(groupIntoSections(lines)).toMatchObject([
      { title: 'Fruit and vegetables', lines: [{ name: 'Onions' }] },
      { title: 'Bakery', lines: [{ name: 'Bread' }] },
      { title: 'Frozen', lines: [{ name: 'Frozen spinach' }] },
      { title: 'You may have these', lines: [{ name: 'Ground ginger' }, { name: 'Olive oil' }] },
    ]);
  });

  it('names every baby’s allergens and avoided foods on a packaged item only', async () => {
    const session = await createPlan([toast], {
      babies: [buildBaby(), buildBaby({ id: 'twin', knownAllergenIds: ['sesame'] })],
      foodStates: [buildFoodState({ babyId: BABY_ID, foodId: 'oats', isAvoided: true })],
    });

    expect((await findLine(session, 'Bread')).labelHint).toBe('Check the label for oats, sesame');
    expect((await findLine(session, 'Onions')).labelHint).toBeNull();
  });

  it('marks the items of a meal that a reaction affects', async () => {
    const session = await createPlan([toast, buildRecipeWith('Dal', [LENTILS])], {
      foodLogs: [buildFoodLog({ foodId: 'onion', reaction: 'moderate' })],
    });

    expect(listLineNotes(await findLine(session, 'Onions'))).toEqual([
      'Not for Léa: onion',
      'For a meal to replace',
    ]);
    expect(listLineNotes(await findLine(session, 'Olive oil'))).toEqual(['For a meal to replace']);
    expect(listLineNotes(await findLine(session, 'Red lentils'))).toEqual([]);
  });

  it('does not mark an item that an unaffected meal needs too', async () => {
    const dal = buildRecipeWith('Dal', [LENTILS, [1, 'tsp', 'Olive oil', 'olive-oil']]);
    const session = await createPlan([toast, dal], {
      foodLogs: [buildFoodLog({ foodId: 'onion', reaction: 'moderate' })],
    });

    expect(listLineNotes(await findLine(session, 'Olive oil'))).toEqual([]);
  });

  it('keeps only the caution on an item of a batch that a twin can still eat', async () => {
    const session = await createPlan([toast], {
      babies: TWINS,
      plannedMeals: TWINS.map(({ id }) => planRecipe(toast, 0, { babyId: id })),
      foodLogs: [buildFoodLog({ foodId: 'onion', reaction: 'moderate' })],
    });

    expect(listLineNotes(await findLine(session, 'Onions'))).toEqual(['Not for Léa: onion']);
  });

  it('shares the open lines as text, with their label hints', async () => {
    const session = await createPlan([toast], { baby: { knownAllergenIds: ['sesame'] } });
    await toggleLine(session, 'Onions');

    expect(
      formatSharedList((await loadHouseholdList(session, NOW)).lines, 'us').split('\n\n'),
    ).toEqual([
      'Shopping list',
      'Bakery\n- Bread, 1 slice (Check the label for sesame)',
      'Frozen\n- Frozen spinach, 3 oz',
      'You may have these\n- Ground ginger, ¼ tsp\n- Olive oil, 1 tsp',
    ]);
  });
});
