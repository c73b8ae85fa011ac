import { getLabelVerdict } from '@/domain/labels/labelVerdict';
import { buildFoodLog, buildFoodState, buildProgress } from '@tests/support/factories';
import { loadSeededProfile } from '@tests/support/seededProfile';
import type { SessionSeed } from '@tests/support/seededSession';
import { readLabel } from '@tests/support/starterLabels';
import { STARTER_FOODS } from '../../scripts/starterContent';

async function getLevel(text: string, seed: SessionSeed = {}) {
  const profile = await loadSeededProfile({ foods: STARTER_FOODS, ...seed });
  return getLabelVerdict(profile, readLabel(text)).level;
}

describe('getLabelVerdict', () => {
  it.each(['pears, whey', 'pears, lactose', 'pears. May contain milk', 'pears, caramel'])(
    'refuses %j with a milk allergy',
    async (text) => {
      expect(await getLevel(text, { baby: { knownAllergenIds: ['milk'] } })).toBe('dont_give');
    },
  );

  it('refuses a derivative of an avoided food', async () => {
    const foodStates = [buildFoodState({ foodId: 'oats', isAvoided: true })];

    expect(await getLevel('pears, oat flour', { foodStates })).toBe('dont_give');
  });

  it.each([
    ['almonds', 'eats_already'],
    ['macadamias', 'first_allergen'],
    ['pili nuts', 'dont_give'],
    ['tree nuts', 'dont_give'],
    ['almonds. May contain other tree nuts', 'dont_give'],
  ])('answers %j with %s when almond is eaten and cashew avoided', async (text, expected) => {
    const seed = {
      foodLogs: [buildFoodLog({ foodId: 'almond' })],
      progress: [buildProgress({ allergenId: 'treenut', state: 'introduced' })],
      foodStates: [buildFoodState({ foodId: 'cashew', isAvoided: true })],
    };

    expect(await getLevel(text, seed)).toBe(expected);
  });

  it.each([
    ['bananas, water, salt, sugar, vitamin C', 'eats_already'],
    ['bananas, acerola', 'new'],
    ['bananas, elderberries', 'new'],
  ])('answers %j with %s when banana is eaten', async (text, expected) => {
    expect(await getLevel(text, { foodLogs: [buildFoodLog()] })).toBe(expected);
  });

  it.each([
    ['pears, gelatin', 'pork', 'dont_give'],
    ['pears, gelatine', 'beef', 'dont_give'],
    ['strawberry gelatin', 'pork', 'dont_give'],
    ['pears, beef gelatin', 'pork', 'new'],
    ['pears, gelatin (bovine)', 'pork', 'new'],
    ['pears, gelatin', 'chicken', 'new'],
  ])('answers %j without %s with %s', async (text, foodId, expected) => {
    const foodStates = [buildFoodState({ foodId, isAvoided: true, avoidReason: 'family_choice' })];

    expect(await getLevel(text, { foodStates })).toBe(expected);
  });

  it('says that honey is too early', async () => {
    expect(await getLevel('oats, honey')).toBe('too_early');
  });

  it.each([
    ['oats, cocoa', 'too_early'],
    ['oats, cocoa butter', 'new'],
    ['potatoes, tomato ketchup', 'too_early'],
  ])('applies the minimum age of a linked food: %j is %s', async (text, expected) => {
    expect(await getLevel(text)).toBe(expected);
  });

  it.each([
    ['coconut oil', 'coconut'],
    ['sunflower oil', 'sunflower-seeds'],
    ['sunflower oil', 'sunflower-seed-butter'],
    ['tomato paste', 'tomato'],
    ['scallions', 'onion'],
    ['tapioca starch', 'cassava'],
  ])('refuses %j when %s is avoided', async (text, foodId) => {
    const foodStates = [buildFoodState({ foodId, isAvoided: true })];

    expect(await getLevel(`pears, ${text}`, { foodStates })).toBe('dont_give');
  });

  it('applies the diet of a term', async () => {
    expect(await getLevel('pears, gelatin', { baby: { diet: 'vegetarian' } })).toBe('not_in_diet');
  });
});
