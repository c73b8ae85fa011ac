import type { AllergenId, AllergenProgress, AllergenState, FoodLog } from '@/lib/types';
import { removeDuplicates, sortByKeys } from '@/utils/collections';
import {
  getLoggedFood,
  isAllergenExposure,
  mayContainAllergen,
  type FoodSummary,
} from '@/domain/foods/catalog';
import { getLatestIsoValue, type IsoDate } from '@/utils/dates';
import {
  getExposureTime,
  getLastToleratedAt,
  hasEatenLog,
  listRecordedFoods,
  type FeedingHistory,
} from '@/domain/foods/feedingHistory';
import { isSameExposure } from '@/domain/foods/foodSources';
import { getPausingLogs } from '@/domain/reactions/acknowledgements';
import { hasUnresolvedMildReaction, isPausingReaction } from '@/domain/reactions/reactions';
import { ALLERGEN_STATE_LABELS } from '@/utils/labels';
import { getAllergenAvoidReason, type AllergenAvoidReason } from './allergenAvoidance';

export const ALLERGEN_IDS: AllergenId[] = [
  'egg',
  'peanut',
  'milk',
  'wheat',
  'sesame',
  'treenut',
  'soy',
  'fish',
  'shellfish',
];

type ResolvedState = {
  state: AllergenState;
  /** Null unless `state` is paused. */
  pauseCause: 'reaction' | 'manual' | null;
};

export type AllergenStatus = ResolvedState & {
  allergenId: AllergenId;
  /** Null unless `state` is avoid. */
  avoidReason: AllergenAvoidReason | null;
  startedAt: string | null;
  introducedAt: string | null;
  /** `state` is introduced only because a parent reported it. */
  isReported: boolean;
  /** Also set while an allergy, a pause or a reaction outranks the report. */
  toleranceReportedAt: string | null;
  /** The latest offer of a food that counts as an exposure. */
  lastOfferedDate: IsoDate | null;
  /** A log shows that the baby ate a food that counts as an exposure. */
  isTasted: boolean;
  /** The allergen was marked introduced or is reported, or an exposure had no reaction. */
  isTolerated: boolean;
  lastToleratedAt: string | null;
  /** Reactions to any food that may contain the allergen, newest first. */
  reactionLogs: FoodLog[];
  /** The moderate and severe reactions that are not acknowledged, newest first. */
  pausingLogs: FoodLog[];
  /** After a mild reaction: prompts to offer it become "check with your doctor first". */
  needsDoctorCheck: boolean;
};

/**
 * Computes the state of all nine allergens, and of any from a later release that the baby's records
 * name. No other code interprets a stored state.
 */
export function getAllergenStatuses(history: FeedingHistory): AllergenStatus[] {
  const allergenFoods = listRecordedFoods(history).filter(
    (food) => food.allergenIds.length > 0 || food.custom,
  );
  const allergenIds = removeDuplicates([
    ...ALLERGEN_IDS,
    ...history.baby.knownAllergenIds,
    ...history.progress.map((progress) => progress.allergenId),
    ...allergenFoods.flatMap((food) => food.allergenIds),
  ]);
  return pauseLaterStarts(
    allergenIds.map((allergenId) => buildAllergenStatus(history, allergenFoods, allergenId)),
  );
}

export function isAllergenExcluded({ state }: AllergenStatus): boolean {
  return state === 'avoid' || state === 'paused';
}

export function wasEverIntroduced({ introducedAt, toleranceReportedAt }: AllergenStatus): boolean {
  return introducedAt !== null || toleranceReportedAt !== null;
}

export function buildAllergenStatus(
  history: FeedingHistory,
  recordedFoods: FoodSummary[],
  allergenId: AllergenId,
): AllergenStatus {
  const { catalog } = history;
  const avoidReason = getAllergenAvoidReason(history, allergenId);
  const progress = history.progress.find((record) => record.allergenId === allergenId);
  const exposureFoods = recordedFoods.filter((food) =>
    isAllergenExposure(food, allergenId, getExposureTime(history, food.id)),
  );
  const logAggregates = exposureFoods.flatMap((food) => history.logAggregates.get(food.id) ?? []);
  const reactionLogs = history.reactionLogs.filter((log) =>
    mayContainAllergen(getLoggedFood(catalog, log), allergenId),
  );
  const pausingLogs = getPausingLogs(reactionLogs, progress?.acknowledgedReactions ?? []);
  const lastToleratedAt = getLastToleratedAt(history, exposureFoods);
  const wasIntroduced = progress?.state === 'introduced' || Boolean(progress?.introducedAt);
  const toleranceReportedAt = progress?.toleranceReportedAt ?? null;
  const { state, pauseCause } = resolveState(avoidReason !== null, pausingLogs, progress);
  const isReported = toleranceReportedAt !== null && acceptsReport({ state, reactionLogs });
  return {
    state: isReported ? 'introduced' : state,
    pauseCause,
    isReported,
    toleranceReportedAt,
    allergenId,
    avoidReason,
    startedAt: progress?.startedAt ?? null,
    introducedAt: progress?.introducedAt ?? null,
    lastOfferedDate: getLatestIsoValue(logAggregates.map((aggregate) => aggregate.latestLog.date)),
    isTasted: exposureFoods.some((food) => hasEatenLog(history, food.id)),
    isTolerated: wasIntroduced || isReported || lastToleratedAt !== null,
    lastToleratedAt,
    reactionLogs,
    pausingLogs,
    needsDoctorCheck: reactionLogs.some((log) => {
      const food = getLoggedFood(catalog, log);
      const equivalents = exposureFoods.filter((other) =>
        isSameExposure(catalog, allergenId, food, other),
      );
      return hasUnresolvedMildReaction([log], getLastToleratedAt(history, [food, ...equivalents]));
    }),
  };
}

/**
 * Reports whether a parent's report makes the allergen introduced. After a moderate or severe
 * reaction of any date it does not, even once the doctor has cleared the allergen.
 */
export function acceptsReport({
  state,
  reactionLogs,
}: Pick<AllergenStatus, 'state' | 'reactionLogs'>): boolean {
  return (
    (state === 'not_started' || state === 'in_progress') &&
    !reactionLogs.some((log) => isPausingReaction(log.reaction))
  );
}

/** A reaction outranks the stored state, so a stale "introduced" cannot hide it. */
function resolveState(
  isAvoided: boolean,
  pausingLogs: FoodLog[],
  progress: AllergenProgress | undefined,
): ResolvedState {
  if (isAvoided) return { state: 'avoid', pauseCause: null };
  if (pausingLogs.length > 0) return { state: 'paused', pauseCause: 'reaction' };
  const state = progress?.state ?? 'not_started';
  // A state from a later release may be a restriction, which no action here must end.
  if (!(state in ALLERGEN_STATE_LABELS)) return { state: 'avoid', pauseCause: null };
  return { state, pauseCause: state === 'paused' ? 'manual' : null };
}

/** Two devices can each start an allergen offline. Only the earliest start stays in progress. */
function pauseLaterStarts(statuses: AllergenStatus[]): AllergenStatus[] {
  const inProgress = statuses.filter((status) => status.state === 'in_progress');
  const [, ...laterStarts] = sortByKeys(inProgress, ({ startedAt }) => [
    startedAt === null ? Infinity : Date.parse(startedAt),
  ]);
  return statuses.map((status) =>
    laterStarts.includes(status) ? { ...status, state: 'paused', pauseCause: 'manual' } : status,
  );
}
