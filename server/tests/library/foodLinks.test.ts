import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import type { FoodInput } from '../../src/content/schemas.js';
import { STAGES } from '../../src/content/vocabulary.js';
import { getStarterFood, listStarterFoods } from '../support/starterFoods.js';

const { foods } = starterLibrary;
const stages = foods.flatMap((food) =>
  STAGES.map((stage) => ({ food, stage, servings: food.servingByStage[stage] })),
);

function addsAllergen(food: FoodInput, foodIds: string[]): boolean {
  return foodIds
    .flatMap((foodId) => getStarterFood(foodId).allergenIds)
    .some((allergenId) => !food.allergenIds.includes(allergenId));
}

describe('sources', () => {
  it.each([
    ['infant-oat-cereal', 'oats'],
    ['oat-drink', 'oats'],
    ['ground-beef', 'beef'],
    ['raisins', 'grape'],
    ['hummus', 'chickpeas'],
    ['applesauce', 'apple'],
    ['polenta', 'corn'],
    ['rice-noodles', 'rice'],
    ['ham', 'pork'],
    ['smoked-salmon', 'salmon'],
    ['yogurt', 'whole-milk'],
  ])('%s is made from %s', (foodId, sourceId) => {
    expect(getStarterFood(foodId).sourceFoodIds).toContain(sourceId);
  });
});

describe('servings', () => {
  it('include one without another allergen at each stage of each food', () => {
    const incompleteStages = stages
      .filter(({ servings }) => servings.length > 0)
      .filter(({ food, servings }) => servings.every(({ foodIds }) => addsAllergen(food, foodIds)));

    expect(incompleteStages.map(({ food, stage }) => `${food.id} ${stage}`)).toEqual([]);
  });
});

it('names the species of every tree nut, fish and shellfish that is not a mixture', () => {
  const unnamedFoods = foods
    .filter(({ allergenIds }) => allergenIds.some((id) => /treenut|fish/.test(id)))
    .filter(
      (food) =>
        ![food, ...food.sourceFoodIds.map(getStarterFood)].some(({ isSpecies }) => isSpecies),
    );

  expect(unnamedFoods.map(({ id }) => id)).toEqual([
    'whole-nuts',
    'granola',
    'pesto',
    'fish-sticks',
    'swordfish',
  ]);
});

it.each(listStarterFoods('butter ghee sesame-oil soy-sauce chocolate baby-puffs'))(
  '$id has too little protein to count as an exposure',
  (food) => {
    expect(food.isLowInAllergenProtein).toBe(true);
  },
);

it.each(listStarterFoods('egg peanut-butter yogurt pasta tahini almond tofu salmon shrimp'))(
  '$id counts as an exposure',
  (food) => {
    expect(food.isLowInAllergenProtein).toBe(false);
  },
);

it.each(listStarterFoods('olive-oil cumin cinnamon parsley'))('$id is a seasoning', (food) => {
  expect(food.isSeasoning).toBe(true);
});

it('marks only breast milk, formula and water as staple drinks', () => {
  const drinks = foods.filter((food) => food.isStapleDrink);

  expect(drinks.map(({ id }) => id)).toEqual([
    'breast-milk',
    'infant-formula',
    'water',
    'soy-formula',
    'hypoallergenic-formula',
    'amino-acid-formula',
  ]);
});
