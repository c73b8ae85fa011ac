import type { Food, LabelTerm } from '@/lib/types';
import { starterFoods } from '../server/content/foods';
import { starterTerms } from '../server/content/terms';

/** The starter foods as a phone receives them. */
export const STARTER_FOODS: Food[] = starterFoods.map((food) => ({
  ...food,
  status: 'published',
  reviewedAt: null,
}));

export const STARTER_TERMS: LabelTerm[] = starterTerms;
