import { listDifferingFields, type FieldOf, type SyncedRecord } from './record.js';

/** What one side changed without the other side having seen it. */
export interface FieldChanges {
  changedFields: string[];
  /** True when any other field may have changed too. */
  hasUnknownChanges: boolean;
}

export interface Side<Item> extends FieldChanges {
  record: Item;
}

type ValueOf<Item, Field extends string> = Extract<Item, Record<Field, unknown>>[Field];

type MergeValues<Value> = (stored: Value, pushed: Value) => Value;

export interface MergeRules<Item> {
  /** Replace "the later edit wins" for a field that both sides changed. */
  cautiousFields: { [Field in FieldOf<Item>]?: MergeValues<ValueOf<Item, Field>> };
  /** Fields that form one value. A change to one counts as a change to all. */
  linkedFields?: FieldOf<Item>[][];
  /** Applies the rules that involve several fields to the result of the merge by field. */
  applyRecordRules?: (merged: Item, stored: Side<Item>, pushed: Side<Item>) => Item;
}

export const NO_CHANGES: FieldChanges = { changedFields: [], hasUnknownChanges: false };
export const UNKNOWN_CHANGES: FieldChanges = { changedFields: [], hasUnknownChanges: true };

/** Merges a pushed record into the stored one. A field that one side changed takes its value. */
export function mergeRecords<Item extends SyncedRecord>(
  storedSide: Side<Item>,
  pushedSide: Side<Item>,
  { cautiousFields, linkedFields = [], applyRecordRules }: MergeRules<Item>,
): Item {
  const stored = addLinkedFields(storedSide, linkedFields);
  const pushed = addLinkedFields(pushedSide, linkedFields);
  const mergersByField = cautiousFields as Partial<Record<string, MergeValues<unknown>>>;

  const mergedValues = listDifferingFields(pushed.record, stored.record)
    .filter((field) => mayHaveChanged(pushed, field))
    .map((field) => [field, mergeField(stored, pushed, field, mergersByField[field])] as const);
  const merged: Item = { ...stored.record, ...Object.fromEntries(mergedValues) };
  return applyRecordRules?.(merged, stored, pushed) ?? merged;
}

export function hasChanges({ changedFields, hasUnknownChanges }: FieldChanges): boolean {
  return hasUnknownChanges || changedFields.length > 0;
}

export function mayHaveChanged(changes: FieldChanges, field: string): boolean {
  return changes.hasUnknownChanges || changes.changedFields.includes(field);
}

function mergeField(
  stored: Side<SyncedRecord>,
  pushed: Side<SyncedRecord>,
  field: string,
  mergeValues: MergeValues<unknown> | undefined,
): unknown {
  if (!mayHaveChanged(stored, field)) return pushed.record[field];
  if (mergeValues) return mergeValues(stored.record[field], pushed.record[field]);

  const isPushedLater = pushed.record.updatedAt > stored.record.updatedAt;
  const [later, earlier] = isPushedLater ? [pushed, stored] : [stored, pushed];
  // A known change outranks a possible one. Of two possible changes, a value outranks null.
  const author = [later, earlier].find((side) => side.changedFields.includes(field));
  return author ? author.record[field] : (later.record[field] ?? earlier.record[field]);
}

function addLinkedFields<Item>(side: Side<Item>, linkedFields: string[][]): Side<Item> {
  const changedGroups = linkedFields.filter((group) =>
    group.some((field) => side.changedFields.includes(field)),
  );
  return { ...side, changedFields: [...side.changedFields, ...changedGroups.flat()] };
}
