import { z } from '@hono/zod-openapi';
import { allergenIdSchema, dietSchema, foodGroupSchema } from '../content/vocabulary.js';
import { foodIdSchema } from '../foodLogs/schemas.js';
import { createArraySchema, instantSchema, textSchema } from '../http/schemas.js';

const ID_PREFIX = 'custom:';
export const MAX_FOOD_NAME_LENGTH = 60;
/** Above the form's limit, because a merge keeps the ingredients of both phones. */
const MAX_INGREDIENT_COUNT = 500;

const allergenIdsSchema = createArraySchema(allergenIdSchema, allergenIdSchema.options.length);

const dishIngredientSchema = z
  .object({
    name: textSchema.min(1).max(200),
    foodId: foodIdSchema.nullable().describe('Null for an ingredient such as whey.'),
    role: z
      .enum(['main', 'trace', 'precautionary', 'unknown'])
      .describe('Only a main ingredient is an exposure. An unknown one is a word of a label.'),
    allergenIds: allergenIdsSchema,
    diet: dietSchema,
    addedAt: instantSchema.nullable().describe('Null if the food was created with it.'),
  })
  .openapi('DishIngredient');

export const customFoodKeySchema = z.object({
  id: foodIdSchema
    .startsWith(ID_PREFIX)
    .min(ID_PREFIX.length + 1)
    .describe('The prefix and the normalized name, so that two devices adding one food converge.'),
});

export const customFoodSchema = customFoodKeySchema
  .extend({
    name: textSchema.trim().min(1).max(MAX_FOOD_NAME_LENGTH),
    group: foodGroupSchema,
    allergenIds: allergenIdsSchema.describe('All that it contains, in its ingredients too.'),
    manualAllergenIds: allergenIdsSchema
      .default([])
      .describe('Those that a parent selected, which stay when an ingredient is removed.'),
    ingredients: createArraySchema(dishIngredientSchema, MAX_INGREDIENT_COUNT).default([]),
    isProduct: z.boolean().default(false).describe('It is bought ready-made, not cooked.'),
    status: z
      .enum(['active', 'archived', 'deleted'])
      .default('active')
      .describe("A deleted food keeps its values, for another phone's late log."),
    mergedIntoFoodId: foodIdSchema
      .nullable()
      .default(null)
      .describe("The library food to which phones move this food's records."),
    updatedAt: instantSchema,
  })
  .openapi('CustomFood');

export type CustomFood = z.infer<typeof customFoodSchema>;
