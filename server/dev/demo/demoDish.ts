import type { CustomFood } from '../../src/customFoods/schemas.js';

export const DEMO_DISH_ID = 'custom:family dal';

const INGREDIENT_NAMES = {
  'red-lentils': 'Red lentils',
  rice: 'Rice',
  carrot: 'Carrot',
  onion: 'Onion',
  tomato: 'Tomato',
  'olive-oil': 'Olive oil',
  cumin: 'Cumin',
  turmeric: 'Turmeric',
};

/** The foods that a serving has a log of. */
export const DEMO_DISH_FOOD_IDS = [DEMO_DISH_ID, ...Object.keys(INGREDIENT_NAMES)];

export function buildDemoDish(now: Date): CustomFood {
  return {
    id: DEMO_DISH_ID,
    name: 'Family dal',
    group: 'other',
    allergenIds: [],
    manualAllergenIds: [],
    ingredients: Object.entries(INGREDIENT_NAMES).map(([foodId, name]) => ({
      name,
      foodId,
      role: 'main',
      allergenIds: [],
      diet: 'vegan',
      addedAt: null,
    })),
    isProduct: false,
    status: 'active',
    mergedIntoFoodId: null,
    updatedAt: now.toISOString(),
  };
}
