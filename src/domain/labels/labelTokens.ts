import { normalizeText } from '@/utils/search';
import { findClosestWords, getWordStem, splitJoinedWords } from '@/utils/spelling';
import { foldScanErrors, getPhraseKey, type LabelEntry, type LabelIndex } from './labelIndex';
import { MARKER_CHARACTERS, type LabelMarker } from './labelMarkers';

/** `text` is in lower case. A guess is the allergen that an unknown word resembles. */
export type LabelToken =
  | { kind: 'term' | 'guess'; entry: LabelEntry; text: string }
  | { kind: 'unknown'; text: string }
  | { kind: LabelMarker };

type Word = { text: string; normalized: string };

/** A shorter word is one edit from too many others. */
const MIN_GUESSED_WORD_LENGTH = 6;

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

export function tokenizeLabel(index: LabelIndex, text: string): LabelToken[] {
  return joinLines(text.replace(INVISIBLE_CHARACTERS, '').toLowerCase())
    .replace(/(\d)[.,](?=\d)/g, '$1')
    .replace(/\b(e\.g|i\.e|incl)\./g, 'including ')
    .replace(/ [-–—] /g, ',')
    .split(PUNCTUATION)
    .flatMap((part) => {
      const marker = MARKERS_BY_CHARACTER.get(part);
      return marker ? [{ kind: marker }] : matchPhrases(index, splitWords(index, part));
    });
}

/**
 * A line with a comma or colon is running text that wraps ("water, coconut⏎milk"). Any other line is
 * an ingredient of its own ("coconut⏎milk"), and "free" never negates the line above it.
 */
function joinLines(text: string): string {
  const lines = text.split(/[\r\n\u2028\u2029]+/).map((line) => line.trim());
  return lines
    .map((line, lineIndex) => {
      if (/[a-z][-‐]$/.test(line)) return line.slice(0, -1);
      const isWrapped = /[,:]/.test(line) && !lines[lineIndex + 1]?.startsWith('free');
      return line + (isWrapped ? ' ' : ' , ');
    })
    .join('');
}

function splitWords(index: LabelIndex, text: string): Word[] {
  return text
    .split(WORD_BOUNDARY)
    .map((wordText) => ({ text: wordText, normalized: normalizeText(wordText) }))
    .filter(({ normalized }) => normalized !== '')
    .flatMap((word) => repairWord(index, word));
}

/** Undoes scanning errors: confused characters, and lost spaces ("milk3", "wheatstarch"). */
function repairWord(index: LabelIndex, word: Word): Word[] {
  const isKnownWord = (part: string): boolean => index.stems.has(getWordStem(part));
  if (isKnownWord(word.normalized) || isNumberOrUnit(word)) return [word];

  const scannedStem = index.stemsByScanKey.get(foldScanErrors(getWordStem(word.normalized)));
  if (scannedStem) return [{ text: word.text, normalized: scannedStem }];

  const parts = /\d/.test(word.normalized)
    ? word.normalized.match(/\d+|\D+/g)
    : splitJoinedWords(word.normalized, isKnownWord);
  return parts?.flatMap((part) => repairWord(index, { text: part, normalized: part })) ?? [word];
}

/** A single letter is a unit or part of a code, as in "5 g", "vitamin C" and "E160a". */
function isNumberOrUnit({ normalized }: Word): boolean {
  return /^(\d+|[a-z])$/.test(normalized);
}

function matchPhrases(index: LabelIndex, words: Word[]): LabelToken[] {
  const tokens: LabelToken[] = [];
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
function countPhraseWords(index: LabelIndex, words: Word[]): number {
  if (!index.stems.has(getWordStem(words[0]?.normalized ?? ''))) return 1;
  for (let wordCount = words.length; wordCount > 1; wordCount -= 1) {
    const isNegated = words[wordCount]?.normalized === 'free';
    if (!isNegated && findMeaning(index, words.slice(0, wordCount))) return wordCount;
  }
  return 1;
}

function findMeaning(index: LabelIndex, words: Word[]): LabelEntry | LabelMarker | undefined {
  return index.phrases.get(getPhraseKey(words.map((word) => word.normalized)));
}

function createTokens(index: LabelIndex, words: Word[]): LabelToken[] {
  const meaning = findMeaning(index, words);
  if (typeof meaning === 'string') return [{ kind: meaning }];
  const text = words.map((word) => word.text).join(' ');
  if (meaning) return [{ kind: 'term', entry: meaning, text }];
  if (words.every(isNumberOrUnit)) return [{ kind: 'number' }];
  return [{ kind: 'unknown', text }, ...words.flatMap((word) => guessAllergens(index, word))];
}

function guessAllergens(index: LabelIndex, { text, normalized }: Word): LabelToken[] {
  if (normalized.length < MIN_GUESSED_WORD_LENGTH) return [];
  return findClosestWords(index.allergenVocabulary, getWordStem(normalized), 1).flatMap((key) => {
    const entry = index.phrases.get(key);
    return typeof entry === 'object' ? [{ kind: 'guess', entry, text }] : [];
  });
}
