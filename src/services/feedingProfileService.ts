import type { Queryable } from '@/db/database';
import { selectLogAggregates, selectLogsOfFoods, selectReactionLogs } from '@/db/foodLogQueries';
import { selectBabies, selectFoodStates, selectProgress } from '@/db/recordQueries';
import type { IsoDate } from '@/utils/dates';
import type { Catalog } from '@/domain/foods/catalog';
import type { FeedingHistory, LogAggregate } from '@/domain/foods/feedingHistory';
import { buildFeedingProfile, type FeedingProfile } from '@/domain/foods/feedingProfile';
import type { AllergenId, AllergenProgress, Baby, FoodLog, FoodState } from '@/lib/types';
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

/** Returns one profile for each baby, in order of creation. */
export async function loadHouseholdProfiles(
  session: Session,
  today: IsoDate,
): Promise<FeedingProfile[]> {
  const catalog = await loadCatalog(session);
  return session.database.readSnapshot((snapshot) =>
    selectHouseholdProfiles(snapshot, catalog, today),
  );
}

export async function selectHouseholdProfiles(
  database: Queryable,
  catalog: Catalog,
  today: IsoDate,
): Promise<FeedingProfile[]> {
  const profiles: FeedingProfile[] = [];
  for (const { id } of await selectBabies(database)) {
    profiles.push(await selectFeedingProfile(database, catalog, id, today));
  }
  return profiles;
}

/** Returns the baby's logs of every food with the allergen, newest first. */
export function selectAllergenLogs(
  database: Queryable,
  profile: FeedingProfile,
  allergenId: AllergenId,
): Promise<FoodLog[]> {
  const foodIds = profile.recordedFoods
    .filter((food) => food.allergenIds.includes(allergenId))
    .map((food) => food.id);
  // The order of `recordedFoods` changes with each meal, and would give each read a new cache key.
  return selectLogsOfFoods(database, profile.baby.id, foodIds.sort());
}
