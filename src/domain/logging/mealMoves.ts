import { listUnrecordedFields } from '@shared/importedLogs';
import { moveOnset } from '@/domain/reactions/onset';
import { readReaction } from '@/domain/reactions/reactionRecord';
import { hasReaction } from '@/domain/reactions/reactions';
import type { FoodLog } from '@/lib/types';
import type { LogTime } from '@/utils/dates';
import { isBabyCorrected, isTimeCorrected, listOwnSiblingLogs, type MealDraft } from './mealDraft';

/** Returns the logs that the draft's baby has in the meal besides the edited ones. */
export function listDestinationLogs({ babyIds, siblingLogs }: MealDraft): FoodLog[] {
  return siblingLogs.filter((log) => babyIds.includes(log.babyId));
}

/** Returns the other babies' logs that can take a corrected time along with the edited ones. */
export function listSharedLogs(draft: MealDraft): FoodLog[] {
  return isTimeCorrected(draft) && !isBabyCorrected(draft) ? listOtherBabyLogs(draft) : [];
}

/** Returns the other babies' logs that correspond to the edited meal or food. */
export function listOtherBabyLogs(draft: MealDraft): FoodLog[] {
  const isWholeMeal = listOwnSiblingLogs(draft).length === 0;
  return draft.siblingLogs
    .filter((log) => !draft.babyIds.includes(log.babyId))
    .filter((log) => isWholeMeal || draft.foodIds.includes(log.foodId));
}

/** Reports whether one suspected food leaves the meal while another stays, each with the reaction. */
export function isReactionSplit(draft: MealDraft): boolean {
  const isSuspect = (foodId: string): boolean => !draft.ruledOutFoodIds.includes(foodId);
  return (
    hasReaction(draft) &&
    (isTimeCorrected(draft) || isBabyCorrected(draft)) &&
    draft.foodIds.some(isSuspect) &&
    listOwnSiblingLogs(draft).some((log) => isSuspect(log.foodId))
  );
}

export function moveLogToTime(log: FoodLog, { eatenAt, utcOffsetMinutes }: LogTime): FoodLog {
  const movedLog = { ...log, eatenAt, utcOffsetMinutes, reactionOnsetAt: moveOnset(log, eatenAt) };
  return { ...movedLog, unrecordedFields: listUnrecordedFields(movedLog) };
}

/**
 * Joins logs that moved from another baby with the meal of their new baby. Each side becomes a
 * suspect of the other's reaction, since no parent has ruled it out.
 */
export function joinMeals(movedLogs: FoodLog[], destinationLogs: FoodLog[]): FoodLog[] {
  const reaction = readReaction([...destinationLogs, ...movedLogs]);

  function addReaction(logs: FoodLog[], otherLogs: FoodLog[]): FoodLog[] {
    return otherLogs.some(hasReaction) ? logs.map((log) => ({ ...log, ...reaction })) : logs;
  }

  return [...addReaction(movedLogs, destinationLogs), ...addReaction(destinationLogs, movedLogs)];
}
