import { z } from '@hono/zod-openapi';
import { emailSchema, instantSchema, textSchema, uuidSchema } from '../http/schemas.js';
import { ROLES } from '../user.js';

export const roleSchema = z.enum(ROLES).openapi('Role');

export const displayNameSchema = textSchema.trim().min(1).max(60).nullable();

export const memberSchema = z
  .object({
    userId: uuidSchema,
    email: emailSchema,
    displayName: displayNameSchema,
    role: roleSchema,
  })
  .openapi('Member');

export const sentInvitationSchema = z
  .object({ id: uuidSchema, email: emailSchema, expiresAt: instantSchema })
  .openapi('SentInvitation');

export const householdSchema = z
  .object({
    id: uuidSchema,
    members: z.array(memberSchema),
    invitations: z.array(sentInvitationSchema).describe('Empty unless the user is the owner.'),
  })
  .openapi('Household');

export type Member = z.infer<typeof memberSchema>;
export type SentInvitation = z.infer<typeof sentInvitationSchema>;
