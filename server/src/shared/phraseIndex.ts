import { MARKER_PHRASES, type LabelMarker } from './labelMarkers.ts';
import { getWordStem, normalizeText } from './words.ts';

interface NamedItem<AllergenId, Diet> {
  id: string;
  name: string;
  allergenIds: AllergenId[];
  isSpecies: boolean;
  isLowInAllergenProtein: boolean;
  diet: Diet;
}

/** What a phrase stands for: a term, or a library food that no term covers. */
export interface PhraseEntry<AllergenId, Diet> extends NamedItem<AllergenId, Diet> {
  group: 'ingredient' | 'compound' | 'additive' | 'descriptor' | 'salt' | 'sugar' | 'honey';
  foodId: string | null;
  possibleAllergenIds: AllergenId[];
}

export interface PhraseIndex<Entry> {
  /** The keys come from `getPhraseKey`. */
  phrases: Map<string, Entry | LabelMarker>;
  maxPhraseWordCount: number;
  /** The stem of each word of each phrase. */
  stems: Set<string>;
}

type WithAliases<Item> = Item & { aliases: string[] };
type Phrase<Meaning> = [key: string, meaning: Meaning];

/** Only the last word may be plural, so that "oats milk" is not read as oat milk. */
export function joinPhraseKey(normalizedWords: string[]): string {
  return [...normalizedWords.slice(0, -1), getWordStem(normalizedWords.at(-1) ?? '')].join(' ');
}

/** Ignores case, accents, spacing, hyphens, apostrophes and a plural ending. */
export function getPhraseKey(text: string): string {
  return joinPhraseKey(normalizeText(text).split(' '));
}

/** Returns "Almond" for "Almond (ground)". */
export function removeNameQualifier(name: string): string {
  return name.replace(/ \(.*\)$/, '');
}

export function listPhrases<Meaning>(texts: string[], meaning: Meaning): Phrase<Meaning>[] {
  return texts.map((text) => [getPhraseKey(text), meaning]);
}

/** A later phrase replaces an earlier one with the same key, and a marker replaces any. */
export function indexPhrases<Entry>(entryPhrases: Phrase<Entry>[]): PhraseIndex<Entry> {
  const phrases = new Map<string, Entry | LabelMarker>([
    ...entryPhrases,
    ...MARKER_PHRASES.flatMap(([marker, texts]) => listPhrases(texts, marker)),
  ]);
  const phraseWords = [...phrases.keys()].map((key) => key.split(' '));
  return {
    phrases,
    maxPhraseWordCount: phraseWords.reduce((count, words) => Math.max(count, words.length), 0),
    stems: new Set([...new Set(phraseWords.flat())].map(getWordStem)),
  };
}

export function buildPhraseIndex<AllergenId, Diet>(
  terms: WithAliases<PhraseEntry<AllergenId, Diet>>[],
  foods: WithAliases<NamedItem<AllergenId, Diet>>[],
): PhraseIndex<PhraseEntry<AllergenId, Diet>> {
  return indexPhrases([...listFoodPhrases(foods), ...listTermPhrases(terms, foods)]);
}

/** A term also has the allergens of its food, so that a correction to the food reaches labels. */
function listTermPhrases<AllergenId, Diet>(
  terms: WithAliases<PhraseEntry<AllergenId, Diet>>[],
  foods: NamedItem<AllergenId, Diet>[],
): Phrase<PhraseEntry<AllergenId, Diet>>[] {
  const allergenIdsByFoodId = new Map<string | null, AllergenId[]>(
    foods.map((food) => [food.id, food.allergenIds]),
  );
  return terms.flatMap(({ aliases, ...term }) => {
    const foodAllergenIds = (allergenIdsByFoodId.get(term.foodId) ?? []).filter(
      (allergenId) => !term.possibleAllergenIds.includes(allergenId),
    );
    const allergenIds = [...new Set([...term.allergenIds, ...foodAllergenIds])];
    return listPhrases([term.name, ...aliases], { ...term, allergenIds });
  });
}

/**
 * A food's aliases are written for search, so only single words that name one food are used:
 * "apple juice" would hide the apple behind Fruit juice, and "fish" would mean one species.
 */
function listFoodPhrases<AllergenId, Diet>(
  foods: WithAliases<NamedItem<AllergenId, Diet>>[],
): Phrase<PhraseEntry<AllergenId, Diet>>[] {
  const aliasPhrases = foods.flatMap((food) => {
    const words = food.aliases.filter((alias) => !alias.includes(' '));
    return listPhrases(words, createFoodEntry(food));
  });
  const lastEntries = new Map(aliasPhrases);
  const ambiguousKeys = new Set(
    aliasPhrases.filter(([key, entry]) => lastEntries.get(key) !== entry).map(([key]) => key),
  );
  const namePhrases = foods.flatMap((food) =>
    listPhrases([removeNameQualifier(food.name)], createFoodEntry(food)),
  );
  return [...aliasPhrases.filter(([key]) => !ambiguousKeys.has(key)), ...namePhrases];
}

function createFoodEntry<AllergenId, Diet>(
  food: NamedItem<AllergenId, Diet>,
): PhraseEntry<AllergenId, Diet> {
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
