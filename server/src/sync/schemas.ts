import { z } from '@hono/zod-openapi';
import { babyResource } from '../babies/resource.js';
import { customFoodResource } from '../customFoods/resource.js';
import { foodLogResource } from '../foodLogs/resource.js';
import { foodStateResource } from '../foodStates/resource.js';
import { memberSchema } from '../households/schemas.js';
import { uuidSchema } from '../http/schemas.js';
import { progressResource } from '../progress/resource.js';
import { cursorSchema } from './cursors.js';
import { createStoredSchema } from './resource.js';

export const pushStatusSchema = z.enum(['accepted', 'merged', 'rejected']).openapi('PushStatus');

export const changesQuerySchema = z.object({ householdId: uuidSchema, since: cursorSchema });

export const changesSchema = z
  .object({
    babies: z.array(createStoredSchema(babyResource)),
    customFoods: z.array(createStoredSchema(customFoodResource)),
    foodLogs: z.array(createStoredSchema(foodLogResource)),
    foodStates: z.array(createStoredSchema(foodStateResource)),
    progress: z.array(createStoredSchema(progressResource)),
    members: z.array(memberSchema).nullable().describe('Null when unchanged since the cursor.'),
    cursor: cursorSchema,
    hasMore: z.boolean(),
  })
  .openapi('Changes');

export type PushStatus = z.infer<typeof pushStatusSchema>;
export type Changes = z.infer<typeof changesSchema>;
