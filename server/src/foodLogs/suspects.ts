import { getFieldRevision } from '../records/changeHistory.js';
import { getUnion } from '../records/mergeValues.js';
import { listDifferingFields } from '../records/record.js';
import type { GroupRow, Write } from '../records/resource.js';
import { mergeTexts } from '../shared/notes.js';
import { combineReactions, hasReaction } from '../shared/severity.js';
import { includesReactionField } from './mergeRules.js';
import type { FoodLog } from './schemas.js';

/** A change to one of these fields adds a food to a baby's meal. */
const MEMBERSHIP_FIELDS: (keyof FoodLog)[] = ['foodId', 'mealId', 'babyId', 'deleted'];

/**
 * Extends a meal's reaction to each food that joined the meal on a phone that had not seen the
 * reaction, or that the reporting phone had not seen. Returns those logs.
 */
export function listNewSuspects(mealRows: GroupRow<FoodLog>[]): FoodLog[] {
  const rows = mealRows.filter(({ record }) => !record.deleted && !record.isRuledOut);
  const reactionRows = rows.filter(({ record }) => hasReaction(record));

  return rows.flatMap((row) => {
    const reactionLogs = reactionRows
      .filter((reactionRow) => isConcurrent(row, reactionRow))
      .map(({ record }) => record);
    return reactionLogs.length > 0 ? reactionLogs.reduce(addReaction, row.record) : [];
  });
}

/** Reports whether the batch brought either the food of `row` or the reaction, after the other. */
function isConcurrent(row: GroupRow<FoodLog>, reactionRow: GroupRow<FoodLog>): boolean {
  if (row === reactionRow || row.record.babyId !== reactionRow.record.babyId) return false;

  const { write } = reactionRow;
  if (joinsMeal(row)) return !write || (write.stored !== undefined && hasReaction(write.stored));
  if (!write || !changesReaction(write)) return false;
  return MEMBERSHIP_FIELDS.some(
    (field) => getFieldRevision(row.history, field) > getSeenRevision(write),
  );
}

function joinsMeal({ record, write }: GroupRow<FoodLog>): boolean {
  if (!write) return false;
  return MEMBERSHIP_FIELDS.some((field) => write.stored?.[field] !== record[field]);
}

function changesReaction({ stored, resolved }: Write<FoodLog>): boolean {
  return !stored || includesReactionField(listDifferingFields(resolved, stored));
}

/**
 * Returns a revision that the phone had certainly seen. A new log has none. A phone that sends no
 * `edits` also never sets `isRuledOut`, so its new log is taken to know the whole meal.
 */
function getSeenRevision({ baseRevision, edits }: Write<FoodLog>): number {
  return baseRevision ?? (edits ? 0 : Infinity);
}

function addReaction(log: FoodLog, source: FoodLog): FoodLog {
  return {
    ...log,
    ...combineReactions(log, source),
    reactionOnsetAt: log.reactionOnsetAt ?? source.reactionOnsetAt,
    reactionDurationMinutes: log.reactionDurationMinutes ?? source.reactionDurationMinutes,
    treatments: getUnion(log.treatments, source.treatments),
    reactionNote: mergeTexts(log.reactionNote, source.reactionNote),
    reportedByUserId: log.reportedByUserId ?? source.reportedByUserId,
  };
}
