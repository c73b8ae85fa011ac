import type { ErrorBody } from '../http/errors.js';
import { getUnion, getLastUpdated } from '../sync/merge.js';
import type { SyncedResource, Write } from '../sync/resource.js';
import { createDeletedBabyError } from './babyErrors.js';
import { findBabies, upsertBabies } from './queries.js';
import { babyKeySchema, babyRecordSchema, type BabyKey, type BabyRecord } from './schemas.js';

/** A deletion is final. Otherwise the later edit wins, and keeps the allergies of both. */
function mergeBabies(stored: BabyRecord, pushed: BabyRecord): BabyRecord {
  if (stored.deleted) return stored;
  if (pushed.deleted) return pushed;
  return {
    ...getLastUpdated(stored, pushed),
    knownAllergenIds: getUnion(stored.knownAllergenIds, pushed.knownAllergenIds),
  };
}

function findOwnerOnlyAction({ stored, resolved }: Write<BabyRecord>): string | undefined {
  if (stored?.deleted) return undefined;
  if (resolved.deleted) return `delete baby ${resolved.id}`;

  const removedId = stored?.knownAllergenIds.find((id) => !resolved.knownAllergenIds.includes(id));
  return removedId && `remove "${removedId}" from knownAllergenIds`;
}

function findBabyRejection(write: Write<BabyRecord>): ErrorBody | undefined {
  const { stored, pushed, user } = write;
  if (stored?.deleted && !pushed.deleted) return createDeletedBabyError(stored.id);
  if (user.role === 'owner') return undefined;

  const action = findOwnerOnlyAction(write);
  return action ? { code: 'owner_required', message: `Only the owner can ${action}` } : undefined;
}

export const babyResource: SyncedResource<BabyKey, BabyRecord> = {
  name: 'Baby',
  path: '/babies',
  keySchema: babyKeySchema,
  schema: babyRecordSchema,
  formatKey: (key) => key.id,
  findRows: findBabies,
  upsertRows: upsertBabies,
  merge: mergeBabies,
  findRejection: findBabyRejection,
};
