import { z } from '@hono/zod-openapi';
import { userSchema } from '../account/schemas.js';
import { emailSchema } from '../http/schemas.js';

export const codeRequestSchema = z.object({ email: emailSchema });

export const verificationRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Invalid code: expected 6 digits'),
});

export const signInSchema = z.object({ token: z.string(), user: userSchema }).openapi('SignIn');
