import { z } from '@hono/zod-openapi';
import { allergenIdSchema, dietSchema } from '../content/vocabulary.js';
import {
  createArraySchema,
  dateSchema,
  instantSchema,
  textSchema,
  uuidSchema,
} from '../http/schemas.js';
import { ECZEMA_SEVERITIES } from '../shared/babyMerges.js';

export const babyKeySchema = z.object({ id: uuidSchema });

export const babySchema = babyKeySchema
  .extend({
    name: textSchema.trim().min(1).max(30),
    birthDate: dateSchema,
    dueDate: dateSchema.nullable(),
    feedingStyle: z.enum(['puree', 'blw', 'mix']).openapi('FeedingStyle'),
    foodSource: z.enum(['homemade', 'storebought', 'mix']).openapi('FoodSource'),
    knownAllergenIds: createArraySchema(allergenIdSchema, allergenIdSchema.options.length),
    eczemaSeverity: z.enum(ECZEMA_SEVERITIES).openapi('EczemaSeverity'),
    diet: dietSchema,
    createdByUserId: uuidSchema
      .nullable()
      .default(null)
      .describe('Set by the server. This user may delete the baby. Null after a merge.'),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deleted: z.literal(false),
  })
  .openapi('Baby');

const babyTombstoneSchema = babyKeySchema
  .extend({
    mergedIntoBabyId: uuidSchema
      .optional()
      .describe("The baby who takes over this one's records. Only the owner can set it."),
    updatedAt: instantSchema,
    deleted: z.literal(true),
  })
  .openapi('BabyTombstone');

export const babyRecordSchema = z.discriminatedUnion('deleted', [babySchema, babyTombstoneSchema]);

export type Baby = z.infer<typeof babySchema>;
export type BabyRecord = z.infer<typeof babyRecordSchema>;
