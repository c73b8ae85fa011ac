import { expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { listStarterFoods } from '../support/starterFoods.js';

const mealFoods = starterLibrary.foods.filter(({ mealTypes }) => mealTypes.length > 0);

it('gives every food with mealTypes a portion and an aisle', () => {
  const incompleteFoods = mealFoods.filter(({ portion, aisle }) => !portion || aisle === 'other');

  expect(incompleteFoods.map(({ id }) => id)).toEqual([]);
});

it('gives no mealTypes to a seasoning, a staple drink or a food that waits until age 2', () => {
  const unsuitableFoods = mealFoods.filter(
    (food) => food.isSeasoning || food.isStapleDrink || food.minAgeMonths >= 24,
  );

  expect(unsuitableFoods.map(({ id }) => id)).toEqual([]);
});

it.each(
  listStarterFoods('wheat-flour breadcrumbs onion lemon chicken-liver bacon fruit-juice honey'),
)('gives no mealTypes to $id', (food) => {
  expect(food.mealTypes).toEqual([]);
});
