import { getFood } from '@/domain/foods/catalog';
import { getVerdict } from '@/domain/foods/verdict';
import { explainUnknownIngredients, explainVerdict } from '@/domain/foods/verdictText';
import { buildFood, buildFoodLog, buildFoodState } from '@tests/support/factories';
import { loadSeededProfile } from '@tests/support/seededProfile';
import type { SessionSeed } from '@tests/support/seededSession';

async function explainFoods(foodIds: string[], seed: SessionSeed = {}) {
  const profile = await loadSeededProfile(seed);
  const foods = foodIds.map((foodId) => getFood(profile.catalog, foodId));
  return explainVerdict(getVerdict(profile, { foods }), 'Léa');
}

describe('explainVerdict', () => {
  it('names the avoided source once', async () => {
    const foodStates = [buildFoodState({ foodId: 'oats', isAvoided: true })];

    expect(await explainFoods(['rusks', 'oat-drink'], { foodStates })).toEqual({
      title: 'Not for Léa: oats',
      message: 'Rusks are made from oats. Léa avoids oats.',
    });
  });

  it('names the derived food behind the pause of a source', async () => {
    const foodLogs = [buildFoodLog({ foodId: 'oat-cereal', reaction: 'severe' })];

    expect((await explainFoods(['oats'], { foodLogs }))?.message).toBe(
      'Léa had a reaction after oat cereal, made from oats. Talk to your doctor first.',
    );
  });

  it('calls equivalent foods related, since neither is made from the other', async () => {
    const foods = [
      buildFood({ id: 'kale', name: 'Kale', sourceFoodIds: ['collards'] }),
      buildFood({ id: 'collards', name: 'Collards', sourceFoodIds: ['kale'] }),
    ];
    const foodStates = [buildFoodState({ foodId: 'kale', isAvoided: true })];

    expect((await explainFoods(['collards'], { foods, foodStates }))?.message).toBe(
      'Collards are closely related to kale. Léa avoids kale.',
    );
  });

  it('names several paused foods in one sentence', async () => {
    const foodIds = ['oats', 'pear', 'peach'];
    const foodLogs = foodIds.map((foodId) => buildFoodLog({ foodId, reaction: 'moderate' }));

    expect((await explainFoods(foodIds, { foodLogs }))?.message).toBe(
      'Léa had a reaction after oats, pear and peach. Talk to your doctor first.',
    );
  });

  it('has one sentence for each reason to avoid foods', async () => {
    const foodStates = [
      buildFoodState({ foodId: 'oats', isAvoided: true, avoidReason: 'fpies' }),
      buildFoodState({ foodId: 'pear', isAvoided: true, avoidReason: 'allergy' }),
      buildFoodState({ foodId: 'peach', isAvoided: true, avoidReason: 'fpies' }),
    ];

    expect((await explainFoods(['oats', 'pear', 'peach'], { foodStates }))?.message).toBe(
      'Léa has FPIES to oats and peach. Léa is allergic to pear.',
    );
  });

  it('says to ask today about formula', async () => {
    const foodLogs = [buildFoodLog({ foodId: 'yogurt', reaction: 'severe' })];

    expect((await explainFoods(['formula'], { foodLogs }))?.title).toBe('Ask the doctor today');
  });

  it('names the corrected age of a preterm baby', async () => {
    expect(await explainFoods(['oats'], { baby: { dueDate: '2026-08-01' } })).toEqual({
      title: 'Too early for Léa',
      message: 'Wait until 6 months of corrected age (now 5 months).',
    });
  });

  it('advises one of two first allergens', async () => {
    expect(await explainFoods(['egg', 'cashew'])).toEqual({
      title: 'First taste of egg and cashew',
      message:
        'Give Léa one new allergen at a meal, so that you can tell which one caused a reaction.',
    });
  });

  it('returns null for a new food', async () => {
    expect(await explainFoods(['pear'])).toBeNull();
  });
});

it('quotes unknown ingredients', async () => {
  const verdict = getVerdict(await loadSeededProfile(), {
    foods: [],
    unknownIngredients: ['acerola'],
  });

  expect(explainUnknownIngredients(verdict)?.title).toBe('We don’t know “acerola”');
});
