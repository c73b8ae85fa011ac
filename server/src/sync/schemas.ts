import { z } from '@hono/zod-openapi';
import { memberSchema } from '../households/schemas.js';
import { cursorSchema } from '../http/cursors.js';
import { uuidSchema } from '../http/schemas.js';
import type { Stored } from '../records/record.js';
import { createStoredSchema } from '../records/schemas.js';
import { RECORD_TYPES, RESOURCES, type RecordByType, type RecordType } from './resources.js';

export const pushStatusSchema = z.enum(['accepted', 'merged', 'rejected']).openapi('PushStatus');

export const changesQuerySchema = z.object({ householdId: uuidSchema, since: cursorSchema });

const recordListSchemas = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, z.array(createStoredSchema<unknown>(RESOURCES[type]))]),
) as { [Type in RecordType]: z.ZodArray<z.ZodType<Stored<RecordByType[Type]>>> };

export const changesSchema = z
  .object({
    ...recordListSchemas,
    members: z.array(memberSchema).nullable().describe('Null when unchanged since the cursor.'),
    invitationIds: z.array(uuidSchema).describe('The ids that GET /invitations would return.'),
    cursor: cursorSchema,
    hasMore: z.boolean(),
  })
  .openapi('Changes');

export type PushStatus = z.infer<typeof pushStatusSchema>;
export type Changes = z.infer<typeof changesSchema>;
