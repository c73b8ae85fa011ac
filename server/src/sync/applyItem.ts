import { isDeepStrictEqual } from 'node:util';
import { findBabyError, type BabyState } from '../babies/errors.js';
import type { ErrorBody } from '../http/errors.js';
import {
  addAppliedEdit,
  addCheckpoint,
  createHistory,
  includesVersion,
  keepRestoredRevision,
  markCombined,
  markRekeyed,
} from '../records/changeHistory.js';
import { combineHistories } from '../records/combineHistories.js';
import { mergeRecords, NO_CHANGES } from '../records/merge.js';
import { getUnion } from '../records/mergeValues.js';
import { listDifferingFields, type SyncedRecord } from '../records/record.js';
import type { Row, SyncedResource, Write } from '../records/resource.js';
import { updateRow } from '../records/updateRow.js';
import type { PushFields } from '../records/schemas.js';
import { getChangesBySide, type ChangesBySide } from './changesBySide.js';
import type { ValidItem } from './parseItem.js';

export interface ItemContext<Item> extends Pick<Write<Item>, 'user' | 'memberIds' | 'storedGroup'> {
  resource: SyncedResource<Item>;
  babies: BabyState[];
  storedRow: Row<Item> | undefined;
  /** The batch's first revision. The rows that one batch creates count as created together. */
  firstRevision: number;
  nextRevision: number;
}

/** Empty when the item changes nothing. */
interface ItemOutcome<Item> {
  error?: ErrorBody;
  change?: { row: Row<Item>; write: Write<Item> };
}

const NEW_ROW_CHANGES: ChangesBySide = { stored: NO_CHANGES, pushed: NO_CHANGES };

/** Returns the row that results from one valid item. */
export function applyItem<Item extends SyncedRecord>(
  item: ValidItem<Item>,
  context: ItemContext<Item>,
): ItemOutcome<Item> {
  const { resource, storedRow, user, memberIds, storedGroup } = context;
  const { pushFields } = item;
  if (storedRow && isAlreadyApplied(storedRow, pushFields)) return {};

  const changes = storedRow ? getChangesBySide(storedRow, pushFields) : NEW_ROW_CHANGES;
  const write: Write<Item> = {
    pushed: item.record,
    stored: storedRow?.record,
    resolved: storedRow ? mergeItem(resource, storedRow, item, changes) : item.record,
    isConflict: (storedRow?.revision ?? null) !== pushFields.baseRevision,
    storedGroup,
    user,
    memberIds,
    ...pushFields,
  };

  const babyId = resource.getBabyId?.(write.resolved);
  const babyError = babyId && findBabyError(context.babies, babyId);
  if (babyError) return { error: babyError };

  const outcome = write.isReturned
    ? applyReturnedRow(write, context)
    : applyEdit(write, changes, context);
  const row = outcome.change?.row;
  if (row && hasSeparateHistory(item, storedRow)) {
    row.history = storedRow ? markCombined(row.history, row.revision) : markRekeyed(row.history);
  }
  return outcome;
}

/** Reports whether the item derives from no version of `storedRow` as it is now composed. */
function hasSeparateHistory(
  { isRekeyed, pushFields }: ValidItem<unknown>,
  storedRow: Row<unknown> | undefined,
): boolean {
  const combinedRevision = storedRow?.history.combinedRevision;
  return combinedRevision ? (pushFields.baseRevision ?? 0) < combinedRevision : isRekeyed;
}

function isAlreadyApplied({ history, revision }: Row<unknown>, pushFields: PushFields): boolean {
  const { baseRevision, edits, isReturned } = pushFields;
  if (isReturned) return includesVersion(history, revision, baseRevision ?? 0);
  return history.appliedEdits.some(({ id }) => id === edits?.at(-1)?.id);
}

function mergeItem<Item extends SyncedRecord>(
  resource: SyncedResource<Item>,
  storedRow: Row<Item>,
  item: ValidItem<Item>,
  changes: ChangesBySide,
): Item {
  const { record: stored, revision } = storedRow;
  const { record, omittedFields, pushFields, isRekeyed } = item;
  const keptValues = Object.fromEntries(omittedFields.map((field) => [field, stored[field]]));
  const pushed = { ...changes.pushed, record: { ...record, ...keptValues } };
  if (hasSeparateHistory(item, storedRow)) {
    const isDuplicate = isRekeyed || pushFields.baseRevision === null;
    return combineHistories(resource, stored, { ...pushed, isDuplicate });
  }

  const merged = mergeRecords({ ...changes.stored, record: stored }, pushed, resource.mergeRules);
  const isStoredLater = revision !== pushFields.baseRevision && stored.updatedAt > record.updatedAt;
  return { ...merged, updatedAt: isStoredLater ? stored.updatedAt : record.updatedAt };
}

function applyEdit<Item extends SyncedRecord>(
  write: Write<Item>,
  changes: ChangesBySide,
  { resource, storedRow, firstRevision, nextRevision: revision }: ItemContext<Item>,
): ItemOutcome<Item> {
  const error = resource.findRejection?.(write);
  if (error) return { error };

  const record = { ...write.resolved, ...resource.getServerFields?.(write) };
  const editId = write.edits?.at(-1)?.id;
  // Without an edit id, only its lack of effect identifies a retried push.
  if (!editId && isDeepStrictEqual(record, write.stored)) return {};

  // An ordinary value that lost the merge must not make the stored value look like a new change.
  const { cautiousFields, linkedFields = [] } = resource.mergeRules;
  const fieldGroups: string[][] = linkedFields;
  const touchedFields = changes.pushed.changedFields.filter((field) => {
    const group = fieldGroups.find((fields) => fields.includes(field)) ?? [field];
    return (
      field in cautiousFields ||
      group.every((name) => isDeepStrictEqual(record[name], write.pushed[name]))
    );
  });
  const row = storedRow
    ? updateRow(storedRow, record, revision, touchedFields)
    : { record, revision, history: createHistory(firstRevision) };
  if (editId) {
    const mergedFields = storedRow ? listDifferingFields(write.resolved, write.pushed) : [];
    const unseenFields = getUnion(changes.stored.changedFields, mergedFields);
    row.history = addAppliedEdit(row.history, { id: editId, revision, unseenFields });
  }
  return { change: { row, write } };
}

function applyReturnedRow<Item extends SyncedRecord>(
  write: Write<Item>,
  { resource, storedRow, nextRevision: revision }: ItemContext<Item>,
): ItemOutcome<Item> {
  const permitted = resource.restrictReturnedRow?.(write) ?? write.resolved;
  const record = { ...permitted, ...resource.getServerFields?.(write) };
  const claimedRevision = Math.min(write.baseRevision ?? 0, revision);
  // A restricted version counts as the one before it, so that another user can return it whole.
  const returnedRevision = permitted === write.resolved ? claimedRevision : claimedRevision - 1;

  const previousHistory = storedRow
    ? keepRestoredRevision(storedRow.history, storedRow.revision, revision)
    : createHistory(returnedRevision);
  const checkpoint = { revision: returnedRevision, storedRevision: revision };
  const history = addCheckpoint(previousHistory, checkpoint);
  return { change: { row: { record, revision, history }, write } };
}
