import { z } from '@hono/zod-openapi';
import { createArraySchema } from '../http/schemas.js';
import type { Stored } from './record.js';

const MAX_PUSHED_EDIT_COUNT = 20;
const MAX_FIELD_COUNT = 64;

const revisionSchema = z.int().nonnegative();

const fieldNamesSchema = createArraySchema(z.string().regex(/^\w{1,64}$/), MAX_FIELD_COUNT);

const editSchema = z
  .object({
    id: z.string().regex(/^[\w-]{1,64}$/),
    fields: fieldNamesSchema.nullable().describe('Null when the edit may have set any field.'),
  })
  .openapi('Edit');

/** What a pushed item holds besides its record. */
export const pushFieldsSchema = z
  .object({
    baseRevision: revisionSchema
      .nullable()
      .describe('The revision that the device edited, or null for a new record.'),
    changedFields: fieldNamesSchema
      .optional()
      .describe('Every field touched since the last answered push. Omitted when unknown.'),
    edits: createArraySchema(editSchema, MAX_PUSHED_EDIT_COUNT)
      .optional()
      .describe('The latest local writes, oldest first. Those already applied are skipped.'),
    isReturned: z
      .boolean()
      .optional()
      .describe('True for the unedited row of baseRevision, sent back after a restore.'),
  })
  .openapi('PushFields');

export type PushFields = z.infer<typeof pushFieldsSchema>;

export function createStoredSchema<Item>(resource: {
  name: string;
  schema: z.ZodType<Item>;
}): z.ZodType<Stored<Item>> {
  const storedFieldsSchema = z.object({ revision: revisionSchema });
  return resource.schema.and(storedFieldsSchema).openapi(`Stored${resource.name}`);
}
