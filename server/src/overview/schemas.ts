import { z } from '@hono/zod-openapi';
import { contentCursorSchema, PULLED_TYPES } from '../content/changes.js';
import { entitlementSchema } from '../entitlement/schemas.js';
import { favoriteSchema } from '../favorites/schemas.js';
import { receivedInvitationListSchema } from '../invitations/schemas.js';
import { questionSchema } from '../questions/schemas.js';

export const overviewSchema = z
  .object({
    entitlement: entitlementSchema,
    favorites: z.array(favoriteSchema).describe('Newest first.'),
    questions: z.array(questionSchema).describe('Newest first.'),
    invitations: receivedInvitationListSchema.shape.items,
    contentCursors: z
      .record(z.enum(PULLED_TYPES), contentCursorSchema)
      .describe('The cursor that GET /content/{type} would return, by type.'),
    healthInfoRevisions: z
      .record(z.string(), z.int())
      .describe('The revision of each published health summary, by condition code.'),
  })
  .openapi('Overview');

export type Overview = z.infer<typeof overviewSchema>;
