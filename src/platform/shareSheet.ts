import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { DocumentSharing } from './types';

/** In points. iOS takes page margins from this option, and Android from the CSS `@page` rule. */
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };
/** In percent. Android's WebView otherwise applies the system's text size to the page. */
const PDF_TEXT_ZOOM = 100;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExports(): void {
  const exportDirectory = getExportDirectory();
  if (exportDirectory.exists) exportDirectory.delete();
}

/** Deletes the previous export, so that at most one stays in the cache. */
function prepareExportFile(fileName: string): File {
  deleteExports();
  const exportDirectory = getExportDirectory();
  exportDirectory.create();
  return new File(exportDirectory, fileName);
}

export const shareSheet: DocumentSharing = {
  deleteExports,

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS, textZoom: PDF_TEXT_ZOOM });
    const file = prepareExportFile(fileName);
    await new File(uri).move(file);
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
