import type { z } from '@hono/zod-openapi';
import type { RecipeComputedFields } from './computedFields.js';
import {
  allergenInputSchema,
  articleInputSchema,
  foodInputSchema,
  healthInfoInputSchema,
  recipeInputSchema,
  tipInputSchema,
  type AllergenInput,
  type ArticleInput,
  type FoodInput,
  type HealthInfoInput,
  type RecipeInput,
  type TipInput,
} from './schemas.js';
import { termInputSchema, type TermInput } from './termSchema.js';

/** The authored fields of each content type. */
export interface ContentInputs {
  tips: TipInput;
  articles: ArticleInput;
  recipes: RecipeInput;
  foods: FoodInput;
  allergens: AllergenInput;
  health: HealthInfoInput;
  terms: TermInput;
}

export type ContentType = keyof ContentInputs;

export type ContentLibrary = { [Type in ContentType]: readonly ContentInputs[Type][] };

export const INPUT_SCHEMAS: { [Type in ContentType]: z.ZodType<ContentInputs[Type]> } = {
  tips: tipInputSchema,
  articles: articleInputSchema,
  recipes: recipeInputSchema,
  foods: foodInputSchema,
  allergens: allergenInputSchema,
  health: healthInfoInputSchema,
  terms: termInputSchema,
};

export type ContentStatus = 'draft' | 'published' | 'archived';

export interface Review {
  reviewedAt: string;
  /** The reviewer's email address, kept after their removal from the staff. */
  reviewedBy: string;
}

export interface ChangeRequest {
  comment: string;
  requestedAt: string;
  /** The reviewer's email address. */
  requestedBy: string;
}

/** An item with neither awaits review. */
export interface ReviewState {
  review: Review | null;
  changeRequest: ChangeRequest | null;
}

export interface Authorship {
  updatedAt: Date;
  /** An editor's email address, or null for `seed`. */
  updatedBy: string | null;
}

export interface ItemKey {
  type: ContentType;
  id: string;
}

/** Authored fields that no schema has validated. */
export type ItemData = Record<string, unknown>;

export interface ContentItem<Type extends ContentType = ContentType>
  extends Authorship, ReviewState {
  type: Type;
  isComplete: true;
  data: ContentInputs[Type];
  /** Null for every type but recipes. */
  computedFields: RecipeComputedFields | null;
  status: ContentStatus;
  /** False while `data`, apart from its position, is as `seed` stored it. */
  isEdited: boolean;
}

/** A half-filled form. It is never published, and only the editor site reads its data. */
export interface IncompleteItem extends ItemKey, Omit<ContentItem, 'isComplete' | 'data'> {
  isComplete: false;
  data: ItemData;
}

interface StoredColumns {
  id: string;
  title: string;
  /** Incremented by each save. The history holds every version. */
  version: number;
}

export interface StoredItem<Type extends ContentType = ContentType>
  extends ContentItem<Type>, StoredColumns {}

export type EditableItem<Type extends ContentType = ContentType> =
  StoredItem<Type> | (IncompleteItem & StoredColumns);
