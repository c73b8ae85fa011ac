import { listContainedAllergenIds } from '@shared/ingredients';
import { normalizeText } from '@shared/words';
import type { AllergenId, CustomFood, DishIngredient } from '@/lib/types';
import { getChangedFields, removeDuplicates } from '@/utils/collections';
import { mergeListEdit } from '@/utils/listEdits';
import { countCharacters, sanitizeText } from '@/utils/text';
import { collectFieldErrors, type FieldErrors } from '@/utils/validation';
import { getIngredientKey, listManualAllergenIds } from './dishIngredients';

export const CUSTOM_FOOD_ID_PREFIX = 'custom:';
export const MAX_FOOD_NAME_LENGTH = 60;
const MAX_INGREDIENT_COUNT = 150;

export type CustomFoodDraft = Pick<CustomFood, 'name' | 'group'> & {
  /** Those that the parent selected. The ingredients add their own. */
  allergenIds: AllergenId[];
  ingredients?: DishIngredient[];
  isProduct?: boolean;
};

/** Two devices that add the same name produce the same id. */
export function getCustomFoodId(name: string): string {
  return CUSTOM_FOOD_ID_PREFIX + normalizeText(sanitizeText(name));
}

/** False once the food is deleted or merged. Its record then only explains late logs. */
export function isCustomFoodListed({ status, mergedIntoFoodId }: CustomFood): boolean {
  return status !== 'deleted' && mergedIntoFoodId === null;
}

export function findCustomFoodByName(foods: CustomFood[], name: string): CustomFood | undefined {
  const nameId = getCustomFoodId(name);
  return foods.find((food) => isCustomFoodListed(food) && getCustomFoodId(food.name) === nameId);
}

export function validateCustomFoodDraft(draft: CustomFoodDraft): FieldErrors<CustomFoodDraft> {
  const isTooLarge = (draft.ingredients?.length ?? 0) > MAX_INGREDIENT_COUNT;
  return collectFieldErrors<CustomFoodDraft>({
    name: validateFoodName(draft.name),
    ingredients: isTooLarge
      ? `A dish can have up to ${MAX_INGREDIENT_COUNT} ingredients.`
      : undefined,
  });
}

export function validateFoodName(text: string): string | undefined {
  const name = sanitizeText(text);
  const normalizedName = normalizeText(name);
  if (normalizedName === '') return 'Enter the food’s name.';
  if (Math.max(countCharacters(name), countCharacters(normalizedName)) > MAX_FOOD_NAME_LENGTH) {
    return `Food name can have up to ${MAX_FOOD_NAME_LENGTH} characters.`;
  }
  return undefined;
}

export function createCustomFoodDraft(food: CustomFood): Required<CustomFoodDraft> {
  const { name, group, ingredients, isProduct } = food;
  return { name, group, ingredients, isProduct, allergenIds: listManualAllergenIds(food) };
}

export function createCustomFood(
  draft: CustomFoodDraft,
  storedFoods: CustomFood[],
  now: Date,
): CustomFood {
  const id =
    findCustomFoodByName(storedFoods, draft.name)?.id ?? getFreeId(draft.name, storedFoods);
  return { id, status: 'active', mergedIntoFoodId: null, ...getStoredValues(draft, now) };
}

/** Adding a stored food again keeps its name, and drops none of its ingredients or allergens. */
export function combineWithStoredFood(
  food: CustomFood,
  storedFoods: CustomFood[],
  now: Date,
): CustomFood {
  const stored = storedFoods.find(({ id }) => id === food.id);
  if (!stored || stored.status === 'deleted') return { ...food, updatedAt: now.toISOString() };
  const emptyDraft: CustomFoodDraft = {
    name: food.name,
    group: 'other',
    allergenIds: [],
    isProduct: false,
  };
  return {
    ...editCustomFood(stored, emptyDraft, createCustomFoodDraft(food), now),
    status: 'active',
  };
}

/** Applies the differences between `baseDraft` and `draft` to the food as it is now. */
export function editCustomFood(
  stored: CustomFood,
  baseDraft: CustomFoodDraft,
  draft: CustomFoodDraft,
  now: Date,
): CustomFood {
  const storedDraft = createCustomFoodDraft(stored);
  const values = {
    ...storedDraft,
    ...getChangedFields(baseDraft, draft),
    allergenIds: mergeListEdit(baseDraft.allergenIds, storedDraft.allergenIds, draft.allergenIds),
    ingredients: mergeListEdit(
      baseDraft.ingredients ?? [],
      stored.ingredients,
      (draft.ingredients ?? []).map((ingredient) => ({
        ...ingredient,
        addedAt: now.toISOString(),
      })),
      (ingredient) => `${getIngredientKey(ingredient)} ${ingredient.allergenIds.join()}`,
    ),
  };
  return { ...stored, ...getStoredValues(values, now) };
}

function getStoredValues(
  { name, group, allergenIds, ingredients = [], isProduct = false }: CustomFoodDraft,
  now: Date,
): Omit<CustomFood, 'id' | 'status' | 'mergedIntoFoodId'> {
  return {
    name: sanitizeText(name),
    group,
    allergenIds: removeDuplicates([...allergenIds, ...listContainedAllergenIds(ingredients)]),
    manualAllergenIds: allergenIds,
    ingredients,
    isProduct,
    updatedAt: now.toISOString(),
  };
}

/** A renamed or merged food keeps the id of its first name, so a new food of that name gets a suffix. */
function getFreeId(name: string, storedFoods: CustomFood[]): string {
  const takenIds = storedFoods.filter(({ status }) => status !== 'deleted').map(({ id }) => id);
  let id = getCustomFoodId(name);
  for (let suffix = 2; takenIds.includes(id); suffix += 1)
    id = `${getCustomFoodId(name)}~${suffix}`;
  return id;
}
