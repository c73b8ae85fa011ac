import { describe, expect, it } from 'vitest';
import { findFoodIssues } from '../../src/content/rules/foodRules.js';
import { replaceFoods } from '../../src/content/rules/ruleContext.js';
import type { FoodInput } from '../../src/content/schemas.js';
import { buildFood } from '../support/contentFactories.js';
import { getStarterFood } from '../support/starterFoods.js';
import { findPublishingIssues, starterContext } from '../support/starterRules.js';

function listIssuePaths(food: FoodInput): string[] {
  return findPublishingIssues('foods', food).map(({ path }) => path);
}

describe('a new food', () => {
  it.each<[Partial<FoodInput>, string[]]>([
    [{ name: 'Honey peanut yogurt' }, ['allergenIds', 'diet', 'minAgeMonths']],
    [{ name: 'Green sauce', aliases: ['cashew dip'] }, ['allergenIds']],
    [{ name: 'Rohu stew' }, ['allergenIds', 'diet']],
    [{ name: 'Penut dip' }, ['allergenIds']],
    [{ name: 'Green sauce', shoppingName: 'Cashew dip' }, ['allergenIds']],
    [{ name: 'Green sauce', isStapleDrink: true }, ['isStapleDrink']],
    [
      { name: 'Bedtime formula', allergenIds: ['milk'], diet: 'vegetarian', isStapleDrink: true },
      [],
    ],
    [{ name: 'Chicken stew' }, ['diet']],
    [{ name: 'Bacon bits', diet: 'omnivore' }, ['minAgeMonths']],
    [{ name: 'Caramel popcorn' }, ['minAgeMonths']],
    [{ name: 'Oat pancakes' }, ['allergenIds', 'diet']],
    [{ name: 'Oat pancakes', sourceFoodIds: ['oats', 'banana'] }, []],
    [{ name: 'Nut-free seed spread' }, []],
    [{ name: 'Golden glaze', diet: 'vegetarian', sourceFoodIds: ['honey'] }, ['sourceFoodIds.0']],
    [{ name: 'Sunday stew', sourceFoodIds: ['beef'] }, ['sourceFoodIds.0']],
    [{ name: 'Sweet  potato' }, ['name']],
    [{ name: 'sweet-potatoes' }, ['name']],
    [{ name: 'Courgette' }, ['name']],
    [{ name: 'Jícama' }, ['name']],
    [{ name: 'Seed dip', aliases: ['courgette'], allergenIds: ['sesame'] }, ['aliases']],
  ])('%o has issues at %o', (overrides, expectedPaths) => {
    expect(listIssuePaths(buildFood(overrides))).toEqual(expectedPaths);
  });
});

it.each(['isStapleDrink', 'isLowInAllergenProtein'])('refuses %s on peanut butter', (field) => {
  expect(listIssuePaths({ ...getStarterFood('peanut-butter'), [field]: true })).toEqual([field]);
});

it('allows removing a mistaken allergen from a food that its own servings name', () => {
  const mango = getStarterFood('mango');
  const context = replaceFoods(starterContext, [
    { ...mango, allergenIds: ['sesame'], status: 'published' },
  ]);

  expect(findFoodIssues(context, { data: mango, status: 'published' })).toEqual([]);
});

describe('a stage 1 serving of pear', () => {
  const pear = getStarterFood('pear');

  it.each([
    ['Stir into yogurt.', [], ['text']],
    ['Stir into yogurt.', ['yogurt'], []],
    ['Mash with banana.', [], ['text']],
    ['Mix into pancakes.', [], ['text']],
    ['Mix into pancakes.', ['pancake'], []],
    ['Serve with hummus.', ['chickpeas'], ['text']],
    ['Drizzle with honey.', ['honey'], ['text', 'foodIds.0']],
    ['Mash it, with no honey.', [], []],
  ])('"%s" linked to %o has issues at %o', (text, foodIds, expectedFields) => {
    const serving = { texture: 'mashed', cut: 'mash', text, foodIds } as const;

    expect(
      listIssuePaths({ ...pear, servingByStage: { ...pear.servingByStage, 1: [serving] } }),
    ).toEqual(expectedFields.map((field) => `servingByStage.1.0.${field}`));
  });
});

it.each(['honey', 'whole-nuts', 'popcorn', 'swordfish', 'rice-drink', 'raw-egg', 'milk-drink'])(
  'keeps the age floor of %s under another name',
  (id) => {
    expect(listIssuePaths(buildFood({ id, name: 'Treat' }))).toEqual(['minAgeMonths']);
  },
);

it('refuses to delay a food past those that are made from it', () => {
  const issues = findPublishingIssues('foods', { ...getStarterFood('apple'), minAgeMonths: 6 });

  expect(issues).toEqual([
    {
      path: 'minAgeMonths',
      message: 'First raise the minimum age of the foods that are made from this one: Applesauce.',
    },
  ]);
});
