import { expect, it } from 'vitest';
import { getStarterFood, listStarterFoods } from '../support/starterFoods.js';

it.each(listStarterFoods('honey milk-drink soy-milk oat-drink fruit-juice brie feta ham bacon'))(
  'names the minimum age in the choking note of $id, which shows at every age',
  (food) => {
    expect(food.chokingNote).toMatch(/12 months|first birthday/);
  },
);

it.each([
  ['milk-drink', /24 months.*1% or skim/],
  ['raw-milk-cheese', /France exempts.*Comté, Gruyère and Emmental/],
])('states where advice differs for %s', (foodId, pattern) => {
  expect(getStarterFood(foodId).generalNote).toMatch(pattern);
});

it('gives both the US and the UK amount of formula at 9 to 11 months', () => {
  const [serving] = getStarterFood('infant-formula').servingByStage[3];

  expect(serving?.text).toMatch(/US .*24–32 fl oz.*UK .*400 ml/);
});
