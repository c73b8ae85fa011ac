import {
  listFoodExclusions,
  type DetailedExclusion,
} from '@/domain/feedingSummary/containingFoods';
import { buildFeedingSummary, type FeedingSummary } from '@/domain/feedingSummary/feedingSummary';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import type { Contact } from '@/lib/types';
import { listContacts } from '@/services/contactService';
import { listContent } from '@/services/contentService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import type { Session } from '@/services/session';
import type { IsoDate } from '@/utils/dates';

export type FeedingOverview = FeedingSummary & {
  /** The food check reads it synchronously, with no query. */
  profile: FeedingProfile;
  contacts: Contact[];
  /** True until the food catalog has been downloaded once. */
  isContentMissing: boolean;
};

export async function getFeedingOverview(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<FeedingOverview> {
  const profile = await loadFeedingProfile(session, babyId, today);
  return {
    ...buildFeedingSummary(profile),
    profile,
    contacts: await listContacts(session),
    isContentMissing: (await listContent(session, 'foods')) === null,
  };
}

export async function loadFoodExclusions(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<DetailedExclusion[]> {
  return listFoodExclusions(await loadFeedingProfile(session, babyId, today));
}
