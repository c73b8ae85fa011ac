import type { AllergenId } from '@/lib/types';
import type { FoodSummary } from './catalog';
import { hasEatenLog } from './feedingHistory';
import { getAllergenStatus, type FeedingProfile } from './feedingProfile';
import { listFirstAllergenReasons } from './firstAllergens';
import { isMultiSpeciesAllergen, listFoodWithSources } from './foodSources';
import type { VerdictReason } from './verdictReasons';

/**
 * Returns the food allergies that the allergen may be the cause of. `food` is the ingredient that
 * has the allergen, or null for the allergen in general.
 */
export function listAllergiesSharingAllergen(
  profile: FeedingProfile,
  allergenId: AllergenId,
  food: FoodSummary | null,
): VerdictReason[] {
  return profile.allergyFoods
    .filter((allergyFood) => allergyFood.allergenIds.includes(allergenId))
    .filter((allergyFood) =>
      isMultiSpeciesAllergen(allergenId)
        ? isUntriedSpecies(profile, allergenId, food)
        : !isToleratedSinceAllergy(profile, allergenId, allergyFood),
    )
    .map((allergyFood) => ({ type: 'related_allergy', food: allergyFood }));
}

/** An allergy to hummus may be to its chickpeas, so it concerns every untried food with them. */
export function listAllergiesSharingSource(
  profile: FeedingProfile,
  food: FoodSummary,
): VerdictReason[] {
  const { allergyFoods, catalog } = profile;
  if (allergyFoods.length === 0 || hasEatenLog(profile, food.id)) return [];
  const suspectIds = listFoodWithSources(catalog, food)
    .filter((source) => source.allergenIds.length === 0 && !hasEatenLog(profile, source.id))
    .map((source) => source.id);
  return allergyFoods
    .filter((allergyFood) =>
      listFoodWithSources(catalog, allergyFood).some(({ id }) => suspectIds.includes(id)),
    )
    .map((allergyFood) => ({ type: 'related_allergy', food: allergyFood }));
}

function isUntriedSpecies(
  profile: FeedingProfile,
  allergenId: AllergenId,
  food: FoodSummary | null,
): boolean {
  if (!food) return !getAllergenStatus(profile, allergenId).isTolerated;
  return listFirstAllergenReasons(profile, allergenId, food).some(({ isTasted }) => !isTasted);
}

function isToleratedSinceAllergy(
  profile: FeedingProfile,
  allergenId: AllergenId,
  allergyFood: FoodSummary,
): boolean {
  const { lastToleratedAt } = getAllergenStatus(profile, allergenId);
  const recordedAt = profile.foodStates.get(allergyFood.id)?.updatedAt;
  return lastToleratedAt !== null && recordedAt !== undefined && lastToleratedAt > recordedAt;
}
