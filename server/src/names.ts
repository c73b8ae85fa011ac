/** Returns one key for names that differ only in case, Latin accents, spaces or punctuation. */
export function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(/[\u0300-\u036f]|[\s\p{Punctuation}]/gu, '');
}
