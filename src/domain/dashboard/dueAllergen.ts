import { buildTimeline } from '@/domain/allergens/allergenTimeline';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { isRecommendable } from '@/domain/foods/verdict';
import type { Allergen } from '@/lib/types';
import { sortByKeys } from '@/utils/collections';

/** Returns the introduced allergen that has waited longest for another offer, if it has no caution. */
export function findDueAllergen(profile: FeedingProfile, allergens: Allergen[]): Allergen | null {
  const dueEntries = buildTimeline(profile, allergens, null).filter(
    ({ isReofferDue, verdict }) => isReofferDue && isRecommendable(verdict),
  );
  const [entry] = sortByKeys(dueEntries, ({ daysSinceOffered }) => [
    -(daysSinceOffered ?? Number.MAX_SAFE_INTEGER),
  ]);
  return entry?.allergen ?? null;
}
