import type { FoodLog } from '@/lib/types';
import { hasSameJson } from '@/utils/collections';
import { getReactionChanges } from './reactionChanges';
import { createReactionDraft, type ReactionDraft } from './reactionDraft';
import { NO_REACTION, readReaction, type ReactionRecord } from './reactionRecord';
import { applySeverityFloor, exceedsReaction, hasReaction } from './reactions';

/** One baby's meal during a save. */
type ReactionTarget = {
  babyId: string;
  /** The foods that the editor listed. */
  foodIds: string[];
  /** The logs when the editor opened. */
  originalLogs: FoodLog[];
  /** The logs just before this save, including those deleted or moved in between. */
  storedLogs: FoodLog[];
  userId: string;
};

const DETAIL_FIELDS = [
  'onset',
  'durationMinutes',
  'treatments',
  'reactionNote',
  'addedPhotos',
] as const;

/** Reports whether `log` gained a severity, a symptom or a reaction note since `originalLogs`. */
export function hasUnseenReaction(log: FoodLog, originalLogs: FoodLog[]): boolean {
  const original = originalLogs.find(({ id }) => id === log.id) ?? readReaction(originalLogs);
  const hasNewNote = log.reactionNote !== null && log.reactionNote !== original.reactionNote;
  return !log.deleted && (exceedsReaction(log, original) || hasNewNote);
}

/** Reports whether `draft` has a higher severity than `baseDraft`, or a symptom that it lacks. */
export function isReactionExtended(draft: ReactionDraft, baseDraft: ReactionDraft): boolean {
  return exceedsReaction(applySeverityFloor(draft), applySeverityFloor(baseDraft));
}

/**
 * Applies what the parent changed to `logs`, which already have this save's other changes. It
 * follows the server's merge: a removal or a ruling-out loses to a reaction that it had not seen,
 * and a report brings back a suspected log that was deleted or moved to another baby.
 */
export function applyReactionDraft(
  logs: FoodLog[],
  draft: ReactionDraft,
  target: ReactionTarget,
): FoodLog[] {
  const { babyId, foodIds, originalLogs, userId } = target;
  const isPresent = (log: FoodLog): boolean => !log.deleted && log.babyId === babyId;
  const isUnseen = (log: FoodLog): boolean => hasUnseenReaction(log, originalLogs);
  const isSelected = (log: FoodLog): boolean => !draft.ruledOutFoodIds.includes(log.foodId);
  const storedLogs = target.storedLogs.filter(isPresent);
  const baseDraft = createReactionDraft(originalLogs);

  if (hasReaction(baseDraft) && !hasReaction(draft)) {
    if (storedLogs.some(isUnseen)) return logs;
    return logs.map((log) => (isPresent(log) ? clearReaction(log) : log));
  }

  const isStored = storedLogs.some(hasReaction);
  const hasNewDetail = DETAIL_FIELDS.some((field) => !hasSameJson(draft[field], baseDraft[field]));
  const isReport = isReactionExtended(draft, baseDraft) || (!isStored && hasNewDetail);
  if (!isStored && !isReport) return logs;

  function isSuspect(log: FoodLog): boolean {
    if (!isSelected(log)) return isPresent(log) && isUnseen(log);
    if (!isPresent(log)) {
      const isReplaced = logs.some((other) => isPresent(other) && other.foodId === log.foodId);
      return isReport && foodIds.includes(log.foodId) && !isReplaced;
    }
    const foodLogs = storedLogs.filter((storedLog) => storedLog.foodId === log.foodId);
    if (foodLogs.some(hasReaction)) return hasReaction(log);
    const isNewFood = foodLogs.length === 0;
    return isReport || isNewFood || baseDraft.ruledOutFoodIds.includes(log.foodId);
  }

  function writeReaction(log: FoodLog): FoodLog {
    const stored = isStored
      ? readReaction(storedLogs)
      : { ...NO_REACTION, reportedByUserId: userId };
    return {
      ...log,
      ...(!(isPresent(log) && hasReaction(log)) && stored),
      ...getReactionChanges(draft, isStored ? originalLogs : [], storedLogs, log.eatenAt),
      babyId,
      deleted: false,
    };
  }

  // Two parents who each rule out the other's suspect must not remove the reaction between them.
  const suspectLogs = logs.some(isSuspect)
    ? logs.filter(isSuspect)
    : logs.filter((log) => isPresent(log) && isSelected(log));
  if (suspectLogs.length === 0) return logs;
  return logs.map((log) => {
    if (suspectLogs.includes(log)) return writeReaction(log);
    return isPresent(log) ? clearReaction(log) : log;
  });
}

/**
 * The server makes a suspect of any unmarked log that shares a `mealId` and a baby with a written
 * reaction. This sets or clears `isRuledOut` in each such group whose foods or reaction changed.
 */
export function markRuledOutLogs(logs: FoodLog[], storedLogs: FoodLog[]): FoodLog[] {
  function listGroupLogs(candidates: FoodLog[], { babyId, mealId }: FoodLog): FoodLog[] {
    return candidates.filter(
      (log) => !log.deleted && log.babyId === babyId && log.mealId === mealId,
    );
  }

  function getGroupState(groupLogs: FoodLog[]): [string, ReactionRecord][] {
    return groupLogs.map((log) => [log.foodId, readReaction([log])]);
  }

  return logs.map((log) => {
    const groupLogs = listGroupLogs(logs, log);
    const storedState = getGroupState(listGroupLogs(storedLogs, log));
    if (log.deleted || hasSameJson(getGroupState(groupLogs), storedState)) return log;
    return { ...log, isRuledOut: groupLogs.some(hasReaction) && !hasReaction(log) };
  });
}

function clearReaction(log: FoodLog): FoodLog {
  return hasReaction(log) ? { ...log, ...NO_REACTION } : log;
}
