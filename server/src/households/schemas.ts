import { z } from '@hono/zod-openapi';
import { displayNameSchema, roleSchema } from '../account/schemas.js';
import { emailSchema, uuidSchema } from '../http/schemas.js';
import { sentInvitationSchema } from '../invitations/schemas.js';

export const memberSchema = z
  .object({
    userId: uuidSchema,
    email: emailSchema,
    displayName: displayNameSchema,
    role: roleSchema,
  })
  .openapi('Member');

export const householdSchema = z
  .object({
    id: uuidSchema,
    members: z.array(memberSchema),
    invitations: z.array(sentInvitationSchema).describe('Empty unless the user is the owner.'),
  })
  .openapi('Household');

export type Member = z.infer<typeof memberSchema>;
