import { buildFeedingSummary, listNamesToLeaveOut } from '@/domain/feedingSummary/feedingSummary';
import {
  buildCustomFood,
  buildFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
} from '@tests/support/factories';
import { loadSeededProfile } from '@tests/support/seededProfile';
import type { SessionSeed } from '@tests/support/seededSession';
import { buildHivesLog } from '@tests/support/visitSession';

const OAT_FPIES = buildFoodState({ foodId: 'oats', isAvoided: true, avoidReason: 'fpies' });

async function loadSummary(seed: SessionSeed) {
  return buildFeedingSummary(await loadSeededProfile(seed));
}

describe('the exclusions', () => {
  const yogurtLog = buildHivesLog('yogurt');

  it.each<[string[], SessionSeed]>([
    [
      ['Milk allergy', 'Oats fpies'],
      { baby: { knownAllergenIds: ['milk'] }, foodStates: [OAT_FPIES] },
    ],
    [['Banana avoided'], { foodStates: [buildFoodState({ isAvoided: true })] }],
    [['Milk paused'], { foodLogs: [yogurtLog] }],
    [['Oats paused'], { foodLogs: [buildHivesLog('oat-cereal')] }],
    [['Egg doctor_check'], { foodLogs: [buildFoodLog({ foodId: 'egg', reaction: 'mild' })] }],
    [
      ['Yogurt paused'],
      {
        foodLogs: [yogurtLog],
        progress: [
          buildProgress({
            allergenId: 'milk',
            acknowledgedReactions: [{ ...yogurtLog, logId: yogurtLog.id }],
          }),
        ],
      },
    ],
    [
      ['Wheat paused', 'Injera paused'],
      {
        customFoods: [buildCustomFood({ allergenIds: ['wheat'] })],
        foodLogs: [buildHivesLog('custom:injera')],
      },
    ],
  ])('are %j', async (expected, seed) => {
    const { exclusions } = await loadSummary(seed);

    expect(exclusions.map(({ name, cause }) => `${name} ${cause}`)).toEqual(expected);
  });

  it('include the food of a reaction whose name differs from that of its source', async () => {
    const foods = [
      buildFood({ id: 'green-lentils', name: 'Green lentils' }),
      buildFood({ id: 'red-lentils', name: 'Red lentils', sourceFoodIds: ['green-lentils'] }),
    ];

    const { exclusions } = await loadSummary({ foods, foodLogs: [buildHivesLog('red-lentils')] });

    expect(exclusions.map(({ name }) => name)).toEqual(['Red lentils', 'Green lentils']);
  });

  it('name the foods that are made from an excluded food', async () => {
    const { exclusions } = await loadSummary({ foodStates: [OAT_FPIES] });

    expect(exclusions[0]?.containingFoods.map(({ id }) => id)).toEqual([
      'oat-cereal',
      'oat-drink',
      'rusks',
    ]);
  });

  it('leave formula out of a paused milk, with a note', async () => {
    const { exclusions, stapleDrinkNotes } = await loadSummary({ foodLogs: [yogurtLog] });

    expect(exclusions[0]?.containingFoods.map(({ id }) => id)).not.toContain('formula');
    expect(stapleDrinkNotes).toEqual([expect.stringContaining('don’t stop or change it')]);
  });
});

it('says that an avoided nut hides in foods with unnamed nuts', async () => {
  const foodStates = [buildFoodState({ foodId: 'cashew', isAvoided: true })];

  const { exclusions } = await loadSummary({ foodStates });

  expect(exclusions).toMatchObject([
    { containingFoods: [{ id: 'pesto' }, { id: 'cashew-cream' }] },
  ]);
});

it('tells a caregiver which formula to give with a milk allergy', async () => {
  const { stapleDrinkNotes } = await loadSummary({ baby: { knownAllergenIds: ['milk'] } });

  expect(stapleDrinkNotes).toEqual(['Give only the formula that the family provides.']);
});

it('names no kind of formula, however many have an avoided allergen', async () => {
  const foods = [
    buildFood({
      id: 'formula',
      name: 'Infant formula',
      allergenIds: ['milk'],
      isStapleDrink: true,
    }),
    buildFood({
      id: 'soy-formula',
      name: 'Soy formula',
      allergenIds: ['soy'],
      isStapleDrink: true,
    }),
  ];

  const summary = await loadSummary({ foods, baby: { knownAllergenIds: ['milk', 'soy'] } });

  expect(summary.stapleDrinkNotes).toEqual(['Give only the formula that the family provides.']);
});

it('names the common foods that contain an allergen first', async () => {
  const foods = [
    buildFood({ id: 'atole', name: 'Atole', allergenIds: ['milk'], isCommon: false }),
    buildFood({ id: 'yogurt', name: 'Yogurt', allergenIds: ['milk'], isCommon: true }),
  ];

  const { exclusions } = await loadSummary({ foods, baby: { knownAllergenIds: ['milk'] } });

  expect(exclusions[0]?.containingFoods.map(({ id }) => id)).toEqual(['yogurt', 'atole']);
});

it('puts an introduced allergen under not yet once one of its foods is an allergy', async () => {
  const summary = await loadSummary({
    foodStates: [buildFoodState({ foodId: 'butter', isAvoided: true, avoidReason: 'allergy' })],
    progress: [buildProgress({ allergenId: 'milk', state: 'introduced' })],
  });

  expect(summary.unintroducedAllergens.map(({ name }) => name)).toContain('Milk');
});

it('keeps new species of an introduced allergen under not yet', async () => {
  const progress = (['egg', 'treenut'] as const).map((allergenId) =>
    buildProgress({ allergenId, state: 'introduced' }),
  );

  const summary = await loadSummary({ baby: { knownAllergenIds: ['milk'] }, progress });

  expect(summary.unintroducedAllergens.map(({ name }) => name).join(', ')).toBe(
    'Peanut, Wheat, Sesame, Untried tree nuts, Soy, Fish, Shellfish',
  );
});

it.each<[string[], SessionSeed]>([
  [['honey', 'unplanned new allergens'], {}],
  [['unplanned new allergens'], { baby: { birthDate: '2025-10-01' } }],
  [['all solid food'], { baby: { birthDate: '2026-11-01' } }],
  [['milk', 'oats'], { baby: { knownAllergenIds: ['milk'] }, foodStates: [OAT_FPIES] }],
  [['meat', 'seafood'], { baby: { diet: 'vegetarian' } }],
])('names %j as what to leave out', async (expected, seed) => {
  expect(listNamesToLeaveOut(await loadSeededProfile(seed))).toEqual(expected);
});
