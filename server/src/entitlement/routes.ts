import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { enforceRateLimit } from '../http/rateLimits.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonBody,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { claimPurchase, getEntitlement } from './queries.js';
import { resolveEntitlement } from './renewals.js';
import { entitlementSchema, receiptRequestSchema } from './schemas.js';

const getEntitlementRoute = createRoute({
  method: 'get',
  path: '/entitlement',
  summary: "Get the household's entitlement",
  responses: { 200: defineJsonResponse(entitlementSchema, 'The current entitlement.') },
});

const submitReceiptRoute = createRoute({
  method: 'post',
  path: '/entitlement',
  summary: 'Submit the store receipt of a purchase or a renewal',
  request: { body: defineJsonBody(receiptRequestSchema) },
  responses: {
    200: defineJsonResponse(entitlementSchema, 'The entitlement with the purchase applied.'),
    409: defineErrorResponse('receipt_already_used'),
    422: defineErrorResponse('invalid_receipt'),
    429: defineErrorResponse('rate_limited'),
  },
});

export function createEntitlementRoutes(dependencies: AppDependencies): Router {
  const { pool, receiptVerifier, clock } = dependencies;
  const router = createRouter();

  router.openapi(getEntitlementRoute, async (c) => {
    return c.json(await resolveEntitlement(dependencies, c.var.user), 200);
  });

  router.openapi(submitReceiptRoute, async (c) => {
    const { user } = c.var;
    await enforceRateLimit(dependencies, 'receiptsPerUser', user.id);
    const { receipt } = c.req.valid('json');
    // Unwrapped, a socket error would be reported as a database outage.
    const purchase = await receiptVerifier.verifyReceipt(receipt).catch((cause: unknown) => {
      throw new ApiError('internal_error', 'Failed to verify receipt', { cause });
    });
    if (!purchase) throw new ApiError('invalid_receipt', 'The store did not confirm receipt');

    const isClaimed = await claimPurchase(pool, user.id, { ...purchase, receipt }, clock.now());
    if (!isClaimed) {
      throw new ApiError('receipt_already_used', 'receipt belongs to another account');
    }
    return c.json(await getEntitlement(pool, user, clock.now()), 200);
  });

  return router;
}
