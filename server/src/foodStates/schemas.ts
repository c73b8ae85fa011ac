import { z } from '@hono/zod-openapi';
import { foodIdSchema } from '../foodLogs/schemas.js';
import { instantSchema, uuidSchema } from '../http/schemas.js';
import { acknowledgedReactionsSchema } from '../progress/schemas.js';

export const foodStateKeySchema = z.object({ babyId: uuidSchema, foodId: foodIdSchema });

export const foodStateSchema = foodStateKeySchema
  .extend({
    retryOverride: z.enum(['retry', 'done']).nullable(),
    retryOverrideAt: instantSchema
      .nullable()
      .describe('When the override was set. A log eaten later ends it.'),
    isAvoided: z.boolean(),
    acknowledgedReactions: acknowledgedReactionsSchema,
    updatedAt: instantSchema,
  })
  .openapi('FoodState');

export type FoodStateKey = z.infer<typeof foodStateKeySchema>;
export type FoodState = z.infer<typeof foodStateSchema>;
