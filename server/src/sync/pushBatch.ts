import type { Pool } from 'pg';
import type { User } from '../account/schemas.js';
import { findBabyErrors } from '../babies/babyErrors.js';
import { withHouseholdLock } from '../households/access.js';
import { BatchResolver, type PushResult } from './batchResolver.js';
import { parseItem } from './parseItem.js';
import { setRevision } from './queries.js';
import type { SyncedRecord, SyncedResource } from './resource.js';

/** Stores a batch in the user's household, and returns one result per input, in order. */
export function pushBatch<Key, Item extends Key & SyncedRecord>(
  pool: Pool,
  sessionUser: User,
  resource: SyncedResource<Key, Item>,
  inputs: unknown[],
): Promise<PushResult<Item>[]> {
  const { householdId } = sessionUser;
  const items = inputs.map((input) => parseItem(resource, input));
  const keys = items.map((item) => item.key).filter((key) => key !== undefined);
  const records = items.filter((item) => item.isValid).map((item) => item.record);
  const babyIds = new Set(resource.getBabyId && records.map(resource.getBabyId));

  return withHouseholdLock(pool, sessionUser, async (client, { user, revision }) => {
    const storedRows = await resource.findRows(client, householdId, keys);
    const errorsByBabyId = await findBabyErrors(client, householdId, [...babyIds]);

    const resolver = new BatchResolver(resource, { user, revision, storedRows, errorsByBabyId });
    const results = items.map((item) => resolver.resolveItem(item));

    const changes = resolver.getChanges();
    if (changes.rows.length > 0) {
      await resource.upsertRows(client, householdId, changes.rows);
      await setRevision(client, householdId, changes.revision);
    }
    return results;
  });
}
