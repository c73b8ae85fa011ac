import type { Pool } from 'pg';
import type { BabyState } from '../babies/errors.js';
import type { BabyRecord } from '../babies/schemas.js';
import type { Queryable } from '../db/pool.js';
import { withHouseholdLock } from '../households/access.js';
import { listMembers } from '../households/queries.js';
import { eraseDetachedPhotoFiles } from '../photos/files.js';
import { findRows, setRevision, upsertRows } from '../records/queries.js';
import type { SyncedRecord } from '../records/record.js';
import type { SyncedResource } from '../records/resource.js';
import type { User } from '../user.js';
import { applyBabyRemovals } from './babyRemovals.js';
import { BatchResolver, type PushResult, type Resolution } from './batchResolver.js';
import { deleteDuplicateImports, listImportingSurvivorIds } from './duplicateImports.js';
import { listItemKeys, parseItem, type ParsedItem } from './parseItem.js';
import { getBatchSnapshot, insertRowsConditionally, type BatchSnapshot } from './pushQueries.js';
import { followBabyMerges, followTransfer } from './redirectItems.js';
import { RESOURCES } from './resources.js';

/** Even a new row of these tables can require further writes in its transaction. */
const TABLES_WITH_SIDE_EFFECTS = [RESOURCES.babies.table, RESOURCES.reactionPhotos.table];

interface Batch<Item> extends Omit<BatchSnapshot<Item>, 'babyRows'> {
  items: ParsedItem<Item>[];
  babies: BabyState[];
}

interface LoadedBatch<Item> extends Batch<Item>, BatchSnapshot<Item> {
  babies: BabyRecord[];
}

/**
 * Stores a batch in the user's household, and returns one result per input, in order. `revision` is
 * the household's, and must come from the statement that read `sessionUser`.
 */
export async function pushBatch<Item extends SyncedRecord>(
  pool: Pool,
  sessionUser: User,
  resource: SyncedResource<Item>,
  inputs: unknown[],
  revision?: number,
): Promise<PushResult<Item>[]> {
  const items = inputs.map((input) => parseItem(resource, input));

  if (revision !== undefined && isInsertOnly(resource, items)) {
    const results = await storeNewItems(pool, sessionUser, resource, items, revision);
    if (results) return results;
  }
  return withHouseholdLock(pool, sessionUser, (client, { user }) =>
    storeItems(client, user, resource, items),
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

  return withHouseholdLock(pool, sessionUser, async (client, { user }) => {
    const items = await followTransfer(client, { user, formerHouseholdId }, resource, pushedItems);
    const results = await storeItems(client, user, resource, items);
    return results.map((result) => ({ ...result, item: null }));
  });
}

/** The caller must hold the lock of `user.householdId`. */
export async function storeItems<Item extends SyncedRecord>(
  client: Queryable,
  user: User,
  resource: SyncedResource<Item>,
  items: ParsedItem<Item>[],
): Promise<PushResult<Item>[]> {
  const { householdId } = user;
  const batch = await loadBatch(client, householdId, resource, items);
  const { results, rows, revision } = await resolveBatch(client, user, resource, batch);
  if (rows.length === 0) return results;

  await upsertRows(client, resource, householdId, rows);
  let lastRevision =
    resource.table === RESOURCES.babies.table
      ? await applyBabyRemovals(client, householdId, batch.babyRows, revision)
      : revision;
  for (const babyId of listImportingSurvivorIds(batch.items, batch.babies)) {
    lastRevision = await deleteDuplicateImports(client, { householdId, babyId }, lastRevision);
  }
  await setRevision(client, householdId, lastRevision);
  await eraseDetachedPhotoFiles(client, householdId, lastRevision);
  return results;
}

/** A new imported log can also delete a duplicate. */
function isInsertOnly<Item extends SyncedRecord>(
  resource: SyncedResource<Item>,
  items: ParsedItem<Item>[],
): boolean {
  if (TABLES_WITH_SIDE_EFFECTS.includes(resource.table)) return false;
  return items.every(
    (item) => item.isValid && item.pushFields.baseRevision === null && !item.record.importMetadata,
  );
}

/**
 * Stores the usual batch in one statement, by resolving it as if its babies existed and its rows
 * did not. Returns null, having written nothing, if that was wrong or `revision` is outdated.
 */
async function storeNewItems<Item extends SyncedRecord>(
  pool: Pool,
  user: User,
  resource: SyncedResource<Item>,
  items: ParsedItem<Item>[],
  revision: number,
): Promise<PushResult<Item>[] | null> {
  const records = items.filter((item) => item.isValid).map((item) => item.record);
  const babyIds = resource.getBabyId ? [...new Set(records.map(resource.getBabyId))] : [];
  const babies = babyIds.map((id) => ({ id, deleted: false }));

  const batch = { items, babies, revision, storedRows: [] };
  const resolution = await resolveBatch(pool, user, resource, batch);
  const preconditions = { householdId: user.householdId, revision, babyIds, keys: records };
  const isStored = await insertRowsConditionally(pool, resource, preconditions, resolution);
  return isStored ? resolution.results : null;
}

async function loadBatch<Item extends SyncedRecord>(
  client: Queryable,
  householdId: string,
  resource: SyncedResource<Item>,
  pushedItems: ParsedItem<Item>[],
): Promise<LoadedBatch<Item>> {
  const snapshot = await getBatchSnapshot(client, resource, householdId, listItemKeys(pushedItems));
  const babies = snapshot.babyRows.map(({ record }) => record);
  const items = followBabyMerges(resource, pushedItems, babies);
  // The snapshot lacks the row of an item that a merge of babies has given another key.
  const storedRows = items.some((item, index) => item.key !== pushedItems[index]?.key)
    ? await findRows(client, resource, householdId, listItemKeys(items))
    : snapshot.storedRows;
  return { items, babies, ...snapshot, storedRows };
}

/** Applies the items in memory. */
async function resolveBatch<Item extends SyncedRecord>(
  client: Queryable,
  user: User,
  resource: SyncedResource<Item>,
  batch: Batch<Item>,
): Promise<Resolution<Item>> {
  const { householdId } = user;
  const { items, babies, revision } = batch;
  const deletedBabyIds = new Set(babies.filter((baby) => baby.deleted).map(({ id }) => id));
  // A row of a deleted baby is an empty tombstone, which has no values to merge.
  const storedRows = batch.storedRows.filter(
    ({ record }) => !resource.getBabyId || !deletedBabyIds.has(resource.getBabyId(record)),
  );

  const validItems = items.filter((item) => item.isValid);
  const hasReturnedRow = validItems.some((item) => item.pushFields.isReturned);
  const members = hasReturnedRow ? await listMembers(client, householdId) : [];
  const memberIds = members.map((member) => member.userId);

  const pushedRecords = validItems.map((item) => item.record);
  const completeRecord = await resource.loadCompletion?.(client, householdId, pushedRecords);

  const state = { user, revision, storedRows, babies, memberIds, completeRecord };
  return new BatchResolver(resource, state).resolveItems(items);
}
