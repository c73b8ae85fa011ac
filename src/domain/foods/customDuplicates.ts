import { getWordStem, normalizeText, removeNameLabel } from '@shared/words';
import { memoizeByIdentity } from '@/utils/memoize';
import { getFood, getFoodSearchTerms, type Catalog, type FoodSummary } from './catalog';

const getNameKeys = memoizeByIdentity((food: FoodSummary): string[] =>
  getFoodSearchTerms(food).map((term) => getWordStem(normalizeText(term))),
);

/** Reports whether `food` is a custom food with the name or an alias of `otherFood`. */
export function isCustomDuplicate(food: FoodSummary, otherFood: FoodSummary): boolean {
  if (!food.custom || food.id === otherFood.id) return false;
  if (otherFood.custom) return hasLabelledName(food, otherFood) || hasLabelledName(otherFood, food);
  return getNameKeys(food).some((key) => getNameKeys(otherFood).includes(key));
}

export function findLibraryDuplicate(catalog: Catalog, foodId: string): FoodSummary | undefined {
  const food = getFood(catalog, foodId);
  return [...catalog.values()].find(
    (other) => other.status === 'published' && isCustomDuplicate(food, other),
  );
}

/** True for "Dal (Sam)" and "Dal", but not for "Pouch (apple)" and "Pouch (pear)". */
function hasLabelledName(food: FoodSummary, otherFood: FoodSummary): boolean {
  const name = removeNameLabel(food.name);
  return name !== food.name && normalizeText(name) === normalizeText(otherFood.name);
}
