import { normalizeText } from '@shared/words';
import type { AllergenId } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { listCorrectedQueries } from '@/utils/queryCorrections';
import { listExactMatches, searchItems, type SearchIndex } from '@/utils/search';
import {
  deniesIngredient,
  isSubstitute,
  namesPieces,
  removeAbsentFoods,
  removePreparation,
} from './foodQueryWords';

const MAX_NEAR_MATCH_WORD_COUNT = 8;
const MAX_NAME_WORD_COUNT = 3;
const NUT_ALLERGEN_IDS: AllergenId[] = ['peanut', 'treenut'];

export type SearchResults<Item> = {
  /** The items that the query names, or begins to name, best first. */
  matches: Item[];
  /** What a query without matches may mean. Offer these, and never choose one for the parent. */
  nearMatches: Item[];
};

/** The one search for foods, and for anything that is found by its foods. */
export function searchFoodIndex<Item>(
  index: SearchIndex<Item>,
  query: string,
  getAllergenIds: (item: Item) => AllergenId[],
): SearchResults<Item> {
  const matches = searchItems(index, query);
  if (matches.length > 0) return { matches, nearMatches: [] };

  const text = normalizeText(query.replace(/[.!?;:&+"“”]/g, ' '));
  const name = removePreparation(text);
  if (name === '') return { matches: [], nearMatches: [] };
  const preparedItems = name === normalizeText(query) ? [] : findByName(index, name);
  if (preparedItems.length === 0) {
    return { matches: [], nearMatches: findNearMatches(index, name, getAllergenIds) };
  }

  // The library's nuts are ground, while "whole cashews" are a choking hazard.
  if (namesPieces(text) && preparedItems.slice(0, 1).map(getAllergenIds).some(includesNut)) {
    const wholeNuts = listExactMatches(index, 'whole nuts');
    return { matches: [], nearMatches: removeDuplicates([...wholeNuts, ...preparedItems]) };
  }
  return { matches: preparedItems, nearMatches: [] };
}

/** A rewritten query is less certain than a typed one, so an exact match leaves out the others. */
function findByName<Item>(index: SearchIndex<Item>, name: string): Item[] {
  const exactItems = listExactMatches(index, name);
  return exactItems.length > 0 ? exactItems : searchItems(index, name);
}

/** Tries other spellings of `name`, and then the foods that a part of it names. */
function findNearMatches<Item>(
  index: SearchIndex<Item>,
  name: string,
  getAllergenIds: (item: Item) => AllergenId[],
): Item[] {
  const words = removeAbsentFoods(name).split(' ');
  if (words.includes('') || words.length > MAX_NEAR_MATCH_WORD_COUNT) return [];

  const queries = listCorrectedQueries(index, words);
  const correctedItems = queries.flatMap((query) =>
    query === name ? [] : findByName(index, query),
  );
  const [bestQuery = name] = queries;
  const items = correctedItems.length > 0 ? correctedItems : listNamedItems(index, bestQuery);
  const distinctItems = removeDuplicates(items);
  return deniesIngredient(name)
    ? distinctItems.filter((item) => getAllergenIds(item).length === 0)
    : distinctItems;
}

/** Finds the longest names first, so "sweet potato fries" gives sweet potato but not potato. */
function listNamedItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const words = query.split(' ');
  const itemLists: Item[][] = [];
  let isAfterFood = false;
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const nextWords = words.slice(wordIndex, wordIndex + MAX_NAME_WORD_COUNT);
    const { items, nameWords } = findLeadingName(index, nextWords);
    const qualifier = words[wordIndex - 1];
    if (!isSubstitute({ name: nameWords.join(' '), qualifier, isAfterFood })) itemLists.push(items);
    isAfterFood = items.length > 0;
    wordIndex += nameWords.length;
  }
  return itemLists.flat();
}

function findLeadingName<Item>(
  index: SearchIndex<Item>,
  words: string[],
): { items: Item[]; nameWords: string[] } {
  const items = listExactMatches(index, words.join(' '));
  if (items.length > 0 || words.length === 1) return { items, nameWords: words };
  return findLeadingName(index, words.slice(0, -1));
}

export function includesNut(allergenIds: readonly AllergenId[]): boolean {
  return allergenIds.some((allergenId) => NUT_ALLERGEN_IDS.includes(allergenId));
}
