import { getWordStem, normalizeText } from '@shared/words';
import { removeDuplicates } from './collections';
import { memoizeByIdentity, memoizeByKey } from './memoize';

/** Thai, Japanese, Chinese and Korean, which do not separate the words of a name. */
const UNSPACED_SCRIPTS = /[\u0e00-\u0e7f\u3040-\u9fff\uac00-\ud7af]/;
const PATTERN_SYNTAX = /[.*+?^${}()|[\]\\]/g;
/** The shortest part of a compound word: "berry" ends "strawberry", but "oat" does not end "goat". */
const MIN_PART_LENGTH = 3;

type SearchEntry<Item> = {
  item: Item;
  /** The normalized name and aliases, as in "\n sweet potato \n kumara \n". */
  terms: string;
};

export type SearchIndex<Item> = {
  items: Item[];
  /** Returns the item's name first, then its aliases. */
  getTerms(item: Item): string[];
};

// An index is rebuilt after each write and often never searched, so both are built on first use.
const getEntries = memoizeByIdentity(buildEntries);
const getTermTable = memoizeByIdentity(buildTermTable);

/** Indexes share most of their terms, so each distinct term is normalized once. */
const normalizeTerm = memoizeByKey(normalizeText, (term) => term);

const joinTerms = memoizeByIdentity(
  (terms: string[]): string => `\n ${terms.map(normalizeTerm).join(' \n ')} \n`,
);

/** If `getTerms` returns the same array again, a later index reuses its normalized form. */
export function buildSearchIndex<Item>(
  items: Item[],
  getTerms: (item: Item) => string[],
): SearchIndex<Item> {
  return { items, getTerms };
}

/**
 * Returns the items that match every word of `query`, best first, in index order within a rank.
 * A blank query matches all.
 */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return [...index.items];

  const words = normalizedQuery.split(' ');
  const entries = words.reduce(
    (matches, word, wordIndex) =>
      // A short word that the user has finished is not a prefix: "no egg" must not find egg noodles.
      word.length < MIN_PART_LENGTH && wordIndex < words.length - 1
        ? filterByWord(matches, `${word} `)
        : filterByWord(matches, word),
    getEntries(index),
  );
  return rankEntries(entries, normalizedQuery, new Set(listExactMatches(index, query)));
}

/** Returns the items with a name or alias that equals `query`, in the singular or the plural. */
export function listExactMatches<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const normalizedQuery = normalizeText(query);
  const termTable = getTermTable(index);
  const terms = [normalizedQuery, `${normalizedQuery}s`, ...listSingularForms(normalizedQuery)];
  return removeDuplicates(terms.flatMap((term) => termTable.get(term) ?? []))
    .flatMap((entryIndex) => getEntries(index)[entryIndex] ?? [])
    .map(({ item }) => item);
}

/** Returns each distinct normalized name and alias. */
export function listIndexedTerms(index: SearchIndex<unknown>): string[] {
  return [...getTermTable(index).keys()];
}

function buildEntries<Item>({ items, getTerms }: SearchIndex<Item>): SearchEntry<Item>[] {
  return items.map((item) => ({ item, terms: joinTerms(getTerms(item)) }));
}

/** Maps each term to the indexes of the entries that have it. */
function buildTermTable(index: SearchIndex<unknown>): Map<string, number[]> {
  const table = new Map<string, number[]>();
  getEntries(index).forEach(({ terms }, entryIndex) => {
    for (const term of terms.trim().split(' \n ')) {
      const entryIndexes = table.get(term);
      if (entryIndexes) entryIndexes.push(entryIndex);
      else table.set(term, [entryIndex]);
    }
  });
  return table;
}

function listSingularForms(text: string): string[] {
  const stem = getWordStem(text);
  return stem === text ? [text] : removeDuplicates([text.replace(/s$/, ''), stem]);
}

/** Keeps the entries with a word that starts with `word`, is its singular, or ends with either. */
function filterByWord<Item>(entries: SearchEntry<Item>[], word: string): SearchEntry<Item>[] {
  const prefix = UNSPACED_SCRIPTS.test(word) ? word.trim() : ` ${word}`;
  if (word.trim().length < MIN_PART_LENGTH) {
    return entries.filter(({ terms }) => terms.includes(prefix));
  }
  const forms = listSingularForms(word).map((form) => form.replace(PATTERN_SYNTAX, '\\$&'));
  const wordEnding = new RegExp(`( |\\S{${MIN_PART_LENGTH}})(${forms.join('|')})s? `);
  // Every form contains this, and `includes` is much cheaper than the pattern.
  const sharedText = getWordStem(word).replace(/y$/, '');
  return entries.filter(
    ({ terms }) => terms.includes(sharedText) && (terms.includes(prefix) || wordEnding.test(terms)),
  );
}

function rankEntries<Item>(
  entries: SearchEntry<Item>[],
  query: string,
  exactItems: Set<Item>,
): Item[] {
  const [singular] = listSingularForms(query);
  const wordPrefix = ` ${singular}`;
  const termPrefix = `\n${wordPrefix}`;
  const nameMatches: Item[] = [];
  const aliasMatches: Item[] = [];
  const wordMatches: Item[] = [];
  const otherMatches: Item[] = [];
  entries.forEach(({ item, terms }) => {
    if (exactItems.has(item)) return;
    if (terms.startsWith(termPrefix)) nameMatches.push(item);
    else if (terms.includes(termPrefix)) aliasMatches.push(item);
    else if (terms.includes(wordPrefix)) wordMatches.push(item);
    else otherMatches.push(item);
  });
  return [...exactItems].concat(nameMatches, aliasMatches, wordMatches, otherMatches);
}
