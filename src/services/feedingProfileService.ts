import { selectLogAggregates, selectReactionLogs } from '@/db/foodLogQueries';
import { selectFoodStates, selectProgress } from '@/db/recordQueries';
import type { IsoDate } from '@/utils/dates';
import type { FeedingHistory } from '@/domain/foods/feedingHistory';
import { buildFeedingProfile, type FeedingProfile } from '@/domain/foods/feedingProfile';
import { requireBaby } from '@/services/babyService';
import { loadCatalog } from '@/services/catalogService';
import type { Session } from '@/services/session';
import { indexBy } from '@/utils/collections';

/** Reads per-food aggregates and the logs with a reaction, never the whole log table. */
export async function loadFeedingHistory(
  session: Session,
  babyId: string,
): Promise<FeedingHistory> {
  const catalog = await loadCatalog(session);
  return session.database.readSnapshot(async (snapshot) => ({
    baby: await requireBaby(snapshot, babyId),
    catalog,
    logAggregates: indexBy(
      await selectLogAggregates(snapshot, babyId),
      (aggregate) => aggregate.foodId,
    ),
    foodStates: indexBy(await selectFoodStates(snapshot, babyId), (state) => state.foodId),
    progress: await selectProgress(snapshot, babyId),
    reactionLogs: await selectReactionLogs(snapshot, babyId),
  }));
}

export async function loadFeedingProfile(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<FeedingProfile> {
  return buildFeedingProfile(await loadFeedingHistory(session, babyId), today);
}
