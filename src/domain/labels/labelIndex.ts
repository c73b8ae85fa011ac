import { buildPhraseIndex, type PhraseEntry, type PhraseIndex } from '@shared/phraseIndex';
import type { AllergenId, Diet, Food, LabelTerm } from '@/lib/types';
import { indexBy } from '@/utils/collections';
import { buildVocabulary, type Vocabulary } from '@/utils/spelling';

export type LabelEntry = PhraseEntry<AllergenId, Diet>;

export type LabelIndex = PhraseIndex<LabelEntry> & {
  /** The stems, by the result of `foldScanErrors`. */
  stemsByScanKey: Map<string, string>;
  /** The phrases of one word that have an allergen. */
  allergenVocabulary: Vocabulary;
};

/** Merges the characters that text recognition confuses, as in "mllk" and "s0y". */
export function foldScanErrors(word: string): string {
  return word.replace(/[l1]/g, 'i').replace(/0/g, 'o').replace(/rn/g, 'm');
}

/** Returns null without `terms` or `foods`, since a check with either missing would miss allergens. */
export function buildLabelIndex(terms: LabelTerm[], foods: Food[]): LabelIndex | null {
  if (terms.length === 0 || foods.length === 0) return null;
  const index = buildPhraseIndex(terms, foods);
  const allergenWords = [...index.phrases].flatMap(([key, meaning]) =>
    typeof meaning !== 'string' && meaning.allergenIds.length > 0 && !key.includes(' ') ? key : [],
  );
  return {
    ...index,
    stemsByScanKey: indexBy([...index.stems], foldScanErrors),
    allergenVocabulary: buildVocabulary(allergenWords),
  };
}
