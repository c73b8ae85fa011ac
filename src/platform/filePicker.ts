import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from './types';

async function readBytes(file: File, maxByteCount: number): Promise<Uint8Array | null> {
  if (file.size > maxByteCount) return null;
  // An Android provider that does not know the size reports 0.
  const bytes = await file.bytes();
  return bytes.length > maxByteCount ? null : bytes;
}

export const systemFilePicker: FilePicker = {
  async chooseFile(maxByteCount) {
    // Android would copy a file of any size on the UI thread, to a path that Expo Go cannot read.
    const isCopy = Platform.OS === 'ios';
    // Android's providers give a CSV file any of several MIME types, so a filter would hide some.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy });
    const [asset] = assets ?? [];
    if (!asset) return null;

    const file = new File(asset.uri);
    try {
      return { bytes: await readBytes(file, maxByteCount) };
    } finally {
      if (isCopy) file.delete();
    }
  },
};
