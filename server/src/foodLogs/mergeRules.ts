import type { MergeRules, Side } from '../records/merge.js';
import { getUnion } from '../records/mergeValues.js';
import { mergeTexts } from '../shared/notes.js';
import { listDifferingFields } from '../records/record.js';
import { applySeverityFloor, getWorstReaction, hasReaction } from '../shared/severity.js';
import { resolveImportConflict } from './importConflicts.js';
import type { FoodLog } from './schemas.js';

const REACTION_FIELDS = [
  'reaction',
  'symptoms',
  'reactionOnsetAt',
  'reactionDurationMinutes',
  'treatments',
  'reactionNote',
] as const satisfies (keyof FoodLog)[];

export function includesReactionField(fields: string[]): boolean {
  return REACTION_FIELDS.some((field) => fields.includes(field));
}

/** Reports whether `side` records a reaction, or a part of one, that `other` had not seen. */
function hasUnseenReaction(side: Side<FoodLog>, other: Side<FoodLog>): boolean {
  if (side.record.deleted || !hasReaction(side.record)) return false;
  if (includesReactionField(side.changedFields)) return true;
  // With unknown changes, `other` proves that it saw the reaction only by holding it unedited.
  const otherFields = [...other.changedFields, ...listDifferingFields(side.record, other.record)];
  return side.hasUnknownChanges && includesReactionField(otherFields);
}

/** A phone that adds a photo to a reaction confirms its logs as suspects, by touching `isRuledOut`. */
function hasUnseenConfirmation({ record, changedFields }: Side<FoodLog>): boolean {
  return !record.deleted && hasReaction(record) && changedFields.includes('isRuledOut');
}

/**
 * Undoes each change of `other` that would hide a reaction of `side` that it had not seen. A
 * reaction that was only confirmed follows a move to another baby, as its photo does.
 */
function keepUnseenReaction(merged: FoodLog, side: Side<FoodLog>, other: Side<FoodLog>): FoodLog {
  const isUnseen = hasUnseenReaction(side, other);
  if (!isUnseen && !hasUnseenConfirmation(side)) return merged;

  const { record, changedFields } = side;
  const log = { ...merged, deleted: false };
  if (!hasReaction(other.record)) {
    Object.assign(log, Object.fromEntries(REACTION_FIELDS.map((field) => [field, record[field]])));
  }
  if (log.amount === 'none') log.amount = record.amount;
  const isOwnMoveUndone = changedFields.includes('babyId') && hasUnseenReaction(other, side);
  if (isUnseen && !isOwnMoveUndone) log.babyId = record.babyId;
  return applySeverityFloor(log);
}

/** A parent who ruled a log out had not seen the food that `side` corrected it to. */
function resetRulingOfOtherFood(
  merged: FoodLog,
  side: Side<FoodLog>,
  other: Side<FoodLog>,
): FoodLog {
  if (merged.foodId === other.record.foodId || side.record.isRuledOut) return merged;
  return { ...merged, isRuledOut: false };
}

/** An edit does not outrank a reaction that its own import's file lacked. */
function keepNewFileReaction(winner: Side<FoodLog>, loser: Side<FoodLog>): FoodLog {
  const { record } = winner;
  if (record.importMetadata?.hasReaction !== false || hasReaction(record)) return record;
  if (!loser.record.importMetadata?.hasReaction || !hasUnseenReaction(loser, winner)) return record;

  const importMetadata = { ...record.importMetadata, hasReaction: true };
  return keepUnseenReaction({ ...record, importMetadata }, loser, winner);
}

function applyLogRules(merged: FoodLog, stored: Side<FoodLog>, pushed: Side<FoodLog>): FoodLog {
  const winner = resolveImportConflict(stored, pushed);
  if (winner === stored.record) return keepNewFileReaction(stored, pushed);
  if (winner === pushed.record) return keepNewFileReaction(pushed, stored);

  let log = merged;
  for (const applyRule of [keepUnseenReaction, resetRulingOfOtherFood]) {
    log = applyRule(log, stored, pushed);
    log = applyRule(log, pushed, stored);
  }
  return log;
}

export const foodLogMergeRules: MergeRules<FoodLog> = {
  cautiousFields: {
    reaction: (stored, pushed) => getWorstReaction([stored, pushed]),
    symptoms: getUnion,
    treatments: getUnion,
    note: mergeTexts,
    reactionNote: mergeTexts,
    unrecordedFields: (stored, pushed) => stored.filter((field) => pushed.includes(field)),
  },
  linkedFields: [['eatenAt', 'utcOffsetMinutes']],
  applyRecordRules: applyLogRules,
};
