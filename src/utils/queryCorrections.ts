import { getWordStem } from '@shared/words';
import { removeDuplicates } from './collections';
import { memoizeByIdentity } from './memoize';
import { listIndexedTerms, type SearchIndex } from './search';
import { buildVocabulary, findClosestWords, splitJoinedWords, type Vocabulary } from './spelling';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 6;
const MIN_PARTIAL_WORD_LENGTH = 5;
const MAX_CORRECTION_COUNT = 3;

/** Most indexes never meet a misspelling, so each vocabulary is built on first use. */
const getVocabulary = memoizeByIdentity((index: SearchIndex<unknown>): Vocabulary =>
  buildVocabulary(listIndexedTerms(index).join(' ').split(' ')),
);

/**
 * Returns the likeliest spellings of a query of normalized `words`, using the words of `index`.
 * A word that is known, or resembles none, stays as it is.
 */
export function listCorrectedQueries(index: SearchIndex<unknown>, words: string[]): string[] {
  const vocabulary = getVocabulary(index);
  const spellingsByWord = words.map((word) => listSpellings(vocabulary, word));
  const queries = Array.from({ length: MAX_CORRECTION_COUNT }, (_, spellingIndex) =>
    spellingsByWord.map((spellings) => spellings[spellingIndex] ?? spellings[0]).join(' '),
  );
  return removeDuplicates(queries);
}

function listSpellings(vocabulary: Vocabulary, word: string): string[] {
  const isKnownWord = (text: string): boolean =>
    [text, `${text}s`, getWordStem(text)].some((form) => vocabulary.words.has(form));
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT || isKnownWord(word)) return [word];

  const parts = splitJoinedWords(word, isKnownWord);
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const spellings = removeDuplicates([
    ...(parts ? [parts.join(' ')] : []),
    ...findClosestWords(vocabulary, word, maxEditCount),
    ...findClosestPrefixes(vocabulary, word),
  ]);
  return spellings.length > 0 ? spellings : [word];
}

/** Corrects a word that is still being typed: "avaca" gives "avoca". */
function findClosestPrefixes({ wordsByInitial }: Vocabulary, word: string): string[] {
  if (word.length < MIN_PARTIAL_WORD_LENGTH) return [];
  const prefixes = (wordsByInitial.get(word.charAt(0)) ?? [])
    .filter((candidate) => candidate.length > word.length)
    .map((candidate) => candidate.slice(0, word.length));
  return findClosestWords(buildVocabulary(prefixes), word, 1);
}
