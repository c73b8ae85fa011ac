import { z } from '@hono/zod-openapi';
import { instantSchema } from '../http/schemas.js';

export const entitlementSchema = z
  .object({
    entitlement: z.enum(['free', 'premium']),
    entitlementExpiresAt: instantSchema
      .nullable()
      .describe('The latest expiry in the household. In the past for an ended subscription.'),
    isPurchaser: z
      .boolean()
      .describe('Whether this user bought an active subscription, or the one that ended last.'),
  })
  .openapi('Entitlement');

export const receiptRequestSchema = z.object({ receipt: z.string().min(1) });

export type Entitlement = z.infer<typeof entitlementSchema>;
