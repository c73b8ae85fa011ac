/** Matches one code point: NUL, or a surrogate without its pair. */
const UNSTORABLE_CHARACTER = /^[\0\uD800-\uDFFF]$/;

/** Trims `text` and removes the invisible characters for which the server rejects a record. */
export function sanitizeText(text: string): string {
  const characters = Array.from(text).filter((character) => !UNSTORABLE_CHARACTER.test(character));
  return characters.join('').trim();
}

/** Counts the code points that would be saved, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(sanitizeText(text)).length;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
