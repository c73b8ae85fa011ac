import { z } from '@hono/zod-openapi';
import { reactionSchema, symptomsSchema } from '../foodLogs/schemas.js';
import { createArraySchema, uuidSchema } from '../http/schemas.js';

export const MAX_ACKNOWLEDGED_REACTION_COUNT = 200;

const acknowledgedReactionSchema = z
  .object({
    logId: uuidSchema,
    reaction: reactionSchema,
    symptoms: symptomsSchema
      .optional()
      .describe('The symptoms that the doctor heard of. The server fills them in when omitted.'),
  })
  .openapi('AcknowledgedReaction');

export const acknowledgedReactionsSchema = createArraySchema(
  acknowledgedReactionSchema,
  MAX_ACKNOWLEDGED_REACTION_COUNT,
);

export type AcknowledgedReaction = z.infer<typeof acknowledgedReactionSchema>;
