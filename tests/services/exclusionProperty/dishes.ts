import type { DishIngredient } from '@/lib/types';
import { buildCustomFood } from '@tests/support/factories';

function buildIngredient(name: string, overrides: Partial<DishIngredient> = {}): DishIngredient {
  return {
    name,
    foodId: name,
    role: 'main',
    allergenIds: [],
    diet: 'vegan',
    addedAt: null,
    ...overrides,
  };
}

/** Between them, they have an ingredient in each role that restricts. */
export const DISHES = [
  buildCustomFood({
    id: 'custom:fritters',
    name: 'Fritters',
    allergenIds: ['egg'],
    ingredients: [
      buildIngredient('zucchini'),
      buildIngredient('oat-cereal'),
      buildIngredient('egg', { allergenIds: ['egg'] }),
    ],
  }),
  buildCustomFood({
    id: 'custom:pouch',
    name: 'Pouch',
    allergenIds: ['milk'],
    ingredients: [
      buildIngredient('pear'),
      buildIngredient('whey', { foodId: null, allergenIds: ['milk'] }),
      buildIngredient('banana', { role: 'trace' }),
      buildIngredient('wheat', { foodId: null, role: 'precautionary', allergenIds: ['wheat'] }),
    ],
  }),
];
