import { ValidationError } from '@/lib/validationError';

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

/** A ZIP archive (xlsx, Numbers, ods) and a compound file (xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

const SAVE_ADVICE =
  'Open it in your spreadsheet app, save or export it as “CSV UTF-8”, and choose that file.';
const ENCODING_MESSAGE = `This file isn’t UTF-8 text. ${SAVE_ADVICE}`;

/** `bytes` is null for a file above MAX_FILE_BYTE_COUNT, which is not read. */
export type ImportFile = { bytes: Uint8Array | null };

/** `message` is for the parent, and names the cause and what to do. */
export function createFileError(message: string): ValidationError {
  return new ValidationError({ file: message });
}

export function decodeImportFile({ bytes }: ImportFile): string {
  if (bytes === null) {
    throw createFileError(
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Export a shorter period, or split the file and import each part.`,
    );
  }
  if (
    WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))
  ) {
    throw createFileError(`This is an Excel or Numbers workbook, not a CSV file. ${SAVE_ADVICE}`);
  }
  const text = decodeUtf8(bytes);
  // UTF-16 without a byte order mark is valid UTF-8 with a NUL beside each ASCII character.
  if (text.includes('\0')) throw createFileError(ENCODING_MESSAGE);
  if (!/[^\s,;"]/.test(text)) {
    throw createFileError('This file is empty. Export it again, and choose the new file.');
  }
  return text;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createFileError(ENCODING_MESSAGE);
  }
}
