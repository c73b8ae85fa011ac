import type { Queryable } from '../db/pool.js';
import { computeRecipeFields } from './computedFields.js';
import type { ContentItem, StoredItem } from './contentTypes.js';
import { findRecipeIssues } from './publishingRules.js';
import { listRecipesWithFood, storeItems, updateComputedFields } from './queries.js';
import { loadRecipeFoods, type RecipeFoods } from './recipeFoods.js';

interface FoodChangeImpact {
  /** Every recipe that uses the food. */
  recipes: StoredItem<'recipes'>[];
  /** The published ones that would break a publishing rule. */
  invalidatedRecipes: StoredItem<'recipes'>[];
  /** The recipes' foods with the change applied. */
  foods: RecipeFoods;
}

export async function assessFoodChange(
  client: Queryable,
  { data: food, status }: Pick<ContentItem<'foods'>, 'data' | 'status'>,
): Promise<FoodChangeImpact> {
  const recipes = await listRecipesWithFood(client, food.id);
  const recipeInputs = recipes.map((recipe) => recipe.data);
  const foods = await loadRecipeFoods(client, recipeInputs);
  foods.all.set(food.id, food);
  if (status === 'published') foods.published.set(food.id, food);
  else foods.published.delete(food.id);

  const invalidatedRecipes = recipes
    .filter((recipe) => recipe.status === 'published')
    .filter((recipe) => findRecipeIssues(recipe.data, foods.published).length > 0);
  return { recipes, invalidatedRecipes, foods };
}

/** Turns the invalidated recipes into drafts, and recomputes the fields of every recipe. */
export async function updateAffectedRecipes(
  client: Queryable,
  { recipes, invalidatedRecipes, foods }: FoodChangeImpact,
  authorship: Pick<ContentItem, 'updatedAt' | 'updatedBy'>,
): Promise<void> {
  await storeItems(
    client,
    invalidatedRecipes.map((recipe) => ({ ...recipe, ...authorship, status: 'draft' })),
  );
  for (const { data } of recipes) {
    await updateComputedFields(client, data.id, computeRecipeFields(data, foods.all));
  }
}
