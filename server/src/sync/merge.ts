import type { SyncedRecord } from './resource.js';

/** Returns the record with the later `updatedAt`, and the stored one on a tie. */
export function getLastUpdated<Item extends SyncedRecord>(stored: Item, pushed: Item): Item {
  return pushed.updatedAt > stored.updatedAt ? pushed : stored;
}

export function getUnion<Value>(first: Value[], second: Value[]): Value[] {
  return [...new Set([...first, ...second])];
}
