import type { AllergenId, Food } from '@/lib/types';

export type FoodPicture = Pick<Food, 'illustrationId' | 'color'>;

export const ALLERGEN_PICTURES: Record<AllergenId, FoodPicture> = {
  egg: { illustrationId: 'egg', color: '#E3A56E' },
  peanut: { illustrationId: 'peanut', color: '#D28E44' },
  milk: { illustrationId: 'milk_carton', color: '#58AEEA' },
  wheat: { illustrationId: 'wheat', color: '#EDB548' },
  sesame: { illustrationId: 'sesame', color: '#E8D1A0' },
  treenut: { illustrationId: 'mixed_nuts', color: '#C27A43' },
  soy: { illustrationId: 'edamame', color: '#86C440' },
  fish: { illustrationId: 'fish', color: '#58A8DE' },
  shellfish: { illustrationId: 'shrimp', color: '#F7603F' },
};

export const UNKNOWN_ALLERGEN_PICTURE: FoodPicture = {
  illustrationId: 'puree_bowl',
  color: '#F8A04B',
};
