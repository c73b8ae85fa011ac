import type { ErrorBody } from '../http/errors.js';

export function createDeletedBabyError(babyId: string): ErrorBody {
  return { code: 'baby_deleted', message: `Baby ${babyId} was deleted` };
}

export function createMissingBabyError(babyId: string): ErrorBody {
  return { code: 'baby_not_found', message: `The household has no baby ${babyId}` };
}
