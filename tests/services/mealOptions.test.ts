import { selectCustomFoods } from '@/db/recordQueries';
import { getMealWarnings, searchFoods, type MealOptions } from '@/domain/logging/mealOptions';
import type { FoodLog } from '@/lib/types';
import { saveCustomFood } from '@/services/catalogService';
import { getMealOptions } from '@/services/mealService';
import {
  BABY_ID,
  buildBaby,
  buildCustomFood,
  buildFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

async function loadOptions(seed: SessionSeed = {}): Promise<MealOptions> {
  return getMealOptions(await createSeededSession(seed), BABY_ID, TODAY);
}

/** Returns the main reason of each warning. */
async function listWarnings(foodId: string, seed: SessionSeed) {
  const draft = { babyIds: [BABY_ID], foodIds: [foodId], originalLogs: [] };
  return getMealWarnings(await loadOptions(seed), draft).map(({ verdict }) => verdict.reasons[0]);
}

describe('warnings', () => {
  it('leaves out a food that the edited meal’s own reaction paused', async () => {
    const foodLogs = [buildFoodLog({ foodId: 'egg', reaction: 'moderate' })];
    const draft = { babyIds: [BABY_ID], foodIds: ['egg'], originalLogs: foodLogs };

    expect(getMealWarnings(await loadOptions({ foodLogs }), draft)).toEqual([]);
  });

  it.each<[string, string, SessionSeed, object]>([
    [
      'a known allergy',
      'yogurt',
      { baby: { knownAllergenIds: ['milk'] } },
      { restriction: 'avoided', allergenId: 'milk' },
    ],
    [
      'a paused allergen',
      'egg-noodles',
      { progress: [buildProgress({ state: 'paused' })] },
      { restriction: 'paused', allergenId: 'egg' },
    ],
    [
      'an avoided food',
      'banana',
      { foodStates: [buildFoodState({ isAvoided: true })] },
      { type: 'food', restriction: 'avoided' },
    ],
    [
      'a paused food',
      'oats',
      { foodLogs: [buildFoodLog({ foodId: 'oats', reaction: 'moderate' })] },
      { type: 'food', restriction: 'paused' },
    ],
    [
      'honey at 8 months',
      'honey',
      { baby: { birthDate: '2026-05-01' } },
      { type: 'age', minAgeMonths: 12 },
    ],
    [
      'a food above the corrected age',
      'oats',
      { baby: { dueDate: '2026-08-01' } },
      { type: 'age', minAgeMonths: 6 },
    ],
    ['a food missing from the catalog', 'satay', {}, { type: 'unknown_ingredient' }],
  ])('cover %s', async (_description, foodId, seed, expected) => {
    expect(await listWarnings(foodId, seed)).toMatchObject([expected]);
  });

  it.each([
    [['egg', 'yogurt'], 1],
    [['almond', 'cashew'], 1],
    [['egg-noodles'], 1],
    [['yogurt', 'cheddar'], 0],
  ])('about several first allergens in %j number %i', async (foodIds, expectedCount) => {
    const warnings = getMealWarnings(await loadOptions(), {
      babyIds: [BABY_ID],
      foodIds,
      originalLogs: [],
    });

    expect(warnings).toHaveLength(expectedCount);
  });

  it('name only the baby that they apply to', async () => {
    const twin = buildBaby({ id: 'twin', name: 'Noé', knownAllergenIds: ['egg'] });
    const options = await loadOptions({ babies: [buildBaby(), twin] });

    expect(
      getMealWarnings(options, {
        babyIds: [BABY_ID, 'twin'],
        foodIds: ['egg', 'pear'],
        originalLogs: [],
      }),
    ).toMatchObject([{ baby: { name: 'Noé' }, food: { id: 'egg' } }]);
  });
});

describe('after a mild reaction', () => {
  const mildLog = buildFoodLog({ reaction: 'mild', eatenAt: '2027-01-05T12:00:00.000Z' });

  it.each<[string, FoodLog[]]>([
    ['no other log', []],
    ['an earlier log without a reaction', [buildFoodLog({ eatenAt: '2027-01-04T12:00:00.000Z' })]],
    ['a later log with nothing eaten', [buildFoodLog({ amount: 'none' })]],
  ])('the warning stays with %s', async (_description, otherLogs) => {
    expect(await listWarnings('banana', { foodLogs: [mildLog, ...otherLogs] })).toMatchObject([
      { restriction: 'doctor_check' },
    ]);
  });

  it('a later log without a reaction ends the warning', async () => {
    expect(await listWarnings('banana', { foodLogs: [mildLog, buildFoodLog()] })).toEqual([]);
  });

  it('a log between the meal and a delayed onset does not end the warning', async () => {
    const delayedLog = { ...mildLog, reactionOnsetAt: '2027-01-06T08:00:00.000Z' };
    const dinnerLog = buildFoodLog({ eatenAt: '2027-01-05T18:00:00.000Z' });

    expect(await listWarnings('banana', { foodLogs: [delayedLog, dinnerLog] })).toMatchObject([
      { restriction: 'doctor_check' },
    ]);
  });

  it('contact redness alone has no warning', async () => {
    expect(
      await listWarnings('banana', { foodLogs: [{ ...mildLog, symptoms: ['contact_erythema'] }] }),
    ).toEqual([]);
  });

  it('the warning covers other foods with the allergen', async () => {
    expect(await listWarnings('cheddar', { foodLogs: [{ ...mildLog, foodId: 'yogurt' }] })).toEqual(
      [
        {
          type: 'allergen',
          avoidReason: null,
          restriction: 'doctor_check',
          allergenId: 'milk',
          isPrecautionary: false,
        },
      ],
    );
  });
});

describe('shortcut foods', () => {
  it('are the recent foods that are not paused, then first foods', async () => {
    const { shortcutFoods } = await loadOptions({
      foodLogs: [
        buildFoodLog({ foodId: 'oats', eatenAt: '2027-01-05T12:00:00.000Z' }),
        buildFoodLog({ foodId: 'pear' }),
        buildFoodLog({ foodId: 'egg', reaction: 'severe' }),
      ],
    });

    expect(shortcutFoods.map((food) => food.id)).toEqual(['pear', 'oats', 'banana']);
  });
});

describe('searchFoods', () => {
  it('lists tried foods first among equal matches, then common ones', async () => {
    const options = await loadOptions({
      foods: [
        buildFood({ id: 'pea_drink', name: 'Pea drink' }),
        buildFood({ id: 'peas', name: 'Peas', isCommon: true }),
        buildFood({ id: 'persimmon', name: 'Persimmon' }),
      ],
      foodLogs: [buildFoodLog({ foodId: 'persimmon' })],
    });

    const { matches } = searchFoods(options, 'pe');

    expect(matches.map(({ id }) => id)).toEqual(['persimmon', 'peas', 'pea_drink']);
  });

  it.each([
    [' Fufu ', 'Fufu'],
    ['Ban', 'Ban'],
    ['BANANA', null],
    ['courgette', null],
    [' injera ', null],
    ['  ', null],
  ])('gives the query %j the Add row %j', async (query, expected) => {
    const options = await loadOptions({ customFoods: [buildCustomFood()] });

    expect(searchFoods(options, query).newFoodName).toBe(expected);
  });

  it('lists the foods named in a query without a match', async () => {
    expect(searchFoods(await loadOptions(), 'egg muffin').nearMatches).toMatchObject([
      { id: 'egg' },
    ]);
  });

  it.each(['cashew', 'Cashews'])(
    'has no Add row for %j beside "Cashew (ground)"',
    async (query) => {
      const options = await loadOptions({ foods: [buildFood({ name: 'Cashew (ground)' })] });

      expect(searchFoods(options, query).newFoodName).toBeNull();
    },
  );

  it('omits archived foods', async () => {
    const options = await loadOptions({ foods: [buildFood({ status: 'archived' })] });

    expect(searchFoods(options, 'banana').matches).toEqual([]);
  });
});

describe('saveCustomFood', () => {
  it('treats "Injera" and " injera " as one food and keeps its allergens', async () => {
    const session = await createSeededSession();

    await saveCustomFood(session, { name: 'Injera', group: 'grain', allergenIds: ['wheat'] }, NOW);
    await saveCustomFood(session, { name: ' injera ', group: 'grain', allergenIds: [] }, NOW);

    expect(await selectCustomFoods(session.database)).toMatchObject([
      { id: 'custom:injera', name: 'Injera', allergenIds: ['wheat'] },
    ]);
  });

  it.each([
    ['Crème  Brûlée', 'custom:creme brulee'],
    ['🥜 bar', 'custom:🥜 bar'],
    ['मूंग दाल', 'custom:मूंग दाल'],
    ['Fu\0fu\uD83E', 'custom:fufu'],
  ])('stores the name %j with the id %j', async (name, expectedId) => {
    const session = await createSeededSession();

    await saveCustomFood(session, buildCustomFood({ name }), NOW);

    expect(await selectCustomFoods(session.database)).toMatchObject([{ id: expectedId }]);
  });

  it.each([' ', '\0', '()', 'x'.repeat(61)])('refuses the name %j', async (name) => {
    const session = await createSeededSession();

    await expect(saveCustomFood(session, buildCustomFood({ name }), NOW)).rejects.toHaveProperty(
      'fieldErrors.name',
    );
  });
});
