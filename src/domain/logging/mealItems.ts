import type { FoodLog, Recipe } from '@/lib/types';
import { groupBy, removeDuplicates, type NonEmptyArray } from '@/utils/collections';
import { memoizeByKey } from '@/utils/memoize';
import { getFood, type Catalog, type FoodSummary } from '@/domain/foods/catalog';
import { listIngredientFoodIds, listNestedIngredients } from '@/domain/foods/dishIngredients';
import {
  getVariantTitle,
  inferSubstitutions,
  replaceFoodIds,
} from '@/domain/recipes/recipeVariants';

/** The dish or recipe that a food was served in. Both are null for a food served by itself. */
export type FoodOrigin = Pick<FoodLog, 'dishId' | 'recipeId'>;

export const NO_ORIGIN: FoodOrigin = { dishId: null, recipeId: null };

/** A single food, a dish or a recipe: one chip in the Log sheet, and one row in the diary. */
export type MealItem = {
  /** The id of the food or dish. A recipe's key is no food's id. */
  key: string;
  name: string;
  picture: Pick<FoodSummary, 'illustrationId' | 'color' | 'group'>;
  origin: FoodOrigin;
  /** Each has a log. A dish is one of its own foods, and stands for all that the others do not. */
  foodIds: string[];
};

export type ItemSources = { catalog: Catalog; recipes: Recipe[] };

export function createFoodItem(catalog: Catalog, foodId: string): MealItem {
  const food = getFood(catalog, foodId);
  const ingredients = listNestedIngredients(catalog, food);
  return {
    key: foodId,
    name: food.name,
    picture: food,
    origin: ingredients.length > 0 ? { dishId: foodId, recipeId: null } : NO_ORIGIN,
    foodIds: removeDuplicates([foodId, ...listIngredientFoodIds(ingredients, ['main'])]),
  };
}

/** The item has the title of the variant that `foodIds` belong to. */
export function createRecipeItem(recipe: Recipe, foodIds = recipe.foodIds): MealItem {
  const { id, color } = recipe;
  return {
    key: `recipe ${id}`,
    name: getVariantTitle(recipe, inferSubstitutions(recipe, foodIds)),
    picture: { illustrationId: 'puree_bowl', color, group: 'other' },
    origin: { dishId: null, recipeId: id },
    foodIds,
  };
}

/** Returns a past meal's item with the ingredients that its dish, or its variant of a recipe, has today. */
export function getCurrentItem(
  { catalog, recipes }: ItemSources,
  { key, origin, foodIds }: MealItem,
): MealItem {
  const recipe = findRecipe(recipes, origin);
  if (!recipe) return createFoodItem(catalog, key);
  const substitutions = inferSubstitutions(recipe, foodIds);
  return createRecipeItem(recipe, replaceFoodIds(recipe.foodIds, substitutions));
}

export function findRecipe(
  recipes: Recipe[],
  { recipeId }: Partial<FoodOrigin>,
): Recipe | undefined {
  return recipeId ? recipes.find(({ id }) => id === recipeId) : undefined;
}

/** A food of a meal. `recipe` is absent if the food has none, or it is not on this phone. */
type ItemPart = { food: FoodSummary; origin: FoodOrigin; recipe?: Recipe };

/** An ingredient whose dish is not among `parts` is an item by itself. */
export function groupIntoItems(parts: ItemPart[]): MealItem[] {
  const getRecipeItem = memoizeByKey(
    (recipe: Recipe) => {
      const foodIds = parts.filter((part) => part.recipe === recipe).map(({ food }) => food.id);
      return createRecipeItem(recipe, foodIds);
    },
    ({ id }) => id,
  );

  function createItem({ food, origin, recipe }: ItemPart): MealItem {
    if (recipe) return getRecipeItem(recipe);
    const foodIds = [food.id];
    const dishPart = parts.find(
      (part) => part.food.id === origin.dishId && part.origin.dishId === origin.dishId,
    );
    const namingFood = dishPart?.food ?? food;
    return { key: namingFood.id, name: namingFood.name, picture: namingFood, origin, foodIds };
  }

  function joinItems(items: NonEmptyArray<MealItem>): MealItem {
    return { ...items[0], foodIds: removeDuplicates(items.flatMap((item) => item.foodIds)) };
  }

  return [...groupBy(parts.map(createItem), (item) => item.key).values()].map(joinItems);
}

/** True for a dish or recipe, and false for a single food, even one that was served in a dish. */
export function isWholeDish({ key, origin, foodIds }: MealItem): boolean {
  return origin.dishId === key || !foodIds.includes(key);
}

/** Returns the foods of a dish or recipe without the dish itself. A single food has none. */
export function listItemIngredientIds({ key, foodIds }: MealItem): string[] {
  return foodIds.filter((foodId) => foodId !== key);
}

export function pickOrigin({ dishId, recipeId }: FoodLog): FoodOrigin {
  return { dishId, recipeId };
}
