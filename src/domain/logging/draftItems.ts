import type { CustomFood } from '@/lib/types';
import { addCustomFoods, getFood, type Catalog } from '@/domain/foods/catalog';
import { getFoodValues, updateFood } from './foodValues';
import { getFoodOrigin, listFoodOrigins, type MealDraft, type MealPrefill } from './mealDraft';
import {
  createFoodItem,
  createRecipeItem,
  findRecipe,
  getCurrentItem,
  groupIntoItems,
  isWholeDish,
  type FoodOrigin,
  type ItemSources,
  type MealItem,
} from './mealItems';
import type { FoodValues } from './recordedValues';

export function listPrefillItems(sources: ItemSources, prefill: MealPrefill): MealItem[] {
  const { foodIds = [], sideFoodIds = [], pastItems = [] } = prefill;
  const recipe = findRecipe(sources.recipes, prefill);
  const sides = sideFoodIds.map((foodId) => createFoodItem(sources.catalog, foodId));
  if (recipe) return [createRecipeItem(recipe, foodIds), ...sides];
  return [
    ...foodIds.map((foodId) => createFoodItem(sources.catalog, foodId)),
    ...sides,
    ...pastItems.map((item) => getCurrentItem(sources, item)),
  ];
}

export function listDraftItems({ catalog, recipes }: ItemSources, draft: MealDraft): MealItem[] {
  return groupIntoItems(
    draft.foodIds.map((foodId) => {
      const origin = getFoodOrigin(draft, foodId);
      const recipe = findRecipe(recipes, origin);
      return { food: getFood(catalog, foodId), origin, recipe };
    }),
  );
}

/**
 * A meal has one log of each food. An ingredient that it has already stays with its first item,
 * while a food that is chosen by itself leaves its dish.
 */
export function addItem(draft: MealDraft, item: MealItem): MealDraft {
  const originsByFoodId = { ...draft.originsByFoodId };
  for (const foodId of item.foodIds) {
    const origins = draft.foodIds.includes(foodId) ? listFoodOrigins(draft, foodId) : [];
    originsByFoodId[foodId] =
      foodId === item.key ? [item.origin, ...origins] : [...origins, item.origin];
  }
  const [firstNewId = item.key] = item.foodIds.filter((foodId) => !draft.foodIds.includes(foodId));
  return addFoods({ ...draft, originsByFoodId }, item.foodIds, firstNewId);
}

/** A food that another item has too stays in the meal. */
export function removeItem(draft: MealDraft, item: MealItem): MealDraft {
  const originsByFoodId = { ...draft.originsByFoodId };
  for (const foodId of isWholeDish(item) ? draft.foodIds : item.foodIds) {
    originsByFoodId[foodId] = listFoodOrigins(draft, foodId).filter(
      (origin) => !isSameOrigin(origin, item.origin),
    );
  }
  const foodIds = draft.foodIds.filter((foodId) => originsByFoodId[foodId]?.length !== 0);
  return { ...draft, originsByFoodId, foodIds };
}

/** Adds a food that is stored only when the meal is. */
export function addNewFood(catalog: Catalog, draft: MealDraft, food: CustomFood): MealDraft {
  const item = createFoodItem(addCustomFoods(catalog, [food]), food.id);
  return addItem({ ...draft, newFoods: [...draft.newFoods, food] }, item);
}

/** Makes the meal's foods the ingredients of the new `dish`, as far as it has them. */
export function groupAsDish(catalog: Catalog, draft: MealDraft, dish: CustomFood): MealDraft {
  const { origin, foodIds } = createFoodItem(addCustomFoods(catalog, [dish]), dish.id);
  const [firstFoodId = dish.id] = foodIds.filter((foodId) => draft.foodIds.includes(foodId));
  const originsByFoodId = { ...draft.originsByFoodId };
  for (const foodId of foodIds) originsByFoodId[foodId] = [origin];
  return addFoods(
    { ...draft, originsByFoodId, newFoods: [...draft.newFoods, dish] },
    foodIds,
    firstFoodId,
  );
}

export function updateItem(
  draft: MealDraft,
  item: MealItem,
  changes: Partial<FoodValues>,
): MealDraft {
  return item.foodIds.reduce((result, foodId) => updateFood(result, foodId, changes), draft);
}

/** Returns the ingredients of a dish or recipe, also those that the parent has left out. */
export function listOfferedIngredientIds(draft: MealDraft, item: MealItem): string[] {
  if (!isWholeDish(item)) return [];
  return Object.keys(draft.originsByFoodId).filter(
    (foodId) => foodId !== item.key && isSameOrigin(getFoodOrigin(draft, foodId), item.origin),
  );
}

/** Sets the meal's foods to `foodIds`. An ingredient that returns to `item` takes its values. */
export function selectIngredients(draft: MealDraft, item: MealItem, foodIds: string[]): MealDraft {
  return { ...addFoods(draft, foodIds, item.foodIds[0] ?? item.key), foodIds };
}

/** The foods of one item are shown as one, so the new ones take the values of `referenceFoodId`. */
function addFoods(draft: MealDraft, foodIds: string[], referenceFoodId: string): MealDraft {
  const newIds = foodIds.filter((foodId) => !draft.foodIds.includes(foodId));
  const extendedDraft = { ...draft, foodIds: [...draft.foodIds, ...newIds] };
  if (foodIds.length === 1) return extendedDraft;
  const valuesByFoodId = { ...draft.valuesByFoodId };
  for (const foodId of newIds)
    valuesByFoodId[foodId] = getFoodValues(extendedDraft, referenceFoodId);
  return { ...extendedDraft, valuesByFoodId };
}

function isSameOrigin(first: FoodOrigin, second: FoodOrigin): boolean {
  return first.dishId === second.dishId && first.recipeId === second.recipeId;
}
