import type { Allergen, AllergenId, AllergenState, FoodLog } from '@/lib/types';
import { meetsMinimumAge } from '@/domain/babies/age';
import type { AllergenStatus } from './allergenState';
import { getLatestIsoValue, getLogDate } from '@/utils/dates';
import {
  findAllergenInProgress,
  getAllergenStatus,
  type FeedingProfile,
} from '@/domain/foods/feedingProfile';
import { isLogEaten } from '@/domain/logging/meals';
import { getReactionTime, isPausingReaction } from '@/domain/reactions/reactions';
import { getFood, isAllergenExposure } from '@/domain/foods/catalog';
import { hasPeanutRisk } from './peanutRisk';

export const REQUIRED_EXPOSURE_DAYS = 2;

export type AllergenAction = 'start' | 'pause' | 'introduce' | 'resume';

export type AllergenRejection =
  | { reason: 'wrong_state'; state: AllergenState }
  | { reason: 'not_ready' }
  | { reason: 'doctor_visit_needed' }
  | { reason: 'another_in_progress'; allergenId: AllergenId }
  | { reason: 'more_days_needed'; remainingDayCount: number };

/**
 * What the parent confirms before an action: advice to see the doctor for `peanut_risk`,
 * `mild_reaction` and `below_min_age`.
 * `ends_introduced` warns that resuming leads to in progress, not back to introduced.
 */
export type AllergenConfirmation =
  'peanut_risk' | 'mild_reaction' | 'below_min_age' | 'ends_introduced';

export type AllergenActionCheck = {
  action: AllergenAction;
  rejection: AllergenRejection | null;
  confirmations: AllergenConfirmation[];
};

/** The logs that count toward "Mark introduced". */
export type Exposure = {
  /** Separate days, at most REQUIRED_EXPOSURE_DAYS. */
  dayCount: number;
  hasMildReaction: boolean;
  isCountedToday: boolean;
};

export const ACTIONS_BY_STATE: Record<AllergenState, AllergenAction[]> = {
  not_started: ['start'],
  in_progress: ['introduce', 'pause'],
  introduced: ['pause'],
  paused: ['resume'],
  avoid: [],
};

/** `logs` are those of foods with the allergen. A moderate or severe reaction resets the count. */
export function listExposureLogs(
  profile: FeedingProfile,
  allergenId: AllergenId,
  logs: FoodLog[],
): FoodLog[] {
  const lastReactionAt = getLastReactionAt(getAllergenStatus(profile, allergenId));
  return logs
    .filter((log) =>
      isAllergenExposure(getFood(profile.catalog, log.foodId), allergenId, log.eatenAt),
    )
    .filter((log) => isLogEaten(log) && (lastReactionAt === null || log.eatenAt > lastReactionAt));
}

export function getExposure(
  profile: FeedingProfile,
  allergenId: AllergenId,
  logs: FoodLog[],
): Exposure {
  const countedLogs = listExposureLogs(profile, allergenId, logs);
  const dates = new Set(countedLogs.map(getLogDate));
  return {
    dayCount: Math.min(dates.size, REQUIRED_EXPOSURE_DAYS),
    hasMildReaction: countedLogs.some((log) => log.reaction === 'mild'),
    isCountedToday: dates.has(profile.today),
  };
}

export function checkAllergenAction(
  profile: FeedingProfile,
  allergen: Allergen,
  exposure: Exposure,
  action: AllergenAction,
): AllergenActionCheck {
  const rejection = getRejection(profile, allergen, exposure, action);
  const confirmations = rejection ? [] : getConfirmations(profile, allergen, exposure, action);
  return { action, rejection, confirmations };
}

function getLastReactionAt({ reactionLogs }: AllergenStatus): string | null {
  const logs = reactionLogs.filter((log) => isPausingReaction(log.reaction));
  return getLatestIsoValue(logs.map(getReactionTime));
}

function getRejection(
  profile: FeedingProfile,
  allergen: Allergen,
  exposure: Exposure,
  action: AllergenAction,
): AllergenRejection | null {
  const { state, pauseCause } = getAllergenStatus(profile, allergen.id);
  if (!ACTIONS_BY_STATE[state].includes(action)) return { reason: 'wrong_state', state };
  if (pauseCause === 'reaction') return { reason: 'doctor_visit_needed' };
  if (action === 'pause') return null;
  if (action === 'introduce') {
    const remainingDayCount = REQUIRED_EXPOSURE_DAYS - exposure.dayCount;
    return remainingDayCount > 0 ? { reason: 'more_days_needed', remainingDayCount } : null;
  }
  if (profile.age.phase === 'not_ready') return { reason: 'not_ready' };
  const current = findAllergenInProgress(profile);
  return current ? { reason: 'another_in_progress', allergenId: current.allergenId } : null;
}

function getConfirmations(
  profile: FeedingProfile,
  allergen: Allergen,
  exposure: Exposure,
  action: AllergenAction,
): AllergenConfirmation[] {
  const status = getAllergenStatus(profile, allergen.id);
  const confirmations: AllergenConfirmation[] = [];
  if (action === 'pause' && status.state === 'introduced') confirmations.push('ends_introduced');
  if (action === 'introduce' && (exposure.hasMildReaction || status.needsDoctorCheck)) {
    confirmations.push('mild_reaction');
  }
  if ((action === 'start' || action === 'resume') && hasPeanutRisk(profile, allergen.id)) {
    confirmations.push('peanut_risk');
  }
  if (action === 'start') {
    if (status.needsDoctorCheck) confirmations.push('mild_reaction');
    if (!meetsMinimumAge(allergen, profile.age)) confirmations.push('below_min_age');
  }
  return confirmations;
}
