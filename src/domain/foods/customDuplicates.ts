import { getWordStem, normalizeText } from '@shared/words';
import { getFood, getFoodSearchTerms, type Catalog, type FoodSummary } from './catalog';

const nameKeysByFood = new WeakMap<FoodSummary, string[]>();

/** Reports whether `food` is a custom food with the name or an alias of `libraryFood`. */
export function isCustomDuplicate(food: FoodSummary, libraryFood: FoodSummary): boolean {
  if (!food.custom || libraryFood.custom) return false;
  return getNameKeys(food).some((key) => getNameKeys(libraryFood).includes(key));
}

export function findLibraryDuplicate(catalog: Catalog, foodId: string): FoodSummary | undefined {
  const food = getFood(catalog, foodId);
  return [...catalog.values()].find(
    (other) => other.status === 'published' && isCustomDuplicate(food, other),
  );
}

function getNameKeys(food: FoodSummary): string[] {
  const keys =
    nameKeysByFood.get(food) ??
    getFoodSearchTerms(food).map((term) => getWordStem(normalizeText(term)));
  nameKeysByFood.set(food, keys);
  return keys;
}
