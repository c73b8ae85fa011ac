import type { Phone } from './phone';

/** Taps "Choose a file", and answers the stand-in's file dialog. */
export async function chooseImportFile(phone: Phone, text: string): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'history.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
