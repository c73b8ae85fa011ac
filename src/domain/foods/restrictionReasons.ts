import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import { hasPeanutRisk } from '@/domain/allergens/peanutRisk';
import type { AllergenId } from '@/lib/types';
import type { FoodSummary } from './catalog';
import { getAllergenStatus, type FeedingProfile } from './feedingProfile';
import { listFoodWithSources, listSpecies } from './foodSources';
import { getAllergenRestriction, hasMildReactionSinceTolerated } from './restrictions';
import type { AllergenReason, FoodReason, VerdictReason } from './verdictReasons';

/** Returns the restrictions of the food itself and of its sources, whatever its allergens. */
function listSourceReasons(profile: FeedingProfile, ingredient: FoodSummary): FoodReason[] {
  if (profile.sourceRestrictions.size === 0) return [];
  return listFoodWithSources(profile.catalog, ingredient)
    .flatMap((source) => profile.sourceRestrictions.get(source.id) ?? [])
    .filter(
      ({ restriction, food }) =>
        restriction !== 'doctor_check' || hasMildReactionSinceTolerated(profile, food, ingredient),
    )
    .map((restriction) => ({ ...restriction, type: 'food', ingredient }));
}

/** Reports whether the food or one of its sources is avoided or paused, whatever its allergens. */
export function isExcludedBySource(profile: FeedingProfile, food: FoodSummary): boolean {
  return listSourceReasons(profile, food).some(({ restriction }) => restriction !== 'doctor_check');
}

export function listIngredientReasons(profile: FeedingProfile, food: FoodSummary): VerdictReason[] {
  const reasons: VerdictReason[] = [];
  for (const allergenId of food.allergenIds) {
    if (food.isStapleDrink && getAllergenStatus(profile, allergenId).state === 'paused') {
      reasons.push({ type: 'staple_drink', food, allergenId });
    } else if (listSpecies(profile.catalog, food, allergenId).length > 0) {
      reasons.push(...listAllergenReasons(profile, allergenId));
    } else {
      reasons.push(...listUnnamedAllergenReasons(profile, allergenId));
    }
  }
  if (food.status === 'unknown') {
    reasons.push(...listPrecautionaryReasons(profile, [], ALLERGEN_IDS));
  }
  return [...reasons, ...listSourceReasons(profile, food)];
}

export function listAllergenReasons(
  profile: FeedingProfile,
  allergenId: AllergenId,
): VerdictReason[] {
  const reasons = listStateReasons(profile, allergenId, false);
  return hasPeanutRisk(profile, allergenId) ? [...reasons, { type: 'peanut_risk' }] : reasons;
}

/** An allergen whose species is not named, such as "nuts", can be any species. */
export function listUnnamedAllergenReasons(
  profile: FeedingProfile,
  allergenId: AllergenId,
): VerdictReason[] {
  return [...listAllergenReasons(profile, allergenId), ...listSpeciesReasons(profile, allergenId)];
}

/** Returns the restrictions of what a subject only may contain. */
export function listPrecautionaryReasons(
  profile: FeedingProfile,
  foods: FoodSummary[],
  unnamedAllergenIds: AllergenId[],
): VerdictReason[] {
  const allergenIds = [...foods.flatMap((food) => food.allergenIds), ...unnamedAllergenIds];
  const sourceReasons = foods.flatMap((food) => listSourceReasons(profile, food));
  return [
    ...allergenIds.flatMap((allergenId) => listStateReasons(profile, allergenId, true)),
    ...sourceReasons.map((reason) => ({ ...reason, ingredient: null })),
    ...unnamedAllergenIds.flatMap((allergenId) => listSpeciesReasons(profile, allergenId)),
  ];
}

function listStateReasons(
  profile: FeedingProfile,
  allergenId: AllergenId,
  isPrecautionary: boolean,
): AllergenReason[] {
  const restriction = getAllergenRestriction(getAllergenStatus(profile, allergenId));
  return restriction ? [{ type: 'allergen', restriction, allergenId, isPrecautionary }] : [];
}

function listSpeciesReasons(profile: FeedingProfile, allergenId: AllergenId): FoodReason[] {
  return [...profile.sourceRestrictions.values()]
    .flat()
    .filter(({ source }) => source.isSpecies && source.allergenIds.includes(allergenId))
    .map((restriction) => ({ ...restriction, type: 'food', ingredient: null }));
}
