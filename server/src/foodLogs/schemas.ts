import { z } from '@hono/zod-openapi';
import { textureSchema } from '../content/vocabulary.js';
import { recipeIdSchema } from '../favorites/schemas.js';
import { createArraySchema, instantSchema, textSchema, uuidSchema } from '../http/schemas.js';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** The id of a catalog food or of a custom food. */
export const foodIdSchema = textSchema.min(1).max(300);

/** Ordered from the mildest to the worst. */
export const reactionSchema = z.enum(['none', 'mild', 'moderate', 'severe']).openapi('Reaction');

const symptomIdSchema = z
  .enum([
    'dyspnea',
    'wheeze',
    'persistent_cough',
    'hoarseness',
    'dysphagia',
    'tongue_swelling',
    'pallor_or_cyanosis',
    'lethargy',
    'facial_swelling',
    'generalized_urticaria',
    'repeated_vomiting',
    'severe_diarrhea',
    'eyelid_swelling',
    'single_vomiting',
    'inconsolable_crying',
    'localized_urticaria',
    'pruritic_rash',
    'rhinoconjunctivitis',
    'mild_diarrhea',
    'eczema_flare',
    'bloody_stool',
    'contact_erythema',
  ])
  .openapi('SymptomId');

export const foodLogKeySchema = z.object({ id: uuidSchema });

export const foodLogSchema = foodLogKeySchema
  .extend({
    babyId: uuidSchema,
    foodId: foodIdSchema,
    mealId: uuidSchema,
    eatenAt: instantSchema,
    utcOffsetMinutes: z
      .int()
      .min(-MAX_UTC_OFFSET_MINUTES)
      .max(MAX_UTC_OFFSET_MINUTES)
      .describe('The offset where the food was logged. Positive east of Greenwich.'),
    form: textureSchema,
    amount: z.enum(['none', 'taste', 'some', 'lots']).openapi('Amount'),
    liking: z.enum(['loved', 'liked', 'neutral', 'refused']).openapi('Liking'),
    reaction: reactionSchema,
    symptoms: createArraySchema(symptomIdSchema, symptomIdSchema.options.length),
    reactionOnsetAt: instantSchema.nullable(),
    note: textSchema.max(500).nullable(),
    recipeId: recipeIdSchema.nullable(),
    createdByUserId: uuidSchema
      .nullable()
      .describe('Set by the server on creation. Null once that account is deleted.'),
    updatedAt: instantSchema,
    deleted: z.boolean(),
  })
  .openapi('FoodLog');

export type FoodLogKey = z.infer<typeof foodLogKeySchema>;
export type FoodLog = z.infer<typeof foodLogSchema>;
