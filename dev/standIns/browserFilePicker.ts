import type { FilePicker } from '@/platform/types';
import { selectFiles } from './fileDialog';

export const browserFilePicker: FilePicker = {
  async chooseFile(maxByteCount) {
    const [file] = await selectFiles('', 1);
    if (!file) return null;
    return { bytes: file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer()) };
  },
};
