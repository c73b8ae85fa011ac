import { describe, expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';
import type { FoodInput } from '../../src/content/schemas.js';

const { foods } = starterLibrary;

/** The ids of the foods that have no finger serving at 6 months, by reason. */
const FINGER_FOOD_EXCEPTIONS = {
  'a piece small enough not to choke on is too small for a fist':
    'cherry cherry-tomato clementine grape longan lychee rambutan',
  'only the strained pulp is served': 'custard-apple passion-fruit pomegranate prickly-pear',
  'it separates into strings or layers that cling to the palate':
    'celery endive lettuce onion pomelo shallot snow-peas',
  'it is a liquid or sauce that goes into other food':
    'buttermilk canned-tomato coconut-milk creme-fraiche heavy-cream jute-leaves kefir ogbono sour-cream tomato-paste whole-milk',
  'it is a broth or a thin porridge': 'amala chicken-broth congee ogi tom-brown vegetable-broth',
  'it is a ready-made purée': 'fruit-pouch vegetable-puree-jar',
};

function findFirstFingerServing(food: FoodInput) {
  return food.servingByStage[1].find(({ texture }) => texture === 'finger');
}

describe('a stage 1 finger serving', () => {
  it('exists for every food of that age but seasonings, drinks and the listed exceptions', () => {
    const exceptionIds = Object.values(FINGER_FOOD_EXCEPTIONS).flatMap((ids) => ids.split(/\s+/));

    const spoonFoodIds = foods
      .filter((food) => food.minAgeMonths <= 6 && !food.isSeasoning && !food.isStapleDrink)
      .filter((food) => !findFirstFingerServing(food))
      .map(({ id }) => id);

    expect(spoonFoodIds.toSorted()).toEqual(exceptionIds.toSorted());
  });

  it('names 6 months where the food itself can start earlier', () => {
    const texts = foods
      .filter(({ minAgeMonths }) => minAgeMonths < 6)
      .flatMap((food) => findFirstFingerServing(food)?.text ?? []);

    expect(texts.filter((text) => !text.includes('6 months'))).toEqual([]);
  });
});
