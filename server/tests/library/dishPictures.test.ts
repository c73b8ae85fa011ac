import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import { listFoodIds } from '../../src/content/computedFields.js';
import type { PicturedRecipe } from '../../src/shared/dishes/composition.js';
import { buildDishPicture } from '../../src/shared/dishes/dishPicture.js';
import { DISH_SHAPES } from '../../src/shared/dishes/dishShapes.js';
import { FOOD_LOOKS } from '../../src/shared/dishes/foodLooks.js';

const { recipes, foods } = starterLibrary;
const foodsById = new Map(foods.map((food) => [food.id, food]));

const STEW: PicturedRecipe = {
  id: 'stew',
  dishShape: 'stew_pot',
  color: '#B5603A',
  stage: 4,
  textures: ['mixed'],
  featuredFoodIds: [],
};

function drawDish(recipe: PicturedRecipe, foodIds: string[]): string {
  return buildDishPicture(
    recipe,
    foodIds.flatMap((foodId) => foodsById.get(foodId) ?? []),
  );
}

function getServingColor(foodId: string) {
  return foodsById.get(foodId)?.servingColor;
}

describe('the pictures of the starter recipes', () => {
  const pictures = recipes.map((recipe) => drawDish(recipe, listFoodIds(recipe)));

  it('all differ', () => {
    expect(new Set(pictures).size).toBe(recipes.length);
  });

  it('have at most 50 elements each', () => {
    const elementCounts = pictures.map((picture) => picture.split(/<\w/).length - 1);

    expect(Math.max(...elementCounts)).toBeLessThanOrEqual(50);
  });
});

it.each(DISH_SHAPES)(
  'draws %s with standard paints and numbers, with or without foods',
  (dishShape) => {
    const pictures = [
      [],
      ['rice', 'egg', 'tomato', 'dill', 'cheddar', 'pita', 'almond', 'red-lentils'],
    ].map((foodIds) =>
      drawDish({ ...STEW, dishShape, featuredFoodIds: foodIds.slice(0, 2) }, foodIds),
    );

    expect(pictures.join('')).not.toMatch(/NaN|undefined|Infinity|tint|(light|dark|shade|matte)\(/);
  },
);

it('has a look only for foods of the library', () => {
  expect([...FOOD_LOOKS.keys()].filter((foodId) => !foodsById.has(foodId))).toEqual([]);
});

it('draws a food without a look in its serving color', () => {
  expect(drawDish(STEW, ['ube'])).toContain(`fill="${getServingColor('ube')}"`);
});

it('does not draw oil, milk or flour', () => {
  expect(drawDish(STEW, ['olive-oil', 'whole-milk', 'wheat-flour'])).toBe(drawDish(STEW, []));
});

it('does not draw a featured food that a variant replaces', () => {
  const picture = drawDish({ ...STEW, featuredFoodIds: ['chicken'] }, ['tofu']);

  expect(picture).toContain(getServingColor('tofu'));
  expect(picture).not.toContain(getServingColor('chicken'));
});

it('draws noodles where a variant replaces the pasta with them', () => {
  expect(drawDish({ ...STEW, dishShape: 'macaroni' }, ['rice-noodles'])).toBe(
    drawDish({ ...STEW, dishShape: 'noodles' }, ['rice-noodles']),
  );
});

it.each(['puree_bowl', 'porridge', 'soup', 'cup'] as const)(
  'draws no pieces in a smooth %s',
  (dishShape) => {
    const puree = { ...STEW, dishShape, textures: ['puree'] };

    expect(drawDish(puree, ['carrot', 'peas', 'rice', 'dill'])).toBe(drawDish(puree, []));
  },
);

it.each([
  ['soup', 'soup'],
  ['tagine', 'stew_pot'],
] as const)('draws the specific shape %s as %s', (specificDishShape, expectedShape) => {
  expect(drawDish({ ...STEW, specificDishShape }, ['carrot'])).toBe(
    drawDish({ ...STEW, dishShape: expectedShape }, ['carrot']),
  );
});
