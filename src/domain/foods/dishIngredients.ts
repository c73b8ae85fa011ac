import { listContainedAllergenIds } from '@shared/ingredients';
import type { AllergenId, CustomFood, DishIngredient } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import type { Catalog, FoodSummary } from './catalog';

/** An allergen of a dish that no ingredient's log stands for, such as the milk of whey. */
export type OwnAllergen = Pick<DishIngredient, 'addedAt'> & {
  allergenId: AllergenId;
  isTrace: boolean;
};

export function createIngredient({ id, name, allergenIds, diet }: FoodSummary): DishIngredient {
  return { name, foodId: id, role: 'main', allergenIds, diet, addedAt: null };
}

/** Two ingredients of one dish never have the same key. */
export function getIngredientKey({ role, name }: DishIngredient): string {
  return `${role} ${name}`;
}

/** Returns the ingredients of `food`, followed by those of any dish among them. */
export function listNestedIngredients(catalog: Catalog, food: FoodSummary): DishIngredient[] {
  if (!food.custom) return [];
  const ingredients = [...food.custom.record.ingredients];
  const visitedIds = new Set([food.id]);
  // The loop also visits the ingredients that it appends.
  for (const { foodId } of ingredients) {
    if (foodId === null || visitedIds.has(foodId)) continue;
    visitedIds.add(foodId);
    ingredients.push(...(catalog.get(foodId)?.custom?.record.ingredients ?? []));
  }
  return ingredients;
}

export function listIngredientFoodIds(
  ingredients: DishIngredient[],
  roles: DishIngredient['role'][],
): string[] {
  return removeDuplicates(
    ingredients.filter(({ role }) => roles.includes(role)).flatMap(({ foodId }) => foodId ?? []),
  );
}

/** Includes those selected in release 1.0, which writes only `allergenIds`. */
export function listManualAllergenIds(food: CustomFood): AllergenId[] {
  const containedIds = listContainedAllergenIds(food.ingredients);
  const otherIds = food.allergenIds.filter((allergenId) => !containedIds.includes(allergenId));
  return removeDuplicates([...food.manualAllergenIds, ...otherIds]);
}

/** Returns the allergens of an ingredient that its catalog food does not account for. */
export function listUnlinkedAllergenIds(
  catalog: Catalog,
  { foodId, allergenIds }: Pick<DishIngredient, 'foodId' | 'allergenIds'>,
): AllergenId[] {
  const food = foodId === null ? undefined : catalog.get(foodId);
  return allergenIds.filter((allergenId) => !food?.allergenIds.includes(allergenId));
}

export function listUnlinkedNames(
  ingredients: Pick<DishIngredient, 'foodId' | 'name'>[],
): string[] {
  return ingredients.filter(({ foodId }) => foodId === null).map(({ name }) => name);
}

export function listOwnAllergens(catalog: Catalog, food: CustomFood): OwnAllergen[] {
  const manualAllergens = listManualAllergenIds(food).map((allergenId) => ({
    allergenId,
    isTrace: false,
    addedAt: null,
  }));
  const ingredientAllergens = food.ingredients
    .filter(({ role }) => role !== 'precautionary')
    .flatMap((ingredient) => {
      const isTrace = ingredient.role === 'trace';
      const allergenIds = isTrace
        ? ingredient.allergenIds
        : listUnlinkedAllergenIds(catalog, ingredient);
      return allergenIds.map((allergenId) => ({
        allergenId,
        isTrace,
        addedAt: ingredient.addedAt,
      }));
    });
  return [...manualAllergens, ...ingredientAllergens];
}

/** Returns what is left of a dish once its catalog ingredients are accounted for separately. */
export function omitIngredients(food: FoodSummary): FoodSummary {
  if (!food.custom || food.sourceFoodIds.length === 0) return food;
  const allergenIds = removeDuplicates(
    food.custom.ownAllergens.map(({ allergenId }) => allergenId),
  );
  return { ...food, allergenIds, sourceFoodIds: [] };
}

/** Reports whether `food` is a dish with nothing but catalog foods as its main ingredients. */
export function hasOnlyCatalogIngredients({ custom }: FoodSummary): boolean {
  const mainIngredients = custom?.record.ingredients.filter(({ role }) => role === 'main') ?? [];
  return mainIngredients.length > 0 && mainIngredients.every(({ foodId }) => foodId !== null);
}
