import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from './types';

export const systemFilePicker: FilePicker = {
  async chooseFile(maxByteCount) {
    // Android's providers give a CSV file any of several MIME types, so a filter would hide some.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const [asset] = assets ?? [];
    if (!asset) return null;

    const copy = new File(asset.uri);
    try {
      return { bytes: copy.size > maxByteCount ? null : await copy.bytes() };
    } finally {
      copy.delete();
    }
  },
};
