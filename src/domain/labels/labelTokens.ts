import {
  cleanText,
  isNumberOrUnit,
  tokenizeText,
  type PhraseToken,
  type Word,
} from '@shared/phraseTokens';
import { getWordStem } from '@shared/words';
import { findClosestWords, splitJoinedWords } from '@/utils/spelling';
import { foldScanErrors, type LabelEntry, type LabelIndex } from './labelIndex';

export type LabelToken = PhraseToken<LabelEntry>;

/** A shorter word is one edit from too many others. */
const MIN_GUESSED_WORD_LENGTH = 6;

export function tokenizeLabel(index: LabelIndex, text: string): LabelToken[] {
  const tokens = tokenizeText(index, joinLines(cleanText(text)), (word) => repairWord(index, word));
  return tokens.flatMap((token) =>
    token.kind === 'unknown' ? [token, ...guessAllergens(index, token)] : token,
  );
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

function guessAllergens(index: LabelIndex, { text, normalized }: Word): LabelToken[] {
  if (normalized.length < MIN_GUESSED_WORD_LENGTH) return [];
  return findClosestWords(index.allergenVocabulary, getWordStem(normalized), 1).flatMap((key) => {
    const entry = index.phrases.get(key);
    return typeof entry === 'object' ? [{ kind: 'guess', entry, text }] : [];
  });
}
