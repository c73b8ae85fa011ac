import type { Queryable } from '@/db/database';
import type { ChangeScope, SyncContext } from '@/sync/syncContext';
import { hasSameJson } from '@/utils/collections';

interface StoredValue {
  read: (transaction: Queryable) => Promise<unknown>;
  write: (transaction: Queryable) => Promise<void>;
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
