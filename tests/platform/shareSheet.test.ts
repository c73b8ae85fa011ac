import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { shareSheet } from '@/platform/shareSheet';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getExportFile(fileName: string): File {
  return new File(Paths.cache, 'exports', fileName);
}

const printedFile = new File(Paths.cache, 'Print', 'printed.pdf');

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    printedFile.create({ intermediates: true });
    printedFile.write('%PDF');
    const base64 = options?.base64 ? btoa('%PDF') : undefined;
    return { uri: printedFile.uri, numberOfPages: 1, base64 };
  });
});

describe('shareSheet', () => {
  it('shares the printed PDF under the given file name', async () => {
    await shareSheet.sharePdf('report.pdf', '<p>Léa</p>');

    const file = getExportFile('report.pdf');
    expect(await file.text()).toBe('%PDF');
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('shares a PDF that was printed to an unreadable path, as in Expo Go on Android', async () => {
    const result = { uri: 'file:///unreadable.pdf', numberOfPages: 1, base64: btoa('%PDF') };
    jest.mocked(printToFileAsync).mockResolvedValue(result);

    await shareSheet.sharePdf('report.pdf', '<p>Léa</p>');

    expect(await getExportFile('report.pdf').text()).toBe('%PDF');
  });

  it('deletes the printed original', async () => {
    await shareSheet.sharePdf('report.pdf', '<p>Léa</p>');

    expect(printedFile.exists).toBe(false);
  });

  it('prints with page margins and independently of the system text size', async () => {
    await shareSheet.sharePdf('report.pdf', '<p>Léa</p>');

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<p>Léa</p>',
      base64: true,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it('shares text as a message, and resolves when the sheet is dismissed', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await shareSheet.shareText('Onions, 3');

    expect(share).toHaveBeenCalledWith({ message: 'Onions, 3' });
  });

  it('shares a CSV file with the given content', async () => {
    await shareSheet.shareCsv('logs.csv', '"Léa","Banana"');

    const file = getExportFile('logs.csv');
    expect(await file.text()).toBe('"Léa","Banana"');
    expect(shareAsync).toHaveBeenLastCalledWith(
      file.uri,
      expect.objectContaining({ mimeType: 'text/csv' }),
    );
  });

  it('deletes the last export on request', async () => {
    await shareSheet.sharePdf('report.pdf', '<p>Léa</p>');

    shareSheet.deleteExports();

    expect(getExportFile('report.pdf').exists).toBe(false);
  });

  it('deletes the previous export', async () => {
    await shareSheet.shareCsv('first.csv', 'first');
    await shareSheet.shareCsv('second.csv', 'second');

    expect(getExportFile('first.csv').exists).toBe(false);
    expect(getExportFile('second.csv').exists).toBe(true);
  });
});
