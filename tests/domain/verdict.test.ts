import { getFood } from '@/domain/foods/catalog';
import { getFoodVerdict, getVerdict, type VerdictSubject } from '@/domain/foods/verdict';
import { getPauses } from '@/domain/reactions/pauses';
import type { AllergenId, AvoidReason } from '@/lib/types';
import { buildFood, buildFoodLog, buildFoodState, buildProgress } from '@tests/support/factories';
import { loadSeededProfile } from '@tests/support/seededProfile';
import type { SessionSeed } from '@tests/support/seededSession';

const EARLIER = '2027-01-05T12:00:00.000Z';

async function getLevel(foodId: string, seed: SessionSeed) {
  const profile = await loadSeededProfile(seed);
  return getFoodVerdict(profile, getFood(profile.catalog, foodId)).level;
}

function seedEaten(foodId: string) {
  return { foodLogs: [buildFoodLog({ foodId })] };
}

function seedAvoided(foodId: string, avoidReason: AvoidReason | null = null) {
  return { foodStates: [buildFoodState({ foodId, isAvoided: true, avoidReason })] };
}

function seedReaction(foodId: string) {
  return { foodLogs: [buildFoodLog({ foodId, reaction: 'moderate' })] };
}

function seedIntroduced(allergenId: AllergenId) {
  return { progress: [buildProgress({ allergenId, state: 'introduced' })] };
}

describe('the level', () => {
  it.each<[string, string, string, SessionSeed]>([
    ['dont_give', 'a known allergy', 'egg', { baby: { knownAllergenIds: ['egg'] } }],
    ['ask_doctor', 'peanut risk', 'peanut-butter', { baby: { eczemaSeverity: 'severe' } }],
    ['too_early', 'honey', 'honey', seedEaten('honey')],
    ['not_in_diet', 'meat', 'beef', { baby: { diet: 'vegetarian' } }],
    ['first_allergen', 'an allergen that is not started', 'egg', {}],
    ['first_allergen', 'an eaten allergen that is not introduced', 'egg', seedEaten('egg')],
    ['new', 'an untried food of an introduced allergen', 'egg', seedIntroduced('egg')],
    [
      'new',
      'a food offered but not eaten',
      'banana',
      { foodLogs: [buildFoodLog({ amount: 'none' })] },
    ],
    ['eats_already', 'an eaten food', 'egg', { ...seedEaten('egg'), ...seedIntroduced('egg') }],
  ])('is %s for %s', async (expected, _description, foodId, seed) => {
    expect(await getLevel(foodId, seed)).toBe(expected);
  });

  it('is that of the most serious reason, and the reasons are in order', async () => {
    const profile = await loadSeededProfile({ baby: { knownAllergenIds: ['egg'], diet: 'vegan' } });
    const foods = ['beef', 'honey', 'peanut-butter', 'egg'].map((id) =>
      getFood(profile.catalog, id),
    );

    const { level, reasons } = getVerdict(profile, { foods });

    expect(level).toBe('dont_give');
    expect([...new Set(reasons.map(({ type }) => type))]).toEqual([
      'allergen',
      'peanut_risk',
      'age',
      'diet',
      'first_allergen',
      'new_food',
    ]);
  });
});

describe('sources', () => {
  it.each(['oat-cereal', 'oat-drink', 'rusks'])('avoiding oats excludes %s', async (foodId) => {
    expect(await getLevel(foodId, seedAvoided('oats'))).toBe('dont_give');
  });

  it.each([
    ['oats', 'oat-cereal'],
    ['oat-cereal', 'oats'],
    ['oat-cereal', 'oat-drink'],
    ['rusks', 'oats'],
    ['ground-beef', 'beef'],
  ])('a reaction to %s pauses %s', async (reactionFoodId, foodId) => {
    expect(await getLevel(foodId, seedReaction(reactionFoodId))).toBe('dont_give');
  });

  it('resuming the food of the reaction ends the pause of its source', async () => {
    const log = buildFoodLog({ foodId: 'oat-cereal', reaction: 'moderate' });
    const state = buildFoodState({
      foodId: 'oat-cereal',
      acknowledgedReactions: [{ logId: log.id, reaction: 'moderate' }],
    });

    expect(await getLevel('oats', { foodLogs: [log], foodStates: [state] })).toBe('new');
  });

  it('avoiding a derived food without an allergy leaves its source', async () => {
    expect(await getLevel('oats', seedAvoided('oat-drink'))).toBe('new');
  });

  it('avoiding the food of a reaction keeps the pause of its source', async () => {
    const seed = { ...seedReaction('oat-cereal'), ...seedAvoided('oat-cereal') };

    expect(await getLevel('oats', seed)).toBe('dont_give');
  });

  const mildLog = buildFoodLog({ foodId: 'oat-cereal', reaction: 'mild', eatenAt: EARLIER });

  it('a mild reaction sends its source to the doctor', async () => {
    expect(await getLevel('oats', { foodLogs: [mildLog] })).toBe('ask_doctor');
  });

  it('a source tolerated since a mild reaction is eaten already', async () => {
    const foodLogs = [mildLog, buildFoodLog({ foodId: 'oats' })];

    expect(await getLevel('oats', { foodLogs })).toBe('eats_already');
  });

  it('two foods can be made from each other', async () => {
    const foods = [
      buildFood({ id: 'a', sourceFoodIds: ['b'] }),
      buildFood({ id: 'b', sourceFoodIds: ['a'] }),
    ];

    expect(await getLevel('a', { foods, ...seedAvoided('b') })).toBe('dont_give');
  });
});

describe('species', () => {
  it.each([
    ['almond', 'cashew', 'first_allergen'],
    ['almond', 'pesto', 'first_allergen'],
    ['pesto', 'cashew', 'first_allergen'],
    ['cashew', 'cashew-cream', 'new'],
    ['cashew-cream', 'cashew', 'new'],
  ])('with tree nuts introduced through %s, %s is %s', async (eatenId, foodId, expected) => {
    const seed = { ...seedEaten(eatenId), ...seedIntroduced('treenut') };

    expect(await getLevel(foodId, seed)).toBe(expected);
  });

  it('an avoided species excludes unnamed nuts', async () => {
    expect(await getLevel('pesto', seedAvoided('cashew'))).toBe('dont_give');
  });
});

describe('a food allergy', () => {
  it.each([
    ['oat-cereal', 'oats', 'dont_give'],
    ['oat-cereal', 'oat-drink', 'dont_give'],
    ['cashew-cream', 'cashew', 'dont_give'],
    ['rusks', 'pear', 'ask_doctor'],
    ['cashew', 'almond', 'ask_doctor'],
    ['yogurt', 'cheddar', 'ask_doctor'],
    ['egg', 'peanut-butter', 'ask_doctor'],
    ['oats', 'pear', 'new'],
  ])('to %s makes untried %s %s', async (allergyFoodId, foodId, expected) => {
    expect(await getLevel(foodId, seedAvoided(allergyFoodId, 'allergy'))).toBe(expected);
  });

  it('to one species leaves a species that the baby eats', async () => {
    const seed = {
      ...seedAvoided('cashew', 'allergy'),
      ...seedEaten('almond'),
      ...seedIntroduced('treenut'),
    };

    expect(await getLevel('almond', seed)).toBe('eats_already');
  });

  it('to a mixture leaves an allergen that was tolerated since', async () => {
    const seed = {
      ...seedAvoided('egg-noodles', 'fpies'),
      ...seedEaten('egg'),
      ...seedIntroduced('egg'),
    };

    expect(await getLevel('egg', seed)).toBe('eats_already');
  });

  it('is not implied by a family choice', async () => {
    expect(await getLevel('almond', seedAvoided('cashew', 'family_choice'))).toBe('first_allergen');
  });
});

describe('staple drinks', () => {
  it.each(['breast-milk', 'water'])('a reaction leaves %s eaten already', async (foodId) => {
    expect(await getLevel(foodId, seedReaction(foodId))).toBe('eats_already');
  });

  it('are not among the paused foods', async () => {
    expect(getPauses(await loadSeededProfile(seedReaction('formula'))).foods).toEqual([]);
  });

  it.each<[string, SessionSeed]>([
    ['a reaction to it', seedReaction('formula')],
    ['a reaction to yogurt', seedReaction('yogurt')],
    ['a pause by hand', { progress: [buildProgress({ allergenId: 'milk', state: 'paused' })] }],
  ])('formula goes to the doctor after %s', async (_description, seed) => {
    expect(await getLevel('formula', seed)).toBe('ask_doctor');
  });
});

describe('peanut risk', () => {
  const baby = { eczemaSeverity: 'severe' } as const;

  it.each<[string, SessionSeed]>([
    ['an egg allergy', { baby: { knownAllergenIds: ['egg'] } }],
    ['a reaction to egg', seedReaction('egg')],
    ['peanut started', { baby, progress: [buildProgress({ allergenId: 'peanut' })] }],
    [
      'peanut refused',
      { baby, foodLogs: [buildFoodLog({ foodId: 'peanut-butter', amount: 'none' })] },
    ],
  ])('applies with %s', async (_description, seed) => {
    expect(await getLevel('peanut-butter', seed)).toBe('ask_doctor');
  });

  it('ends once peanut is eaten without a reaction', async () => {
    const seed = { baby, ...seedEaten('peanut-butter') };

    expect(await getLevel('peanut-butter', seed)).toBe('first_allergen');
  });
});

describe('a label of pear, which the baby eats,', () => {
  it.each<[string, string, Partial<VerdictSubject>, SessionSeed]>([
    ['an unknown word', 'new', { unknownIngredients: ['acerola'] }, {}],
    ['an allergen that is not started', 'first_allergen', { allergenIds: ['soy'] }, {}],
    [
      'an allergen to avoid',
      'dont_give',
      { allergenIds: ['soy'] },
      { baby: { knownAllergenIds: ['soy'] } },
    ],
    [
      'a precaution for an allergen that is not started',
      'eats_already',
      { precautionaryAllergenIds: ['egg'] },
      {},
    ],
    [
      'a precaution for a paused allergen',
      'dont_give',
      { precautionaryAllergenIds: ['egg'] },
      { progress: [buildProgress({ state: 'paused' })] },
    ],
    [
      'a precaution for nuts, with cashew avoided,',
      'dont_give',
      { precautionaryAllergenIds: ['treenut'] },
      seedAvoided('cashew'),
    ],
    [
      'a precaution for an avoided food',
      'dont_give',
      { precautionaryFoods: [buildFood({ id: 'oats' })] },
      seedAvoided('oats'),
    ],
  ])('and %s is %s', async (_description, expected, subject, seed) => {
    const profile = await loadSeededProfile({ ...seedEaten('pear'), ...seed });
    const foods = [getFood(profile.catalog, 'pear')];

    expect(getVerdict(profile, { foods, ...subject }).level).toBe(expected);
  });
});
