import { hasSameJson } from '@/utils/collections';
import type { Change, SaveHistory, Snapshot, Values } from './saveHistory';

/** No parent enters these. */
const DERIVED_FIELDS = [
  'logIds',
  'updatedAt',
  'createdByUserId',
  'reportedByUserId',
  'fileStatus',
  'unrecordedFields',
  'importMetadata',
];

const REACTION_FIELDS = [
  'reaction',
  'symptoms',
  'reactionOnsetAt',
  'reactionDurationMinutes',
  'treatments',
  'reactionNote',
];

/** A concurrent change to one of these, in any log of the meal, can override any of them. */
const MEAL_SAFETY_FIELDS = [...REACTION_FIELDS, 'isRuledOut', 'deleted', 'amount', 'babyId'];

/** Fields that a parent sets together. */
const FIELD_GROUPS = [
  ['eatenAt', 'utcOffsetMinutes'],
  ['retryOverride', 'retryOverrideAt'],
  ['isAvoided', 'avoidReason'],
  ['ingredients', 'allergenIds'],
  ['state', 'startedAt', 'introducedAt'],
];

const listLines = (text: unknown) => (text ? String(text).split('\n') : []);
const listElements = (list: unknown) => ((list ?? []) as unknown[]).map(formatValue);
const listRanks = (ranking: string[]) => (rank: unknown) =>
  ranking.slice(0, ranking.indexOf(String(rank)) + 1);

/** Splits the value of each cautious field into the entries that no merge may drop. */
const ENTRY_LISTERS: Record<string, (value: unknown) => string[]> = {
  note: listLines,
  reactionNote: listLines,
  symptoms: listElements,
  treatments: listElements,
  knownAllergenIds: listElements,
  allergenIds: listElements,
  manualAllergenIds: listElements,
  ingredients: listElements,
  acknowledgedReactions: listElements,
  outcomes: (outcomes) =>
    ((outcomes ?? []) as Values[]).flatMap(({ answer }, index) =>
      listRanks(['cleared', 'allergy'])(answer).map((rank) => `${index} ${rank}`),
    ),
  reaction: listRanks(['mild', 'moderate', 'severe']),
  eczemaSeverity: listRanks(['mild', 'severe']),
  avoidReason: listRanks(['family_choice', 'intolerance', 'fpies', 'allergy']),
  isAvoided: listRanks(['true']),
};

/**
 * Whatever a parent entered must be present at the end, unless someone who had seen it replaced it,
 * or both changed one field. Returns a description of each entry for which that fails.
 */
export function listLosses(history: SaveHistory, finalRecords: Snapshot): string[] {
  return history.changes.flatMap((change) => {
    const finalRecord = finalRecords[change.key] ?? {};
    return listChangedFields(change)
      .filter(
        (field) =>
          hasLostEntry(history, change, field, finalRecord) ||
          hasLostValue(history, change, field, finalRecord),
      )
      .map((field) => formatLoss(history, change, field, finalRecord));
  });
}

export function listChangedFields({ before, after }: Change): string[] {
  return Object.keys(after).filter(
    (field) => !DERIVED_FIELDS.includes(field) && !hasSameJson(before[field], after[field]),
  );
}

/** An addition to a cautious field survives every conflict. Only a parent who saw it can drop it. */
function hasLostEntry(
  history: SaveHistory,
  change: Change,
  field: string,
  finalRecord: Values,
): boolean {
  function listEntries(record: Values): string[] {
    const isHidden = record.deleted && REACTION_FIELDS.includes(field);
    return isHidden ? [] : (ENTRY_LISTERS[field]?.(record[field]) ?? []);
  }

  function isRemoved(entry: string): boolean {
    return listLaterChanges(history, change).some(
      ({ before, after }) =>
        listEntries(before).includes(entry) && !listEntries(after).includes(entry),
    );
  }

  const previousEntries = ENTRY_LISTERS[field]?.(change.before[field]) ?? [];
  return listEntries(change.after)
    .filter((entry) => !previousEntries.includes(entry))
    .some((entry) => !listEntries(finalRecord).includes(entry) && !isRemoved(entry));
}

/** Any value, a correction too, holds unless it was replaced or a concurrent change contests it. */
function hasLostValue(
  history: SaveHistory,
  change: Change,
  field: string,
  finalRecord: Values,
): boolean {
  if (formatValue(finalRecord[field]) === formatValue(change.after[field])) return false;

  const fieldGroup = getFieldGroup(change, field);
  if (listLaterChanges(history, change).some((later) => changesAny(later, fieldGroup)))
    return false;

  const isMealSafetyField =
    change.key.startsWith('foodLogs/') && MEAL_SAFETY_FIELDS.includes(field);
  if (isMealSafetyField && hasMealConflict(history, change)) return false;

  const isCautious = isMealSafetyField || field in ENTRY_LISTERS || fieldGroup.includes('state');
  return !listUnsyncedChanges(history.changes, change)
    .filter((other) => other.key === change.key)
    .some((other) => {
      // A returned row does not say which fields changed, so each cautious field counts as contested.
      if (history.hasRestore && isCautious) return true;
      if (other.deviceIndex === change.deviceIndex || !changesAny(other, fieldGroup)) return false;
      return isCautious || formatValue(other.after[field]) === formatValue(finalRecord[field]);
    });
}

/** A parent sets a planned meal as a whole. */
function getFieldGroup({ key, after }: Change, field: string): string[] {
  if (key.startsWith('plannedMeals/')) return Object.keys(after);
  return FIELD_GROUPS.find((group) => group.includes(field)) ?? [field];
}

/** Reports whether the meal's reaction met a concurrent change, or a restored log, from `change` on. */
function hasMealConflict(history: SaveHistory, change: Change): boolean {
  const mealChanges = history.changes
    .filter((other) => changesAny(other, [...MEAL_SAFETY_FIELDS, 'foodId', 'mealId']))
    .filter((other) => sharesMeal(history, other, change));

  return mealChanges
    .filter(({ saveId }) => !change.syncedSaveIds.includes(saveId))
    .some(
      (later) =>
        later.before.deleted ||
        listUnsyncedChanges(mealChanges, later).some(
          (other) => other.deviceIndex !== later.deviceIndex,
        ),
    );
}

/** Returns the changes to the same record by a parent who may have seen `change`. */
function listLaterChanges({ changes }: SaveHistory, change: Change): Change[] {
  return changes.filter(
    (other) => other.key === change.key && other.possibleSaveIds.includes(change.saveId),
  );
}

/** Returns the changes of other saves that no complete sync had ordered before or after `change`. */
function listUnsyncedChanges(changes: Change[], change: Change): Change[] {
  return changes.filter(
    (other) =>
      other.saveId !== change.saveId &&
      !change.syncedSaveIds.includes(other.saveId) &&
      !other.syncedSaveIds.includes(change.saveId),
  );
}

function sharesMeal({ changes }: SaveHistory, first: Change, second: Change): boolean {
  const listMealIds = ({ key }: Change) =>
    changes.filter((other) => other.key === key).map(({ after }) => after.mealId);
  return listMealIds(first).some((mealId) => listMealIds(second).includes(mealId));
}

function changesAny(change: Change, fields: string[]): boolean {
  return listChangedFields(change).some((field) => fields.includes(field));
}

/** Returns JSON in which the order of keys and of elements does not matter. */
function formatValue(value: unknown): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  const parts = Array.isArray(value) ? value : Object.entries(value);
  return `[${parts.map(formatValue).sort().join()}]`;
}

function formatLoss(
  { changes }: SaveHistory,
  change: Change,
  field: string,
  finalRecord: Values,
): string {
  const saveLines = changes
    .filter((other) => other.key === change.key)
    .map((other) => {
      const values = listChangedFields(other).map(
        (name) => `${name}=${formatValue(other.after[name])}`,
      );
      return `save ${other.saveId}, ${other.action} on device ${other.deviceIndex} after syncing [${other.syncedSaveIds.join()}]: ${values.join(' ')}`;
    });
  return [
    `${change.key} lost ${field} of save ${change.saveId}, and has ${formatValue(finalRecord[field])}`,
    ...saveLines,
  ].join('\n');
}
