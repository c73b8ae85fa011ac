import type { TermInput } from '../../src/content/termSchema.js';

type TermFields = Partial<Omit<TermInput, 'id' | 'name' | 'aliases'>>;

/** `aliases` is separated by commas. */
type TermEntry = TermFields & { name: string; aliases?: string };

const DEFAULT_FIELDS: Required<TermFields> = {
  group: 'ingredient',
  foodId: null,
  allergenIds: [],
  possibleAllergenIds: [],
  isSpecies: false,
  isLowInAllergenProtein: false,
  diet: 'vegan',
  reviewerRole: 'allergist',
};

function splitList(list: string): string[] {
  return list
    .split(',')
    .map((phrase) => phrase.trim().replace(/\s+/g, ' '))
    .filter((phrase) => phrase !== '');
}

export function defineTerms(sharedFields: TermFields, entries: TermEntry[]): TermInput[] {
  return entries.map((entry) => ({
    id: entry.name.toLowerCase().replace(/[^a-z0-9]+/g, '-'),
    ...DEFAULT_FIELDS,
    ...sharedFields,
    ...entry,
    aliases: splitList(entry.aliases ?? ''),
  }));
}

/** Returns one entry without aliases for each of the comma-separated `names`. */
export function listEntries(names: string): TermEntry[] {
  return splitList(names).map((name) => ({ name }));
}

/** Returns every pairing of two comma-separated lists, as one such list. */
export function combinePhrases(firstWords: string, lastWords: string): string {
  return splitList(firstWords)
    .flatMap((firstWord) => splitList(lastWords).map((lastWord) => `${firstWord} ${lastWord}`))
    .join(', ');
}
