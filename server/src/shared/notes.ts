export const MAX_NOTE_LENGTH = 500;
export const MAX_MERGED_NOTE_LENGTH = 10_000;

/** Returns both texts, unless one contains the other. */
export function mergeTexts(first: string | null, second: string | null): string | null {
  if (first === null || second === null) return first ?? second;
  if (first.includes(second)) return first;
  return second.includes(first) ? second : `${first}\n${second}`;
}
