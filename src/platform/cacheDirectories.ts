import { Directory, Paths } from 'expo-file-system';

/** `exports` is ours. Each of the others is where the Expo library of that name writes its files. */
type CacheDirectoryName =
  'exports' | 'DocumentPicker' | 'ImageManipulator' | 'ImagePicker' | 'Print';

export function getCacheDirectory(name: CacheDirectoryName): Directory {
  return new Directory(Paths.cache, name);
}

export function deleteCacheDirectory(name: CacheDirectoryName): void {
  const directory = getCacheDirectory(name);
  if (directory.exists) directory.delete();
}

/** Deletes the copies that a killed app left. `recoverPhotos` deletes those of the image picker. */
export function deleteTemporaryFiles(): void {
  deleteCacheDirectory('DocumentPicker');
  deleteCacheDirectory('ImageManipulator');
  deleteCacheDirectory('Print');
}
