import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';

/**
 * Returns a function that loads one value. The keys of one event loop iteration share a call of
 * `loadValues`, which must return one value per key, in order. Nothing is cached, and a key never
 * joins a call that has started, so each value is read after it was requested.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value> {
  let pendingKeys: Key[] = [];
  let pendingValues: Promise<Value[]> | undefined;

  async function loadPendingKeys(): Promise<Value[]> {
    await setImmediate();
    const keys = pendingKeys;
    pendingKeys = [];
    pendingValues = undefined;
    return loadValues(keys);
  }

  return async (key) => {
    const index = pendingKeys.push(key) - 1;
    pendingValues ??= loadPendingKeys();
    const value = (await pendingValues)[index];
    assert(value !== undefined, 'loadValues must return one value per key');
    return value;
  };
}
