import type { AllergenId } from '@/lib/types';
import { indexBy } from '@/utils/collections';
import { getBabyAge, type BabyAge } from '@/domain/babies/age';
import { avoidsWholeAllergen } from '@/domain/allergens/allergenAvoidance';
import {
  buildAllergenStatus,
  getAllergenStatuses,
  type AllergenStatus,
} from '@/domain/allergens/allergenState';
import type { FoodSummary } from './catalog';
import type { IsoDate } from '@/utils/dates';
import { hasEatenLog, listRecordedFoods, type FeedingHistory } from './feedingHistory';
import { listFoodWithSources } from './foodSources';
import {
  indexDuplicateRestrictions,
  indexSourceRestrictions,
  isFoodAllergy,
  listRestrictedFoods,
  type RestrictedFood,
  type SourceRestriction,
} from './restrictions';

/** A baby's history with the values that most rules derive from it on one day. */
export type FeedingProfile = FeedingHistory & {
  today: IsoDate;
  age: BabyAge;
  allergenStatuses: AllergenStatus[];
  /** The foods that are tried or avoided. */
  recordedFoods: FoodSummary[];
  /** By food id. */
  restrictedFoods: Map<string, RestrictedFood>;
  /** By the id of the source. */
  sourceRestrictions: Map<string, SourceRestriction[]>;
  /** Those of custom foods, by the id of each other food with the same name. */
  duplicateRestrictions: Map<string, SourceRestriction[]>;
  /** The foods avoided for an allergy or FPIES, except those that an allergen's state covers. */
  allergyFoods: FoodSummary[];
  /** The tree nuts, fish and shellfish logged, also in another food, or reported as tolerated. */
  eatenSpeciesIds: Set<string>;
};

export function buildFeedingProfile(history: FeedingHistory, today: IsoDate): FeedingProfile {
  const recordedFoods = listRecordedFoods(history);
  const restrictedFoods = listRestrictedFoods(history);
  return {
    ...history,
    today,
    age: getBabyAge(history.baby, today),
    allergenStatuses: getAllergenStatuses(history),
    recordedFoods,
    restrictedFoods: indexBy(restrictedFoods, ({ food }) => food.id),
    sourceRestrictions: indexSourceRestrictions(history, restrictedFoods),
    duplicateRestrictions: indexDuplicateRestrictions(history, restrictedFoods),
    allergyFoods: restrictedFoods
      .filter(isFoodAllergy)
      .filter(({ food, avoidReason }) => !avoidsWholeAllergen(food.id, avoidReason))
      .map(({ food }) => food),
    eatenSpeciesIds: new Set(listEatenSpecies(history, recordedFoods).map(({ id }) => id)),
  };
}

function listEatenSpecies(history: FeedingHistory, recordedFoods: FoodSummary[]): FoodSummary[] {
  const loggedFoods = recordedFoods
    .filter((food) => hasEatenLog(history, food.id) && !food.custom && !food.isLowInAllergenProtein)
    .flatMap((food) => listFoodWithSources(history.catalog, food));
  const reportedFoods = recordedFoods.filter(
    ({ id }) => history.foodStates.get(id)?.toleranceReportedAt,
  );
  return [...loggedFoods, ...reportedFoods].filter((food) => food.isSpecies);
}

/** Verdicts read ages in whole months and are cached by profile, so equal months keep `profile`. */
export function getProfileAtAge(profile: FeedingProfile, age: BabyAge): FeedingProfile {
  const { feedingMonths, actual } = profile.age;
  const hasSameMonths = age.feedingMonths === feedingMonths && age.actual.months === actual.months;
  return hasSameMonths ? profile : { ...profile, age };
}

export function getAllergenStatus(profile: FeedingProfile, allergenId: AllergenId): AllergenStatus {
  const status = profile.allergenStatuses.find((entry) => entry.allergenId === allergenId);
  // A food that the baby has no record of can name an allergen from a later release.
  return status ?? buildAllergenStatus(profile, profile.recordedFoods, allergenId);
}

export function findAllergenInProgress(profile: FeedingProfile): AllergenStatus | undefined {
  return profile.allergenStatuses.find((status) => status.state === 'in_progress');
}

export function isAllergenNotStarted(profile: FeedingProfile, allergenId: AllergenId): boolean {
  return getAllergenStatus(profile, allergenId).state === 'not_started';
}
