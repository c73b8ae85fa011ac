import { getWordStem, normalizeText } from '@shared/words';
import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import { hasPeanutRisk } from '@/domain/allergens/peanutRisk';
import type { AllergenId } from '@/lib/types';
import type { FoodSummary } from './catalog';
import { getAllergenStatus, type FeedingProfile } from './feedingProfile';
import { listFoodWithSources, listSpecies } from './foodSources';
import { getAllergenRestriction, hasMildReactionSinceTolerated } from './restrictions';
import type { AllergenReason, FoodReason, VerdictReason } from './verdictReasons';
import { listAllergiesSharingAllergen, listAllergiesSharingSource } from './relatedAllergies';

/** Returns the restrictions of the food itself and of its sources, whatever its allergens. */
function listSourceReasons(profile: FeedingProfile, ingredient: FoodSummary): FoodReason[] {
  const { catalog, sourceRestrictions, duplicateRestrictions } = profile;
  if (sourceRestrictions.size === 0) return [];
  const sources = listFoodWithSources(catalog, ingredient);
  if (!sources.some(({ id }) => sourceRestrictions.has(id) || duplicateRestrictions.has(id))) {
    return [];
  }
  return sources
    .flatMap(({ id }) => [
      ...(sourceRestrictions.get(id) ?? []),
      ...(duplicateRestrictions.get(id) ?? []),
    ])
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
  const reasons: VerdictReason[] =
    food.status === 'unknown' ? listPrecautionaryReasons(profile, [], ALLERGEN_IDS) : [];
  for (const allergenId of food.allergenIds) {
    reasons.push(...listContainedAllergenReasons(profile, allergenId, food));
  }
  return reasons.concat(
    listSourceReasons(profile, food),
    listAllergiesSharingSource(profile, food),
  );
}

/** `food` is the ingredient that has the allergen, or null when no food of the catalog does. */
export function listContainedAllergenReasons(
  profile: FeedingProfile,
  allergenId: AllergenId,
  food: FoodSummary | null,
): VerdictReason[] {
  if (food?.isStapleDrink && getAllergenStatus(profile, allergenId).state === 'paused') {
    return [{ type: 'staple_drink', food, allergenId }];
  }
  const reasons = listAllergenReasons(profile, allergenId, food);
  // Nuts or fish whose species is not named can be any species.
  const isSpeciesNamed = food !== null && listSpecies(profile.catalog, food, allergenId).length > 0;
  return isSpeciesNamed ? reasons : [...reasons, ...listSpeciesReasons(profile, allergenId)];
}

export function listAllergenReasons(
  profile: FeedingProfile,
  allergenId: AllergenId,
  food: FoodSummary | null,
): VerdictReason[] {
  const reasons = [
    ...listStateReasons(profile, allergenId, false),
    ...listAllergiesSharingAllergen(profile, allergenId, food),
  ];
  return hasPeanutRisk(profile, allergenId) ? [...reasons, { type: 'peanut_risk' }] : reasons;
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

/** Returns the restrictions of the family's own foods that have one of these ingredients' names. */
export function listNamedFoodReasons(profile: FeedingProfile, names: string[]): FoodReason[] {
  if (names.length === 0) return [];
  const nameKeys = names.map(getNameKey);
  return [...profile.restrictedFoods.values()]
    .filter(({ food }) => food.custom && nameKeys.includes(getNameKey(food.name)))
    .flatMap(({ food }) => listSourceReasons(profile, food));
}

function getNameKey(name: string): string {
  return normalizeText(name).split(' ').map(getWordStem).join(' ');
}

function listStateReasons(
  profile: FeedingProfile,
  allergenId: AllergenId,
  isPrecautionary: boolean,
): AllergenReason[] {
  const status = getAllergenStatus(profile, allergenId);
  const restriction = getAllergenRestriction(status);
  if (!restriction) return [];
  const { avoidReason } = status;
  return [{ type: 'allergen', restriction, avoidReason, allergenId, isPrecautionary }];
}

function listSpeciesReasons(profile: FeedingProfile, allergenId: AllergenId): FoodReason[] {
  return [...profile.sourceRestrictions.values()]
    .flat()
    .filter(({ source }) => source.isSpecies && source.allergenIds.includes(allergenId))
    .map((restriction) => ({ ...restriction, type: 'food', ingredient: null }));
}
