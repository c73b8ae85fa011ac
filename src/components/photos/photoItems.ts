import type { IconName } from '@/components/ui/display/Icon';
import type { NewPhoto } from '@/domain/photos/photoEdits';
import { getPhotoStatus, type AttachedPhoto, type PhotoStatus } from '@/domain/photos/photos';
import type { Tone } from '@/lib/theme';

/** A saved photo, or one that was added in the open editor. */
export type PhotoItem = AttachedPhoto | NewPhoto;

interface TransferNote {
  icon: IconName;
  tone: Tone;
  text: string;
}

export const TRANSFER_NOTES: Record<PhotoStatus, TransferNote | null> = {
  synced: null,
  uploadPending: {
    icon: 'cloud-upload-outline',
    tone: 'blue',
    text: 'Saved on this phone, waiting to sync',
  },
  uploadRejected: {
    icon: 'alert-circle-outline',
    tone: 'yellow',
    text: 'Only on this phone. Your family may have reached its photo limit: remove some, then retry.',
  },
  downloadPending: { icon: 'cloud-download-outline', tone: 'gray', text: 'Waiting to download' },
  remoteUploadPending: {
    icon: 'time-outline',
    tone: 'gray',
    text: 'Waiting for the phone that added it',
  },
};

export function isNewPhoto(photo: PhotoItem): photo is NewPhoto {
  return 'base64' in photo;
}

export function getTransferNote(photo: PhotoItem): TransferNote | null {
  return isNewPhoto(photo) ? null : TRANSFER_NOTES[getPhotoStatus(photo)];
}

export function isViewable(photo: PhotoItem): boolean {
  return isNewPhoto(photo) || photo.hasLocalFile;
}
