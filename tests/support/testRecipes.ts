import { buildRecipe } from '@tests/support/factories';

export const PORRIDGE = buildRecipe();

export const YOGURT_BOWL = buildRecipe({
  id: 'yogurt-bowl',
  title: 'Yogurt bowl',
  textures: ['puree'],
  ingredients: [{ name: 'Plain yogurt', qty: 60, unit: 'g', gramsPerCup: null, foodId: 'yogurt' }],
  featuredFoodIds: ['yogurt'],
  foodIds: ['yogurt'],
  allergenIds: ['milk'],
});

export const OMELET = buildRecipe({
  id: 'omelet',
  title: 'Omelet',
  stage: 1,
  textures: ['finger'],
  audience: 'family',
  prepMinutes: 10,
  ingredients: [
    { name: 'Eggs', qty: 2, unit: '', gramsPerCup: null, foodId: 'egg' },
    { name: 'Zucchini, grated', qty: 40, unit: 'g', gramsPerCup: null, foodId: 'zucchini' },
  ],
  featuredFoodIds: ['egg', 'zucchini'],
  foodIds: ['egg', 'zucchini'],
  allergenIds: ['egg'],
});

export const PREMIUM_OAT_BARS = buildRecipe({ id: 'oat-bars', title: 'Oat bars', premium: true });
