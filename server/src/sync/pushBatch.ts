import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { withHouseholdLock } from '../households/access.js';
import { listMembers } from '../households/queries.js';
import { eraseDetachedPhotoFiles } from '../photos/files.js';
import { findRows, listRows, setRevision, upsertRows } from '../records/queries.js';
import type { SyncedRecord } from '../records/record.js';
import type { SyncedResource } from '../records/resource.js';
import type { User } from '../user.js';
import { applyBabyRemovals } from './babyRemovals.js';
import { BatchResolver, type PushResult } from './batchResolver.js';
import { parseItem, type ParsedItem } from './parseItem.js';
import { followBabyMerges, followTransfer } from './redirectItems.js';
import { RESOURCES } from './resources.js';

/** Stores a batch in the user's household, and returns one result per input, in order. */
export function pushBatch<Item extends SyncedRecord>(
  pool: Pool,
  sessionUser: User,
  resource: SyncedResource<Item>,
  inputs: unknown[],
): Promise<PushResult<Item>[]> {
  const items = inputs.map((input) => parseItem(resource, input));

  return withHouseholdLock(pool, sessionUser, (client, lock) =>
    storeItems(client, lock, resource, items),
  );
}

/**
 * Like pushBatch, for a phone that has not heard that the user moved `formerHouseholdId` into their
 * household. The results hold no rows, since that phone still uses the former ids.
 */
export function pushTransferredBatch<Item extends SyncedRecord>(
  pool: Pool,
  sessionUser: User,
  resource: SyncedResource<Item>,
  { formerHouseholdId, items: inputs }: { formerHouseholdId: string; items: unknown[] },
): Promise<PushResult<Item>[]> {
  const pushedItems = inputs.map((input) => parseItem(resource, input));

  return withHouseholdLock(pool, sessionUser, async (client, lock) => {
    const origin = { user: lock.user, formerHouseholdId };
    const items = await followTransfer(client, origin, resource, pushedItems);
    const results = await storeItems(client, lock, resource, items);
    return results.map((result) => ({ ...result, item: null }));
  });
}

/** The caller must hold the lock of `user.householdId`, whose counter is at `revision`. */
export async function storeItems<Item extends SyncedRecord>(
  client: Queryable,
  { user, revision }: { user: User; revision: number },
  resource: SyncedResource<Item>,
  pushedItems: ParsedItem<Item>[],
): Promise<PushResult<Item>[]> {
  const { householdId } = user;
  const babyRows = await listRows(client, RESOURCES.babies, householdId);
  const babies = babyRows.map(({ record }) => record);
  const deletedBabyIds = new Set(babies.filter((baby) => baby.deleted).map(({ id }) => id));

  const items = followBabyMerges(resource, pushedItems, babies);
  const validItems = items.filter((item) => item.isValid);
  const keys = items.map((item) => item.key).filter((key) => key !== undefined);
  // A row of a deleted baby is an empty tombstone, which has no values to merge.
  const storedRows = (await findRows(client, resource, householdId, keys)).filter(
    ({ record }) => !resource.getBabyId || !deletedBabyIds.has(resource.getBabyId(record)),
  );

  const hasReturnedRow = validItems.some((item) => item.pushFields.isReturned);
  const members = hasReturnedRow ? await listMembers(client, householdId) : [];
  const memberIds = members.map((member) => member.userId);

  const pushedRecords = validItems.map((item) => item.record);
  const completeRecord = await resource.loadCompletion?.(client, householdId, pushedRecords);

  const state = { user, revision, storedRows, babies, memberIds, completeRecord };
  const resolver = new BatchResolver(resource, state);
  const results = resolver.resolveItems(items);

  const changes = resolver.getChanges();
  if (changes.rows.length === 0) return results;

  await upsertRows(client, resource, householdId, changes.rows);
  const lastRevision =
    resource.table === RESOURCES.babies.table
      ? await applyBabyRemovals(client, householdId, babyRows, changes.revision)
      : changes.revision;
  await setRevision(client, householdId, lastRevision);
  await eraseDetachedPhotoFiles(client, householdId, lastRevision);
  return results;
}
