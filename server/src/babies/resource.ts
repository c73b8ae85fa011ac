import type { ErrorBody } from '../http/errors.js';
import { getAuthorId } from '../records/authorship.js';
import type { Side } from '../records/merge.js';
import { getHigherRanked, getUnion } from '../records/mergeValues.js';
import type { SyncedResource, Write } from '../records/resource.js';
import { ECZEMA_SEVERITIES } from '../shared/babyMerges.js';
import { createDeletedBabyError } from './errors.js';
import { babyKeySchema, babyRecordSchema, type BabyRecord } from './schemas.js';
import { babyTransferRules } from './transferRules.js';

/** A deletion is final. */
function keepTombstone(
  merged: BabyRecord,
  stored: Side<BabyRecord>,
  pushed: Side<BabyRecord>,
): BabyRecord {
  return [stored.record, pushed.record].find((baby) => baby.deleted) ?? merged;
}

/** Returns the action of `write` that only the owner may take, unless the user is the owner. */
function findForbiddenAction({ stored, resolved, user }: Write<BabyRecord>): string | undefined {
  if (user.role === 'owner' || stored?.deleted) return undefined;
  if (resolved.deleted) {
    if (resolved.mergedIntoBabyId) return `merge baby ${resolved.id}`;
    // Without a stored row, the user deleted their own baby before its first push.
    const isCreator = !stored || stored.createdByUserId === user.id;
    return isCreator ? undefined : `delete baby ${resolved.id}`;
  }

  const removedId = stored?.knownAllergenIds.find((id) => !resolved.knownAllergenIds.includes(id));
  return removedId && `remove "${removedId}" from knownAllergenIds`;
}

function findBabyRejection(write: Write<BabyRecord>): ErrorBody | undefined {
  const { stored, pushed } = write;
  if (stored?.deleted) {
    const needsLiveBaby = !pushed.deleted || (pushed.mergedIntoBabyId && !stored.mergedIntoBabyId);
    if (needsLiveBaby) return createDeletedBabyError(stored.id);
  }

  const action = findForbiddenAction(write);
  return action ? { code: 'owner_required', message: `Only the owner can ${action}` } : undefined;
}

/** A deletion or a removed allergy waits for the owner's phone to return it. */
function restrictReturnedBaby(write: Write<BabyRecord>): BabyRecord {
  const { stored, resolved } = write;
  if (!stored || !findForbiddenAction(write)) return resolved;
  if (stored.deleted || resolved.deleted) return stored;
  return {
    ...resolved,
    knownAllergenIds: getUnion(stored.knownAllergenIds, resolved.knownAllergenIds),
  };
}

/** A returned row without a creator may include a merge that the backup lacks. */
function getBabyServerFields(write: Write<BabyRecord>): Partial<BabyRecord> {
  const { pushed, stored, resolved, isReturned } = write;
  if (pushed.deleted || resolved.deleted || stored?.deleted) return {};
  if (!stored) return { createdByUserId: getAuthorId(write, pushed.createdByUserId) };
  const isCreatorCleared = isReturned && pushed.createdByUserId === null;
  return { createdByUserId: isCreatorCleared ? null : stored.createdByUserId };
}

export const babyResource: SyncedResource<BabyRecord> = {
  name: 'Baby',
  path: '/babies',
  table: 'babies',
  keySchema: babyKeySchema,
  schema: babyRecordSchema,
  columns: {
    id: ['id', 'uuid'],
    name: ['name', 'text'],
    birthDate: ['birth_date', 'date'],
    dueDate: ['due_date', 'date'],
    feedingStyle: ['feeding_style', 'text'],
    foodSource: ['food_source', 'text'],
    knownAllergenIds: ['known_allergen_ids', 'text[]'],
    eczemaSeverity: ['eczema_severity', 'text'],
    diet: ['diet', 'text'],
    createdByUserId: ['created_by_user_id', 'uuid'],
    mergedIntoBabyId: ['merged_into_baby_id', 'uuid'],
    createdAt: ['created_at', 'timestamptz'],
    updatedAt: ['updated_at', 'timestamptz'],
    deleted: ['deleted', 'boolean'],
  },
  tombstoneField: 'mergedIntoBabyId',
  getBabyId: null,
  mergeRules: {
    cautiousFields: {
      knownAllergenIds: getUnion,
      eczemaSeverity: (stored, pushed) => getHigherRanked(ECZEMA_SEVERITIES, stored, pushed),
    },
    applyRecordRules: keepTombstone,
  },
  transferRules: babyTransferRules,
  getServerFields: getBabyServerFields,
  findRejection: findBabyRejection,
  restrictReturnedRow: restrictReturnedBaby,
};
