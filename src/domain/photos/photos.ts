import type { PhotoFileStatus } from '@/lib/types';

/** Per reaction. Phones that add photos while offline can exceed it together. */
export const MAX_PHOTO_COUNT = 3;
export const JPEG_QUALITY = 0.7;
const MAX_SIDE_PIXELS = 1280;

export type PixelSize = { width: number; height: number };

/** `remoteUploadPending` lasts until the phone that added the photo has uploaded its file. */
export type PhotoStatus =
  'synced' | 'uploadPending' | 'uploadRejected' | 'downloadPending' | 'remoteUploadPending';

/** A photo of an existing reaction, with the baby and meal that its logs have now. */
export type AttachedPhoto = {
  id: string;
  babyId: string;
  mealId: string;
  createdAt: string;
  fileStatus: PhotoFileStatus;
  hasLocalFile: boolean;
  isUploadRejected: boolean;
};

/** Returns the size at which an image is stored. A small image is not enlarged. */
export function getStoredSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function toJpegUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

export function getPhotoStatus(photo: AttachedPhoto): PhotoStatus {
  if (photo.fileStatus === 'stored') return photo.hasLocalFile ? 'synced' : 'downloadPending';
  if (!photo.hasLocalFile) return 'remoteUploadPending';
  return photo.isUploadRejected ? 'uploadRejected' : 'uploadPending';
}
