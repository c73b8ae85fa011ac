import type { Queryable } from '@/db/database';
import { selectLogAggregates, selectReactionLogs } from '@/db/foodLogQueries';
import { selectFoodStates, selectProgress } from '@/db/recordQueries';
import type { IsoDate } from '@/utils/dates';
import type { Catalog } from '@/domain/foods/catalog';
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
  return session.database.readSnapshot((snapshot) =>
    selectFeedingHistory(snapshot, catalog, babyId),
  );
}

export async function selectFeedingHistory(
  database: Queryable,
  catalog: Catalog,
  babyId: string,
): Promise<FeedingHistory> {
  return {
    baby: await requireBaby(database, babyId),
    catalog,
    logAggregates: indexBy(
      await selectLogAggregates(database, babyId),
      (aggregate) => aggregate.foodId,
    ),
    foodStates: indexBy(await selectFoodStates(database, babyId), (state) => state.foodId),
    progress: await selectProgress(database, babyId),
    reactionLogs: await selectReactionLogs(database, babyId),
  };
}

export async function loadFeedingProfile(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<FeedingProfile> {
  return buildFeedingProfile(await loadFeedingHistory(session, babyId), today);
}
