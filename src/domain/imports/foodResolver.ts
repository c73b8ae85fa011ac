import { listContainedAllergenIds } from '@shared/ingredients';
import { getWordStem, normalizeText } from '@shared/words';
import type { CustomFood } from '@/lib/types';
import { memoizeByKey } from '@/utils/memoize';
import { capitalizeText } from '@/utils/text';
import { createDishForm, resolveDish, type DishSources } from '@/domain/dishes/dishForm';
import {
  findMergeTargetId,
  getFood,
  listCustomFoods,
  summarizeCustomFood,
  type FoodSummary,
} from '@/domain/foods/catalog';
import {
  createCustomFood,
  CUSTOM_FOOD_ID_PREFIX,
  findCustomFoodByName,
  getCustomFoodId,
  MAX_FOOD_NAME_LENGTH,
  type CustomFoodDraft,
} from '@/domain/foods/customFood';
import { buildFoodIndex } from '@/domain/foods/foodIndex';
import { removeAmount } from '@/domain/foods/foodList';
import { matchFoodName } from '@/domain/foods/foodNameMatch';
import { deriveShortCode } from './importIds';
import type { FileFood } from './layouts/layout';

export type ResolvedFood = FoodSummary & {
  /** The family's own food that the import must store, if it is not stored as the file has it. */
  newFood: CustomFood | null;
  /** True if the file gives only its name, so that the parent may match it instead. */
  isUnmatched: boolean;
};

/** Returns a function that resolves each distinct name once, and returns the same object for it. */
export function createFoodResolver(
  sources: DishSources,
  now: Date,
): (food: FileFood) => ResolvedFood {
  const { catalog } = sources;
  const index = buildFoodIndex(catalog);
  const storedFoods = listCustomFoods(catalog);
  const unmatchedByStem = new Map<string, ResolvedFood>();

  function findMergeTarget(foodId: string): FoodSummary | undefined {
    return catalog.get(findMergeTargetId(catalog, foodId) ?? '');
  }

  function resolveName(text: string): ResolvedFood {
    const fullName = capitalizeText(removeAmount(text));
    const name = truncateName(fullName);
    const known =
      matchFoodName(index, text) ??
      findCustomFoodByName(storedFoods, name) ??
      findMergeTarget(getCustomFoodId(name));
    if (known) return toKnownFood(getFood(catalog, known.id));

    const stem = getWordStem(normalizeText(name));
    const { draft } = resolveDish(sources, createDishForm({ name: fullName }));
    const newFood = createCustomFood({ ...draft, name }, storedFoods, now);
    const food = unmatchedByStem.get(stem) ?? {
      ...summarizeCustomFood(newFood),
      newFood,
      isUnmatched: true,
    };
    unmatchedByStem.set(stem, food);
    return food;
  }

  /** A food of another household counts as known only if it has every allergen that the file lists. */
  function resolveExported(
    foodId: string | null,
    definition: Required<CustomFoodDraft>,
  ): ResolvedFood {
    const customId = foodId?.startsWith(CUSTOM_FOOD_ID_PREFIX) ? foodId : null;
    const identified = catalog.get(foodId ?? '');
    const libraryFood = customId ? findMergeTarget(customId) : identified;
    const named =
      identified?.name === definition.name ? identified : matchFoodName(index, definition.name);
    if (libraryFood) return toKnownFood(customId ? libraryFood : (named ?? libraryFood));

    const candidate = customId ? identified : named;
    const isComplete =
      candidate?.custom?.record.status !== 'deleted' &&
      definition.allergenIds.every((id) => candidate?.allergenIds.includes(id));
    if (candidate && isComplete) return toKnownFood(candidate);

    const containedIds = listContainedAllergenIds(definition.ingredients);
    const allergenIds = definition.allergenIds.filter((id) => !containedIds.includes(id));
    const name = truncateName(definition.name);
    const created = createCustomFood({ ...definition, name, allergenIds }, storedFoods, now);
    const newFood = { ...created, id: customId ?? created.id };
    return { ...summarizeCustomFood(newFood), newFood, isUnmatched: false };
  }

  return memoizeByKey(
    ({ text, exported }: FileFood) =>
      exported?.definition
        ? resolveExported(exported.foodId, exported.definition)
        : resolveName(text),
    ({ text, exported }) => (exported ? `${exported.foodId}\n${text}` : text),
  );
}

function toKnownFood(food: FoodSummary): ResolvedFood {
  return { ...food, newFood: null, isUnmatched: false };
}

/** Ends a shortened name with a number, since two long names that start alike can differ in allergens. */
function truncateName(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= MAX_FOOD_NAME_LENGTH) return name;
  const suffix = `… ${deriveShortCode(normalizeText(name))}`;
  return (
    characters
      .slice(0, MAX_FOOD_NAME_LENGTH - 10)
      .join('')
      .trim() + suffix
  );
}
