import { z } from '@hono/zod-openapi';
import { createArraySchema, instantSchema, uuidSchema } from '../http/schemas.js';

const MAX_LOG_ID_COUNT = 500;

export const photoKeySchema = z.object({ id: uuidSchema });

const fileStatusSchema = z
  .enum(['pending', 'stored', 'erased'])
  .describe('Set by the server. An erased file can be uploaded again if its reaction returns.')
  .openapi('PhotoFileStatus');

export const reactionPhotoSchema = photoKeySchema
  .extend({
    babyId: uuidSchema,
    mealId: uuidSchema,
    logIds: createArraySchema(uuidSchema, MAX_LOG_ID_COUNT).describe(
      "The reaction's logs. The photo follows them when they move to another baby or meal.",
    ),
    fileStatus: fileStatusSchema,
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deleted: z.boolean(),
  })
  .openapi('ReactionPhoto');

export const photoFileSchema = z
  .object({ base64: z.string().describe('A JPEG file in base64, without line breaks.') })
  .openapi('PhotoFile');

export const uploadQuerySchema = z.object({
  formerHouseholdId: uuidSchema
    .optional()
    .describe('Set by a former member, for a photo from before their membership ended.'),
});

export const uploadResultSchema = z.object({
  revision: z.int().describe("A revision at which the photo's fileStatus is stored."),
});

export type ReactionPhoto = z.infer<typeof reactionPhotoSchema>;
