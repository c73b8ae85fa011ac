import {
  applyReactionDraft,
  hasUnseenReaction,
  markRuledOutLogs,
} from '@/domain/reactions/reactionLogs';
import { NO_REACTION } from '@/domain/reactions/reactionRecord';
import { hasReaction } from '@/domain/reactions/reactions';
import type { FoodLog } from '@/lib/types';
import { hasSameJson } from '@/utils/collections';
import { hasTimeOfDay, type RecordedTime } from '@/utils/dates';
import { upsertItems } from '@/utils/listEdits';
import { getFoodValues } from './foodValues';
import {
  getBaseDraft,
  getFoodOrigin,
  isBabyCorrected,
  isEditDraft,
  isTimeCorrected,
  listMealFoodIds,
  listOriginalMealLogs,
  listOwnSiblingLogs,
  listReactionBabyIds,
  type MealDraft,
} from './mealDraft';
import { applyFoodChanges } from './mealFoods';
import { joinMeals, listDestinationLogs, listSharedLogs, moveLogToTime } from './mealMoves';
import { getMealKey, includesLog } from './meals';
import { getMealTime } from './mealTime';
import { joinNotes, mergeNoteEdit } from './notes';
import { serializeFoodValues } from './recordedValues';

type SaveContext = { now: Date; userId: string; generateId: () => string };

type MealSave = SaveContext & {
  draft: MealDraft;
  /** The meal's time before this save. Another device may have changed it. */
  storedTime: RecordedTime;
  /** Gives a log the corrected time, if there is one. */
  correctTime: (log: FoodLog) => FoodLog;
};

/**
 * Applies what the parent changed to the logs as they are now, and returns the logs that differ.
 * `storedLogs` has the live logs with the draft's `mealId`, and every log that the sheet opened with.
 */
export function buildMealLogs(
  draft: MealDraft,
  storedLogs: FoodLog[],
  context: SaveContext,
): FoodLog[] {
  const storedTime = getStoredTime(draft, storedLogs, context.now);
  const correctTime = createTimeCorrection(draft, context);
  const save = { ...context, draft, storedTime, correctTime };
  const sharedLogs = draft.isTimeShared ? listSharedLogs(draft) : [];

  const mealLogs = getBaseDraft(draft).babyIds.flatMap((id) => updateMeal(id, storedLogs, save));
  const updatedLogs = replaceLogs(storedLogs, [
    ...mealLogs,
    ...correctBaby(draft, mealLogs, storedLogs),
    ...storedLogs.filter((log) => includesLog(sharedLogs, log)).map(correctTime),
  ]);
  return markRuledOutLogs(updatedLogs, storedLogs)
    .filter((log) => !storedLogs.some((storedLog) => hasSameJson(storedLog, log)))
    .map((log) => ({ ...log, updatedAt: context.now.toISOString() }));
}

/** Reports whether another device added to the meal's reaction while the sheet was open. */
export function hasPulledReaction(draft: MealDraft, storedLogs: FoodLog[]): boolean {
  const originalLogs = listOriginalMealLogs(draft);
  return storedLogs.some(
    (log) => includesLog(originalLogs, log) && hasUnseenReaction(log, originalLogs),
  );
}

/** Marks a non-suspect of release 1.0, which the server would suspect once the deletion is undone. */
export function buildDeletedLog(log: FoodLog, mealLogs: FoodLog[], now: Date): FoodLog {
  const hasMealReaction = mealLogs.some(
    (other) => other.babyId === log.babyId && hasReaction(other),
  );
  const isRuledOut = hasMealReaction && !hasReaction(log);
  return { ...log, isRuledOut, deleted: true, updatedAt: now.toISOString() };
}

/** Returns the suspected logs of the draft's meal, once `changedLogs` are saved. */
export function listSuspectLogs(
  draft: MealDraft,
  storedLogs: FoodLog[],
  changedLogs: FoodLog[],
): FoodLog[] {
  const originalLogs = listOriginalMealLogs(draft);
  return replaceLogs(storedLogs, changedLogs)
    .filter((log) => includesLog(originalLogs, log) || !includesLog(storedLogs, log))
    .filter((log) => !log.deleted && hasReaction(log));
}

/** Returns every log of the baby's meal, with the changes to its foods, note, time and reaction. */
function updateMeal(babyId: string, allStoredLogs: FoodLog[], save: MealSave): FoodLog[] {
  const { draft, storedTime, userId } = save;
  const originalLogs = listOriginalMealLogs(draft);
  const storedLogs = allStoredLogs.filter(
    (log) =>
      includesLog(originalLogs, log) ||
      (log.babyId === babyId && log.eatenAt === storedTime.eatenAt),
  );
  const originalNotes = draft.originalLogs.map((log) => log.note);
  const storedNotes = storedLogs.filter((log) => isEditedLog(draft, log)).map((log) => log.note);
  const isNoteEdited = draft.note !== getBaseDraft(draft).note;
  const note = isNoteEdited
    ? mergeNoteEdit(originalNotes, storedNotes, draft.note)
    : joinNotes(storedNotes);

  const logs = applyFoodChanges(storedLogs, draft, (foodId) =>
    createLog({ babyId, foodId, note }, save),
  ).map((log) => {
    if (!isEditedLog(draft, log)) return log;
    return save.correctTime(isNoteEdited ? { ...log, note } : log);
  });

  if (!listReactionBabyIds(getBaseDraft(draft)).includes(babyId)) return logs;
  const foodIds = listMealFoodIds(draft);
  return applyReactionDraft(logs, draft, { babyId, foodIds, originalLogs, storedLogs, userId });
}

function createLog(
  fields: Pick<FoodLog, 'babyId' | 'foodId' | 'note'>,
  { draft, storedTime, now, userId, generateId }: MealSave,
): FoodLog {
  return {
    id: generateId(),
    ...fields,
    ...storedTime,
    ...serializeFoodValues(getFoodValues(draft, fields.foodId), hasTimeOfDay(storedTime)),
    ...NO_REACTION,
    isRuledOut: false,
    mealId: draft.mealId,
    ...getFoodOrigin(draft, fields.foodId),
    importMetadata: null,
    createdByUserId: userId,
    updatedAt: now.toISOString(),
    deleted: false,
  };
}

/** An edit of a whole meal also covers the foods that were pulled while the sheet was open. */
function isEditedLog(draft: MealDraft, log: FoodLog): boolean {
  if (log.deleted || includesLog(draft.siblingLogs, log)) return false;
  const isWholeMeal = listOwnSiblingLogs(draft).length === 0;
  return isWholeMeal || includesLog(draft.originalLogs, log) || draft.foodIds.includes(log.foodId);
}

function getStoredTime(draft: MealDraft, storedLogs: FoodLog[], now: Date): RecordedTime {
  const storedLog = storedLogs
    .filter((log) => !log.deleted && log.mealId === draft.mealId)
    .find((log) => !isEditDraft(draft) || includesLog(listOriginalMealLogs(draft), log));
  const { eatenAt, utcOffsetMinutes, unrecordedFields } =
    storedLog ?? draft.originalLogs[0] ?? getMealTime(draft, now);
  return { eatenAt, utcOffsetMinutes, unrecordedFields };
}

/** Logs that move to another time without the rest of their baby's meal become a new meal. */
function createTimeCorrection(
  draft: MealDraft,
  { now, generateId }: SaveContext,
): MealSave['correctTime'] {
  if (!isTimeCorrected(draft)) return (log) => log;
  const newMealId = listDestinationLogs(draft).length > 0 ? generateId() : null;
  const time = getMealTime(draft, now);
  return (log) => ({ ...moveLogToTime(log, time), mealId: newMealId ?? log.mealId });
}

/** Returns the logs that a correction of the baby changes. It loses to an unseen reaction. */
function correctBaby(draft: MealDraft, mealLogs: FoodLog[], storedLogs: FoodLog[]): FoodLog[] {
  const [babyId] = draft.babyIds;
  if (babyId === undefined || !isBabyCorrected(draft)) return [];
  if (hasPulledReaction(draft, storedLogs)) return [];
  const movedLogs = mealLogs
    .filter((log) => isEditedLog(draft, log))
    .map((log) => ({ ...log, babyId }));
  const destinationLogs = storedLogs
    .filter((log) => !log.deleted && !includesLog(movedLogs, log))
    .filter((log) => movedLogs.some((movedLog) => getMealKey(movedLog) === getMealKey(log)));
  return joinMeals(movedLogs, destinationLogs);
}

/** Of several logs with one id, the last wins. */
function replaceLogs(logs: FoodLog[], replacements: FoodLog[]): FoodLog[] {
  return upsertItems(logs, replacements, (log) => log.id);
}
