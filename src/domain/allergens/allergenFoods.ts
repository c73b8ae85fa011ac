import type { AllergenId } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { meetsMinimumAge } from '@/domain/babies/age';
import { isSelectableFood, sortFoodsByName, type FoodSummary } from '@/domain/foods/catalog';
import { isFoodEaten, isFoodTried } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { listFoodStatuses, type FoodStatus } from '@/domain/foods/foodStatus';

const MULTI_SPECIES_ALLERGEN_IDS: AllergenId[] = ['treenut', 'fish', 'shellfish'];

/** The foods of an allergen whose species are separate exposures: almond does not clear cashew. */
export type SpeciesProgress = { eatenFoods: FoodSummary[]; uneatenFoods: FoodSummary[] };

/**
 * Returns the foods that contain the allergen: most offered first, then those with no age hazard
 * and the fewest other allergens, then by name. An archived food needs a log.
 */
export function listAllergenFoods(profile: FeedingProfile, allergenId: AllergenId): FoodStatus[] {
  const foods = [...profile.catalog.values()]
    .filter((food) => food.allergenIds.includes(allergenId))
    .filter((food) => isSelectableFood(food) || isFoodTried(profile, food.id));
  const statuses = listFoodStatuses(profile, sortFoodsByName(foods));
  return sortByKeys(statuses, ({ offerCount, food }) => [
    -offerCount,
    Number(food.minAgeReason !== null),
    food.allergenIds.length,
  ]);
}

export function getSpeciesProgress(
  profile: FeedingProfile,
  allergenId: AllergenId,
): SpeciesProgress | null {
  if (!MULTI_SPECIES_ALLERGEN_IDS.includes(allergenId)) return null;
  const foods = listAllergenFoods(profile, allergenId).map((status) => status.food);
  return {
    eatenFoods: foods.filter((food) => isFoodEaten(profile, food.id)),
    uneatenFoods: foods.filter(
      (food) => !isFoodEaten(profile, food.id) && meetsMinimumAge(food, profile.age),
    ),
  };
}
