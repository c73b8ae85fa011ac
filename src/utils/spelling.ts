import { distance } from 'fastest-levenshtein';
import { groupBy } from './collections';

const MIN_PART_LENGTH = 3;
const MAX_WORD_LENGTH = 40;

/** Normalized words. */
export type Vocabulary = { words: Set<string>; wordsByInitial: Map<string, string[]> };

export function buildVocabulary(words: string[]): Vocabulary {
  const distinctWords = new Set(words);
  return {
    words: distinctWords,
    wordsByInitial: groupBy([...distinctWords], (word) => word.charAt(0)),
  };
}

/** Returns the two words that `word` runs together, as in "peanutbutter", or null. */
export function splitJoinedWords(
  word: string,
  isKnownWord: (part: string) => boolean,
): string[] | null {
  if (word.length > MAX_WORD_LENGTH) return null;
  for (let index = word.length - MIN_PART_LENGTH; index >= MIN_PART_LENGTH; index -= 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every(isKnownWord)) return parts;
  }
  return null;
}

/**
 * Returns the words that are the fewest edits from `word`, up to `maxEditCount`. A word with another
 * initial qualifies only if that is its one difference, which spares comparing most of the words.
 */
export function findClosestWords(
  { words, wordsByInitial }: Vocabulary,
  word: string,
  maxEditCount: number,
): string[] {
  const sameInitialWords = (wordsByInitial.get(word.charAt(0)) ?? []).filter(
    (candidate) => Math.abs(candidate.length - word.length) <= maxEditCount,
  );
  const otherInitialWords = [...wordsByInitial.keys()]
    .map((initial) => initial + word.slice(1))
    .filter((candidate) => candidate !== word && words.has(candidate));
  const wordsByEditCount = groupBy([...sameInitialWords, ...otherInitialWords], (candidate) =>
    countEdits(word, candidate),
  );
  return wordsByEditCount.get(Math.min(maxEditCount, ...wordsByEditCount.keys())) ?? [];
}

/** The Levenshtein distance, except that swapped letters ("mlik") are one edit instead of two. */
function countEdits(first: string, second: string): number {
  const editCount = distance(first, second);
  return editCount === 2 && sortLetters(first) === sortLetters(second) ? 1 : editCount;
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}
