import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../db/pool.js';
import { computeRecipeFields, listFoodIds } from './computedFields.js';
import type { Authorship, ContentItem, ContentStatus, StoredItem } from './contentTypes.js';
import { formatAllergens, formatNounCount } from './labels.js';
import { findRecipeIssues } from './publishingRules.js';
import {
  clearRecipeReviews,
  findItem,
  listRecipesWithFood,
  storeItems,
  updateComputedFields,
} from './queries.js';
import { loadRecipeFoods, type RecipeFoods } from './recipeFoods.js';
import type { SaveEffect } from './saveEffects.js';
import type { FoodInput } from './schemas.js';

interface RecipeAssessment {
  recipes: StoredItem<'recipes'>[];
  /** The published ones that break a publishing rule, given `foods`. */
  invalidatedRecipes: StoredItem<'recipes'>[];
  foods: RecipeFoods;
}

/** A food's pending save, with the recipes that use it and their foods as they will be. */
interface FoodChange extends RecipeAssessment {
  food: FoodInput;
  status: ContentStatus;
  /** Undefined for a food that is new or was incomplete. */
  previousFood: FoodInput | undefined;
}

export function assessRecipes(
  recipes: StoredItem<'recipes'>[],
  foods: RecipeFoods,
): RecipeAssessment {
  const invalidatedRecipes = recipes
    .filter((recipe) => recipe.status === 'published')
    .filter((recipe) => findRecipeIssues(recipe.data, foods.published).length > 0);
  return { recipes, invalidatedRecipes, foods };
}

export async function assessFoodChange(
  client: Queryable,
  { data: food, status }: Pick<ContentItem<'foods'>, 'data' | 'status'>,
): Promise<FoodChange> {
  const recipes = await listRecipesWithFood(client, food.id);
  const recipeInputs = recipes.map((recipe) => recipe.data);
  const foods = await loadRecipeFoods(client, recipeInputs);
  foods.all.set(food.id, food);
  if (status === 'published') foods.published.set(food.id, food);
  else foods.published.delete(food.id);

  const previousFood = (await findItem(client, 'foods', food.id))?.data;
  return { food, status, previousFood, ...assessRecipes(recipes, foods) };
}

export function listFoodEffects({ status, invalidatedRecipes }: FoodChange): SaveEffect[] {
  if (invalidatedRecipes.length === 0) return [];
  const reason =
    status === 'archived'
      ? 'A published recipe can’t use an archived food.'
      : 'The food’s new minimum age is past their stage.';
  return [
    {
      description: `${reason} If you continue, these recipes leave parents’ phones and wait in your drafts.`,
      actionLabel: `unpublish ${formatNounCount(invalidatedRecipes.length, 'recipe')}`,
      items: invalidatedRecipes,
    },
  ];
}

/** Turns the invalidated recipes into drafts, and recomputes the fields of every recipe. */
export async function updateAffectedRecipes(
  client: Queryable,
  { recipes, invalidatedRecipes, foods }: RecipeAssessment,
  authorship: Authorship,
): Promise<void> {
  await storeItems(
    client,
    invalidatedRecipes.map((recipe) => ({ ...recipe, ...authorship, status: 'draft' })),
    'It broke a publishing rule after a change elsewhere in the library.',
  );
  // A draft that links an incomplete food is recomputed by the save that completes the food.
  const computableRecipes = recipes.filter(({ data }) =>
    listFoodIds(data).every((foodId) => foods.all.has(foodId)),
  );
  for (const recipe of computableRecipes) {
    const computedFields = computeRecipeFields(recipe.data, foods.all);
    if (!isDeepStrictEqual(computedFields, recipe.computedFields)) {
      await updateComputedFields(client, recipe.id, computedFields);
    }
  }
}

/** Sends a food's recipes back to review if its allergens changed. */
export async function propagateAllergenChange(
  client: Queryable,
  { food, previousFood }: Pick<FoodChange, 'food' | 'previousFood'>,
  authorship: Authorship,
): Promise<void> {
  const previousIds = previousFood && new Set(previousFood.allergenIds);
  if (isDeepStrictEqual(previousIds, new Set(food.allergenIds))) return;
  const formatList = ({ allergenIds }: FoodInput): string => formatAllergens(allergenIds) || 'none';
  const previousText = previousFood ? ` (before: ${formatList(previousFood)})` : '';
  const note = `The allergens of ${food.name} are now: ${formatList(food)}${previousText}.`;
  await clearRecipeReviews(client, food.id, { ...authorship, note });
}

export async function applyFoodChange(
  client: Queryable,
  change: FoodChange,
  authorship: Authorship,
): Promise<void> {
  await updateAffectedRecipes(client, change, authorship);
  await propagateAllergenChange(client, change, authorship);
}
