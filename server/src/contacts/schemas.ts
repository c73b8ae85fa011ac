import { z } from '@hono/zod-openapi';
import { instantSchema, textSchema, uuidSchema } from '../http/schemas.js';
import { MAX_CONTACT_NAME_LENGTH, MAX_PHONE_NUMBER_LENGTH } from '../shared/contactLimits.js';

export const contactKeySchema = z.object({ id: uuidSchema });

export const contactSchema = contactKeySchema
  .extend({
    name: textSchema.trim().min(1).max(MAX_CONTACT_NAME_LENGTH),
    phoneNumber: textSchema.trim().min(1).max(MAX_PHONE_NUMBER_LENGTH),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deleted: z.boolean(),
  })
  .openapi('Contact');

export type Contact = z.infer<typeof contactSchema>;
