import type { AllergenId, Food, FoodGroup } from '@/lib/types';

export type FoodPicture = Pick<Food, 'illustrationId' | 'color'>;

/** Pictures for custom foods. Each suggests its group without depicting a specific food. */
export const FOOD_GROUP_PICTURES: Record<FoodGroup, FoodPicture> = {
  fruit: { illustrationId: 'puree_bowl', color: '#F2607A' },
  vegetable: { illustrationId: 'puree_bowl', color: '#7DBF48' },
  grain: { illustrationId: 'grain_bowl', color: '#E6C27F' },
  protein: { illustrationId: 'curd_bowl', color: '#C27A52' },
  dairy: { illustrationId: 'cream_bowl', color: '#FFFBF2' },
  fat: { illustrationId: 'oil_bottle', color: '#F2C53D' },
  other: { illustrationId: 'puree_bowl', color: '#F8A04B' },
};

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
