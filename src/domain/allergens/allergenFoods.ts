import type { AllergenId } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';
import { meetsMinimumAge } from '@/domain/babies/age';
import { isSelectableFood, sortFoodsByName, type FoodSummary } from '@/domain/foods/catalog';
import { isFoodTried } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { listFoodStatuses, type FoodStatus } from '@/domain/foods/foodStatus';
import { isMultiSpeciesAllergen } from '@/domain/foods/foodSources';

/** The species of tree nuts, fish or shellfish. */
export type SpeciesProgress = { eatenFoods: FoodSummary[]; uneatenFoods: FoodSummary[] };

/**
 * Returns the foods that contain the allergen: most offered first, then exposures with no age
 * hazard and the fewest other allergens, then common foods, then by name. An archived food needs a
 * log.
 */
export function listAllergenFoods(profile: FeedingProfile, allergenId: AllergenId): FoodStatus[] {
  const foods = [...profile.catalog.values()]
    .filter((food) => food.allergenIds.includes(allergenId))
    .filter((food) => isSelectableFood(food) || isFoodTried(profile, food.id));
  const statuses = listFoodStatuses(profile, sortFoodsByName(foods));
  return sortByKeys(statuses, ({ offerCount, food }) => [
    -offerCount,
    Number(food.isLowInAllergenProtein),
    Number(food.minAgeReason !== null),
    food.allergenIds.length,
    Number(!food.isCommon),
  ]);
}

export function getSpeciesProgress(
  profile: FeedingProfile,
  allergenId: AllergenId,
): SpeciesProgress | null {
  if (!isMultiSpeciesAllergen(allergenId)) return null;
  const statuses = listAllergenFoods(profile, allergenId).filter(
    ({ food }) => food.isSpecies && !food.isLowInAllergenProtein,
  );
  const isEaten = ({ food }: FoodStatus): boolean => profile.eatenSpeciesIds.has(food.id);
  return {
    eatenFoods: statuses.filter(isEaten).map(({ food }) => food),
    uneatenFoods: statuses
      .filter((status) => !isEaten(status) && meetsMinimumAge(status.food, profile.age))
      .map(({ food }) => food),
  };
}
