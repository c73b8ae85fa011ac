import type { Queryable } from '../db/pool.js';
import type { ErrorBody } from '../http/errors.js';
import { findBabies } from './queries.js';

export function createDeletedBabyError(babyId: string): ErrorBody {
  return { code: 'baby_deleted', message: `Baby ${babyId} was deleted` };
}

function createMissingBabyError(babyId: string): ErrorBody {
  return { code: 'baby_not_found', message: `The household has no baby ${babyId}` };
}

/** Returns an error for each of `babyIds` that is missing from the household or deleted. */
export async function findBabyErrors(
  client: Queryable,
  householdId: string,
  babyIds: string[],
): Promise<Map<string, ErrorBody>> {
  const errorsByBabyId = new Map<string, ErrorBody>();
  if (babyIds.length === 0) return errorsByBabyId;

  const keys = babyIds.map((id) => ({ id }));
  const babies = await findBabies(client, householdId, keys);
  for (const babyId of babyIds) {
    const baby = babies.find(({ id }) => id === babyId);
    if (!baby) errorsByBabyId.set(babyId, createMissingBabyError(babyId));
    else if (baby.deleted) errorsByBabyId.set(babyId, createDeletedBabyError(babyId));
  }
  return errorsByBabyId;
}
