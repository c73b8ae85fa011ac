import type { AllergenId } from '@/lib/types';
import type { Catalog, FoodSummary } from './catalog';

const MULTI_SPECIES_ALLERGEN_IDS: AllergenId[] = ['treenut', 'fish', 'shellfish'];

/** Each species of such an allergen is a separate exposure: almond does not clear cashew. */
export function isMultiSpeciesAllergen(allergenId: AllergenId): boolean {
  return MULTI_SPECIES_ALLERGEN_IDS.includes(allergenId);
}

/** Returns `food`, followed by every food that it is made from, directly or not. */
export function listFoodWithSources(catalog: Catalog, food: FoodSummary): FoodSummary[] {
  const foods = [food];
  if (food.sourceFoodIds.length === 0) return foods;
  // The loop also visits the foods that it appends.
  for (const { sourceFoodIds } of foods) {
    for (const sourceId of sourceFoodIds) {
      const source = catalog.get(sourceId);
      if (source && !foods.some(({ id }) => id === sourceId)) foods.push(source);
    }
  }
  return foods;
}

/** Foods that list each other as a source count as one food, as kale and collard greens do. */
export function isEquivalentFood(food: FoodSummary, otherFood: FoodSummary): boolean {
  return food.sourceFoodIds.includes(otherFood.id) && otherFood.sourceFoodIds.includes(food.id);
}

/** Returns an empty list for a food that names no species of the allergen, such as mixed nuts. */
export function listSpecies(
  catalog: Catalog,
  food: FoodSummary,
  allergenId: AllergenId,
): FoodSummary[] {
  if (!isMultiSpeciesAllergen(allergenId)) return [];
  return listFoodWithSources(catalog, food).filter(
    (source) => source.isSpecies && source.allergenIds.includes(allergenId),
  );
}

/** Reports whether tolerating `otherFood` says anything about the allergen as `food` has it. */
export function isSameExposure(
  catalog: Catalog,
  allergenId: AllergenId,
  food: FoodSummary,
  otherFood: FoodSummary,
): boolean {
  if (!isMultiSpeciesAllergen(allergenId)) return true;
  const species = listSpecies(catalog, food, allergenId);
  const otherIds = listSpecies(catalog, otherFood, allergenId).map(({ id }) => id);
  return species.length > 0 && species.every(({ id }) => otherIds.includes(id));
}
