import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { getStoredSize, JPEG_QUALITY } from '@/domain/photos/photos';
import { getCacheDirectory } from './cacheDirectories';
import type { PhotoPicker } from './types';

/** Up to Android 9, the camera also asks for the storage permission, and rejects without it. */
const STORAGE_DENIED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

/** The manipulator applies the Exif orientation and encodes pixels only, so no location remains. */
async function saveResizedCopy(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(getStoredSize(original)).renderAsync();
  const copy = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Frees the bitmaps, which take tens of megabytes, without waiting for garbage collection.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return copy;
}

/** Deletes every file afterwards. The picker's are copies of the originals, location included. */
async function readResizedImages(pickedUris: string[]): Promise<string[]> {
  const resizedUris: string[] = [];
  try {
    for (const uri of pickedUris) resizedUris.push((await saveResizedCopy(uri)).uri);
    return await Promise.all(resizedUris.map((uri) => new File(uri).base64()));
  } finally {
    for (const uri of [...pickedUris, ...resizedUris]) new File(uri).delete();
  }
}

function readPickedImages({ assets }: ImagePickerResult): Promise<string[]> {
  return readResizedImages((assets ?? []).map((asset) => asset.uri));
}

export const systemPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';

    try {
      return await readPickedImages(await launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      if (error instanceof Error && 'code' in error && error.code === STORAGE_DENIED_CODE) {
        return 'denied';
      }
      throw error;
    }
  },

  async choosePhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
    });
    return readPickedImages(result);
  },

  // getPendingResultAsync has no result after a killed process, since Expo persists the request only
  // in onDestroy. The camera still writes the picker's output file, which stays empty on Cancel.
  async recoverPhotos(maxCount) {
    const directory = getCacheDirectory('ImagePicker');
    if (!directory.exists) return [];

    try {
      const files = directory.list().filter((entry) => entry instanceof File && entry.size > 0);
      return await readResizedImages(files.slice(0, maxCount).map((file) => file.uri));
    } finally {
      directory.delete();
    }
  },
};
