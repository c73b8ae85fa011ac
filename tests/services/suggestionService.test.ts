import type { FoodSuggestion } from '@/domain/dashboard/suggestion';
import type { Food } from '@/lib/types';
import { getDashboard } from '@/services/dashboardService';
import { skipSuggestion } from '@/services/suggestionService';
import {
  BABY_ID,
  buildFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

async function suggestFood(seed: SessionSeed, now = NOW): Promise<FoodSuggestion | null> {
  return (await getDashboard(await createSeededSession(seed), BABY_ID, now)).suggestion;
}

describe('the suggested food', () => {
  it.each([
    ['2027-01-03T00:10:00.000Z', 'banana'],
    ['2027-01-02T23:50:00.000Z', 'carrot'],
  ])(
    'is from the group least offered in 7 calendar days: a vegetable at %s gives %s',
    async (eatenAt, expected) => {
      const vegetables = ['carrot', 'zucchini'].map((id) => buildFood({ id, group: 'vegetable' }));
      const seed = {
        foods: [buildFood(), ...vegetables],
        foodLogs: [buildFoodLog({ foodId: 'zucchini', eatenAt })],
      };

      expect((await suggestFood(seed))?.food.id).toBe(expected);
    },
  );

  it('is from the first group that has a candidate', async () => {
    const seed = { foods: [buildFood(), buildFood({ id: 'pear' })], foodLogs: [buildFoodLog()] };

    expect(await suggestFood(seed)).toMatchObject({
      food: { id: 'pear' },
      isLeastOfferedGroup: false,
    });
  });

  it('is iron-rich when the group has such a food', async () => {
    const foods = [buildFood({ minAgeMonths: 4 }), buildFood({ id: 'prune', isIronRich: true })];

    expect((await suggestFood({ foods }))?.food.id).toBe('prune');
  });

  it('is common before it is iron-rich', async () => {
    const foods = [buildFood({ id: 'prune', isIronRich: true }), buildFood({ isCommon: true })];

    expect((await suggestFood({ foods }))?.food.id).toBe('banana');
  });

  it('is never a food without mealTypes, even when all others are tried', async () => {
    const foods = [buildFood({ mealTypes: ['snack'] }), buildFood({ id: 'lemon', mealTypes: [] })];

    expect(await suggestFood({ foods, foodLogs: [buildFoodLog()] })).toBeNull();
  });

  it('exists for release 1.0 content, in which no food has mealTypes', async () => {
    expect((await suggestFood({ foods: [buildFood({ mealTypes: [] })] }))?.food.id).toBe('banana');
  });

  it.each<[string, Partial<Food>, SessionSeed]>([
    ['already tried', {}, { foodLogs: [buildFoodLog()] }],
    ['above the age', { minAgeMonths: 9 }, {}],
    ['one with a minAgeReason', { minAgeMonths: 7, minAgeReason: 'High in salt.' }, {}],
    ['archived', { status: 'archived' }, {}],
    ['outside the five main groups', { group: 'fat' }, {}],
    ['against the diet', { diet: 'pescatarian' }, { baby: { diet: 'vegetarian' } }],
    ['avoided', {}, { foodStates: [buildFoodState({ isAvoided: true })] }],
    ['of an allergen that is not started', { allergenIds: ['egg'] }, {}],
    ['of a known allergen', { allergenIds: ['egg'] }, { baby: { knownAllergenIds: ['egg'] } }],
    [
      'of a paused allergen',
      { allergenIds: ['egg'] },
      { progress: [buildProgress({ state: 'paused' })] },
    ],
  ])('is never %s', async (_description, overrides, seed) => {
    expect(await suggestFood({ ...seed, foods: [buildFood(overrides)] })).toBeNull();
  });

  it('can have an introduced allergen', async () => {
    const seed = {
      foods: [buildFood({ id: 'omelet', allergenIds: ['egg'] })],
      progress: [buildProgress({ state: 'introduced' })],
    };

    expect((await suggestFood(seed))?.food.id).toBe('omelet');
  });

  it.each([
    ['2026-07-01', 'finger'],
    ['2026-08-01', 'mashed'],
  ])(
    'is finger food only from 6 months: baby-led, born %s gives %s',
    async (birthDate, expected) => {
      expect(
        (await suggestFood({ baby: { birthDate, feedingStyle: 'blw' } }))?.serving.texture,
      ).toBe(expected);
    },
  );

  it('is the same all day', async () => {
    const foods = ['apple', 'fig', 'pear'].map((id) => buildFood({ id }));

    const morning = await suggestFood({ foods }, new Date(2027, 0, 9, 0, 1));

    expect(morning).not.toBeNull();
    expect(await suggestFood({ foods }, new Date(2027, 0, 9, 23, 59))).toEqual(morning);
  });
});

describe('skipSuggestion', () => {
  it.each([
    [TODAY, 'beef'],
    ['2027-01-08', 'zucchini'],
  ])('lasts for one day: skipping zucchini on %s gives %s', async (date, expected) => {
    const session = await createSeededSession();

    await skipSuggestion(session, BABY_ID, 'zucchini', date);

    expect((await getDashboard(session, BABY_ID, NOW)).suggestion?.food.id).toBe(expected);
  });

  it('repeats the candidates once all are skipped', async () => {
    const session = await createSeededSession({ foods: [buildFood()] });

    await skipSuggestion(session, BABY_ID, 'banana', TODAY);

    expect((await getDashboard(session, BABY_ID, NOW)).suggestion?.food.id).toBe('banana');
  });
});
