import type { FoodGroup } from '@/lib/types';
import { groupBy, indexBy, sortByKeys } from '@/utils/collections';
import { buildSearchIndex, type SearchIndex } from '@/utils/search';
import { getFoodSearchTerms, isSelectableFood, listSelectableFoods } from '@/domain/foods/catalog';
import { isFoodTried, listTriedFoods } from '@/domain/foods/feedingHistory';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { searchFoodIndex } from '@/domain/foods/foodSearch';
import { listFoodStatuses, type FoodStatus } from '@/domain/foods/foodStatus';

export type TrackerTab = 'all' | 'tried' | 'liked' | 'toRetry' | 'notYet';

export type TrackerCounts = Record<TrackerTab, number>;

export type TrackerFilter = { tab: TrackerTab; group: FoodGroup | null; query: string };

export type Tracker = {
  counts: TrackerCounts;
  index: SearchIndex<FoodStatus>;
  /** The foods of the `all` tab in name order, which a new log does not change. */
  statusesByGroup: Map<FoodGroup, FoodStatus[]>;
};

type TrackerResults = {
  rows: FoodStatus[];
  /** Search matches outside the tab or group, including foods above the baby's age. */
  otherMatches: FoodStatus[];
  /** What a query without a match may mean, from every tab and group. */
  nearMatches: FoodStatus[];
  /** The family's dishes that match only through an ingredient. */
  dishes: FoodStatus[];
};

const TAB_PREDICATES: Record<TrackerTab, (status: FoodStatus) => boolean> = {
  all: (status) => isSelectableFood(status.food),
  tried: (status) => status.isTried,
  liked: (status) => status.isLiked,
  toRetry: (status) => status.isToRetry,
  notYet: (status) => status.isNotYet,
};

function countFoodsByTab(statuses: FoodStatus[]): TrackerCounts {
  return {
    all: statuses.filter(TAB_PREDICATES.all).length,
    tried: statuses.filter(TAB_PREDICATES.tried).length,
    liked: statuses.filter(TAB_PREDICATES.liked).length,
    toRetry: statuses.filter(TAB_PREDICATES.toRetry).length,
    notYet: statuses.filter(TAB_PREDICATES.notYet).length,
  };
}

export function buildTracker(profile: FeedingProfile): Tracker {
  const selectableFoods = listSelectableFoods(profile.catalog);
  const statuses = listFoodStatuses(profile, [
    ...listTriedFoods(profile),
    ...selectableFoods.filter((food) => !isFoodTried(profile, food.id)),
  ]);
  const statusesByFoodId = indexBy(statuses, ({ food }) => food.id);
  return {
    counts: countFoodsByTab(statuses),
    index: buildSearchIndex(statuses, getStatusTerms),
    statusesByGroup: groupBy(
      selectableFoods.flatMap((food) => statusesByFoodId.get(food.id) ?? []),
      ({ food }) => food.group,
    ),
  };
}

function getStatusTerms({ food }: FoodStatus): string[] {
  return getFoodSearchTerms(food);
}

export function hasQuery(filter: TrackerFilter): boolean {
  return filter.query.trim() !== '';
}

export function filterTracker(tracker: Tracker, filter: TrackerFilter): TrackerResults {
  const { tab, group, query } = filter;
  const isListed = (status: FoodStatus): boolean =>
    TAB_PREDICATES[tab](status) && (group === null || status.food.group === group);
  const { matches, nearMatches } = searchFoodIndex(
    tracker.index,
    query,
    ({ food }) => food.allergenIds,
  );
  const rows = matches.filter(isListed);
  const leadsWithCommonFoods = tab === 'notYet' && !hasQuery(filter);
  return {
    rows: leadsWithCommonFoods ? sortByKeys(rows, ({ food }) => [Number(!food.isCommon)]) : rows,
    otherMatches: hasQuery(filter) ? matches.filter((status) => !isListed(status)) : [],
    nearMatches,
    dishes: hasQuery(filter) ? listDishesWithIngredients(tracker, matches) : [],
  };
}

function listDishesWithIngredients(tracker: Tracker, ingredients: FoodStatus[]): FoodStatus[] {
  const foodIds = new Set(ingredients.map(({ food }) => food.id));
  return [...tracker.statusesByGroup.values()]
    .flat()
    .filter(({ food }) => food.status === 'custom' && !foodIds.has(food.id))
    .filter(({ food }) => food.sourceFoodIds.some((foodId) => foodIds.has(foodId)));
}
