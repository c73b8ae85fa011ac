import { readFile } from 'node:fs/promises';
import type { Phone } from './phone';

const CAMERA_SIZE = { width: 2400, height: 3200 };

/** Returns a JPEG drawing of hives on skin. Each `seed` gives another pattern. */
export async function drawRashJpeg({ page }: Phone, seed = 1, size = CAMERA_SIZE): Promise<Buffer> {
  const spots = Array.from({ length: 26 }, (_, index) => {
    const angle = (index + seed) * 2.4;
    const distance = 7 * Math.sqrt(index);
    const [x, y] = [50 + distance * Math.cos(angle), 50 + distance * Math.sin(angle)];
    const [width, height] = [3 + ((index * seed) % 5), 3 + ((index + seed) % 4)];
    return `<ellipse cx="${x}" cy="${y}" rx="${width}" ry="${height}" fill="url(#spot)"/>`;
  });
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
      width="${size.width}" height="${size.height}" preserveAspectRatio="xMidYMid slice">
      <radialGradient id="skin" r="0.7"><stop stop-color="#F3CDB0"/><stop offset="1" stop-color="#CF9B78"/></radialGradient>
      <radialGradient id="spot"><stop offset="0.3" stop-color="#DE7A72"/><stop offset="1" stop-color="#DE7A7200"/></radialGradient>
      <rect width="100" height="100" fill="url(#skin)"/>${spots.join('')}
    </svg>`;

  const uri = await page.evaluate(async (markup) => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
    await image.decode();
    const canvas = document.createElement('canvas');
    Object.assign(canvas, { width: image.width, height: image.height });
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    return canvas.toDataURL('image/jpeg');
  }, svg);
  return Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
}

/** Taps a button that opens the stand-in's file dialog, and answers it with `files`. */
async function selectFiles(phone: Phone, buttonName: string, files: Buffer[]): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  const payloads = files.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(payloads);
}

export async function takePhoto(phone: Phone, file: Buffer): Promise<void> {
  await phone.tapButton('Take photo');
  await selectFiles(phone, 'Allow', [file]);
}

export function choosePhotos(phone: Phone, files: Buffer[]): Promise<void> {
  return selectFiles(phone, 'Choose photo', files);
}

/** Shares the doctor report, and prints its HTML as a phone's web view would. */
export async function printDoctorReport(phone: Phone, path?: string): Promise<Buffer> {
  await phone.launchApp('/reports');
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Share the report');
  const html = await readFile(await (await download).path(), 'utf8');

  const printPage = await phone.page.context().newPage();
  await printPage.setContent(html);
  return printPage.pdf({ path });
}
