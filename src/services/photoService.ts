import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Queryable } from '@/db/database';
import { selectLogsById } from '@/db/foodLogQueries';
import { insertFile, requeueRejectedUploads, selectFile } from '@/db/photoFileQueries';
import { selectAttachedPhotos, selectPhotosById } from '@/db/photoQueries';
import { writeEdits, writeLocalChanges } from '@/db/recordWrites';
import type { NewPhoto, PhotoEdits } from '@/domain/photos/photoEdits';
import { toJpegUri, type AttachedPhoto } from '@/domain/photos/photos';
import type { FoodLog, ReactionPhoto } from '@/lib/types';
import type { Session } from '@/services/session';

/** Returns the photos of all of the baby's reactions, oldest first. */
export function listPhotos(session: Session, babyId: string): Promise<AttachedPhoto[]> {
  return selectAttachedPhotos(session.database, babyId);
}

/** Returns a data URI, or null while this phone lacks the photo's file. */
export async function loadPhotoUri(session: Session, photoId: string): Promise<string | null> {
  const base64 = await selectFile(session.database, photoId);
  return base64 && toJpegUri(base64);
}

/** `reactionLogs` are the suspected logs of one reaction, as `transaction` will commit them. */
export async function writePhotoEdits(
  transaction: Queryable,
  reactionLogs: FoodLog[],
  { addedPhotos, removedPhotoIds }: PhotoEdits,
  now: Date,
): Promise<void> {
  if (removedPhotoIds.length > 0) await writeRemovals(transaction, removedPhotoIds, now);
  if (addedPhotos.length > 0) await writeNewPhotos(transaction, reactionLogs, addedPhotos, now);
}

export async function retryRejectedUploads(session: Session): Promise<void> {
  await requeueRejectedUploads(session.database);
  session.changes.emit('syncStatus');
  void session.photoSync.requestSync('full');
}

async function writeRemovals(transaction: Queryable, photoIds: string[], now: Date): Promise<void> {
  const photos = await selectPhotosById(transaction, photoIds);
  const updatedAt = now.toISOString();
  await writeLocalChanges(transaction, {
    reactionPhotos: photos.map((photo) => ({ ...photo, deleted: true, updatedAt })),
  });
}

async function writeNewPhotos(
  transaction: Queryable,
  reactionLogs: FoodLog[],
  photos: NewPhoto[],
  now: Date,
): Promise<void> {
  const [firstLog] = reactionLogs;
  if (!firstLog) return;

  const logIds = reactionLogs.map((log) => log.id);
  const reactionPhotos = photos.map(({ id }, index): ReactionPhoto => ({
    id,
    babyId: firstLog.babyId,
    mealId: firstLog.mealId,
    logIds,
    fileStatus: 'pending',
    // Distinct times keep the photos in the order in which they were added.
    createdAt: addMilliseconds(now, index).toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
  }));
  await writeLocalChanges(transaction, { reactionPhotos });
  await confirmSuspects(transaction, logIds, now);
  for (const { id, base64 } of photos) await insertFile(transaction, id, base64);
}

/** Makes the reaction outrank its deletion by a phone that has not seen the new photo. */
async function confirmSuspects(transaction: Queryable, logIds: string[], now: Date): Promise<void> {
  const edits = (await selectLogsById(transaction, logIds)).map((log) => ({
    key: log.id,
    record: { ...log, updatedAt: now.toISOString() },
    fields: ['isRuledOut'],
  }));
  await writeEdits(transaction, 'foodLogs', edits);
}
