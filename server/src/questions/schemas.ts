import { z } from '@hono/zod-openapi';
import { reviewerRoleSchema } from '../content/vocabulary.js';
import { instantSchema, textSchema, uuidSchema } from '../http/schemas.js';

export const questionRequestSchema = z.object({
  id: uuidSchema.describe('Chosen by the device, so that a retry stores one question.'),
  babyId: uuidSchema.nullable(),
  text: textSchema.trim().min(10).max(1000),
});

export const questionSchema = questionRequestSchema
  .extend({
    status: z.enum(['open', 'answered']),
    answer: z.string().nullable(),
    answeredByRole: z.union([reviewerRoleSchema, z.null()]),
    answeredAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .openapi('Question');

export const questionListSchema = z.object({ items: z.array(questionSchema) });

export type QuestionRequest = z.infer<typeof questionRequestSchema>;
export type Question = z.infer<typeof questionSchema>;
