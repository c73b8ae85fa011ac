import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { decodeImportFile } from '@/domain/imports/importFile';
import { systemFilePicker } from '@/platform/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** The picker copies the document into the cache, and on Android may not know its size. */
function pickDocument(text: string): File {
  const copy = new File(Paths.cache, 'picked.csv');
  copy.write(text);
  const assets = [{ uri: copy.uri, name: 'picked.csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return copy;
}

describe('systemFilePicker', () => {
  it('reads a document of any type, and deletes its copy', async () => {
    const copy = pickDocument('Purée');

    const file = await systemFilePicker.chooseFile(6);

    expect(file && decodeImportFile(file)).toBe('Purée');
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
    expect(copy.exists).toBe(false);
  });

  it('does not read a document above the limit', async () => {
    const copy = pickDocument('Purée');

    expect(await systemFilePicker.chooseFile(5)).toEqual({ bytes: null });
    expect(copy.exists).toBe(false);
  });

  it('returns null when the parent cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await systemFilePicker.chooseFile(5)).toBeNull();
  });
});
