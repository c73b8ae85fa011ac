import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { deleteCacheDirectory, getCacheDirectory } from './cacheDirectories';
import type { DocumentSharing } from './types';

/** In points. iOS takes page margins from this option, and Android from the CSS `@page` rule. */
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };
/** In percent. Android's WebView otherwise applies the system's text size to the page. */
const PDF_TEXT_ZOOM = 100;

function deleteExports(): void {
  deleteCacheDirectory('exports');
}

/** Deletes the previous export, so that at most one stays in the cache. */
function prepareExportFile(fileName: string): File {
  deleteExports();
  const exportDirectory = getCacheDirectory('exports');
  exportDirectory.create();
  return new File(exportDirectory, fileName);
}

export const shareSheet: DocumentSharing = {
  deleteExports,

  async sharePdf(fileName, html) {
    // Expo Go on Android denies access to the printed file, so its contents come with the result.
    const { base64 } = await printToFileAsync({
      html,
      base64: true,
      margins: PDF_MARGINS,
      textZoom: PDF_TEXT_ZOOM,
    }).finally(() => deleteCacheDirectory('Print'));
    if (!base64) throw new Error('printToFileAsync returned no base64');

    const file = prepareExportFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareCsv(fileName, csv) {
    const file = prepareExportFile(fileName);
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
