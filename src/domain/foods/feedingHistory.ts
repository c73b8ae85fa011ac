import type { AllergenProgress, Baby, FoodLog, FoodState, Liking } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { getFood, type Catalog, type FoodSummary } from './catalog';
import { getLatestIsoValue, type IsoDate } from '@/utils/dates';
import { getPausingLogs } from '@/domain/reactions/acknowledgements';

/** The aggregate of one baby's logs of one food. */
export type LogAggregate = {
  foodId: string;
  offerCount: number;
  /** The log with the greatest `eatenAt`. */
  latestLog: { eatenAt: string; date: IsoDate };
  /** Of the latest log that records a liking. */
  latestLiking: Liking | null;
  /** The logs with an amount other than none. */
  eatenCount: number;
  /** The greatest `eatenAt` of a log with something eaten and no reaction. */
  lastToleratedAt: string | null;
};

/** The stored facts about one baby that the rules read. Deleted logs are excluded. */
export type FeedingHistory = {
  baby: Baby;
  catalog: Catalog;
  /** By food id, most recently offered first. */
  logAggregates: Map<string, LogAggregate>;
  /** By food id. */
  foodStates: Map<string, FoodState>;
  progress: AllergenProgress[];
  /** Every log with a reaction or a symptom, newest first. */
  reactionLogs: FoodLog[];
};

/** Returns the foods that are tried or avoided. */
export function listRecordedFoods(history: FeedingHistory): FoodSummary[] {
  const avoidedIds = [...history.foodStates.keys()].filter((id) => isFoodAvoided(history, id));
  const foodIds = removeDuplicates([...listTriedFoodIds(history), ...avoidedIds]);
  return foodIds.map((foodId) => getFood(history.catalog, foodId));
}

/** Returns the foods with a log, most recently offered first, and then those only reported. */
export function listTriedFoods(history: FeedingHistory): FoodSummary[] {
  return listTriedFoodIds(history).map((foodId) => getFood(history.catalog, foodId));
}

function listTriedFoodIds(history: FeedingHistory): string[] {
  const reportedIds = [...history.foodStates.keys()].filter((id) => isFoodReported(history, id));
  return removeDuplicates([...history.logAggregates.keys(), ...reportedIds.sort()]);
}

export function getFoodReactionLogs(history: FeedingHistory, foodId: string): FoodLog[] {
  return history.reactionLogs.filter((log) => log.foodId === foodId);
}

/** Returns the logs that pause the food itself, whatever its allergens. */
export function getFoodPausingLogs(history: FeedingHistory, foodId: string): FoodLog[] {
  if (history.catalog.get(foodId)?.isStapleDrink) return [];
  const acknowledged = history.foodStates.get(foodId)?.acknowledgedReactions ?? [];
  return getPausingLogs(getFoodReactionLogs(history, foodId), acknowledged);
}

export function isFoodPaused(history: FeedingHistory, foodId: string): boolean {
  return getFoodPausingLogs(history, foodId).length > 0;
}

export function isFoodAvoided(history: FeedingHistory, foodId: string): boolean {
  return history.foodStates.get(foodId)?.isAvoided ?? false;
}

export function isFoodExcluded(history: FeedingHistory, foodId: string): boolean {
  return isFoodAvoided(history, foodId) || isFoodPaused(history, foodId);
}

/** Reports whether a parent listed the food under "Already tried". */
export function isFoodReported(history: FeedingHistory, foodId: string): boolean {
  const state = history.foodStates.get(foodId);
  return Boolean(state?.triedReportedAt ?? state?.toleranceReportedAt);
}

export function isFoodTried(history: FeedingHistory, foodId: string): boolean {
  return history.logAggregates.has(foodId) || isFoodReported(history, foodId);
}

export function isFoodEaten(history: FeedingHistory, foodId: string): boolean {
  return hasEatenLog(history, foodId) || isFoodReported(history, foodId);
}

/** Rules about allergens and allergies use this: a reported food says nothing about tolerance. */
export function hasEatenLog(history: FeedingHistory, foodId: string): boolean {
  return (history.logAggregates.get(foodId)?.eatenCount ?? 0) > 0;
}

/** Returns when any of `foods` was last eaten without a reaction. */
export function getLastToleratedAt(history: FeedingHistory, foods: FoodSummary[]): string | null {
  return getLatestIsoValue(
    foods.flatMap(({ id }) => history.logAggregates.get(id)?.lastToleratedAt ?? []),
  );
}

/** Returns the time as of which a food's ingredients count as eaten, or '' without a tolerated log. */
export function getExposureTime(history: FeedingHistory, foodId: string): string {
  return history.logAggregates.get(foodId)?.lastToleratedAt ?? '';
}

export function isFoodLiked(history: FeedingHistory, foodId: string): boolean {
  if (history.catalog.get(foodId)?.isSeasoning) return false;
  const liking = history.logAggregates.get(foodId)?.latestLiking;
  return liking === 'loved' || liking === 'liked';
}
