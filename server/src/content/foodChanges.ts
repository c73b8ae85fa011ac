import { isDeepStrictEqual } from 'node:util';
import type { Queryable } from '../db/pool.js';
import { computeRecipeFields, listFoodIds } from './computedFields.js';
import type { Authorship, StoredItem } from './contentTypes.js';
import { formatAllergens } from './labels.js';
import { listItems, listRecipesWithFood } from './queries.js';
import { isHazardousRecipe } from './rules/recipeRules.js';
import {
  listDerivedFoods,
  replaceFoods,
  type LibraryFood,
  type RuleContext,
  type RuleItem,
} from './rules/ruleContext.js';
import type { FoodInput } from './schemas.js';
import { isDietWithin } from './vocabulary.js';
import { clearRecipeReviews, storeItems, updateComputedFields } from './writes.js';

interface RecipeAssessment {
  recipes: StoredItem<'recipes'>[];
  /** The published ones that would mislead parents, given `context`. */
  invalidatedRecipes: StoredItem<'recipes'>[];
  context: RuleContext;
}

interface FoodVersions {
  food: FoodInput;
  /** Undefined for a food that is new or was incomplete. */
  previousFood: FoodInput | undefined;
}

/** A food's pending save, with the recipes that it reaches and the library as it will be. */
export interface FoodChange extends RecipeAssessment {
  food: LibraryFood;
  previousFood: LibraryFood | undefined;
  /** The foods made from it that must take on an allergen or its diet, with their new data. */
  derivedChanges: { stored: StoredItem<'foods'>; data: FoodInput }[];
}

export function assessRecipes(
  recipes: StoredItem<'recipes'>[],
  context: RuleContext,
): RecipeAssessment {
  const invalidatedRecipes = recipes.filter(
    ({ status, data }) => status === 'published' && isHazardousRecipe(context, data),
  );
  return { recipes, invalidatedRecipes, context };
}

function inheritLimits(food: FoodInput, source: FoodInput): FoodInput {
  return {
    ...food,
    allergenIds: [...new Set([...food.allergenIds, ...source.allergenIds])],
    diet: isDietWithin(source.diet, food.diet) ? food.diet : source.diet,
  };
}

export async function assessFoodChange(
  client: Queryable,
  previousContext: RuleContext,
  { data, status }: RuleItem<'foods'>,
): Promise<FoodChange> {
  const food = { ...data, status };
  const derivedIds = listDerivedFoods(previousContext, food.id).map(({ id }) => id);
  const derivedChanges = (await listItems(client, 'foods', derivedIds))
    .map((stored) => ({ stored, data: inheritLimits(stored.data, food) }))
    .filter((change) => !isDeepStrictEqual(change.stored.data, change.data));
  const changedFoods = [
    food,
    ...derivedChanges.map((change) => ({ ...change.data, status: change.stored.status })),
  ];

  const recipesById = new Map<string, StoredItem<'recipes'>>();
  for (const { id } of changedFoods) {
    for (const recipe of await listRecipesWithFood(client, id)) recipesById.set(recipe.id, recipe);
  }
  return {
    food,
    previousFood: previousContext.foods.get(food.id),
    derivedChanges,
    ...assessRecipes([...recipesById.values()], replaceFoods(previousContext, changedFoods)),
  };
}

/** Turns the invalidated recipes into drafts, and recomputes the fields of every recipe. */
export async function updateAffectedRecipes(
  client: Queryable,
  { recipes, invalidatedRecipes, context }: RecipeAssessment,
  authorship: Authorship,
): Promise<void> {
  await storeItems(
    client,
    invalidatedRecipes.map((recipe) => ({ ...recipe, ...authorship, status: 'draft' })),
    'It broke a publishing rule after a change elsewhere in the library.',
  );
  // A draft that links an incomplete food is recomputed by the save that completes the food.
  const computableRecipes = recipes.filter(({ data }) =>
    listFoodIds(data).every((foodId) => context.foods.has(foodId)),
  );
  for (const recipe of computableRecipes) {
    const computedFields = computeRecipeFields(recipe.data, context.foods);
    if (!isDeepStrictEqual(computedFields, recipe.computedFields)) {
      await updateComputedFields(client, recipe.id, computedFields);
    }
  }
}

/** Sends a food's recipes back to review if its allergens changed. */
export async function propagateAllergenChange(
  client: Queryable,
  { food, previousFood }: FoodVersions,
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
  for (const { stored, data } of change.derivedChanges) {
    await storeItems(
      client,
      [{ ...stored, ...authorship, data, isEdited: true, review: null }],
      `It is made from ${change.food.name}, which changed.`,
    );
    await propagateAllergenChange(client, { food: data, previousFood: stored.data }, authorship);
  }
}
