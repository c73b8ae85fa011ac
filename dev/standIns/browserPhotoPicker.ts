import { getStoredSize, JPEG_QUALITY } from '@/domain/photos/photos';
import type { PhotoPicker } from '@/platform/types';
import { selectFiles } from './fileDialog';
import { requestChoice } from './StandInDialogHost';

async function readResizedImage(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), getStoredSize(bitmap));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const uri = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return uri.slice(uri.indexOf(',') + 1);
}

async function choosePhotos(maxCount: number): Promise<string[]> {
  return Promise.all((await selectFiles('image/*', maxCount)).map(readResizedImage));
}

/** The browser's file dialog stands in for both the camera and the photo library. */
export const browserPhotoPicker: PhotoPicker = {
  choosePhotos,
  recoverPhotos: async () => [],

  async takePhoto() {
    const choice = await requestChoice('Camera', 'Allow Spoonlet to use the camera?', [
      'Allow',
      'Deny',
    ]);
    return choice === 'Allow' ? choosePhotos(1) : 'denied';
  },
};
