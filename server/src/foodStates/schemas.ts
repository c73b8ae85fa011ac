import { z } from '@hono/zod-openapi';
import { acknowledgedReactionsSchema } from '../acknowledgements/schemas.js';
import { foodIdSchema } from '../foodLogs/schemas.js';
import { instantSchema, uuidSchema } from '../http/schemas.js';

/** Ordered from the least cautious to the most. */
export const avoidReasonSchema = z
  .enum(['family_choice', 'intolerance', 'fpies', 'allergy'])
  .openapi('AvoidReason');

export const foodStateKeySchema = z.object({ babyId: uuidSchema, foodId: foodIdSchema });

export const foodStateSchema = foodStateKeySchema
  .extend({
    retryOverride: z.enum(['retry', 'done']).nullable(),
    retryOverrideAt: instantSchema
      .nullable()
      .describe('When the override was set. A log eaten later ends it.'),
    isAvoided: z.boolean(),
    avoidReason: z
      .union([avoidReasonSchema, z.null()])
      .default(null)
      .describe('Null until the parent gives one. Applies only while isAvoided is true.'),
    acknowledgedReactions: acknowledgedReactionsSchema,
    triedReportedAt: instantSchema
      .nullable()
      .default(null)
      .describe('When a parent reported the food as already tried. Not the time of a meal.'),
    toleranceReportedAt: instantSchema
      .nullable()
      .default(null)
      .describe('When a parent reported that the baby eats this species without a reaction.'),
    updatedAt: instantSchema,
  })
  .openapi('FoodState');

export type FoodState = z.infer<typeof foodStateSchema>;
