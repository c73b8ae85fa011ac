import { formatScaledQuantity } from '@/domain/recipes/recipeScaling';

it.each([
  [100, 'g', 2, 5, '250 g'],
  [0.3, '', 1, 3, '0.9'],
  [100, 'g', 3, 1, '33 g'],
  [2.3, 'tsp', 2, 1, '1.2 tsp'],
  [0.25, 'tsp', 8, 1, '0.031 tsp'],
  [1234, 'ml', 1, 8, '9900 ml'],
])('scales %d %s from %i to %i servings as %j', (qty, unit, baseServings, servings, expected) => {
  expect(formatScaledQuantity({ qty, unit }, baseServings, servings)).toBe(expected);
});
