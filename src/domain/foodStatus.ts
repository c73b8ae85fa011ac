import type { FoodState, Liking, Reaction } from '@/lib/types';
import { SOLIDS_START_MONTHS } from './age';
import { isSelectableFood, type FoodSummary } from './catalog';
import { getLatest, type IsoDate } from './dates';
import { getFoodReactionLogs, isFoodLiked, type FoodTally } from './feedingHistory';
import type { FeedingProfile } from './feedingProfile';
import { getWorstReaction } from './reactions';
import { getFoodWarnings, hasExclusion, type FeedingWarning } from './warnings';

export type FoodStatus = {
  food: FoodSummary;
  offerCount: number;
  lastOfferedDate: IsoDate | null;
  latestLiking: Liking | null;
  worstReaction: Reaction;
  warnings: FeedingWarning[];
  isTried: boolean;
  isLiked: boolean;
  isToRetry: boolean;
  isNotYet: boolean;
  /** Whether the "mark to retry" toggle applies. Its value is `isToRetry`. */
  canRetry: boolean;
};

type RetryOverride = Pick<FoodState, 'retryOverride' | 'retryOverrideAt'>;

export function getFoodStatus(profile: FeedingProfile, food: FoodSummary): FoodStatus {
  const tally = profile.tallies.get(food.id);
  const isTried = tally !== undefined;
  const warnings = getFoodWarnings(profile, food);
  const reactions = getFoodReactionLogs(profile, food.id).map((log) => log.reaction);
  const canRetry = isTried && !hasExclusion(warnings) && !isAvoidedAtAge(profile, food);
  return {
    food,
    offerCount: tally?.offerCount ?? 0,
    lastOfferedDate: tally?.latestLog.date ?? null,
    latestLiking: tally?.latestLog.liking ?? null,
    worstReaction: getWorstReaction(reactions),
    warnings,
    isTried,
    isLiked: isFoodLiked(profile, food.id),
    isToRetry: canRetry && isRetryDue(tally, profile.foodStates.get(food.id)),
    isNotYet: !isTried && isSelectableFood(food) && food.minAgeMonths <= profile.age.feedingMonths,
    canRetry,
  };
}

/** The override is dated no earlier than the latest log, which another clock may have written. */
export function buildRetryOverride(
  isToRetry: boolean,
  tally: FoodTally | undefined,
  now: Date,
): RetryOverride {
  const instant = now.toISOString();
  return {
    retryOverride: isToRetry ? 'retry' : 'done',
    retryOverrideAt: getLatest([instant, tally?.latestLog.eatenAt ?? instant]),
  };
}

/** A minimum age above the usual start of solids marks a hazard, such as honey or whole nuts. */
function isAvoidedAtAge(profile: FeedingProfile, food: FoodSummary): boolean {
  return food.minAgeMonths > Math.max(profile.age.feedingMonths, SOLIDS_START_MONTHS);
}

/** A log eaten after the override ends it. */
function isRetryDue({ latestLog }: FoodTally, state: RetryOverride | undefined): boolean {
  if (state?.retryOverride && state.retryOverrideAt && state.retryOverrideAt >= latestLog.eatenAt) {
    return state.retryOverride === 'retry';
  }
  return latestLog.liking === 'refused' || latestLog.liking === 'neutral';
}
