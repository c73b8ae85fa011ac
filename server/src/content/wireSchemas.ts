import { z } from '@hono/zod-openapi';
import { basicDishShapeSchema } from './illustrationIds.js';
import {
  allergenInputSchema,
  articleInputSchema,
  foodInputSchema,
  healthInfoInputSchema,
  recipeInputSchema,
  tipInputSchema,
} from './schemas.js';
import { termInputSchema } from './termSchema.js';
import { allergenIdSchema, dietSchema } from './vocabulary.js';

const reviewedAt = z.iso.datetime().nullable();

function createLockableSchema<Schema extends z.ZodType>(schema: Schema): z.ZodNullable<Schema> {
  return schema.nullable().describe('Null when the item is premium and the account is free.');
}

export const foodSchema = foodInputSchema
  .extend({ status: z.enum(['published', 'archived']), reviewedAt })
  .openapi('Food');

export const allergenSchema = allergenInputSchema.extend({ reviewedAt }).openapi('Allergen');

export const tipSchema = tipInputSchema
  .extend({ body: createLockableSchema(tipInputSchema.shape.body), reviewedAt })
  .openapi('Tip');

export const articleSchema = articleInputSchema
  .extend({
    body: createLockableSchema(articleInputSchema.shape.body),
    readingMinutes: z.int(),
    reviewedAt,
  })
  .openapi('Article');

export const recipeSchema = recipeInputSchema
  .extend({
    ingredients: createLockableSchema(recipeInputSchema.shape.ingredients),
    steps: createLockableSchema(recipeInputSchema.shape.steps),
    servingNoteByStage: createLockableSchema(recipeInputSchema.shape.servingNoteByStage),
    storageNote: createLockableSchema(recipeInputSchema.shape.storageNote),
    dishShape: basicDishShapeSchema,
    specificDishShape: z
      .string()
      .optional()
      .describe('Replaces `dishShape` in an app that can draw it.'),
    foodIds: z.array(z.string()),
    allergenIds: z.array(allergenIdSchema),
    diet: dietSchema,
    minAgeMonths: z.int().describe('The highest of the stage’s first month and its foods’ ages.'),
    reviewedAt,
  })
  .openapi('Recipe');

export const healthInfoSchema = healthInfoInputSchema
  .omit({ id: true })
  .extend({ reviewedAt, revision: z.int() })
  .openapi('HealthInfo');

export type HealthInfo = z.infer<typeof healthInfoSchema>;

export const termSchema = termInputSchema.openapi('LabelTerm');

/** The item that `GET /content/{type}` sends, by type. */
export const WIRE_SCHEMAS = {
  tips: tipSchema,
  articles: articleSchema,
  recipes: recipeSchema,
  foods: foodSchema,
  allergens: allergenSchema,
  terms: termSchema,
};

export type WireItems = {
  [Type in keyof typeof WIRE_SCHEMAS]: z.infer<(typeof WIRE_SCHEMAS)[Type]>;
};
