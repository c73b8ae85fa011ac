import { getUnseenChanges, type ChangeHistory } from '../records/changeHistory.js';
import { NO_CHANGES, UNKNOWN_CHANGES, type FieldChanges } from '../records/merge.js';
import type { PushFields } from '../records/schemas.js';

export interface ChangesBySide {
  stored: FieldChanges;
  pushed: FieldChanges;
}

/** Returns what the stored row and a pushed item each changed without having seen the other. */
export function getChangesBySide(
  { revision, history }: { revision: number; history: ChangeHistory },
  { baseRevision, changedFields, edits = [], isReturned }: PushFields,
): ChangesBySide {
  const appliedEdit = history.appliedEdits.findLast(({ id }) =>
    edits.some((edit) => edit.id === id),
  );
  const stored = getUnseenChanges(history, baseRevision ?? 0, appliedEdit);

  if (appliedEdit) {
    const laterEdits = edits.slice(edits.findIndex(({ id }) => id === appliedEdit.id) + 1);
    const pushed = {
      changedFields: laterEdits.flatMap((edit) => edit.fields ?? []),
      hasUnknownChanges: laterEdits.some((edit) => edit.fields === null),
    };
    return { stored, pushed };
  }
  if (isReturned) return { stored, pushed: UNKNOWN_CHANGES };
  // A new record that names fields has defaults in all others.
  if (changedFields && (baseRevision !== null || changedFields.length > 0)) {
    return { stored, pushed: { changedFields, hasUnknownChanges: false } };
  }
  // The item names no fields, or both sides created the record.
  const isConflict = baseRevision !== revision;
  return { stored: isConflict ? UNKNOWN_CHANGES : NO_CHANGES, pushed: UNKNOWN_CHANGES };
}
