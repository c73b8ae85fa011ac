import type { ImportPreview } from '@/domain/imports/importPreview';
import { formatCount, formatList } from '@/utils/formatText';

const MAX_QUOTED_LENGTH = 160;

/** Bounds a text from the file, which can have any length. */
export function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

/** Returns a phrase for each part of the file that needs no attention and is not imported. */
export function listSkippedParts(preview: ImportPreview): string[] {
  const { duplicateCount, otherRowCount, otherChildRowCount, ignoredHeaders } = preview;
  const headerList = shortenText(formatList(ignoredHeaders));
  return [
    duplicateCount > 0 && `${formatCount(duplicateCount, 'log')} imported or logged before`,
    otherRowCount > 0 && `${formatCount(otherRowCount, 'row')} of something other than solid food`,
    otherChildRowCount > 0 && `${formatCount(otherChildRowCount, 'row')} of another child`,
    ignoredHeaders.length > 0 && `${formatCount(ignoredHeaders.length, 'column')} (${headerList})`,
  ].filter((text) => text !== false);
}
