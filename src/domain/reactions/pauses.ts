import type { AllergenId, FoodLog } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { getAllergenStatuses } from '@/domain/allergens/allergenState';
import { getFood, type FoodSummary } from '@/domain/foods/catalog';
import { isFoodPaused, type FeedingHistory } from '@/domain/foods/feedingHistory';
import { upsertItems } from '@/utils/listEdits';

/** What reactions have paused. A manual pause is not included. */
export type Pauses = { allergenIds: AllergenId[]; foods: FoodSummary[] };

export function getPauses(
  history: FeedingHistory,
  allergenStatuses = getAllergenStatuses(history),
): Pauses {
  return {
    allergenIds: allergenStatuses
      .filter((status) => status.pauseCause === 'reaction')
      .map((status) => status.allergenId),
    foods: removeDuplicates(history.reactionLogs.map((log) => log.foodId))
      .filter((foodId) => isFoodPaused(history, foodId))
      .map((foodId) => getFood(history.catalog, foodId)),
  };
}

export function hasPauses({ allergenIds, foods }: Pauses): boolean {
  return allergenIds.length > 0 || foods.length > 0;
}

export function getMealPauses(history: FeedingHistory, mealId: string): Pauses {
  const reactionLogs = history.reactionLogs.filter((log) => log.mealId === mealId);
  return getPauses({ ...history, reactionLogs });
}

/** Returns the pauses that would end if `changedLogs` (edited, new or deleted) were saved. */
export function getEndedPauses(history: FeedingHistory, changedLogs: FoodLog[]): Pauses {
  const reactionLogs = upsertItems(history.reactionLogs, changedLogs, (log) => log.id).filter(
    (log) => log.babyId === history.baby.id && !log.deleted,
  );
  const before = getPauses(history);
  const after = getPauses({ ...history, reactionLogs });
  return {
    allergenIds: before.allergenIds.filter((id) => !after.allergenIds.includes(id)),
    foods: before.foods.filter(({ id }) => after.foods.every((food) => food.id !== id)),
  };
}
