import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { decodeImportFile } from '@/domain/imports/importFile';
import { systemFilePicker } from '@/platform/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const original = new File(Paths.document, 'original.csv');
const copy = new File(Paths.cache, 'picked.csv');

/** The picker returns a copy on request, and otherwise the user's own document. */
function pickDocument(text: string) {
  original.write(text);
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
    const file = options?.copyToCacheDirectory ? copy : original;
    file.write(text);
    return { canceled: false, assets: [{ uri: file.uri, name: file.name, lastModified: 0 }] };
  });
}

describe('systemFilePicker', () => {
  it('reads a document of any type, through a copy on iOS only', async () => {
    pickDocument('Purée');

    const file = await systemFilePicker.chooseFile(6);

    expect(file && decodeImportFile(file)).toBe('Purée');
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: '*/*',
      copyToCacheDirectory: Platform.OS === 'ios',
    });
  });

  it('leaves the original and no copy', async () => {
    pickDocument('Purée');

    await systemFilePicker.chooseFile(6);

    expect([original.exists, copy.exists]).toEqual([true, false]);
  });

  it('does not read a document above the limit', async () => {
    pickDocument('Purée');

    expect(await systemFilePicker.chooseFile(5)).toEqual({ bytes: null });
    expect(copy.exists).toBe(false);
  });

  it('refuses a document above the limit whose provider reports no size', async () => {
    pickDocument('Purée');
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(0);

    expect(await systemFilePicker.chooseFile(5)).toEqual({ bytes: null });
  });

  it('returns null when the parent cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await systemFilePicker.chooseFile(5)).toBeNull();
  });
});
