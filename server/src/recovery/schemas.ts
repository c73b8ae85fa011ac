import { z } from '@hono/zod-openapi';
import { userSchema } from '../account/schemas.js';
import { roleSchema } from '../households/schemas.js';
import { createArraySchema, emailSchema, instantSchema, uuidSchema } from '../http/schemas.js';

const MAX_MEMBER_COUNT = 500;

const checkpointSchema = z
  .object({
    userId: uuidSchema,
    householdId: uuidSchema,
    role: roleSchema,
    epoch: z.int().min(0).describe('Changes with each restore. Send it as Spoonlet-Epoch.'),
    membersChangedAt: instantSchema,
    memberEmails: createArraySchema(emailSchema, MAX_MEMBER_COUNT).describe('The owner first.'),
    transfer: z
      .object({ formerHouseholdId: uuidSchema, babyIds: z.record(uuidSchema, uuidSchema) })
      .optional()
      .describe('The household that the user brought, and the new id of each of its babies.'),
  })
  .describe("The user's membership as the server last confirmed it to a phone.")
  .openapi('Checkpoint');

export const reconciliationRequestSchema = z.object({
  checkpoint: checkpointSchema.optional(),
  startsOwnHousehold: z
    .boolean()
    .optional()
    .describe("Gives up an unconfirmed membership. The records go to the user's own household."),
});

export const reconciliationSchema = z
  .object({
    status: z
      .enum(['active', 'membership_ended', 'account_deleted'])
      .describe("Of the request's checkpoint. A phone erases its records unless it is active."),
    isRestored: z.boolean().describe('The server may lack data that the phone has synced.'),
    isTransferred: z
      .boolean()
      .describe("The ended membership's records moved with the user, so a phone keeps them."),
    user: userSchema,
    checkpoint: checkpointSchema,
  })
  .openapi('Reconciliation');

export type Checkpoint = z.infer<typeof checkpointSchema>;
export type ReconciliationRequest = z.infer<typeof reconciliationRequestSchema>;
export type Reconciliation = z.infer<typeof reconciliationSchema>;
