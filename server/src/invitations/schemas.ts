import { z } from '@hono/zod-openapi';
import { displayNameSchema } from '../households/schemas.js';
import { emailSchema, instantSchema, uuidSchema } from '../http/schemas.js';

export const invitationParamsSchema = z.object({ id: uuidSchema });

export const invitationRequestSchema = z.object({ email: emailSchema });

const receivedInvitationSchema = z
  .object({
    id: uuidSchema,
    inviterName: displayNameSchema,
    inviterEmail: emailSchema,
    expiresAt: instantSchema,
  })
  .openapi('ReceivedInvitation');

export const receivedInvitationListSchema = z.object({ items: z.array(receivedInvitationSchema) });

export const joinObstacleSchema = z
  .enum(['household_not_empty', 'household_has_members'])
  .openapi('JoinObstacle');

export type JoinObstacle = z.infer<typeof joinObstacleSchema>;
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;
