import { z } from '@hono/zod-openapi';
import { babySchema } from '../babies/schemas.js';
import { reviewerRoleSchema } from '../content/vocabulary.js';
import { avoidReasonSchema } from '../foodStates/schemas.js';
import { createArraySchema, instantSchema, textSchema, uuidSchema } from '../http/schemas.js';

const MAX_EXCLUSION_COUNT = 1000;

const exclusionSchema = z.object({
  name: textSchema.max(200).describe('An allergen or a food.'),
  cause: z.enum([...avoidReasonSchema.options, 'avoided', 'paused', 'doctor_check']),
});

const babySummarySchema = z
  .object({
    ageMonths: z.int(),
    correctedAgeMonths: z.int().nullable(),
    feedingStyle: babySchema.shape.feedingStyle,
    eczemaSeverity: babySchema.shape.eczemaSeverity,
    diet: babySchema.shape.diet,
    exclusions: createArraySchema(exclusionSchema, MAX_EXCLUSION_COUNT),
  })
  .openapi('QuestionBabySummary');

const questionBaseSchema = z.object({
  id: uuidSchema.describe('Chosen by the device, so that a retry stores one question.'),
  babyId: uuidSchema.nullable(),
  text: textSchema.trim().min(10).max(1000),
});

export const questionRequestSchema = questionBaseSchema.extend({
  babySummary: babySummarySchema.optional(),
});

export const questionSchema = questionBaseSchema
  .extend({
    status: z.enum(['open', 'answered']),
    answer: z.string().nullable(),
    answeredByRole: z.union([reviewerRoleSchema, z.null()]),
    answeredAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .openapi('Question');

export const questionListSchema = z.object({ items: z.array(questionSchema) });

export type BabySummary = z.infer<typeof babySummarySchema>;
export type QuestionRequest = z.infer<typeof questionRequestSchema>;
export type Question = z.infer<typeof questionSchema>;
