import type { FoodGroup } from '@/lib/types';
import { buildSearchIndex, type SearchIndex } from '@/utils/search';
import { getFoodSearchTerms, isSelectableFood, sortFoodsByName } from '@/domain/foods/catalog';
import { isFoodTried, listTriedFoods } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { searchFoodIndex } from '@/domain/foods/foodSearch';
import { listFoodStatuses, type FoodStatus } from '@/domain/foods/foodStatus';

export type TrackerTab = 'tried' | 'liked' | 'toRetry' | 'notYet';

export type TrackerCounts = Record<TrackerTab, number>;

export type TrackerFilter = { tab: TrackerTab; group: FoodGroup | null; query: string };

export type Tracker = { counts: TrackerCounts; index: SearchIndex<FoodStatus> };

type TrackerResults = {
  rows: FoodStatus[];
  /** Search matches outside the tab, including foods above the baby's age. */
  otherMatches: FoodStatus[];
  /** What a query without a match may mean, from every tab. */
  nearMatches: FoodStatus[];
};

const TAB_PREDICATES: Record<TrackerTab, (status: FoodStatus) => boolean> = {
  tried: (status) => status.isTried,
  liked: (status) => status.isLiked,
  toRetry: (status) => status.isToRetry,
  notYet: (status) => status.isNotYet,
};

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
    (food) => isSelectableFood(food) && !isFoodTried(profile, food.id),
  );
  const statuses = listFoodStatuses(profile, [
    ...listTriedFoods(profile),
    ...sortFoodsByName(untriedFoods),
  ]);
  return {
    counts: countFoodsByTab(statuses),
    index: buildSearchIndex(statuses, (status) => getFoodSearchTerms(status.food)),
  };
}

export function filterTracker(tracker: Tracker, filter: TrackerFilter): TrackerResults {
  const isInTab = TAB_PREDICATES[filter.tab];
  const isInGroup = ({ food }: FoodStatus): boolean =>
    filter.group === null || food.group === filter.group;
  const results = searchFoodIndex(tracker.index, filter.query, ({ food }) => food.allergenIds);
  const matches = results.matches.filter(isInGroup);
  const hasQuery = filter.query.trim() !== '';
  return {
    rows: matches.filter(isInTab),
    otherMatches: hasQuery ? matches.filter((status) => !isInTab(status)) : [],
    nearMatches: results.nearMatches.filter(isInGroup),
  };
}
