import { z } from '@hono/zod-openapi';
import { displayNameSchema, roleSchema } from '../households/schemas.js';
import { emailSchema, instantSchema, uuidSchema } from '../http/schemas.js';
import type { User } from '../user.js';

export const userSchema = z
  .object({
    id: uuidSchema,
    email: emailSchema,
    displayName: displayNameSchema,
    householdId: uuidSchema,
    role: roleSchema,
    tipNotifications: z.boolean(),
    createdAt: instantSchema,
  })
  .openapi('User') satisfies z.ZodType<User>;

export const accountUpdateSchema = userSchema
  .pick({ displayName: true, tipNotifications: true })
  .partial()
  .openapi('AccountUpdate');

/** An owner with members must name a successor or delete the household. */
export const deletionRequestSchema = z
  .object({
    confirmedRole: roleSchema
      .optional()
      .describe('The role for which the user confirmed what the deletion erases.'),
    successorUserId: uuidSchema.optional(),
    deleteHousehold: z.stringbool().optional().openapi({ type: 'boolean' }),
  })
  .refine((choice) => !(choice.successorUserId && choice.deleteHousehold), {
    path: ['deleteHousehold'],
    error: 'Invalid combination: successorUserId is also set',
  });

export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;
