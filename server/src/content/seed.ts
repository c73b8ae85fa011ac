import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { computeRecipeFields } from './computedFields.js';
import {
  INPUT_SCHEMAS,
  type ContentItem,
  type ContentLibrary,
  type ContentType,
} from './contentTypes.js';
import { releaseUnusedRevision, withContentRevision } from './counter.js';
import { findRecipeIssues } from './publishingRules.js';
import {
  listItems,
  listItemsWithoutDefaults,
  storeItems,
  updateComputedFields,
} from './queries.js';
import { loadRecipeFoods } from './recipeFoods.js';
import { buildStarterItem, mergeStarterItem } from './starterItems.js';

/** Recipes come after the foods that their computed fields derive from. */
const SEEDING_ORDER = [
  'foods',
  'health',
  'allergens',
  'tips',
  'articles',
  'recipes',
  'terms',
] as const;

export interface SkippedItem {
  type: ContentType;
  id: string;
  /** The fields in which the stored item differs from the starter item. */
  fields: string[];
}

export interface SeedResult {
  addedCount: number;
  updatedCount: number;
  /** The starter items that keep an editor's version. */
  skippedItems: SkippedItem[];
  /** The recipes that became drafts because they break a publishing rule. */
  unpublishedRecipeIds: string[];
}

interface SeedPlan {
  addedItems: ContentItem[];
  updatedItems: ContentItem[];
  skippedItems: SkippedItem[];
}

async function planChanges(
  client: Queryable,
  { type, library, now }: { type: ContentType; library: ContentLibrary; now: Date },
): Promise<SeedPlan> {
  const storedItems = await listItemsWithoutDefaults(client, type);
  const storedItemsById = new Map(storedItems.map((item) => [item.data.id, item]));
  const plan: SeedPlan = { addedItems: [], updatedItems: [], skippedItems: [] };

  for (const input of library[type]) {
    const starter = INPUT_SCHEMAS[type].parse(input);
    const stored = storedItemsById.get(starter.id);
    if (!stored) {
      plan.addedItems.push(buildStarterItem(type, starter, now));
      continue;
    }
    const { item, skippedFields } = mergeStarterItem(stored, starter);
    if (item.isEdited) plan.skippedItems.push({ type, id: starter.id, fields: skippedFields });
    if (!isDeepStrictEqual(item, stored)) {
      plan.updatedItems.push(item.isEdited ? item : { ...item, updatedAt: now, updatedBy: null });
    }
  }
  return plan;
}

function isRecipe(item: ContentItem): item is ContentItem<'recipes'> {
  return item.type === 'recipes';
}

async function addComputedFields(client: Queryable, items: ContentItem[]): Promise<ContentItem[]> {
  const recipeInputs = items.filter(isRecipe).map((recipe) => recipe.data);
  const foods = await loadRecipeFoods(client, recipeInputs);
  return items.map((item) =>
    isRecipe(item) ? { ...item, computedFields: computeRecipeFields(item.data, foods.all) } : item,
  );
}

/**
 * Applies the stored foods to every recipe, editors' own included. Returns the ids of those that
 * became drafts.
 */
async function revalidateRecipes(client: Queryable): Promise<string[]> {
  const recipes = await listItems(client, 'recipes');
  const recipeInputs = recipes.map((recipe) => recipe.data);
  const foods = await loadRecipeFoods(client, recipeInputs);

  const invalidRecipes = recipes
    .filter((recipe) => recipe.status === 'published')
    .filter((recipe) => findRecipeIssues(recipe.data, foods.published).length > 0);
  await storeItems(
    client,
    invalidRecipes.map((recipe) => ({ ...recipe, status: 'draft' })),
  );
  for (const recipe of recipes) {
    const computedFields = computeRecipeFields(recipe.data, foods.all);
    if (!isDeepStrictEqual(computedFields, recipe.computedFields)) {
      await updateComputedFields(client, recipe.data.id, computedFields);
    }
  }
  return invalidRecipes.map((recipe) => recipe.data.id);
}

async function applyLibrary(
  client: Queryable,
  library: ContentLibrary,
  now: Date,
): Promise<SeedResult> {
  const plans: SeedPlan[] = [];
  for (const type of SEEDING_ORDER) {
    const plan = await planChanges(client, { type, library, now });
    const items = await addComputedFields(client, [...plan.addedItems, ...plan.updatedItems]);
    await storeItems(client, items);
    plans.push(plan);
  }
  return {
    addedCount: plans.flatMap((plan) => plan.addedItems).length,
    updatedCount: plans.flatMap((plan) => plan.updatedItems).length,
    skippedItems: plans.flatMap((plan) => plan.skippedItems),
    unpublishedRecipeIds: await revalidateRecipes(client),
  };
}

/** Adds the missing items of `library`, and updates those that no editor has changed. */
export function seedContent(pool: Pool, library: ContentLibrary, now: Date): Promise<SeedResult> {
  return withContentRevision(pool, async (client) => {
    const result = await applyLibrary(client, library, now);
    await releaseUnusedRevision(client);
    return result;
  });
}
