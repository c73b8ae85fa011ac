/** Letters that Unicode decomposition leaves intact, with their search equivalents. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const EQUIVALENT_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join('')}]`, 'g');

/**
 * Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Marks of other scripts
 * (Devanagari vowels, Japanese dakuten) distinguish words and are kept.
 */
const OPTIONAL_MARKS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652]/g;
const APOSTROPHES = /['’]/g;
const MIN_PLURAL_LENGTH = 5;
/** Includes `%`, which expo-router would decode twice in a custom food's id. */
const WORD_SEPARATORS = /[\s\-–,()/%]+/g;

/** Lower ranks sort first. */
const RANK = { exact: 0, namePrefix: 1, aliasPrefix: 2, wordPrefix: 3, substring: 4 };

type SearchEntry<Item> = {
  item: Item;
  /** The normalized name and aliases, each between two line feeds. */
  terms: string;
};

export type SearchIndex<Item> = SearchEntry<Item>[];

/** Custom food ids contain the result, so a change here splits the history of existing foods. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(EQUIVALENT_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter)
    .replace(APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim()
    .normalize('NFC');
}

/** `getTerms` returns the item's name first, then its aliases. */
export function buildSearchIndex<Item>(
  items: Item[],
  getTerms: (item: Item) => string[],
): SearchIndex<Item> {
  // Recipes share most of their terms, so each distinct term is normalized once.
  const normalizedTerms = new Map<string, string>();

  function normalizeTerm(term: string): string {
    const normalizedTerm = normalizedTerms.get(term) ?? normalizeText(term);
    normalizedTerms.set(term, normalizedTerm);
    return normalizedTerm;
  }

  return items.map((item) => ({
    item,
    terms: `\n${getTerms(item).map(normalizeTerm).join('\n')}\n`,
  }));
}

/**
 * Returns the items that contain every word of `query`, best first, in index order within a rank.
 * A blank query matches all.
 */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return index.map((entry) => entry.item);
  const prefix = removePluralSuffix(normalizedQuery);
  const words = normalizedQuery.split(' ').map(removePluralSuffix);
  return index
    .filter((entry) => words.every((word) => entry.terms.includes(word)))
    .map((entry) => ({ item: entry.item, rank: getRank(entry.terms, normalizedQuery, prefix) }))
    .sort((first, second) => first.rank - second.rank)
    .map((match) => match.item);
}

/** Returns the first item whose name or alias equals `query`, or its singular, once normalized. */
export function findExactMatch<Item>(index: SearchIndex<Item>, query: string): Item | undefined {
  const normalizedQuery = normalizeText(query);
  const singular = removePluralSuffix(normalizedQuery);
  return index.find(({ terms }) => hasTerm(terms, normalizedQuery) || hasTerm(terms, singular))
    ?.item;
}

function hasTerm(terms: string, term: string): boolean {
  return terms.includes(`\n${term}\n`);
}

/** Lets "peanuts" match "peanut butter". A short word is kept, since it may be partly typed. */
function removePluralSuffix(word: string): string {
  return word.length >= MIN_PLURAL_LENGTH ? word.replace(/s$/, '') : word;
}

function getRank(terms: string, query: string, prefix: string): number {
  if (hasTerm(terms, query)) return RANK.exact;
  if (terms.startsWith(`\n${prefix}`)) return RANK.namePrefix;
  if (terms.includes(`\n${prefix}`)) return RANK.aliasPrefix;
  if (terms.includes(` ${prefix}`)) return RANK.wordPrefix;
  return RANK.substring;
}
