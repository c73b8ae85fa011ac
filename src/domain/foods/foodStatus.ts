import type { FoodState, Liking, Reaction } from '@/lib/types';
import { meetsMinimumAge, SOLIDS_START_MONTHS } from '@/domain/babies/age';
import { isSelectableFood, type FoodSummary } from './catalog';
import { getLatestIsoValue, type IsoDate } from '@/utils/dates';
import {
  getFoodReactionLogs,
  isFoodLiked,
  isFoodReported,
  isFoodTried,
  type LogAggregate,
} from './feedingHistory';
import type { FeedingProfile } from './feedingProfile';
import { getWorstReaction } from '@/domain/reactions/reactions';
import { getFoodVerdict, type Verdict } from './verdict';

export type FoodStatus = {
  food: FoodSummary;
  offerCount: number;
  lastOfferedDate: IsoDate | null;
  latestLiking: Liking | null;
  worstReaction: Reaction;
  verdict: Verdict;
  isTried: boolean;
  /** A parent listed the food under "Already tried". It may have logs too. */
  isReported: boolean;
  isLiked: boolean;
  isToRetry: boolean;
  isNotYet: boolean;
  /** Whether the "mark to retry" toggle applies. Its value is `isToRetry`. */
  canRetry: boolean;
};

type RetryOverride = Pick<FoodState, 'retryOverride' | 'retryOverrideAt'>;

export function getFoodStatus(profile: FeedingProfile, food: FoodSummary): FoodStatus {
  const aggregate = profile.logAggregates.get(food.id);
  const isTried = isFoodTried(profile, food.id);
  const reactions = getFoodReactionLogs(profile, food.id).map((log) => log.reaction);
  return {
    food,
    offerCount: aggregate?.offerCount ?? 0,
    lastOfferedDate: aggregate?.latestLog.date ?? null,
    latestLiking: aggregate?.latestLiking ?? null,
    worstReaction: getWorstReaction(reactions),
    verdict: getFoodVerdict(profile, food),
    isTried,
    isReported: isFoodReported(profile, food.id),
    isLiked: isFoodLiked(profile, food.id),
    isToRetry: isFoodToRetry(profile, food),
    isNotYet: !isTried && isSelectableFood(food) && meetsMinimumAge(food, profile.age),
    canRetry: canRetryFood(profile, food),
  };
}

export function listFoodStatuses(profile: FeedingProfile, foods: FoodSummary[]): FoodStatus[] {
  return foods.map((food) => getFoodStatus(profile, food));
}

export function isFoodToRetry(profile: FeedingProfile, food: FoodSummary): boolean {
  const aggregate = profile.logAggregates.get(food.id);
  return (
    aggregate !== undefined &&
    isRetryDue(aggregate, profile.foodStates.get(food.id)) &&
    canRetryFood(profile, food)
  );
}

/** The override is dated no earlier than the latest log, which another clock may have written. */
export function buildRetryOverride(
  isToRetry: boolean,
  aggregate: LogAggregate | undefined,
  now: Date,
): RetryOverride {
  const instant = now.toISOString();
  return {
    retryOverride: isToRetry ? 'retry' : 'done',
    retryOverrideAt: getLatestIsoValue([instant, aggregate?.latestLog.eatenAt ?? instant]),
  };
}

function canRetryFood(profile: FeedingProfile, food: FoodSummary): boolean {
  return (
    profile.logAggregates.has(food.id) &&
    !food.isStapleDrink &&
    !food.isSeasoning &&
    getFoodVerdict(profile, food).level !== 'dont_give' &&
    !isAvoidedAtAge(profile, food)
  );
}

/** A minimum age above the usual start of solids marks a hazard, such as honey or whole nuts. */
function isAvoidedAtAge(profile: FeedingProfile, food: FoodSummary): boolean {
  return food.minAgeMonths > Math.max(profile.age.feedingMonths, SOLIDS_START_MONTHS);
}

/** A log eaten after the override ends it. */
function isRetryDue(
  { latestLog, latestLiking }: LogAggregate,
  state: RetryOverride | undefined,
): boolean {
  if (state?.retryOverride && state.retryOverrideAt && state.retryOverrideAt >= latestLog.eatenAt) {
    return state.retryOverride === 'retry';
  }
  return latestLiking === 'refused' || latestLiking === 'neutral';
}
