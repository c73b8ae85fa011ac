import { millisecondsInMinute } from 'date-fns/constants';

// Stored logs hold these ids, so a change to them makes every earlier import look new.

/** One odd multiplier for each 32 bits of a hash. */
const MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d] as const;
const PREFIX_LENGTH = 8;

/**
 * Returns a UUID that depends only on the arguments. It starts with the time, so that consecutive
 * meals share the pages of a database index.
 */
export function deriveKey(localTime: string, ...parts: (string | number)[]): string {
  return buildUuid(formatWord(Date.parse(`${localTime}:00Z`) / millisecondsInMinute), parts);
}

export function getImportedLogId(babyId: string, entryKey: string): string {
  return buildUuid(entryKey.slice(0, PREFIX_LENGTH), [babyId, entryKey]);
}

export function getImportedMealId(babyId: string, mealKey: string): string {
  return buildUuid(mealKey.slice(0, PREFIX_LENGTH), ['meal', babyId, mealKey]);
}

/** Returns a number of up to five digits that depends only on `text`. */
export function deriveShortCode(text: string): number {
  return hashText(text, MULTIPLIERS[0]) >>> 16;
}

function buildUuid(prefix: string, parts: (string | number)[]): string {
  const text = parts.join('\n');
  const hex = MULTIPLIERS.map((multiplier) => formatWord(hashText(text, multiplier))).join('');
  return `${prefix}-${hex.slice(0, 4)}-8${hex.slice(5, 8)}-8${hex.slice(9, 12)}-${hex.slice(12)}`;
}

function hashText(text: string, multiplier: number): number {
  let hash = multiplier;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return hash;
}

function formatWord(word: number): string {
  return (word >>> 0).toString(16).padStart(8, '0');
}
