import type { Food } from '@/lib/types';
import { starterFoods } from '../server/content/foods';

/** The starter foods as a phone receives them. */
export const STARTER_FOODS: Food[] = starterFoods.map((food) => ({
  ...food,
  status: 'published',
  reviewedAt: null,
}));
