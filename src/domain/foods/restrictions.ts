import { removeDuplicates } from '@/utils/collections';
import type { AllergenStatus } from '@/domain/allergens/allergenState';
import { getFood, type FoodSummary } from './catalog';
import {
  getFoodReactionLogs,
  isFoodAvoided,
  isFoodPaused,
  type FeedingHistory,
} from './feedingHistory';
import { hasUnresolvedMildReaction } from '@/domain/reactions/reactions';

/** `doctor_check` follows a mild reaction. */
export type Restriction = 'avoided' | 'paused' | 'doctor_check';

export type RestrictedFood = { food: FoodSummary; reason: Restriction };

export function getAllergenRestriction(status: AllergenStatus): Restriction | null {
  if (status.state === 'avoid') return 'avoided';
  if (status.state === 'paused') return 'paused';
  return status.needsDoctorCheck ? 'doctor_check' : null;
}

/** Returns the foods that are restricted themselves, whatever the state of their allergens. */
export function listRestrictedFoods(history: FeedingHistory): RestrictedFood[] {
  const foodIds = [...history.reactionLogs.map((log) => log.foodId), ...history.foodStates.keys()];
  return removeDuplicates(foodIds).flatMap((foodId) => {
    const reason = getFoodRestriction(history, foodId);
    return reason ? [{ food: getFood(history.catalog, foodId), reason }] : [];
  });
}

function getFoodRestriction(history: FeedingHistory, foodId: string): Restriction | null {
  if (isFoodAvoided(history, foodId)) return 'avoided';
  if (isFoodPaused(history, foodId)) return 'paused';
  const lastToleratedAt = history.logAggregates.get(foodId)?.lastToleratedAt ?? null;
  const reactionLogs = getFoodReactionLogs(history, foodId);
  return hasUnresolvedMildReaction(reactionLogs, lastToleratedAt) ? 'doctor_check' : null;
}
