import { z } from '@hono/zod-openapi';
import { MAX_ACKNOWLEDGED_REACTION_COUNT } from '../acknowledgements/schemas.js';
import { allergenIdSchema } from '../content/vocabulary.js';
import { foodIdSchema, reactionSchema, symptomsSchema } from '../foodLogs/schemas.js';
import { avoidReasonSchema } from '../foodStates/schemas.js';
import {
  createArraySchema,
  dateSchema,
  instantSchema,
  textSchema,
  uuidSchema,
} from '../http/schemas.js';
import { MAX_MERGED_NOTE_LENGTH } from '../shared/notes.js';

const MAX_OUTCOME_COUNT = 1000;

/** Ordered as their effects prevail when two phones give different answers. */
export const visitAnswerSchema = z.enum(['waiting', 'cleared', 'allergy']).openapi('VisitAnswer');

const visitReactionSchema = z
  .object({
    logId: uuidSchema,
    foodId: foodIdSchema,
    date: dateSchema,
    reaction: reactionSchema,
    symptoms: symptomsSchema,
  })
  .openapi('VisitReaction');

const outcomeFields = {
  answer: visitAnswerSchema,
  reactions: createArraySchema(visitReactionSchema, MAX_ACKNOWLEDGED_REACTION_COUNT).describe(
    'The logs behind the pause, as the form showed them. Empty for a pause by hand.',
  ),
};

const allergenOutcomeSchema = z
  .object({
    type: z.literal('allergen'),
    allergenId: allergenIdSchema,
    ...outcomeFields,
    isAlreadyEaten: z.boolean().describe('Whether clearing it makes it introduced again.'),
  })
  .openapi('AllergenOutcome');

const foodOutcomeSchema = z
  .object({
    type: z.literal('food'),
    foodId: foodIdSchema,
    ...outcomeFields,
    previousAvoidance: z
      .object({ isAvoided: z.boolean(), avoidReason: z.union([avoidReasonSchema, z.null()]) })
      .describe('What correcting a confirmed allergy restores.'),
  })
  .openapi('FoodOutcome');

const visitOutcomeSchema = z
  .discriminatedUnion('type', [allergenOutcomeSchema, foodOutcomeSchema])
  .openapi('VisitOutcome');

export const doctorVisitKeySchema = z.object({ id: uuidSchema });

export const doctorVisitSchema = doctorVisitKeySchema
  .extend({
    babyId: uuidSchema,
    date: dateSchema,
    outcomes: createArraySchema(visitOutcomeSchema, MAX_OUTCOME_COUNT),
    note: textSchema.max(MAX_MERGED_NOTE_LENGTH).nullable(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deleted: z.boolean(),
  })
  .openapi('DoctorVisit');

export type VisitOutcome = z.infer<typeof visitOutcomeSchema>;
export type DoctorVisit = z.infer<typeof doctorVisitSchema>;
