import { MARKER_CHARACTERS, type LabelMarker } from './labelMarkers.ts';
import { joinPhraseKey, type PhraseIndex } from './phraseIndex.ts';
import { getWordStem, normalizeText } from './words.ts';

/** `text` is in lower case. A guess is the allergen that an unknown word resembles. */
export type PhraseToken<Entry> =
  | { kind: 'term' | 'guess'; entry: Entry; text: string }
  | ({ kind: 'unknown' } & Word)
  | { kind: LabelMarker };

export interface Word {
  text: string;
  normalized: string;
}

const MARKERS_BY_CHARACTER = new Map(
  MARKER_CHARACTERS.flatMap(([marker, characters]) =>
    [...characters].map((character) => [character, marker] as const),
  ),
);
const PUNCTUATION = new RegExp(
  `([${[...MARKERS_BY_CHARACTER.keys()].join('').replace(']', '\\]')}])`,
);
const WORD_BOUNDARY = /[\s\-‐‑–—_*†‡°%"“”„«»‘`´<>=#~^@$\\®™©¹²³]+/;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;

/** Returns `text` in lower case, without invisible characters. */
export function cleanText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').toLowerCase();
}

/** Matches the longest phrase first. `text` must come from `cleanText`. */
export function tokenizeText<Entry extends object>(
  index: PhraseIndex<Entry>,
  text: string,
  repairWord: (word: Word) => Word[] = (word) => [word],
): PhraseToken<Entry>[] {
  return text
    .replace(/(\d)[.,](?=\d)/g, '$1')
    .replace(/\b(e\.g|i\.e|incl)\./g, 'including ')
    .replace(/ [-–—] /g, ',')
    .split(PUNCTUATION)
    .flatMap((part) => {
      const marker = MARKERS_BY_CHARACTER.get(part);
      return marker
        ? [{ kind: marker }]
        : matchPhrases(index, splitWords(part).flatMap(repairWord));
    });
}

function splitWords(text: string): Word[] {
  return text
    .split(WORD_BOUNDARY)
    .map((wordText) => ({ text: wordText, normalized: normalizeText(wordText) }))
    .filter(({ normalized }) => normalized !== '');
}

/** A single letter is a unit or part of a code, as in "5 g", "vitamin C" and "E160a". */
export function isNumberOrUnit({ normalized }: Word): boolean {
  return /^(\d+|[a-z])$/.test(normalized);
}

function matchPhrases<Entry extends object>(
  index: PhraseIndex<Entry>,
  words: Word[],
): PhraseToken<Entry>[] {
  const tokens: PhraseToken<Entry>[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const candidateWords = words.slice(wordIndex, wordIndex + index.maxPhraseWordCount + 1);
    const phraseWords = candidateWords.slice(0, countPhraseWords(index, candidateWords));
    tokens.push(...createTokens(index, phraseWords));
    wordIndex += phraseWords.length;
  }
  return tokens;
}

/**
 * Returns the word count of the longest phrase at the start of `words`, or 1. The word before "free"
 * never joins the words before it, so "milk chocolate-free" cancels no milk.
 */
function countPhraseWords(index: PhraseIndex<object>, words: Word[]): number {
  if (!index.stems.has(getWordStem(words[0]?.normalized ?? ''))) return 1;
  for (let wordCount = words.length; wordCount > 1; wordCount -= 1) {
    const isNegated = words[wordCount]?.normalized === 'free';
    if (!isNegated && findMeaning(index, words.slice(0, wordCount))) return wordCount;
  }
  return 1;
}

function findMeaning<Entry extends object>(
  index: PhraseIndex<Entry>,
  words: Word[],
): Entry | LabelMarker | undefined {
  return index.phrases.get(joinPhraseKey(words.map((word) => word.normalized)));
}

function createTokens<Entry extends object>(
  index: PhraseIndex<Entry>,
  words: Word[],
): PhraseToken<Entry>[] {
  const meaning = findMeaning(index, words);
  if (typeof meaning === 'string') return [{ kind: meaning }];
  const text = words.map((word) => word.text).join(' ');
  if (meaning) return [{ kind: 'term', entry: meaning, text }];
  if (words.every(isNumberOrUnit)) return [{ kind: 'number' }];
  return words.map((word) => ({ kind: 'unknown', ...word }));
}
