import type { Food } from '@/lib/types';
import { buildFood } from '@tests/support/factories';
import { TEST_FOODS } from '@tests/support/testContent';

/** Returns servings for every stage: a mash that names `foodId`, and a plain finger food. */
export function buildServingsNaming(foodId: string): Food['servingByStage'] {
  const servings: Food['servingByStage'][1] = [
    { texture: 'mashed', cut: 'mash', text: `Mash with ${foodId}.`, foodIds: [foodId] },
    { texture: 'finger', cut: 'spear', text: 'Steam until soft.', foodIds: [] },
  ];
  return { 1: servings, 2: servings, 3: servings, 4: servings };
}

const STAPLE_DRINK = { group: 'other', minAgeMonths: 0, isStapleDrink: true } as const;

/** TEST_FOODS, with derived foods, servings that name other foods, and staple drinks. */
export const RELATED_FOODS: Food[] = [
  ...TEST_FOODS,
  buildFood({ id: 'oat-cereal', name: 'Oat cereal', group: 'grain', sourceFoodIds: ['oats'] }),
  buildFood({ id: 'oat-drink', name: 'Oat drink', group: 'grain', sourceFoodIds: ['oats'] }),
  buildFood({ id: 'rusks', name: 'Rusks', group: 'grain', sourceFoodIds: ['oat-cereal', 'pear'] }),
  buildFood({ id: 'ground-beef', name: 'Ground beef', group: 'protein', sourceFoodIds: ['beef'] }),
  buildFood({
    id: 'cashew-cream',
    name: 'Cashew cream',
    allergenIds: ['treenut'],
    sourceFoodIds: ['cashew'],
  }),
  buildFood({ id: 'pesto', name: 'Pesto', group: 'other', allergenIds: ['treenut'] }),
  buildFood({
    id: 'butter',
    name: 'Butter',
    group: 'fat',
    allergenIds: ['milk'],
    isLowInAllergenProtein: true,
  }),
  buildFood({
    id: 'cauliflower',
    name: 'Cauliflower',
    group: 'vegetable',
    servingByStage: buildServingsNaming('cheddar'),
  }),
  buildFood({ id: 'peach', name: 'Peach', servingByStage: buildServingsNaming('oat-cereal') }),
  buildFood({ ...STAPLE_DRINK, id: 'breast-milk', name: 'Breast milk' }),
  buildFood({ ...STAPLE_DRINK, id: 'formula', name: 'Formula', allergenIds: ['milk'] }),
  buildFood({ ...STAPLE_DRINK, id: 'water', name: 'Water' }),
];
