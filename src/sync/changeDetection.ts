import type { Queryable } from '@/db/database';
import type { ChangeScope, SyncContext } from '@/sync/syncContext';

interface StoredValue {
  read: (transaction: Queryable) => Promise<unknown>;
  write: (transaction: Queryable) => Promise<void>;
}

export function hasSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** Runs `write`, and emits `scope` only if that changed the result of `read`. */
export async function writeAndEmitChange(
  { database, changes }: SyncContext,
  scope: ChangeScope,
  { read, write }: StoredValue,
): Promise<void> {
  let hasChanged = false;
  await database.runTransaction(async (transaction) => {
    const previousValue = await read(transaction);
    await write(transaction);
    hasChanged = !hasSameJson(previousValue, await read(transaction));
  });
  if (hasChanged) changes.emit(scope);
}
