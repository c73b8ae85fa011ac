import type { FoodGroup } from '@/lib/types';
import { buildSearchIndex, searchItems, type SearchIndex } from '@/utils/search';
import { getFood, getFoodSearchTerms, isSelectableFood, sortFoodsByName } from './catalog';
import type { FeedingProfile } from './feedingProfile';
import { getFoodStatus, type FoodStatus } from './foodStatus';

export type TrackerTab = 'tried' | 'liked' | 'toRetry' | 'notYet';

export type TrackerCounts = Record<TrackerTab, number>;

export type TrackerFilter = { tab: TrackerTab; group: FoodGroup | null; query: string };

export type Tracker = { counts: TrackerCounts; index: SearchIndex<FoodStatus> };

export type TrackerResults = {
  rows: FoodStatus[];
  /** Search matches outside the tab, including foods above the baby's age. */
  otherMatches: FoodStatus[];
};

const TAB_PREDICATES: Record<TrackerTab, (status: FoodStatus) => boolean> = {
  tried: (status) => status.isTried,
  liked: (status) => status.isLiked,
  toRetry: (status) => status.isToRetry,
  notYet: (status) => status.isNotYet,
};

/** Returns the foods with a log, most recently offered first. */
export function listTriedFoods(profile: FeedingProfile): FoodStatus[] {
  const foodIds = [...profile.tallies.keys()];
  return foodIds.map((foodId) => getFoodStatus(profile, getFood(profile.catalog, foodId)));
}

export function countFoodsByTab(statuses: FoodStatus[]): TrackerCounts {
  return {
    tried: statuses.filter(TAB_PREDICATES.tried).length,
    liked: statuses.filter(TAB_PREDICATES.liked).length,
    toRetry: statuses.filter(TAB_PREDICATES.toRetry).length,
    notYet: statuses.filter(TAB_PREDICATES.notYet).length,
  };
}

export function buildTracker(profile: FeedingProfile): Tracker {
  const untriedFoods = [...profile.catalog.values()].filter(
    (food) => isSelectableFood(food) && !profile.tallies.has(food.id),
  );
  const statuses = [
    ...listTriedFoods(profile),
    ...sortFoodsByName(untriedFoods).map((food) => getFoodStatus(profile, food)),
  ];
  return {
    counts: countFoodsByTab(statuses),
    index: buildSearchIndex(statuses, (status) => getFoodSearchTerms(status.food)),
  };
}

export function filterTracker(tracker: Tracker, filter: TrackerFilter): TrackerResults {
  const isInTab = TAB_PREDICATES[filter.tab];
  const matches = searchItems(tracker.index, filter.query).filter(
    ({ food }) => filter.group === null || food.group === filter.group,
  );
  const hasQuery = filter.query.trim() !== '';
  return {
    rows: matches.filter(isInTab),
    otherMatches: hasQuery ? matches.filter((status) => !isInTab(status)) : [],
  };
}
