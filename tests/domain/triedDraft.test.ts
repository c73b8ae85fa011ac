import { buildCatalog } from '@/domain/foods/catalog';
import { buildFoodIndex } from '@/domain/foods/foodIndex';
import { buildFoodOptions, isBulkSelectable } from '@/domain/triedFoods/foodOptions';
import { parsePastedList } from '@/domain/triedFoods/pastedList';
import { listAllergenOptions } from '@/domain/triedFoods/toleranceOptions';
import { createTriedDraft, setDraftQuery, setFoodsSelected } from '@/domain/triedFoods/triedDraft';
import { EMPTY_REPORT } from '@/domain/triedFoods/triedReport';
import { buildFood, buildFoodLog, buildFoodState, buildProgress } from '@tests/support/factories';
import { loadSeededProfile } from '@tests/support/seededProfile';
import { TEST_FOODS } from '@tests/support/testContent';

const index = buildFoodIndex(
  buildCatalog(
    [
      ...TEST_FOODS,
      buildFood({ id: 'peas', name: 'Peas' }),
      buildFood({ id: 'beef-and-rice', name: 'Beef and rice' }),
    ],
    [],
  ),
);

function enterQueries(queries: string[], draft = createTriedDraft(EMPTY_REPORT)) {
  return queries.reduce((current, query) => setDraftQuery(current, query, index), draft);
}

describe('a pasted list', () => {
  it.each([
    'banana, pear, zucchini',
    'Bananas\r\nPEAR\r\n\r\ncourgette\r\n',
    '- banana\n- pear\n-zucchini',
    '•banana • pear • zucchini',
    '1. mashed banana\n2. 2 tsp pear\n3. zucchini',
    'banana, pear and zucchini.',
    'banana, pear, and zucchini',
    'banana & pear\tzucchini',
    '✔️ banana\n- [x] pear\n✅ zucchini',
    'Fruit: banana, pear, banana\nVegetables:\nzucchini',
  ])('reads %j', (text) => {
    expect(parsePastedList(index, text)).toMatchObject({
      foodIds: ['banana', 'pear', 'zucchini'],
      unmatchedNames: [],
    });
  });

  it('selects no near match', () => {
    expect(parsePastedList(index, 'pear, bannana, injera, Injera')).toMatchObject({
      foodIds: ['pear'],
      unmatchedNames: ['bannana', 'Injera'],
    });
  });

  it('keeps "and" inside a name', () => {
    expect(parsePastedList(index, 'beef and rice, mac and cheese')).toMatchObject({
      foodIds: ['beef-and-rice'],
      unmatchedNames: ['mac and cheese'],
    });
  });

  it('is a search when it has one name', () => {
    expect(enterQueries(['pear']).report.foodIds).toEqual([]);
  });

  it('leaves no food that was named only while typing', () => {
    const text = 'banana, pear, egg noodles';
    const queries = [...text].map((_, characterIndex) => text.slice(0, characterIndex + 1));

    expect(enterQueries(queries).report.foodIds).toEqual(['banana', 'pear', 'egg-noodles']);
  });

  it.each([
    ['', ['banana', 'pear']],
    ['oats, egg', ['banana', 'pear', 'oats', 'egg']],
  ])('keeps its foods when %j replaces it', (query, expectedIds) => {
    expect(enterQueries(['banana, pear', query]).report.foodIds).toEqual(expectedIds);
  });

  it('keeps a food that was selected before the list named it', () => {
    const draft = createTriedDraft({ ...EMPTY_REPORT, foodIds: ['peas'] });

    expect(enterQueries(['oats, pea', 'oats, pear'], draft).report.foodIds).toEqual([
      'peas',
      'oats',
      'pear',
    ]);
  });

  it('does not select a deselected food again when it is edited', () => {
    const draft = setFoodsSelected(enterQueries(['oats, pear']), ['pear'], false);

    expect(enterQueries(['oats, pear, egg'], draft).report.foodIds).toEqual(['oats', 'egg']);
  });
});

it('leaves allergens, excluded foods and early foods out of Select all', async () => {
  const profile = await loadSeededProfile({
    foods: TEST_FOODS,
    foodStates: [buildFoodState({ foodId: 'oats', isAvoided: true })],
  });

  const options = [...buildFoodOptions(profile).optionsById.values()];

  expect(options.filter(isBulkSelectable).map(({ food }) => food.id)).toEqual([
    'banana',
    'beef',
    'pear',
    'zucchini',
  ]);
});

it('leads a group with its common foods', async () => {
  const foods = [
    buildFood({ id: 'acerola', name: 'Acerola', isCommon: false }),
    buildFood({ id: 'pear', name: 'Pear', isCommon: true }),
  ];

  const options = buildFoodOptions(await loadSeededProfile({ foods })).optionsByGroup.get('fruit');

  expect(options).toMatchObject([
    { food: { id: 'pear' }, isFeatured: true },
    { food: { id: 'acerola' }, isFeatured: false },
  ]);
});

it('gives the reason for each allergen that cannot be reported', async () => {
  const profile = await loadSeededProfile({
    baby: { knownAllergenIds: ['sesame'] },
    foodLogs: [
      buildFoodLog({ foodId: 'egg', reaction: 'moderate' }),
      buildFoodLog({ foodId: 'peanut-butter', reaction: 'mild' }),
    ],
    foodStates: [buildFoodState({ foodId: 'yogurt', isAvoided: true, avoidReason: 'allergy' })],
    progress: [
      buildProgress({ allergenId: 'wheat', state: 'introduced' }),
      buildProgress({ allergenId: 'soy' }),
    ],
  });

  const options = listAllergenOptions(profile, EMPTY_REPORT);

  expect(
    Object.fromEntries(options.map(({ status, lock }) => [status.allergenId, lock])),
  ).toMatchObject({
    egg: 'paused',
    peanut: 'doctor_check',
    milk: 'related_allergy',
    wheat: 'introduced',
    sesame: 'avoided',
    soy: null,
  });
});
