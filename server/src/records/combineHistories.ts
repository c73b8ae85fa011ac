import { mayHaveChanged, mergeRecords, UNKNOWN_CHANGES, type Side } from './merge.js';
import type { SyncedRecord } from './record.js';
import type { SyncedResource } from './resource.js';

/** Merges a record that shares no version with `stored`, so every stored value counts as unseen. */
export function combineHistories<Item extends SyncedRecord>(
  { mergeRules, transferRules }: SyncedResource<Item>,
  stored: Item,
  { isDuplicate, ...side }: Side<Item> & { isDuplicate: boolean },
): Item {
  const merged = mergeRecords({ ...UNKNOWN_CHANGES, record: stored }, side, mergeRules);
  const changes = Object.entries(side.record).filter(([field]) => mayHaveChanged(side, field));
  const incoming: Item = { ...stored, ...Object.fromEntries(changes) };
  const combined = transferRules.combineRecords?.({ merged, stored, incoming, isDuplicate });
  const { updatedAt } = stored.updatedAt > side.record.updatedAt ? stored : side.record;
  return { ...(combined ?? merged), updatedAt };
}
