import type { ErrorBody } from '../http/errors.js';
import type { BabyRecord } from './schemas.js';

export type BabyState = Pick<BabyRecord, 'id' | 'deleted'>;

export function createDeletedBabyError(babyId: string): ErrorBody {
  return { code: 'baby_deleted', message: `Baby ${babyId} was deleted` };
}

function createMissingBabyError(babyId: string): ErrorBody {
  return { code: 'baby_not_found', message: `The household has no baby ${babyId}` };
}

/** Returns an error if `babyId` is missing from `babies` or deleted. */
export function findBabyError(babies: BabyState[], babyId: string): ErrorBody | undefined {
  const baby = babies.find(({ id }) => id === babyId);
  if (!baby) return createMissingBabyError(babyId);
  return baby.deleted ? createDeletedBabyError(babyId) : undefined;
}
