import { buildCatalog } from '@/domain/foods/catalog';
import { buildFoodIndex } from '@/domain/foods/foodIndex';
import { removeAmount, splitFoodList } from '@/domain/foods/foodList';
import { listNameCandidates, matchFoodName } from '@/domain/foods/foodNameMatch';
import { STARTER_FOODS } from '../../scripts/starterContent';

const index = buildFoodIndex(buildCatalog(STARTER_FOODS, []));

describe('matchFoodName', () => {
  it.each([
    [' KIWI ', 'kiwi'],
    ['courgette', 'zucchini'],
    ['Scrambled eggs', 'egg'],
    ['Carrot purée', 'carrot'],
    ['2 tsp of pear', 'pear'],
    ['½ mashed banana', 'banana'],
    ['steamed broccoli florets (30 g)', 'broccoli'],
    ['peanut', 'peanut-butter'],
    ['raw egg', 'raw-egg'],
    ['cooked fresh pasta', 'egg-noodles'],
    ['frozen fish fingers', 'fish-sticks'],
  ])('matches %j to %s', (entry, foodId) => {
    expect(matchFoodName(index, entry)?.id).toBe(foodId);
  });

  it.each([
    'avacado',
    'ban',
    'fish',
    'meat',
    'camel milk',
    'dairy-free kefir',
    'peanut butter toast',
    'fried rice',
    'chopped cashews',
    'mashed',
    '',
  ])('does not match %j', (entry) => {
    expect(matchFoodName(index, entry)).toBeNull();
  });

  it.each(['almond milk', 'dairy-free yogurt'])('gives %j no milk', (entry) => {
    expect(matchFoodName(index, entry)?.allergenIds ?? []).not.toContain('milk');
  });

  it('matches each starter food by its name', () => {
    const foodIds = STARTER_FOODS.map(({ name }) => matchFoodName(index, name)?.id);

    expect(foodIds).toEqual(STARTER_FOODS.map(({ id }) => id));
  });
});

it('offers the food that a misspelled entry may mean', () => {
  expect(listNameCandidates(index, '2 tbsp avacado')[0]?.id).toBe('avocado');
});

it.each([
  ['2 tbsp of Oma’s stew', 'Oma’s stew'],
  ['1 1/2 cups Rice', 'Rice'],
  ['30g oats', 'oats'],
  ['1,5 oz. peas', 'peas'],
  ['2-3 grapes', 'grapes'],
  ['half a banana', 'banana'],
  ['a bit of egg', 'egg'],
  ['Pear - 2 tsp', 'Pear'],
  ['Pear (2)', 'Pear'],
  ['Stage 2', 'Stage 2'],
  ['apple', 'apple'],
])('removes the amount of %j', (entry, name) => {
  expect(removeAmount(entry)).toBe(name);
});

it('splits a list outside parentheses and decimal commas', () => {
  expect(splitFoodList('1,5 oz peas, stew (beef, leek);\n- kiwi,,')).toEqual([
    '1,5 oz peas',
    'stew (beef, leek)',
    'kiwi',
  ]);
});
