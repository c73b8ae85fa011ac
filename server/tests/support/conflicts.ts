import { randomUUID } from 'node:crypto';
import type { Stored } from '../../src/records/record.js';
import type { Account } from './accounts.js';
import { pushRecords, storeRecord } from './sync.js';

/** Returns the item that a phone pushes after it made `changes` to `row`. */
export function buildEdit<Item extends object>(row: Stored<Item>, changes: NoInfer<Partial<Item>>) {
  const changedFields = Object.keys(changes).filter((field) => field !== 'updatedAt');
  const edits = [{ id: randomUUID(), fields: changedFields }];
  return { ...row, ...changes, baseRevision: row.revision, changedFields, edits };
}

/** Pushes each item in a request of its own, and returns the row in the last result. */
export async function pushInOrder<Item extends object>(
  account: Account,
  path: string,
  items: Item[],
) {
  let row: Stored<Item> | null | undefined;
  for (const item of items) {
    const [result] = await pushRecords(account, path, [item]);
    if (result?.error) throw new Error(`The item was rejected: ${result.error.message}`);
    row = result?.item;
  }
  if (!row) throw new Error('items must not be empty');
  return row;
}

/** Stores `record`, pushes each of `changes` from a phone that saw no other, and returns the row. */
export async function pushConcurrentEdits<Item extends object>(
  account: Account,
  path: string,
  record: Item,
  changes: NoInfer<Partial<Item>>[],
) {
  const row = await storeRecord(account, path, record);
  const items = changes.map((change) => buildEdit(row, change));
  return pushInOrder(account, path, items);
}

/** For `describe.each`: a merge must not depend on which push arrives first. */
export const ARRIVAL_ORDERS = [
  { order: 'first', orderItems: <Item>(items: Item[]) => items },
  { order: 'second', orderItems: <Item>(items: Item[]) => items.toReversed() },
];
