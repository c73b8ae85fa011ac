import type { AllergenId } from '@/lib/types';
import { getBabyAge, type BabyAge } from './age';
import { getAllergenStatuses, type AllergenStatus } from './allergenState';
import type { IsoDate } from './dates';
import type { FeedingHistory } from './feedingHistory';

/** A baby's history with the values that most rules derive from it on one day. */
export type FeedingProfile = FeedingHistory & {
  today: IsoDate;
  age: BabyAge;
  allergenStatuses: AllergenStatus[];
};

export function buildFeedingProfile(history: FeedingHistory, today: IsoDate): FeedingProfile {
  return {
    ...history,
    today,
    age: getBabyAge(history.baby, today),
    allergenStatuses: getAllergenStatuses(history),
  };
}

export function getAllergenStatus(profile: FeedingProfile, allergenId: AllergenId): AllergenStatus {
  const status = profile.allergenStatuses.find((entry) => entry.allergenId === allergenId);
  if (!status) throw new RangeError(`allergenId must be a known allergen, received ${allergenId}`);
  return status;
}

export function isAllergenNotStarted(profile: FeedingProfile, allergenId: AllergenId): boolean {
  return getAllergenStatus(profile, allergenId).state === 'not_started';
}
