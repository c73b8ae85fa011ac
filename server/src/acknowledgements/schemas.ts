import { z } from '@hono/zod-openapi';
import { reactionSchema, symptomsSchema } from '../foodLogs/schemas.js';
import { createArraySchema, uuidSchema } from '../http/schemas.js';

/** An import, or a dish with many ingredients, can put hundreds of logs behind one pause. */
export const MAX_ACKNOWLEDGED_REACTION_COUNT = 5000;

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
