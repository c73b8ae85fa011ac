import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { computeRecipeFields } from './computedFields.js';
import {
  INPUT_SCHEMAS,
  type ContentItem,
  type ContentLibrary,
  type ContentType,
} from './contentTypes.js';
import { withContentRevision } from './counter.js';
import { findRecipeIssues } from './publishingRules.js';
import { listTitles, storeItems } from './queries.js';
import { loadRecipeFoods } from './recipeFoods.js';

const INDEPENDENT_TYPES = ['foods', 'health', 'allergens', 'tips', 'articles'] as const;

/** A recipe that the stored foods invalidate, after an editor changed them, becomes a draft. */
async function linkRecipes(
  client: Queryable,
  recipes: ContentItem<'recipes'>[],
): Promise<ContentItem<'recipes'>[]> {
  const recipeInputs = recipes.map((recipe) => recipe.data);
  const foods = await loadRecipeFoods(client, recipeInputs);
  return recipes.map((recipe) => ({
    ...recipe,
    computedFields: computeRecipeFields(recipe.data, foods.all),
    status: findRecipeIssues(recipe.data, foods.published).length === 0 ? 'published' : 'draft',
  }));
}

async function buildMissingItems<Type extends ContentType>(
  client: Queryable,
  { type, library, now }: { type: Type; library: ContentLibrary; now: Date },
): Promise<ContentItem<Type>[]> {
  const storedIds = new Set((await listTitles(client, type)).map(({ id }) => id));
  return library[type]
    .filter((input) => !storedIds.has(input.id))
    .map((input) => ({
      type,
      data: INPUT_SCHEMAS[type].parse(input),
      computedFields: null,
      status: 'published',
      review: null,
      updatedAt: now,
      updatedBy: null,
    }));
}

/** Publishes the items of `library` whose ids are not stored yet, and returns their count. */
export function seedContent(pool: Pool, library: ContentLibrary, now: Date): Promise<number> {
  return withContentRevision(pool, async (client) => {
    const items: ContentItem[] = [];
    for (const type of INDEPENDENT_TYPES) {
      items.push(...(await buildMissingItems(client, { type, library, now })));
    }
    await storeItems(client, items);

    const recipes = await buildMissingItems(client, { type: 'recipes', library, now });
    await storeItems(client, await linkRecipes(client, recipes));
    return items.length + recipes.length;
  });
}
