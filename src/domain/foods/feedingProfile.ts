import type { AllergenId } from '@/lib/types';
import { indexBy } from '@/utils/collections';
import { getBabyAge, type BabyAge } from '@/domain/babies/age';
import { getAllergenStatuses, type AllergenStatus } from '@/domain/allergens/allergenState';
import type { FoodSummary } from './catalog';
import type { IsoDate } from '@/utils/dates';
import { listRecordedFoods, type FeedingHistory } from './feedingHistory';
import { listRestrictedFoods, type RestrictedFood } from './restrictions';

/** A baby's history with the values that most rules derive from it on one day. */
export type FeedingProfile = FeedingHistory & {
  today: IsoDate;
  age: BabyAge;
  allergenStatuses: AllergenStatus[];
  /** The foods that have a log or a stored state. */
  recordedFoods: FoodSummary[];
  /** By food id. */
  restrictedFoods: Map<string, RestrictedFood>;
};

export function buildFeedingProfile(history: FeedingHistory, today: IsoDate): FeedingProfile {
  return {
    ...history,
    today,
    age: getBabyAge(history.baby, today),
    allergenStatuses: getAllergenStatuses(history),
    recordedFoods: listRecordedFoods(history),
    restrictedFoods: indexBy(listRestrictedFoods(history), ({ food }) => food.id),
  };
}

export function getAllergenStatus(profile: FeedingProfile, allergenId: AllergenId): AllergenStatus {
  const status = profile.allergenStatuses.find((entry) => entry.allergenId === allergenId);
  if (!status) throw new RangeError(`allergenId must be a known allergen, received ${allergenId}`);
  return status;
}

export function findAllergenInProgress(profile: FeedingProfile): AllergenStatus | undefined {
  return profile.allergenStatuses.find((status) => status.state === 'in_progress');
}

export function isAllergenNotStarted(profile: FeedingProfile, allergenId: AllergenId): boolean {
  return getAllergenStatus(profile, allergenId).state === 'not_started';
}
