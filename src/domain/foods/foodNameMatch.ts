import { normalizeText } from '@shared/words';
import { removeDuplicates } from '@/utils/collections';
import { listExactMatches, type SearchIndex } from '@/utils/search';
import { getFoodSearchTerms, getPlainFoodName, type FoodSummary } from './catalog';
import { removeAmount } from './foodList';
import { listPreparationRemovals, namesPieces } from './foodQueryWords';
import { includesNut, searchFoodIndex } from './foodSearch';

const MAX_NAME_WORD_COUNT = 8;

/**
 * Returns the food whose name or alias equals `entry` without its amount, plural and preparation
 * words. Returns null if there is none, or if the name fits several foods, as "fish" does.
 */
export function matchFoodName(index: SearchIndex<FoodSummary>, entry: string): FoodSummary | null {
  const namedFoods = listBestMatches(index, normalizeText(entry));
  const [food = null, ...otherFoods] =
    namedFoods.length > 0 ? namedFoods : listPreparedFoods(index, entry);
  return otherFoods.length === 0 ? food : null;
}

/** Returns the foods that an unmatched `entry` may mean. Offer these, and never choose one. */
export function listNameCandidates(index: SearchIndex<FoodSummary>, entry: string): FoodSummary[] {
  const name = removeAmount(entry);
  const { matches, nearMatches } = searchFoodIndex(index, name, (food) => food.allergenIds);
  return [...matches, ...nearMatches];
}

/** Removes as few words as possible, so that "cooked fresh pasta" keeps the egg of fresh pasta. */
function listPreparedFoods(index: SearchIndex<FoodSummary>, entry: string): FoodSummary[] {
  const text = normalizeText(removeAmount(entry).replace(/[.!"“”]/g, ' '));
  if (text.split(' ').length > MAX_NAME_WORD_COUNT) return [];

  let names = [text];
  while (names.length > 0) {
    const foods = names.flatMap((name) =>
      // The library's nuts are ground, while "chopped cashews" are a choking hazard.
      listBestMatches(index, name).filter(
        (food) => namesPieces(name) === namesPieces(text) || !includesNut(food.allergenIds),
      ),
    );
    if (foods.length > 0) return removeDuplicates(foods);
    names = removeDuplicates(names.flatMap(listPreparationRemovals));
  }
  return [];
}

/** The family's own food outranks a library name, a name an alias, and an alias its plural. */
function listBestMatches(index: SearchIndex<FoodSummary>, name: string): FoodSummary[] {
  const foods = listExactMatches(index, name);
  if (foods.length <= 1) return foods;

  const isName = (term: string): boolean => normalizeText(term) === name;
  const rankedLists = [
    foods.filter((food) => food.custom && isName(food.name)),
    foods.filter((food) => isName(food.name) || isName(getPlainFoodName(food))),
    foods.filter((food) => getFoodSearchTerms(food).some(isName)),
  ];
  return rankedLists.find((list) => list.length > 0) ?? foods;
}
