import type { Queryable } from '../db/pool.js';
import { hasChangedAdvice, listChangedFields } from './changedFields.js';
import { computeRecipeFields, type RecipeComputedFields } from './computedFields.js';
import type { ContentItem, Review, StoredItem } from './contentTypes.js';
import { assessFoodChange, updateAffectedRecipes } from './foodChanges.js';
import { findItemIssues } from './itemChecks.js';
import type { FieldIssue } from './publishingRules.js';
import { storeItems } from './queries.js';
import { loadRecipeFoods } from './recipeFoods.js';
import type { FoodInput, RecipeInput } from './schemas.js';

interface ItemChange extends Pick<ContentItem, 'type' | 'data' | 'status' | 'updatedAt'> {
  updatedBy: string;
  stored: StoredItem | null;
  marksReviewed: boolean;
  /** Whether the published recipes that a food's change invalidates may become drafts. */
  allowsUnpublishing: boolean;
}

export type SaveResult =
  | { outcome: 'saved'; id: string }
  | { outcome: 'invalid'; issues: FieldIssue[] }
  | { outcome: 'invalidatesRecipes'; invalidatedRecipes: StoredItem<'recipes'>[] };

function isFoodChange(change: ItemChange): change is ItemChange & { data: FoodInput } {
  return change.type === 'foods';
}

function isRecipeChange(change: ItemChange): change is ItemChange & { data: RecipeInput } {
  return change.type === 'recipes';
}

function isEditedAfter({ stored, data }: ItemChange): boolean {
  return !stored || stored.isEdited || listChangedFields(stored.data, data).length > 0;
}

function resolveReview(change: ItemChange): Review | null {
  const { stored, data, updatedAt, updatedBy } = change;
  if (change.marksReviewed) return { reviewedAt: updatedAt.toISOString(), reviewedBy: updatedBy };
  if (!stored) return null;
  return hasChangedAdvice(stored.data, data) ? null : stored.review;
}

async function resolveComputedFields(
  client: Queryable,
  change: ItemChange,
): Promise<RecipeComputedFields | null> {
  if (!isRecipeChange(change)) return null;
  const foods = await loadRecipeFoods(client, [change.data]);
  return computeRecipeFields(change.data, foods.all);
}

/**
 * Validates and stores an editor's change, and writes nothing unless the outcome is `saved`.
 * `client` must come from withContentRevision.
 */
export async function saveItem(client: Queryable, change: ItemChange): Promise<SaveResult> {
  const { type, data, status, updatedAt, updatedBy } = change;
  const issues = await findItemIssues(client, change);
  if (issues.length > 0) return { outcome: 'invalid', issues };

  if (isFoodChange(change)) {
    const impact = await assessFoodChange(client, change);
    if (impact.invalidatedRecipes.length > 0 && !change.allowsUnpublishing) {
      return { outcome: 'invalidatesRecipes', invalidatedRecipes: impact.invalidatedRecipes };
    }
    await updateAffectedRecipes(client, impact, { updatedAt, updatedBy });
  }

  const computedFields = await resolveComputedFields(client, change);
  const review = resolveReview(change);
  const isEdited = isEditedAfter(change);
  await storeItems(client, [
    { type, data, computedFields, status, review, isEdited, updatedAt, updatedBy },
  ]);
  return { outcome: 'saved', id: data.id };
}
