import type { ErrorBody } from '../http/errors.js';
import { createValidationErrorBody } from '../http/validation.js';
import { getAuthorId } from '../records/authorship.js';
import type { SyncedResource, Write } from '../records/resource.js';
import { listUnrecordedFields } from '../shared/importedLogs.js';
import { replaceBabyId, replaceFoodId, type IdResolver } from '../records/transferRules.js';
import { hasReaction } from '../shared/severity.js';
import { getMergedUpdatedAt } from './importConflicts.js';
import { foodLogMergeRules } from './mergeRules.js';
import { firstNotesSchema, foodLogKeySchema, foodLogSchema, type FoodLog } from './schemas.js';
import { listNewSuspects } from './suspects.js';

/**
 * Only a merge lengthens a note, so the entry limit holds until a log or its meal has had one. A
 * phone that sends `edits` applies the limit itself, because it also merges notes while offline.
 */
function findLogRejection(write: Write<FoodLog>): ErrorBody | undefined {
  const { pushed, stored, storedGroup, isConflict, edits } = write;
  const storedLogs = stored ? [stored, ...storedGroup] : storedGroup;
  const hasStoredNote = storedLogs.some((log) => log.note !== null || log.reactionNote !== null);
  if (hasStoredNote || isConflict || edits) return undefined;

  const { error } = firstNotesSchema.safeParse(pushed);
  return error && createValidationErrorBody(error, pushed);
}

function getReporterId(write: Write<FoodLog>): string | null {
  const { pushed, stored, resolved, storedGroup } = write;
  if (!hasReaction(resolved)) return null;
  if (stored && hasReaction(stored)) return stored.reportedByUserId;

  const reportedLog = storedGroup.find(
    (log) => log.babyId === resolved.babyId && !log.deleted && hasReaction(log),
  );
  return reportedLog ? reportedLog.reportedByUserId : getAuthorId(write, pushed.reportedByUserId);
}

function getLogServerFields(write: Write<FoodLog>): Partial<FoodLog> {
  const { pushed, stored, resolved } = write;
  return {
    createdByUserId: stored ? stored.createdByUserId : getAuthorId(write, pushed.createdByUserId),
    reportedByUserId: getReporterId(write),
    isRuledOut: resolved.isRuledOut && !hasReaction(resolved),
    // Release 1.0 edits a value without removing it from this list.
    unrecordedFields: listUnrecordedFields(resolved),
    updatedAt: getMergedUpdatedAt(write),
  };
}

function replaceLogIds(log: FoodLog, ids: IdResolver): FoodLog {
  const dishId = log.dishId && ids.getFoodId(log.dishId);
  return { ...replaceFoodId(replaceBabyId(log, ids), ids), dishId };
}

export const foodLogResource: SyncedResource<FoodLog> = {
  name: 'FoodLog',
  path: '/foodlogs',
  table: 'food_logs',
  keySchema: foodLogKeySchema,
  schema: foodLogSchema,
  columns: {
    id: ['id', 'uuid'],
    babyId: ['baby_id', 'uuid'],
    foodId: ['food_id', 'text'],
    mealId: ['meal_id', 'uuid'],
    eatenAt: ['eaten_at', 'timestamptz'],
    utcOffsetMinutes: ['utc_offset_minutes', 'smallint'],
    form: ['form', 'text'],
    amount: ['amount', 'text'],
    liking: ['liking', 'text'],
    reaction: ['reaction', 'text'],
    symptoms: ['symptoms', 'text[]'],
    reactionOnsetAt: ['reaction_onset_at', 'timestamptz'],
    reactionDurationMinutes: ['reaction_duration_minutes', 'integer'],
    treatments: ['treatments', 'text[]'],
    reactionNote: ['reaction_note', 'text'],
    isRuledOut: ['is_ruled_out', 'boolean'],
    note: ['note', 'text'],
    recipeId: ['recipe_id', 'text'],
    dishId: ['dish_id', 'text'],
    unrecordedFields: ['unrecorded_fields', 'text[]'],
    importMetadata: ['import_metadata', 'jsonb'],
    createdByUserId: ['created_by_user_id', 'uuid'],
    reportedByUserId: ['reported_by_user_id', 'uuid'],
    updatedAt: ['updated_at', 'timestamptz'],
    deleted: ['deleted', 'boolean'],
  },
  groupField: 'mealId',
  getBabyId: (log) => log.babyId,
  mergeRules: foodLogMergeRules,
  transferRules: { replaceIds: replaceLogIds, combineRecords: null },
  findRejection: findLogRejection,
  getServerFields: getLogServerFields,
  reconcileGroup: listNewSuspects,
};
