import type { Pool } from 'pg';
import type { User } from '../account/schemas.js';
import type { Queryable } from '../db/pool.js';
import { withHouseholdLock } from '../households/access.js';
import { listMembers } from '../households/queries.js';
import { eraseDetachedPhotoFiles } from '../photos/files.js';
import { findRows, setRevision, upsertRows } from '../records/queries.js';
import type { SyncedRecord } from '../records/record.js';
import type { SyncedResource } from '../records/resource.js';
import { deleteRecordsOfDeletedBabies, findBabyErrors } from './babyScope.js';
import { BatchResolver, type PushResult } from './batchResolver.js';
import { parseItem, type ParsedItem } from './parseItem.js';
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

/** The caller must hold the lock of `user.householdId`, whose counter is at `revision`. */
export async function storeItems<Item extends SyncedRecord>(
  client: Queryable,
  { user, revision }: { user: User; revision: number },
  resource: SyncedResource<Item>,
  items: ParsedItem<Item>[],
): Promise<PushResult<Item>[]> {
  const { householdId } = user;
  const validItems = items.filter((item) => item.isValid);
  const keys = items.map((item) => item.key).filter((key) => key !== undefined);
  const storedRows = await findRows(client, resource, householdId, keys);

  const records = [...validItems, ...storedRows].map(({ record }) => record);
  const babyIds = new Set(resource.getBabyId && records.map(resource.getBabyId));
  const errorsByBabyId = await findBabyErrors(client, householdId, [...babyIds]);

  const hasReturnedRow = validItems.some((item) => item.pushFields.isReturned);
  const members = hasReturnedRow ? await listMembers(client, householdId) : [];
  const memberIds = members.map((member) => member.userId);

  const pushedRecords = validItems.map((item) => item.record);
  const completeRecord = await resource.loadCompletion?.(client, householdId, pushedRecords);

  const state = { user, revision, storedRows, errorsByBabyId, memberIds, completeRecord };
  const resolver = new BatchResolver(resource, state);
  const results = resolver.resolveItems(items);

  const changes = resolver.getChanges();
  if (changes.rows.length === 0) return results;

  await upsertRows(client, resource, householdId, changes.rows);
  await setRevision(client, householdId, changes.revision);
  const isBabyBatch = resource.table === RESOURCES.babies.table;
  if (isBabyBatch && changes.rows.some(({ record }) => record.deleted)) {
    await deleteRecordsOfDeletedBabies(client, householdId);
  }
  await eraseDetachedPhotoFiles(client, householdId, changes.revision);
  return results;
}
