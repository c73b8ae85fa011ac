import type { Diet } from '@/lib/types';

/** Each permits everything that the earlier ones do. */
const DIETS: Diet[] = ['vegan', 'vegetarian', 'pescatarian', 'omnivore'];

const NAMES_OUTSIDE_DIET: Record<Diet, string[]> = {
  omnivore: [],
  pescatarian: ['meat'],
  vegetarian: ['meat', 'seafood'],
  vegan: ['animal products'],
};

/** `diet` is the most restrictive one that permits the food, allergen or recipe. */
type DietItem = { diet: Diet };

/** A baby's diet from a later release counts as the most restrictive, and an item's as the least. */
export function matchesDiet(item: DietItem, diet: Diet): boolean {
  if (diet === 'omnivore' || item.diet === 'vegan') return true;
  const itemRank = DIETS.indexOf(item.diet);
  return itemRank >= 0 && itemRank <= DIETS.indexOf(diet);
}

/** Returns the most restrictive diet that permits all of `items`. */
export function combineDiets(items: DietItem[]): Diet {
  return DIETS.find((diet) => items.every((item) => matchesDiet(item, diet))) ?? 'omnivore';
}

export function listNamesOutsideDiet(diet: Diet): string[] {
  return NAMES_OUTSIDE_DIET[diet] ?? NAMES_OUTSIDE_DIET.vegan;
}

export function isMeatOrSeafood({ diet }: DietItem): boolean {
  return diet === 'omnivore' || diet === 'pescatarian';
}
