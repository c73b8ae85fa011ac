import { z } from '@hono/zod-openapi';
import { userSchema } from '../account/schemas.js';
import { emailSchema } from '../http/schemas.js';
import { CODE_LENGTH } from '../shared/accountRules.js';

export const codeRequestSchema = z.object({ email: emailSchema });

export const verificationRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Invalid code: expected ${CODE_LENGTH} digits`),
});

export const signInSchema = z.object({ token: z.string(), user: userSchema }).openapi('SignIn');
