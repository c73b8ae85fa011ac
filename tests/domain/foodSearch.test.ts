import { searchFoods, type MealOptions } from '@/domain/logging/mealOptions';
import { getMealOptions } from '@/services/mealService';
import { BABY_ID, TODAY } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';
import { STARTER_FOODS } from '../../scripts/starterContent';

let options: MealOptions;

beforeAll(async () => {
  const session = await createSeededSession({ foods: STARTER_FOODS });
  options = await getMealOptions(session, BABY_ID, TODAY);
});

function listOfferedFoods(query: string) {
  const { matches, nearMatches } = searchFoods(options, query);
  return [...matches, ...nearMatches];
}

function listOfferedIds(query: string) {
  return listOfferedFoods(query).map(({ id }) => id);
}

describe('a match among the starter foods', () => {
  it.each([
    ['cheese', 'cheddar', 'milk'],
    ['dairy', 'whole-milk', 'milk'],
    ['fish', 'cod', 'fish'],
    ['tuna', 'canned-light-tuna', 'fish'],
    ['milk', 'milk-drink', 'milk'],
    ['peanut', 'peanut-butter', 'peanut'],
    ['toast', 'bread', 'wheat'],
    ['eggs', 'egg', 'egg'],
    ['cashews', 'cashew', 'treenut'],
    ['prawns', 'shrimp', 'shellfish'],
  ])('finds %j as %s, with %s and no Add row', (query, foodId, allergenId) => {
    const { matches, newFoodName } = searchFoods(options, query);

    expect(matches[0]?.id).toBe(foodId);
    expect(matches[0]?.allergenIds).toContain(allergenId);
    expect(newFoodName).toBeNull();
  });

  it.each([
    ['mashed banana', 'banana'],
    ['whole grapes', 'grape'],
    ['egg yolk', 'egg'],
    ['scrambled eggs', 'egg'],
    ['Pear purée', 'pear'],
    ['steamed broccoli florets', 'broccoli'],
    ['lactose-free milk', 'milk-drink'],
    ['banana?', 'banana'],
  ])('ignores the preparation in %j', (query, foodId) => {
    expect(searchFoods(options, query).matches[0]?.id).toBe(foodId);
  });

  it.each([
    ['egg plant', ['eggplant', 'garden-egg']],
    ['chick peas', ['chickpeas', 'chana-dal', 'chickpea-flour']],
  ])('joins the words of %j', (query, foodIds) => {
    expect(listOfferedIds(query)).toEqual(foodIds);
  });

  it('does not find goat cheese for "oat"', () => {
    expect(listOfferedIds('oat')).toEqual([
      'oats',
      'oat-ring-cereal',
      'oat-drink',
      'infant-oat-cereal',
    ]);
  });

  it('does not settle "garnet", a part of an alias, as sweet potato', () => {
    expect(searchFoods(options, 'garnet')).toMatchObject({
      matches: [{ id: 'sweet-potato' }],
      newFoodName: 'garnet',
    });
  });

  it.each([
    ['yam', 'yam'],
    ['yuca', 'cassava'],
    ['lauki', 'bottle-gourd'],
    ['karela', 'bitter-melon'],
    ['chikoo', 'sapodilla'],
    ['nopal', 'nopales'],
    ['kangkong', 'water-spinach'],
    ['ewedu', 'jute-leaves'],
    ['callaloo', 'amaranth-leaves'],
    ["za'atar", 'zaatar'],
  ])('finds the regional name %j as %s', (query, foodId) => {
    const { matches, newFoodName } = searchFoods(options, query);

    expect([matches[0]?.id, newFoodName]).toEqual([foodId, null]);
  });
});

describe('a near match among the starter foods', () => {
  it.each([
    ['avacado', 'avocado'],
    ['bannana', 'banana'],
    ['zuchini', 'zucchini'],
    ['brocolli', 'broccoli'],
    ['kashew', 'cashew'],
    ['mlik', 'milk-drink'],
    ['avaca', 'avocado'],
    ['mashed avacado', 'avocado'],
    ['peanutbutter', 'peanut-butter'],
    ['sweetpotato', 'sweet-potato'],
  ])('offers %j as %s beside the Add row', (query, foodId) => {
    const { matches, nearMatches, newFoodName } = searchFoods(options, query);

    expect([matches, nearMatches[0]?.id, newFoodName]).toEqual([[], foodId, query]);
  });

  it.each([
    ['salted cashews', ['cashew']],
    ['sweet potato fries', ['sweet-potato']],
    ['strawberry yogurt', ['strawberry', 'yogurt']],
    ['bannana bread', ['banana', 'bread']],
    ['rice with butter', ['rice', 'butter']],
    ['porridge without banana', ['oats']],
  ])('offers the foods that %j names', (query, foodIds) => {
    expect(searchFoods(options, query).nearMatches.map(({ id }) => id)).toEqual(foodIds);
  });

  it('leads "whole cashews" to the choking hazard before the ground nut', () => {
    expect(searchFoods(options, 'whole cashews').nearMatches).toMatchObject([
      { id: 'whole-nuts' },
      { id: 'cashew' },
    ]);
  });

  it.each(['xqzzy', '???', 'banana '.repeat(20) + 'xqzzy'])('is absent for %j', (query) => {
    expect(listOfferedIds(query)).toEqual([]);
  });
});

describe('a qualifier', () => {
  it.each([
    ['breast milk', 'milk'],
    ['breastmilk', 'milk'],
    ['brest milk', 'milk'],
    ['almond milk', 'milk'],
    ['almondmilk', 'milk'],
    ['almnd milk', 'milk'],
    ['macadamia milk', 'milk'],
    ['cassava flour', 'wheat'],
    ['garden egg', 'egg'],
    ['custard apple', 'milk'],
    ['dairy-free yogurt', 'milk'],
    ['coconut yogurt', 'milk'],
    ['vegan cheddar', 'milk'],
    ['cocoa butter', 'milk'],
    ['gluten free bread', 'wheat'],
    ['lentil pasta', 'wheat'],
    ['sorghum pasta', 'wheat'],
    ['no egg pasta', 'egg'],
    ['egg-free mayo', 'egg'],
  ])('keeps %j from offering a food with %s', (query, allergenId) => {
    expect(listOfferedFoods(query).flatMap((food) => food.allergenIds)).not.toContain(allergenId);
  });

  it('leads "almond milk" to the almond drink', () => {
    expect(listOfferedIds('almond milk')).toEqual(['almond-drink']);
  });

  it('leads "rice with fish sauce" to the sauce and to no species of fish', () => {
    expect(listOfferedIds('rice with fish sauce')).toEqual(['rice', 'fish-sauce']);
  });

  it('leads "macadamia milk" to macadamia', () => {
    expect(listOfferedIds('macadamia milk')).toEqual(['macadamia']);
  });
});

describe('a dish of the library', () => {
  it.each([
    ['Pizza', 'pizza', 'Our pizza'],
    ['khichuri', 'khichdi', 'Our khichuri'],
    ['injera', 'injera', 'Our injera'],
  ])('is found by %j, beside an Add row for the family’s version', (query, foodId, expected) => {
    const { matches, newFoodName } = searchFoods(options, query);

    expect([matches[0]?.id, newFoodName]).toEqual([foodId, expected]);
  });
});
