import { randomBytes, randomUUID } from 'node:crypto';
import type { NewPhoto, PhotoEdits } from '@/domain/photos/photoEdits';
import { getPhotoStatus, type PhotoStatus } from '@/domain/photos/photos';
import type { FoodLog } from '@/lib/types';
import { listPhotos, writePhotoEdits } from '@/services/photoService';
import type { Session } from '@/services/session';

/** The file is `byteCount` random bytes between a JPEG's outer markers. */
export function buildNewPhoto(byteCount = 32): NewPhoto {
  const hex = `ffd8ff${randomBytes(byteCount).toString('hex')}ffd9`;
  return { id: randomUUID(), base64: Buffer.from(hex, 'hex').toString('base64') };
}

export function savePhotoEdits(session: Session, log: FoodLog, edits: PhotoEdits): Promise<void> {
  return session.database.runTransaction((transaction) =>
    writePhotoEdits(transaction, [log], edits, new Date()),
  );
}

/** Adds a photo to the reaction of `log`. */
export async function addPhoto(session: Session, log: FoodLog): Promise<NewPhoto> {
  const photo = buildNewPhoto();
  await savePhotoEdits(session, log, { addedPhotos: [photo], removedPhotoIds: [] });
  return photo;
}

export async function listPhotoStatuses(session: Session, babyId: string): Promise<PhotoStatus[]> {
  return (await listPhotos(session, babyId)).map(getPhotoStatus);
}
