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

export interface ContentItem<Type extends ContentType = ContentType> {
  type: Type;
  data: ContentInputs[Type];
  /** Null for every type but recipes. */
  computedFields: RecipeComputedFields | null;
  status: ContentStatus;
  review: Review | null;
  /** False while `data`, apart from its position, is as `seed` stored it. */
  isEdited: boolean;
  updatedAt: Date;
  /** An editor's email address, or null if `seed` stored the item last. */
  updatedBy: string | null;
}

export interface StoredItem<Type extends ContentType = ContentType> extends ContentItem<Type> {
  title: string;
  /** Incremented by each save, to detect concurrent edits. */
  version: number;
}
