import type { LabelTerm } from '@/lib/types';

export const SESAME_TERM: LabelTerm = {
  id: 'sesame',
  name: 'Sesame',
  aliases: [],
  group: 'ingredient',
  foodId: null,
  allergenIds: ['sesame'],
  possibleAllergenIds: [],
  isSpecies: false,
  isLowInAllergenProtein: false,
  diet: 'vegan',
  reviewerRole: 'dietitian',
};
