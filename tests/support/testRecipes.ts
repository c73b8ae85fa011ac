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

export const PEAR_FOR_YOGURT = {
  replacedFoodId: 'yogurt',
  name: 'Pear purée',
  qty: 50,
  unit: 'g',
  gramsPerCup: null,
  foodId: 'pear',
  replacedTerm: 'yogurt',
  term: 'pear',
  extraStep: null,
};

export const YOGURT_OATS = buildRecipe({
  id: 'yogurt-oats',
  title: 'Yogurt oats',
  ingredients: [
    { name: 'Rolled oats', qty: 40, unit: 'g', gramsPerCup: 80, foodId: 'oats' },
    { name: 'Plain yogurt', qty: 60, unit: 'g', gramsPerCup: null, foodId: 'yogurt' },
  ],
  substitutions: [PEAR_FOR_YOGURT],
  steps: ['Stir the yogurt into the oats.'],
  featuredFoodIds: ['yogurt'],
  foodIds: ['oats', 'yogurt'],
  allergenIds: ['milk'],
  diet: 'vegetarian',
});
