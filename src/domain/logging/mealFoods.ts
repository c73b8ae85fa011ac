import { hasUnseenReaction } from '@/domain/reactions/reactionLogs';
import type { FoodLog } from '@/lib/types';
import { getChangedFields } from '@/utils/collections';
import { hasTimeOfDay } from '@/utils/dates';
import { getFoodValues } from './foodValues';
import { findCorrectedFoodId, getBaseDraft, getFoodOrigin, type MealDraft } from './mealDraft';
import { readFoodValues, serializeFoodValues } from './recordedValues';

/**
 * Applies the added, corrected and removed foods and their changed values to the stored logs of one
 * baby's meal. A food that the meal has by now is not added again.
 */
export function applyFoodChanges(
  mealLogs: FoodLog[],
  draft: MealDraft,
  createLog: (foodId: string) => FoodLog,
): FoodLog[] {
  const baseDraft = getBaseDraft(draft);

  function listMissingFoodIds(logs: FoodLog[]): string[] {
    return draft.foodIds
      .filter((foodId) => !baseDraft.foodIds.includes(foodId))
      .filter((foodId) => logs.every((log) => log.deleted || log.foodId !== foodId));
  }

  /** "None eaten" loses to a reaction that the parent had not seen. */
  function updateValues(log: FoodLog, originalFoodId: string, foodId: string): FoodLog {
    const changes = getChangedFields(
      { ...getFoodValues(baseDraft, originalFoodId), ...getFoodOrigin(baseDraft, originalFoodId) },
      { ...getFoodValues(draft, foodId), ...getFoodOrigin(draft, foodId) },
    );
    const keepsAmount = changes.amount === 'none' && hasUnseenReaction(log, draft.originalLogs);
    const storedValues = readFoodValues(log);
    const values = {
      ...storedValues,
      ...changes,
      ...(keepsAmount && { amount: storedValues.amount }),
    };
    return { ...log, ...changes, ...serializeFoodValues(values, hasTimeOfDay(log)) };
  }

  /** A removal loses to a reaction or a corrected food that the parent had not seen. */
  function updateLog(log: FoodLog): FoodLog {
    const foodId = draft.originalLogs.find(({ id }) => id === log.id)?.foodId;
    if (foodId === undefined || log.deleted) return log;
    if (draft.foodIds.includes(foodId)) return updateValues(log, foodId, foodId);

    const newFoodId = listMissingFoodIds(mealLogs).find(
      (id) => findCorrectedFoodId(draft, id) === foodId,
    );
    if (newFoodId) return { ...updateValues(log, foodId, newFoodId), foodId: newFoodId };
    const hasUnseenChange = log.foodId !== foodId || hasUnseenReaction(log, draft.originalLogs);
    return { ...log, deleted: !hasUnseenChange };
  }

  const updatedLogs = mealLogs.map(updateLog);
  return [...updatedLogs, ...listMissingFoodIds(updatedLogs).map(createLog)];
}
