import { z } from '@hono/zod-openapi';
import { allergenIdSchema, dietSchema } from '../content/vocabulary.js';
import {
  createArraySchema,
  dateSchema,
  instantSchema,
  textSchema,
  uuidSchema,
} from '../http/schemas.js';

/** Ordered from the mildest to the worst. */
export const eczemaSeveritySchema = z.enum(['none', 'mild', 'severe']).openapi('EczemaSeverity');

export const babyKeySchema = z.object({ id: uuidSchema });

const babySchema = babyKeySchema
  .extend({
    name: textSchema.trim().min(1).max(30),
    birthDate: dateSchema,
    dueDate: dateSchema.nullable(),
    feedingStyle: z.enum(['puree', 'blw', 'mix']).openapi('FeedingStyle'),
    foodSource: z.enum(['homemade', 'storebought', 'mix']).openapi('FoodSource'),
    knownAllergenIds: createArraySchema(allergenIdSchema, allergenIdSchema.options.length),
    eczemaSeverity: eczemaSeveritySchema,
    diet: dietSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deleted: z.literal(false),
  })
  .openapi('Baby');

const babyTombstoneSchema = babyKeySchema
  .extend({ updatedAt: instantSchema, deleted: z.literal(true) })
  .openapi('BabyTombstone');

export const babyRecordSchema = z.discriminatedUnion('deleted', [babySchema, babyTombstoneSchema]);

export type Baby = z.infer<typeof babySchema>;
export type BabyRecord = z.infer<typeof babyRecordSchema>;
