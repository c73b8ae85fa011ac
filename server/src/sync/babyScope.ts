import { createDeletedBabyError, createMissingBabyError } from '../babies/errors.js';
import { findDeletedFlags } from '../babies/queries.js';
import type { Queryable } from '../db/pool.js';
import type { ErrorBody } from '../http/errors.js';
import { RECORD_TYPES, RESOURCES } from './resources.js';

/** Returns an error for each of `babyIds` that is missing from the household or deleted. */
export async function findBabyErrors(
  client: Queryable,
  householdId: string,
  babyIds: string[],
): Promise<Map<string, ErrorBody>> {
  const errorsByBabyId = new Map<string, ErrorBody>();
  if (babyIds.length === 0) return errorsByBabyId;

  const deletedFlags = await findDeletedFlags(client, householdId, babyIds);
  for (const babyId of babyIds) {
    if (!deletedFlags.has(babyId)) errorsByBabyId.set(babyId, createMissingBabyError(babyId));
    else if (deletedFlags.get(babyId)) errorsByBabyId.set(babyId, createDeletedBabyError(babyId));
  }
  return errorsByBabyId;
}

/** Deletes the records of every type that belong to the household's deleted babies. */
export async function deleteRecordsOfDeletedBabies(
  client: Queryable,
  householdId: string,
): Promise<void> {
  const resources = RECORD_TYPES.map((type) => RESOURCES[type]);
  for (const { table } of resources.filter((resource) => resource.getBabyId)) {
    await client.query(
      `DELETE FROM ${table}
       WHERE household_id = $1
         AND baby_id IN (SELECT id FROM babies WHERE household_id = $1 AND deleted)`,
      [householdId],
    );
  }
}
