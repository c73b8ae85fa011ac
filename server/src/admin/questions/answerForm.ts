import { z } from '@hono/zod-openapi';
import { ROLE_LABELS } from '../../content/labels.js';
import { createTextSchema } from '../../content/schemas.js';
import { reviewerRoleSchema } from '../../content/vocabulary.js';
import type { Fields } from '../forms/fields.js';

export const answerSchema = z.object({
  answer: createTextSchema(4000),
  answeredByRole: reviewerRoleSchema,
});

export const ANSWER_FIELDS: Fields = {
  answer: {
    kind: 'text',
    label: 'Your answer',
    hint: 'Reassure, and don’t diagnose or give a medicine dose.',
    lineCount: 8,
    maxLength: answerSchema.shape.answer.maxLength,
  },
  answeredByRole: {
    kind: 'radios',
    label: 'Answering as',
    hint: 'The parent sees this role, and never your name.',
    options: ROLE_LABELS,
  },
};
