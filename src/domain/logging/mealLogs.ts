import type { FoodLog } from '@/lib/types';
import { getChangedFields, removeDuplicates, type NonEmptyArray } from '@/utils/collections';
import { sanitizeText } from '@/utils/text';
import { getAmountForLiking, getFoodLiking, type MealDraft } from './mealDraft';
import { getMealTime } from './mealTime';
import {
  applySeverityFloor,
  combineReactions,
  hasReaction,
  isReactionAtLeast,
  type ReactionValues,
} from '@/domain/reactions/reactions';

type SaveContext = { now: Date; userId: string; generateId: () => string };

/** Identifies a log within a meal. */
type LogTarget = Pick<FoodLog, 'babyId' | 'foodId'>;

type ServingValues = Pick<
  FoodLog,
  'eatenAt' | 'utcOffsetMinutes' | 'form' | 'amount' | 'liking' | 'note'
>;

/** Opens one log, or one baby's meal, for editing. It shows the log with the worst reaction. */
export function createEditDraft(logs: NonEmptyArray<FoodLog>): MealDraft {
  const log = findWorstLog(logs);
  const otherLikingLogs = logs.filter((other) => other.liking !== log.liking);
  return {
    mealId: log.mealId,
    babyIds: [log.babyId],
    foodIds: removeDuplicates(logs.map(({ foodId }) => foodId)),
    recipeId: log.recipeId,
    form: log.form,
    amount: log.amount,
    liking: log.liking,
    likingByFoodId: Object.fromEntries(
      otherLikingLogs.map(({ foodId, liking }) => [foodId, liking]),
    ),
    reaction: log.reaction,
    symptoms: log.symptoms,
    reactionBabyId: log.babyId,
    time: { eatenAt: log.eatenAt, utcOffsetMinutes: log.utcOffsetMinutes },
    note: log.note ?? '',
    originalLogs: logs,
  };
}

/**
 * Returns the logs to write so that there is one per food and baby of the draft. `storedLogs` are
 * the current logs with its `mealId`, so saving a draft again adds nothing.
 */
export function buildMealLogs(
  draft: MealDraft,
  storedLogs: FoodLog[],
  context: SaveContext,
): FoodLog[] {
  const newLogs = draft.babyIds
    .flatMap((babyId) => draft.foodIds.map((foodId) => ({ babyId, foodId })))
    .filter((target) => !storedLogs.some((log) => isSameTarget(log, target)))
    .map((target) => createLog(target, draft, context));
  return [...storedLogs.flatMap((log) => updateLog(log, draft, context.now) ?? []), ...newLogs];
}

export function setLogDeleted(log: FoodLog, deleted: boolean, now: Date): FoodLog {
  return { ...log, deleted, updatedAt: now.toISOString() };
}

/** A food that an edit adds or corrects takes the meal's reaction together with its onset. */
function createLog(target: LogTarget, draft: MealDraft, context: SaveContext): FoodLog {
  const reaction = getReactionValues(draft, target.babyId);
  const originalOnsetAt = draft.originalLogs && findWorstLog(draft.originalLogs).reactionOnsetAt;
  return {
    id: context.generateId(),
    ...target,
    ...getServingValues(draft, target.foodId, context.now),
    ...reaction,
    mealId: draft.mealId,
    recipeId: draft.recipeId,
    reactionOnsetAt: hasReaction(reaction) ? originalOnsetAt : null,
    reactionDurationMinutes: null,
    treatments: [],
    reactionNote: null,
    isRuledOut: false,
    createdByUserId: context.userId,
    reportedByUserId: hasReaction(reaction) ? context.userId : null,
    updatedAt: context.now.toISOString(),
    deleted: false,
  };
}

/**
 * Applies only the fields changed in the sheet, so an edit pulled while it was open survives, as
 * does a note that it did not show. Returns null for a log of the meal that the draft does not concern.
 */
function updateLog(log: FoodLog, draft: MealDraft, now: Date): FoodLog | null {
  const isSelected = draft.babyIds.includes(log.babyId) && draft.foodIds.includes(log.foodId);
  const originalLog = draft.originalLogs?.find(({ id }) => id === log.id);
  if (!isSelected) return originalLog ? setLogDeleted(log, true, now) : null;

  const updatedAt = now.toISOString();
  if (!draft.originalLogs || !originalLog) {
    return { ...log, ...combineReactions(log, getReactionValues(draft, log.babyId)), updatedAt };
  }
  const originalDraft = createEditDraft(draft.originalLogs);
  const changedValues = getChangedFields(
    getServingValues(originalDraft, log.foodId, now),
    getServingValues(draft, log.foodId, now),
  );
  const hasHiddenNote = originalLog.note !== null && originalLog.note !== originalDraft.note;
  if (hasHiddenNote) delete changedValues.note;

  const editedReaction = getEditedReaction(originalLog, originalDraft, draft);
  const reaction = isSameReaction(log, originalLog)
    ? editedReaction
    : combineReactions(log, editedReaction);
  const reactionOnsetAt = hasReaction(reaction) ? log.reactionOnsetAt : null;
  return { ...log, ...changedValues, ...reaction, reactionOnsetAt, updatedAt };
}

/** Editing a meal's reaction does not extend it to the foods that it never applied to. */
function getEditedReaction(
  originalLog: FoodLog,
  originalDraft: MealDraft,
  draft: MealDraft,
): ReactionValues {
  const values = getReactionValues(draft, originalLog.babyId);
  const isUnaffected = hasReaction(originalDraft) && !hasReaction(originalLog);
  if (isUnaffected || isSameReaction(values, originalDraft)) {
    return { reaction: originalLog.reaction, symptoms: originalLog.symptoms };
  }
  return values;
}

function getServingValues(draft: MealDraft, foodId: string, now: Date): ServingValues {
  const liking = getFoodLiking(draft, foodId);
  return {
    ...getMealTime(draft, now),
    form: draft.form,
    amount: getAmountForLiking(draft, liking),
    liking,
    note: sanitizeText(draft.note) || null,
  };
}

function getReactionValues(draft: MealDraft, babyId: string): ReactionValues {
  const { reaction, symptoms, reactionBabyId } = draft;
  const isForAnotherBaby = draft.babyIds.some((id) => id === reactionBabyId && id !== babyId);
  if (isForAnotherBaby) return { reaction: 'none', symptoms: [] };
  return applySeverityFloor({ reaction, symptoms });
}

/** Contact redness has no severity, but outranks a log without symptoms. */
function findWorstLog(logs: NonEmptyArray<FoodLog>): FoodLog {
  return logs.reduce(
    (worst, other) => (isReactionAtLeast(worst.reaction, other.reaction) ? worst : other),
    logs.find(hasReaction) ?? logs[0],
  );
}

function isSameTarget(first: LogTarget, second: LogTarget): boolean {
  return first.babyId === second.babyId && first.foodId === second.foodId;
}

function isSameReaction(first: ReactionValues, second: ReactionValues): boolean {
  return first.reaction === second.reaction && first.symptoms.join() === second.symptoms.join();
}
