import type { AllergenId } from '@/lib/types';
import { hasAllergenAt, type FoodSummary } from './catalog';
import { getExposureTime, hasEatenLog } from './feedingHistory';
import { getAllergenStatus, type FeedingProfile } from './feedingProfile';
import { isMultiSpeciesAllergen, listSpecies } from './foodSources';
import type { FirstAllergenReason } from './verdictReasons';

/** `food` is the ingredient that has the allergen, or null when no food of the catalog does. */
export function listFirstAllergenReasons(
  profile: FeedingProfile,
  allergenId: AllergenId,
  food: FoodSummary | null,
): FirstAllergenReason[] {
  const reason = { type: 'first_allergen', allergenId, species: null, isTasted: false } as const;
  const isEaten =
    food !== null &&
    hasEatenLog(profile, food.id) &&
    hasAllergenAt(food, allergenId, getExposureTime(profile, food.id));

  if (isMultiSpeciesAllergen(allergenId) && !isEaten) {
    const namedSpecies = food ? listSpecies(profile.catalog, food, allergenId) : [];
    if (namedSpecies.length === 0) return [reason];
    const newSpecies = namedSpecies.filter(({ id }) => !profile.eatenSpeciesIds.has(id));
    if (newSpecies.length > 0) return newSpecies.map((species) => ({ ...reason, species }));
  }

  const { state, isTasted } = getAllergenStatus(profile, allergenId);
  return state === 'introduced' ? [] : [{ ...reason, isTasted: isTasted || isEaten }];
}
