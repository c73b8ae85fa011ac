import { listContainedAllergenIds } from '@shared/ingredients';
import type { AllergenId, DishIngredient } from '@/lib/types';
import { groupBy, removeDuplicates } from '@/utils/collections';
import { ALLERGEN_LABELS } from '@/utils/labels';
import { sanitizeText } from '@/utils/text';
import type { Catalog } from '@/domain/foods/catalog';
import { getIngredientKey } from '@/domain/foods/dishIngredients';
import type { LabelCheck, LabelFindings } from '@/domain/labels/labelCheck';
import type { LabelIngredient } from '@/domain/labels/labelIngredients';

const MAX_UNKNOWN_WORD_COUNT = 20;
const MAX_UNKNOWN_TEXT_LENGTH = 200;

/** A text that cannot be checked yet is one unknown ingredient, so it never passes for a clean label. */
export function listLabelIngredients(
  catalog: Catalog,
  check: LabelCheck,
  text: string,
): DishIngredient[] {
  if (check.status === 'termsMissing' && sanitizeText(text) !== '')
    return [createUnknownIngredient(text)];
  if (check.status !== 'checked') return [];
  const unknownWords = check.unknownWords.slice(0, MAX_UNKNOWN_WORD_COUNT);
  return [...convertFindings(catalog, check), ...unknownWords.map(createUnknownIngredient)];
}

/**
 * Returns what a dish's name adds to `listed`. As on a label, a list overrides the usual recipe: an
 * allergen that the name implies and the list omits is precautionary.
 */
export function listNameIngredients(
  catalog: Catalog,
  nameCheck: LabelCheck,
  listed: DishIngredient[],
): DishIngredient[] {
  if (nameCheck.status !== 'checked') return [];
  const suggested = convertFindings(catalog, nameCheck);
  if (listed.length === 0) return suggested;

  const listedAllergenIds = listContainedAllergenIds(listed);
  return suggested
    .filter(({ foodId }) => foodId === null || listed.every((item) => item.foodId !== foodId))
    .flatMap((ingredient) => {
      if (ingredient.allergenIds.length === 0) return ingredient.foodId === null ? [] : ingredient;
      return ingredient.allergenIds
        .filter((allergenId) => !listedAllergenIds.includes(allergenId))
        .map(createPossibleAllergen);
    });
}

/** Makes one ingredient of those with the same key, with the allergens of all. */
export function joinIngredients(ingredients: DishIngredient[]): DishIngredient[] {
  return [...groupBy(ingredients, getIngredientKey).values()].map((duplicates) => ({
    ...duplicates[0],
    allergenIds: removeDuplicates(duplicates.flatMap(({ allergenIds }) => allergenIds)),
  }));
}

function convertFindings(
  catalog: Catalog,
  { ingredients, precautionaryIngredients, precautionaryAllergenIds }: LabelFindings,
): DishIngredient[] {
  const possibleAllergenIds = [...ingredients, ...precautionaryIngredients]
    .flatMap((ingredient) => ingredient.possibleAllergenIds)
    .filter((allergenId) => precautionaryAllergenIds.includes(allergenId));
  return [
    ...ingredients.map((item) => convertIngredient(catalog, item, item.isTrace ? 'trace' : 'main')),
    ...precautionaryIngredients.map((item) => convertIngredient(catalog, item, 'precautionary')),
    ...possibleAllergenIds.map(createPossibleAllergen),
  ];
}

function convertIngredient(
  catalog: Catalog,
  { name, foodId, allergenIds: termAllergenIds, diet }: LabelIngredient,
  role: DishIngredient['role'],
): DishIngredient {
  const food = foodId === null ? undefined : catalog.get(foodId);
  const allergenIds = removeDuplicates([...termAllergenIds, ...(food?.allergenIds ?? [])]);
  return { name, foodId, role, allergenIds, diet, addedAt: null };
}

function createPossibleAllergen(allergenId: AllergenId): DishIngredient {
  return createUnlinkedIngredient(ALLERGEN_LABELS[allergenId], 'precautionary', [allergenId]);
}

function createUnknownIngredient(text: string): DishIngredient {
  const name = Array.from(sanitizeText(text)).slice(0, MAX_UNKNOWN_TEXT_LENGTH).join('');
  return createUnlinkedIngredient(name, 'unknown', []);
}

function createUnlinkedIngredient(
  name: string,
  role: DishIngredient['role'],
  allergenIds: AllergenId[],
): DishIngredient {
  return { name, foodId: null, role, allergenIds, diet: 'vegan', addedAt: null };
}
