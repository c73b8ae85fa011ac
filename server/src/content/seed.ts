import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import type { Queryable } from '../db/pool.js';
import { listChangedFields } from './changedFields.js';
import { computeRecipeFields } from './computedFields.js';
import {
  INPUT_SCHEMAS,
  type Authorship,
  type ContentItem,
  type ContentLibrary,
  type ContentType,
  type ItemKey,
} from './contentTypes.js';
import { releaseUnusedRevision, withContentRevision } from './counter.js';
import { assessRecipes, propagateAllergenChange, updateAffectedRecipes } from './foodChanges.js';
import { loadRuleContext } from './loadRuleContext.js';
import { listItems, listItemsWithoutDefaults } from './queries.js';
import { loadRecipeFoods } from './recipeFoods.js';
import type { FieldIssue } from './rules/issues.js';
import { findItemIssues } from './rules/itemRules.js';
import type { RuleContext } from './rules/ruleContext.js';
import { buildStarterItem, mergeStarterItem } from './starterItems.js';
import { storeItems } from './writes.js';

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

export type ItemIssue = ItemKey & FieldIssue;

export interface SeedResult {
  addedCount: number;
  updatedCount: number;
  /** The starter items that keep an editor's version. */
  skippedItems: SkippedItem[];
  /** The recipes that became drafts because their allergens or age would mislead parents. */
  unpublishedRecipeIds: string[];
  /** The publishing rules that editors' items break. These items stay published. */
  itemIssues: ItemIssue[];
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
  const storedItemsById = new Map(storedItems.map((item) => [item.id, item]));
  const plan: SeedPlan = { addedItems: [], updatedItems: [], skippedItems: [] };

  for (const input of library[type]) {
    const starter = INPUT_SCHEMAS[type].parse(input);
    const stored = storedItemsById.get(starter.id);
    if (!stored) {
      plan.addedItems.push(buildStarterItem(type, starter, now));
      continue;
    }
    if (!stored.isComplete) {
      const fields = listChangedFields(stored.data, starter);
      plan.skippedItems.push({ type, id: starter.id, fields });
      continue;
    }
    const { item, skippedFields } = mergeStarterItem(stored, starter);
    if (item.isEdited) plan.skippedItems.push({ type, id: starter.id, fields: skippedFields });
    if (!isDeepStrictEqual(item, stored)) {
      plan.updatedItems.push({ ...item, updatedAt: now, updatedBy: null });
    }
  }
  return plan;
}

/** An edited recipe can link an incomplete food, and is left to `revalidateRecipes`. */
function isStarterRecipe(item: ContentItem): item is ContentItem<'recipes'> {
  return item.type === 'recipes' && !item.isEdited;
}

async function addComputedFields(client: Queryable, items: ContentItem[]): Promise<ContentItem[]> {
  const recipeInputs = items.filter(isStarterRecipe).map((recipe) => recipe.data);
  const foods = await loadRecipeFoods(client, recipeInputs);
  return items.map((item) =>
    isStarterRecipe(item)
      ? { ...item, computedFields: computeRecipeFields(item.data, foods) }
      : item,
  );
}

/**
 * Applies the stored foods to every recipe, editors' own included. Returns the ids of those that
 * became drafts.
 */
async function revalidateRecipes(
  client: Queryable,
  context: RuleContext,
  authorship: Authorship,
): Promise<string[]> {
  const assessment = assessRecipes(await listItems(client, 'recipes'), context);
  await updateAffectedRecipes(client, assessment, authorship);
  return assessment.invalidatedRecipes.map(({ id }) => id);
}

async function findEditedItemIssues(client: Queryable, context: RuleContext): Promise<ItemIssue[]> {
  const issues: ItemIssue[] = [];
  for (const type of SEEDING_ORDER) {
    for (const item of await listItems(client, type)) {
      if (!item.isEdited || item.status !== 'published') continue;
      issues.push(
        ...findItemIssues(context, item).map((issue) => ({ type, id: item.id, ...issue })),
      );
    }
  }
  return issues;
}

async function applyLibrary(
  client: Queryable,
  library: ContentLibrary,
  now: Date,
): Promise<SeedResult> {
  const authorship = { updatedAt: now, updatedBy: null };
  const previousFoods = await listItems(client, 'foods');
  const plans: SeedPlan[] = [];
  for (const type of SEEDING_ORDER) {
    const plan = await planChanges(client, { type, library, now });
    const items = await addComputedFields(client, [...plan.addedItems, ...plan.updatedItems]);
    await storeItems(client, items);
    plans.push(plan);
  }
  const context = await loadRuleContext(client);
  for (const { id, data: previousFood } of previousFoods) {
    const food = context.foods.get(id);
    if (food) await propagateAllergenChange(client, { food, previousFood }, authorship);
  }
  return {
    addedCount: plans.flatMap((plan) => plan.addedItems).length,
    updatedCount: plans.flatMap((plan) => plan.updatedItems).length,
    skippedItems: plans.flatMap((plan) => plan.skippedItems),
    unpublishedRecipeIds: await revalidateRecipes(client, context, authorship),
    itemIssues: await findEditedItemIssues(client, context),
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
