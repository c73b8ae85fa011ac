import type { Queryable } from '@/db/database';
import { selectLogAggregates, selectReactionLogs } from '@/db/foodLogQueries';
import { selectFoodStates, selectProgress } from '@/db/recordQueries';
import type { IsoDate } from '@/utils/dates';
import type { Catalog } from '@/domain/foods/catalog';
import type { FeedingHistory, LogAggregate } from '@/domain/foods/feedingHistory';
import { buildFeedingProfile, type FeedingProfile } from '@/domain/foods/feedingProfile';
import type { AllergenProgress, Baby, FoodLog, FoodState } from '@/lib/types';
import { requireBaby } from '@/services/babyService';
import { loadCatalog } from '@/services/catalogService';
import type { Session } from '@/services/session';
import { indexBy } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

const getHistory = memoizeByIdentity(
  (
    baby: Baby,
    catalog: Catalog,
    logAggregates: LogAggregate[],
    foodStates: FoodState[],
    progress: AllergenProgress[],
    reactionLogs: FoodLog[],
  ): FeedingHistory => ({
    baby,
    catalog,
    logAggregates: indexBy(logAggregates, ({ foodId }) => foodId),
    foodStates: indexBy(foodStates, ({ foodId }) => foodId),
    progress,
    reactionLogs,
  }),
);

const getProfile = memoizeByIdentity(buildFeedingProfile);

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

/** Returns the same history until one of its records changes. */
export async function selectFeedingHistory(
  database: Queryable,
  catalog: Catalog,
  babyId: string,
): Promise<FeedingHistory> {
  return getHistory(
    await requireBaby(database, babyId),
    catalog,
    await selectLogAggregates(database, babyId),
    await selectFoodStates(database, babyId),
    await selectProgress(database, babyId),
    await selectReactionLogs(database, babyId),
  );
}

export async function loadFeedingProfile(
  session: Session,
  babyId: string,
  today: IsoDate,
): Promise<FeedingProfile> {
  return getProfile(await loadFeedingHistory(session, babyId), today);
}

export async function selectFeedingProfile(
  database: Queryable,
  catalog: Catalog,
  babyId: string,
  today: IsoDate,
): Promise<FeedingProfile> {
  return getProfile(await selectFeedingHistory(database, catalog, babyId), today);
}
