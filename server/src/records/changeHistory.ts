import type { FieldChanges } from './merge.js';

const MAX_APPLIED_EDIT_COUNT = 20;
/** A restore advances the counters to the time in microseconds, far beyond one epoch's revisions. */
const MAX_EPOCH_REVISION_COUNT = 1_000_000;

/** Lets a phone that lost the response repeat or continue its push without a conflict. */
interface AppliedEdit {
  /** The id of the push's last edit. */
  id: string;
  revision: number;
  /** The fields that others had changed without that phone having seen it. */
  unseenFields: string[];
}

/** A version that the row includes, although its changes are not known by field. */
interface Checkpoint {
  /** The version's revision as phones know it. */
  revision: number;
  /** The first revision of this database that includes the version. */
  storedRevision: number;
}

/** What the server keeps beside each row, to tell which changes a phone has not seen. */
export interface ChangeHistory {
  createdRevision: number;
  /** The revision of the last change to each field that changed after the row's creation. */
  fieldRevisions: Record<string, number>;
  appliedEdits: AppliedEdit[];
  checkpoints: Checkpoint[];
  /** Set once the key is shared by records of separate histories. An earlier edit saw only one. */
  combinedRevision?: number;
}

export function createHistory(createdRevision: number): ChangeHistory {
  return { createdRevision, fieldRevisions: {}, appliedEdits: [], checkpoints: [] };
}

/** Returns the history of a row that was stored without one, and is now at `revision`. */
export function createUnknownHistory(revision: number): ChangeHistory {
  return addCheckpoint(createHistory(0), { revision, storedRevision: revision });
}

export function getFieldRevision(history: ChangeHistory, field: string): number {
  return history.fieldRevisions[field] ?? history.createdRevision;
}

/** Returns what others changed after `baseRevision`. `appliedEdit` is the phone's own change. */
export function getUnseenChanges(
  history: ChangeHistory,
  baseRevision: number,
  appliedEdit?: AppliedEdit,
): FieldChanges {
  const sinceRevision = appliedEdit?.revision ?? baseRevision;
  const laterFields = Object.keys(history.fieldRevisions).filter(
    (field) => getFieldRevision(history, field) > sinceRevision,
  );
  const hasUnseenCheckpoint = history.checkpoints.some(
    ({ revision, storedRevision }) =>
      baseRevision < storedRevision && !includesRevision(baseRevision, revision),
  );
  return {
    changedFields: [...laterFields, ...(appliedEdit?.unseenFields ?? [])],
    hasUnknownChanges: history.createdRevision > sinceRevision || hasUnseenCheckpoint,
  };
}

/** Reports whether a row at `rowRevision` already includes the version that had `revision`. */
export function includesVersion(
  history: ChangeHistory,
  rowRevision: number,
  revision: number,
): boolean {
  const knownRevisions = [rowRevision, ...history.checkpoints.map((entry) => entry.revision)];
  return knownRevisions.some((knownRevision) => includesRevision(knownRevision, revision));
}

export function setFieldRevisions(
  history: ChangeHistory,
  fields: string[],
  revision: number,
): ChangeHistory {
  const revisions = Object.fromEntries(fields.map((field) => [field, revision]));
  return { ...history, fieldRevisions: { ...history.fieldRevisions, ...revisions } };
}

export function addAppliedEdit(history: ChangeHistory, edit: AppliedEdit): ChangeHistory {
  const appliedEdits = [...history.appliedEdits, edit].slice(-MAX_APPLIED_EDIT_COUNT);
  return { ...history, appliedEdits };
}

export function addCheckpoint(history: ChangeHistory, checkpoint: Checkpoint): ChangeHistory {
  return { ...history, checkpoints: [...history.checkpoints, checkpoint] };
}

export function markCombined(history: ChangeHistory, revision: number): ChangeHistory {
  return { ...history, combinedRevision: revision };
}

/** For a row whose new key was free: only a record created under that key has another history. */
export function markRekeyed(history: ChangeHistory): ChangeHistory {
  return markCombined(history, history.combinedRevision ?? 1);
}

/** Keeps the revision that a row had in a backup, when its first write after the restore replaces it. */
export function keepRestoredRevision(
  history: ChangeHistory,
  rowRevision: number,
  nextRevision: number,
): ChangeHistory {
  if (isSameEpoch(rowRevision, nextRevision)) return history;
  return addCheckpoint(history, { revision: rowRevision, storedRevision: 0 });
}

/** A later revision includes an earlier one only if no restore lies between them. */
function includesRevision(revision: number, otherRevision: number): boolean {
  return revision >= otherRevision && isSameEpoch(revision, otherRevision);
}

function isSameEpoch(firstRevision: number, secondRevision: number): boolean {
  return Math.abs(firstRevision - secondRevision) < MAX_EPOCH_REVISION_COUNT;
}
