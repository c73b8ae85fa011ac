import { z } from '@hono/zod-openapi';
import { allergenIdSchema, foodGroupSchema } from '../content/vocabulary.js';
import { foodIdSchema } from '../foodLogs/schemas.js';
import { createArraySchema, instantSchema, textSchema } from '../http/schemas.js';

const ID_PREFIX = 'custom:';

export const customFoodKeySchema = z.object({
  id: foodIdSchema
    .startsWith(ID_PREFIX)
    .min(ID_PREFIX.length + 1)
    .describe('The prefix and the normalized name, so that two devices adding one food converge.'),
});

export const customFoodSchema = customFoodKeySchema
  .extend({
    name: textSchema.trim().min(1).max(60),
    group: foodGroupSchema,
    allergenIds: createArraySchema(allergenIdSchema, allergenIdSchema.options.length),
    updatedAt: instantSchema,
  })
  .openapi('CustomFood');

export type CustomFood = z.infer<typeof customFoodSchema>;
