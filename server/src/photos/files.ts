import type { Queryable } from '../db/pool.js';
import type { HouseholdLock } from '../households/access.js';
import { ApiError } from '../http/errors.js';
import { findRows, setRevision, upsertRows } from '../records/queries.js';
import type { Row } from '../records/resource.js';
import { updateRow } from '../records/updateRow.js';
import { MAX_HOUSEHOLD_FILE_COUNT, MAX_REACTION_FILE_COUNT } from './limits.js';
import {
  countFiles,
  deleteFiles,
  insertFile,
  isPhotoAttached,
  listDetachedPhotoIds,
  moveFiles,
} from './queries.js';
import { reactionPhotoResource } from './resource.js';
import type { ReactionPhoto } from './schemas.js';

export function createMissingPhotoError(photoId: string): ApiError {
  return new ApiError('not_found', `The household has no photo ${photoId}`);
}

/** Stores a photo's file, unless it has one. Returns the revision of the photo's record. */
export async function storePhotoFile(
  client: Queryable,
  { user, revision }: HouseholdLock,
  photoId: string,
  jpeg: Buffer,
): Promise<number> {
  const { householdId } = user;
  const [row] = await findRows(client, reactionPhotoResource, householdId, [{ id: photoId }]);
  if (!row || !(await isPhotoAttached(client, householdId, photoId))) {
    throw createMissingPhotoError(photoId);
  }
  if (row.record.fileStatus === 'stored') return row.revision;

  await assertCapacity(client, householdId, row.record);
  await insertFile(client, householdId, photoId, jpeg);
  return setFileStatus(client, householdId, revision, [row], 'stored');
}

/**
 * Erases the file of each photo that was removed or has lost its reaction. The caller must hold the
 * lock of the household, whose counter is at `revision`.
 */
export async function eraseDetachedPhotoFiles(
  client: Queryable,
  householdId: string,
  revision: number,
): Promise<void> {
  const photoIds = await listDetachedPhotoIds(client, householdId);
  if (photoIds.length === 0) return;

  const keys = photoIds.map((id) => ({ id }));
  const rows = await findRows(client, reactionPhotoResource, householdId, keys);
  await deleteFiles(client, householdId, photoIds);
  await setFileStatus(client, householdId, revision, rows, 'erased');
}

/**
 * Moves the files of photos whose records have moved, even past the limits. Returns the last
 * revision issued in `householdId`.
 */
export async function transferPhotoFiles(
  client: Queryable,
  sourceHouseholdId: string,
  householdId: string,
  revision: number,
): Promise<number> {
  const keys = (await moveFiles(client, sourceHouseholdId, householdId)).map((id) => ({ id }));
  const rows = await findRows(client, reactionPhotoResource, householdId, keys);
  const outdatedRows = rows.filter(({ record }) => record.fileStatus !== 'stored');
  return setFileStatus(client, householdId, revision, outdatedRows, 'stored');
}

async function assertCapacity(
  client: Queryable,
  householdId: string,
  photo: ReactionPhoto,
): Promise<void> {
  const { householdFileCount, reactionFileCount } = await countFiles(client, householdId, photo);
  if (reactionFileCount >= MAX_REACTION_FILE_COUNT) {
    const message = `A reaction can have at most ${MAX_REACTION_FILE_COUNT} photo files`;
    throw new ApiError('photo_limit_reached', message);
  }
  if (householdFileCount >= MAX_HOUSEHOLD_FILE_COUNT) {
    const message = `A household can have at most ${MAX_HOUSEHOLD_FILE_COUNT} photo files`;
    throw new ApiError('photo_limit_reached', message);
  }
}

/** Gives each row a revision after `revision`, so that phones pull it. Returns the last one. */
async function setFileStatus(
  client: Queryable,
  householdId: string,
  revision: number,
  rows: Row<ReactionPhoto>[],
  fileStatus: ReactionPhoto['fileStatus'],
): Promise<number> {
  const updatedRows = rows.map((row, index) =>
    updateRow(row, { ...row.record, fileStatus }, revision + index + 1),
  );
  const lastRevision = revision + rows.length;
  await upsertRows(client, reactionPhotoResource, householdId, updatedRows);
  await setRevision(client, householdId, lastRevision);
  return lastRevision;
}
