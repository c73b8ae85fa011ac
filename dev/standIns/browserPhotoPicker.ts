import { getStoredSize, JPEG_QUALITY } from '@/domain/photos/photos';
import type { PhotoPicker } from '@/platform/types';
import { requestChoice } from './StandInDialogHost';

function selectFiles(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function readResizedImage(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), getStoredSize(bitmap));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const uri = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  return uri.slice(uri.indexOf(',') + 1);
}

async function choosePhotos(maxCount: number): Promise<string[]> {
  return Promise.all((await selectFiles(maxCount)).map(readResizedImage));
}

/** The browser's file dialog stands in for both the camera and the photo library. */
export const browserPhotoPicker: PhotoPicker = {
  choosePhotos,

  async takePhoto() {
    const choice = await requestChoice('Camera', 'Allow Spoonlet to use the camera?', [
      'Allow',
      'Deny',
    ]);
    return choice === 'Allow' ? choosePhotos(1) : 'denied';
  },
};
