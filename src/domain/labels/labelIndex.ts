import type { Food, LabelTerm } from '@/lib/types';
import { groupBy, indexBy, removeDuplicates } from '@/utils/collections';
import { normalizeText } from '@/utils/search';
import { buildVocabulary, getWordStem, type Vocabulary } from '@/utils/spelling';
import { MARKER_PHRASES, type LabelMarker } from './labelMarkers';

/** What a phrase stands for: a term, or a library food that no term covers. */
export type LabelEntry = Omit<LabelTerm, 'aliases' | 'reviewerRole'>;

export type LabelIndex = {
  /** The keys come from `getPhraseKey`. */
  phrases: Map<string, LabelEntry | LabelMarker>;
  maxPhraseWordCount: number;
  /** The stem of each word of each phrase. */
  stems: Set<string>;
  /** The same stems, by the result of `foldScanErrors`. */
  stemsByScanKey: Map<string, string>;
  /** The phrases of one word that have an allergen. */
  allergenVocabulary: Vocabulary;
};

type Phrase<Meaning> = [key: string, meaning: Meaning];

/** Only the last word may be plural, so that "oats milk" is not read as oat milk. */
export function getPhraseKey(normalizedWords: string[]): string {
  return [...normalizedWords.slice(0, -1), getWordStem(normalizedWords.at(-1) ?? '')].join(' ');
}

/** Merges the characters that text recognition confuses, as in "mllk" and "s0y". */
export function foldScanErrors(word: string): string {
  return word.replace(/[l1]/g, 'i').replace(/0/g, 'o').replace(/rn/g, 'm');
}

/** Returns null without `terms` or `foods`, since a check with either missing would miss allergens. */
export function buildLabelIndex(terms: LabelTerm[], foods: Food[]): LabelIndex | null {
  if (terms.length === 0 || foods.length === 0) return null;
  // A later phrase replaces an earlier one with the same key.
  const phrases = new Map<string, LabelEntry | LabelMarker>([
    ...listFoodPhrases(foods),
    ...listTermPhrases(terms, foods),
    ...MARKER_PHRASES.flatMap(([marker, texts]) => listPhrases(texts, marker)),
  ]);
  const phraseWords = [...phrases.keys()].map((key) => key.split(' '));
  const stems = removeDuplicates(phraseWords.flat()).map(getWordStem);
  const allergenWords = [...phrases].flatMap(([key, meaning]) =>
    typeof meaning !== 'string' && meaning.allergenIds.length > 0 && !key.includes(' ') ? key : [],
  );
  return {
    phrases,
    maxPhraseWordCount: phraseWords.reduce((count, words) => Math.max(count, words.length), 0),
    stems: new Set(stems),
    stemsByScanKey: indexBy(stems, foldScanErrors),
    allergenVocabulary: buildVocabulary(allergenWords),
  };
}

function listPhrases<Meaning>(texts: string[], meaning: Meaning): Phrase<Meaning>[] {
  return texts.map((text) => [getPhraseKey(normalizeText(text).split(' ')), meaning]);
}

/** A term also has the allergens of its food, so that a correction to the food reaches labels. */
function listTermPhrases(terms: LabelTerm[], foods: Food[]): Phrase<LabelEntry>[] {
  const foodsById = indexBy<Food, string | null>(foods, (food) => food.id);
  return terms.flatMap(({ aliases, ...term }) => {
    const foodAllergenIds = (foodsById.get(term.foodId)?.allergenIds ?? []).filter(
      (allergenId) => !term.possibleAllergenIds.includes(allergenId),
    );
    const allergenIds = removeDuplicates([...term.allergenIds, ...foodAllergenIds]);
    return listPhrases([term.name, ...aliases], { ...term, allergenIds });
  });
}

/**
 * A food's aliases are written for search, so only single words that name one food are used:
 * "apple juice" would hide the apple behind Fruit juice, and "fish" would mean one species.
 */
function listFoodPhrases(foods: Food[]): Phrase<LabelEntry>[] {
  const aliasPhrases = foods.flatMap((food) => {
    const words = food.aliases.filter((alias) => !alias.includes(' '));
    return listPhrases(words, createFoodEntry(food));
  });
  const unambiguousPhrases = [...groupBy(aliasPhrases, ([key]) => key).values()]
    .filter((group) => removeDuplicates(group.map(([, entry]) => entry)).length === 1)
    .map(([phrase]) => phrase);
  const namePhrases = foods.flatMap((food) =>
    listPhrases([food.name.replace(/ \(.*\)$/, '')], createFoodEntry(food)),
  );
  return [...unambiguousPhrases, ...namePhrases];
}

function createFoodEntry(food: Food): LabelEntry {
  const { id, name, allergenIds, isSpecies, isLowInAllergenProtein, diet } = food;
  return {
    id,
    name,
    group: 'ingredient',
    foodId: id,
    allergenIds,
    possibleAllergenIds: [],
    isSpecies,
    isLowInAllergenProtein,
    diet,
  };
}
