import { z } from '@hono/zod-openapi';
import { acknowledgedReactionsSchema } from '../acknowledgements/schemas.js';
import { allergenIdSchema } from '../content/vocabulary.js';
import { instantSchema, uuidSchema } from '../http/schemas.js';

export const progressKeySchema = z.object({ babyId: uuidSchema, allergenId: allergenIdSchema });

export const progressSchema = progressKeySchema
  .extend({
    state: z
      .enum(['not_started', 'in_progress', 'introduced', 'paused', 'avoid'])
      .openapi('AllergenState'),
    startedAt: instantSchema.nullable(),
    introducedAt: instantSchema.nullable(),
    acknowledgedReactions: acknowledgedReactionsSchema,
    toleranceReportedAt: instantSchema
      .nullable()
      .default(null)
      .describe(
        'When a parent reported that the baby eats the allergen without a reaction. A report leaves state unchanged.',
      ),
    updatedAt: instantSchema,
  })
  .openapi('AllergenProgress');

export type AllergenProgress = z.infer<typeof progressSchema>;
