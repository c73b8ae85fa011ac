/** One odd multiplier for each 32 bits of an id. */
const MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

/**
 * Returns a UUID that depends only on `parts`. Stored logs hold the results, so a change here makes
 * every earlier import look new.
 */
export function deriveId(...parts: (string | number)[]): string {
  const text = parts.join('\n');
  const hex = MULTIPLIERS.map((multiplier) => hashText(text, multiplier)).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20)}`;
}

export function getImportedLogId(babyId: string, entryKey: string): string {
  return deriveId(babyId, entryKey);
}

export function getImportedMealId(babyId: string, mealKey: string): string {
  return deriveId('meal', babyId, mealKey);
}

function hashText(text: string, multiplier: number): string {
  let hash = multiplier;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
    hash ^= hash >>> 15;
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}
