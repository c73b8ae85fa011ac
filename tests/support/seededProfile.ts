import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { BABY_ID, TODAY } from '@tests/support/factories';
import { RELATED_FOODS } from '@tests/support/relatedFoods';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

/** Returns the default baby's profile on TODAY, with RELATED_FOODS as the catalog. */
export async function loadSeededProfile(seed: SessionSeed = {}): Promise<FeedingProfile> {
  const session = await createSeededSession({ foods: RELATED_FOODS, ...seed });
  return loadFeedingProfile(session, BABY_ID, TODAY);
}
