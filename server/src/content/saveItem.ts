import type { Queryable } from '../db/pool.js';
import { hasChangedAdvice, listChangedFields } from './changedFields.js';
import { computeRecipeFields } from './computedFields.js';
import type {
  ContentInputs,
  ContentItem,
  ContentType,
  EditableItem,
  IncompleteItem,
  ReviewState,
} from './contentTypes.js';
import { applyFoodChange, assessFoodChange } from './foodChanges.js';
import { listFoodEffects } from './foodEffects.js';
import { loadRuleContext } from './loadRuleContext.js';
import type { FieldIssue } from './rules/issues.js';
import { findItemIssues } from './rules/itemRules.js';
import type { RuleContext } from './rules/ruleContext.js';
import { computeEffectsDigest, type SaveEffect } from './saveEffects.js';
import { listTermEffects } from './termEffects.js';
import { changeItemId, storeItems } from './writes.js';

/** `resolve` closes a reviewer's change request. */
export const REVIEW_ACTIONS = ['review', 'unreview', 'resolve'] as const;

interface ItemChange extends Pick<ContentItem, 'type' | 'data' | 'status' | 'updatedAt'> {
  updatedBy: string;
  stored: EditableItem | null;
  reviewAction?: (typeof REVIEW_ACTIONS)[number];
  /** The `computeEffectsDigest` of the effects that the editor confirmed. */
  confirmedDigest?: string;
  note?: string;
}

export type SaveResult =
  | { outcome: 'saved'; id: string }
  | { outcome: 'invalid'; issues: FieldIssue[] }
  | { outcome: 'unconfirmed'; effects: SaveEffect[] };

const UNPUBLISH_ISSUE = {
  path: 'status',
  message: 'Parents’ logs depend on this, so it can’t become a draft again.',
};

/** Phones keep foods and allergens for their logs, and a draft would be removed from them. */
export function canBeUnpublished(type: ContentType): boolean {
  return type !== 'foods' && type !== 'allergens';
}

function isChangeOf<Type extends ContentType>(
  type: Type,
  change: ItemChange,
): change is ItemChange & { data: ContentInputs[Type] } {
  return change.type === type;
}

function isEditedAfter({ stored, data }: ItemChange): boolean {
  return !stored || stored.isEdited || listChangedFields(stored.data, data).length > 0;
}

function resolveReviewState(change: ItemChange): ReviewState {
  const { stored, data, reviewAction, updatedAt, updatedBy } = change;
  if (reviewAction === 'review') {
    const review = { reviewedAt: updatedAt.toISOString(), reviewedBy: updatedBy };
    return { review, changeRequest: null };
  }
  if (!stored) return { review: null, changeRequest: null };
  const clearsReview = reviewAction === 'unreview' || hasChangedAdvice(stored.data, data);
  return {
    review: clearsReview ? null : stored.review,
    changeRequest: reviewAction === 'resolve' ? null : stored.changeRequest,
  };
}

function findChangeIssues(context: RuleContext, change: ItemChange): FieldIssue[] {
  const { type, status, stored } = change;
  const isUnpublishing = status === 'draft' && stored !== null && stored.status !== 'draft';
  if (isUnpublishing && !canBeUnpublished(type)) return [UNPUBLISH_ISSUE];
  return findItemIssues(context, change);
}

/**
 * Validates and stores an editor's change, and writes nothing unless the outcome is `saved`.
 * `client` must come from withContentRevision.
 */
export async function saveItem(client: Queryable, change: ItemChange): Promise<SaveResult> {
  const { type, data, status, stored, note, updatedAt, updatedBy } = change;
  const context = await loadRuleContext(client);
  const issues = findChangeIssues(context, change);
  if (issues.length > 0) return { outcome: 'invalid', issues };

  const foodChange = isChangeOf('foods', change)
    ? await assessFoodChange(client, context, change)
    : null;
  const effects = [
    ...(foodChange ? listFoodEffects(foodChange) : []),
    ...(isChangeOf('terms', change) ? listTermEffects(context, change) : []),
  ];
  if (effects.length > 0 && computeEffectsDigest(effects) !== change.confirmedDigest) {
    return { outcome: 'unconfirmed', effects };
  }

  if (foodChange) await applyFoodChange(client, foodChange, { updatedAt, updatedBy });
  if (stored && stored.id !== data.id) await changeItemId(client, stored, data.id);
  const item: ContentItem = {
    type,
    data,
    status,
    updatedAt,
    updatedBy,
    isComplete: true,
    isEdited: isEditedAfter(change),
    computedFields: isChangeOf('recipes', change)
      ? computeRecipeFields(change.data, context.foods)
      : null,
    ...resolveReviewState(change),
  };
  await storeItems(client, [item], note);
  return { outcome: 'saved', id: data.id };
}

type IncompleteChange = Omit<ItemChange, 'data'> & Pick<IncompleteItem, 'id' | 'data'>;

/** Returns whether the item is on no phone, before or after the change, and needs no valid data. */
export function canBeIncomplete(change: Omit<ItemChange, 'data'>): boolean {
  const { stored, status, reviewAction } = change;
  if (status === 'published' || reviewAction) return false;
  return !stored?.isComplete || stored.status === 'draft';
}

/** Stores a half-filled form. `change` must pass `canBeIncomplete`. */
export async function saveIncompleteItem(
  client: Queryable,
  { stored, note, ...change }: IncompleteChange,
): Promise<SaveResult> {
  const item: IncompleteItem = {
    ...change,
    isComplete: false,
    isEdited: true,
    computedFields: null,
    review: null,
    changeRequest: stored?.changeRequest ?? null,
  };
  await storeItems(client, [item], note);
  return { outcome: 'saved', id: item.id };
}
