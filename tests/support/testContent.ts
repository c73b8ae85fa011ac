import type { Allergen, Food } from '@/lib/types';
import { buildAllergen, buildFood } from '@tests/support/factories';

/** A small catalog with each kind of food that a rule distinguishes. */
export const TEST_FOODS: Food[] = [
  buildFood({
    id: 'almond',
    name: 'Almond',
    group: 'protein',
    allergenIds: ['treenut'],
    isSpecies: true,
  }),
  buildFood({ id: 'banana', name: 'Banana', minAgeMonths: 4 }),
  buildFood({ id: 'beef', name: 'Beef', group: 'protein', diet: 'omnivore', isIronRich: true }),
  buildFood({
    id: 'cashew',
    name: 'Cashew',
    group: 'protein',
    allergenIds: ['treenut'],
    isSpecies: true,
  }),
  buildFood({ id: 'cheddar', name: 'Cheddar', group: 'dairy', allergenIds: ['milk'] }),
  buildFood({ id: 'egg', name: 'Egg', group: 'protein', allergenIds: ['egg'] }),
  buildFood({
    id: 'egg-noodles',
    name: 'Egg noodles',
    group: 'grain',
    allergenIds: ['egg', 'wheat'],
  }),
  buildFood({
    id: 'honey',
    name: 'Honey',
    group: 'other',
    minAgeMonths: 12,
    minAgeReason: 'Risk of infant botulism.',
  }),
  buildFood({ id: 'oats', name: 'Oats', group: 'grain' }),
  buildFood({
    id: 'peanut-butter',
    name: 'Peanut butter',
    group: 'protein',
    allergenIds: ['peanut'],
  }),
  buildFood({ id: 'pear', name: 'Pear' }),
  buildFood({ id: 'yogurt', name: 'Yogurt', group: 'dairy', allergenIds: ['milk'] }),
  buildFood({ id: 'zucchini', name: 'Zucchini', group: 'vegetable', aliases: ['courgette'] }),
];

export const TEST_ALLERGENS: Allergen[] = [
  buildAllergen({
    id: 'egg',
    stepFoodIds: ['egg'],
    name: 'Egg',
    order: 1,
    diet: 'vegetarian',
    conditionCode: 'Z91.0120',
  }),
  buildAllergen({
    id: 'fish',
    stepFoodIds: [],
    name: 'Fish',
    order: 8,
    diet: 'pescatarian',
    conditionCode: 'Z91.013',
  }),
  buildAllergen({
    id: 'milk',
    stepFoodIds: ['yogurt'],
    name: 'Milk',
    order: 3,
    diet: 'vegetarian',
    conditionCode: 'Z91.0110',
  }),
  buildAllergen({
    id: 'peanut',
    stepFoodIds: ['peanut-butter'],
    name: 'Peanut',
    order: 2,
    conditionCode: 'Z91.010',
  }),
  buildAllergen({ id: 'sesame', stepFoodIds: [], name: 'Sesame', order: 5 }),
  buildAllergen({
    id: 'shellfish',
    stepFoodIds: [],
    name: 'Shellfish',
    order: 9,
    diet: 'pescatarian',
    conditionCode: 'Z91.013',
  }),
  buildAllergen({ id: 'soy', stepFoodIds: [], name: 'Soy', order: 7 }),
  buildAllergen({ id: 'treenut', stepFoodIds: ['almond', 'cashew'], name: 'Tree nuts', order: 6 }),
  buildAllergen({ id: 'wheat', stepFoodIds: [], name: 'Wheat', order: 4 }),
];
