/*
 * Release 1.0 erases the queued and flagged records of a baby whose row has `deleted: true`. It only
 * hides a baby whose row has no `deleted`, and still pushes those records, which reach the survivor.
 * So it receives a merged baby's tombstone without that field.
 */
import type { Pool } from 'pg';
import type { BabyRecord } from '../babies/schemas.js';
import { withHouseholdLock } from '../households/access.js';
import { findRows, setRevision, upsertRows } from '../records/queries.js';
import type { User } from '../user.js';
import type { PushResult } from './batchResolver.js';
import { listItemKeys, parseItem } from './parseItem.js';
import { pushBatch } from './pushBatch.js';
import { RESOURCES } from './resources.js';
import type { Changes } from './schemas.js';

function isMergeTombstone(baby: unknown): baby is object {
  return baby instanceof Object && 'mergedIntoBabyId' in baby && !('name' in baby);
}

function omitDeletedField<Baby>(baby: Baby): Baby {
  return isMergeTombstone(baby) ? { ...baby, deleted: undefined } : baby;
}

/** `pageJson` is the text of a `Changes` object. */
export function convertPageForRelease1(pageJson: string): string {
  if (!pageJson.includes('"mergedIntoBabyId"')) return pageJson;
  const page = JSON.parse(pageJson) as Changes;
  return JSON.stringify({ ...page, babies: page.babies.map(omitDeletedField) });
}

export async function pushRelease1Babies(
  pool: Pool,
  user: User,
  inputs: unknown[],
): Promise<PushResult<BabyRecord>[]> {
  // After a restore, the phone pushes each tombstone as it received it.
  const items = inputs.map((input) =>
    isMergeTombstone(input) ? { deleted: true, ...input } : input,
  );
  const results = await pushBatch(pool, user, RESOURCES.babies, items);
  await reissueMergeTombstones(
    pool,
    user,
    inputs.filter((input) => !isMergeTombstone(input)),
  );
  return results.map((result) => ({ ...result, item: omitDeletedField(result.item) }));
}

/** The phone skips a pulled row while its own edit is queued, and would go on showing that baby. */
function reissueMergeTombstones(pool: Pool, user: User, editedBabies: unknown[]): Promise<void> {
  const { householdId } = user;
  const keys = listItemKeys(editedBabies.map((input) => parseItem(RESOURCES.babies, input)));

  return withHouseholdLock(pool, user, async (client, { revision }) => {
    const rows = (await findRows(client, RESOURCES.babies, householdId, keys))
      .filter(({ record }) => record.deleted && record.mergedIntoBabyId)
      .map((row, index) => ({ ...row, revision: revision + index + 1 }));
    if (rows.length === 0) return;

    await upsertRows(client, RESOURCES.babies, householdId, rows);
    await setRevision(client, householdId, revision + rows.length);
  });
}
