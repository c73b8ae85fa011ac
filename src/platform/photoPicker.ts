import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { getStoredSize, JPEG_QUALITY } from '@/domain/photos/photos';
import type { PhotoPicker } from './types';

const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];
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
async function readResizedImages({ assets }: ImagePickerResult): Promise<string[]> {
  const pickedUris = (assets ?? []).map((asset) => asset.uri);
  const resizedUris: string[] = [];
  try {
    for (const uri of pickedUris) resizedUris.push((await saveResizedCopy(uri)).uri);
    return await Promise.all(resizedUris.map((uri) => new File(uri).base64()));
  } finally {
    for (const uri of [...pickedUris, ...resizedUris]) new File(uri).delete();
  }
}

/** Deletes what the two libraries left if the app was killed while it read a photo. */
export function deleteTemporaryPhotos(): void {
  for (const name of TEMPORARY_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const systemPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';

    try {
      return await readResizedImages(await launchCameraAsync({ mediaTypes: 'images' }));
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
    return readResizedImages(result);
  },
};
