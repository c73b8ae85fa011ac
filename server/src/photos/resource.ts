import type { Side } from '../records/merge.js';
import { getUnion } from '../records/mergeValues.js';
import type { SyncedResource } from '../records/resource.js';
import { replaceBabyId } from '../records/transferRules.js';
import { photoKeySchema, reactionPhotoSchema, type ReactionPhoto } from './schemas.js';

/** A parent's removal of a photo is final. */
function keepRemoval(
  merged: ReactionPhoto,
  stored: Side<ReactionPhoto>,
  pushed: Side<ReactionPhoto>,
): ReactionPhoto {
  return { ...merged, deleted: stored.record.deleted || pushed.record.deleted };
}

export const reactionPhotoResource: SyncedResource<ReactionPhoto> = {
  name: 'ReactionPhoto',
  path: '/photos',
  table: 'reaction_photos',
  keySchema: photoKeySchema,
  schema: reactionPhotoSchema,
  columns: {
    id: ['id', 'uuid'],
    babyId: ['baby_id', 'uuid'],
    mealId: ['meal_id', 'uuid'],
    logIds: ['log_ids', 'uuid[]'],
    fileStatus: ['file_status', 'text'],
    createdAt: ['created_at', 'timestamptz'],
    updatedAt: ['updated_at', 'timestamptz'],
    deleted: ['deleted', 'boolean'],
  },
  // A baby's deletion reaches a photo through its logs, which may have moved to another baby.
  getBabyId: null,
  mergeRules: { cautiousFields: { logIds: getUnion }, applyRecordRules: keepRemoval },
  transferRules: {
    replaceIds: replaceBabyId,
    combineRecords: ({ merged, stored }) => ({ ...merged, fileStatus: stored.fileStatus }),
  },
  getServerFields: ({ stored }) => ({ fileStatus: stored?.fileStatus ?? 'pending' }),
};
