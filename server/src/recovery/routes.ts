import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonBody,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { reconcileAccount } from './reconcileAccount.js';
import { reconciliationRequestSchema, reconciliationSchema } from './schemas.js';

const reconcileAccountRoute = createRoute({
  method: 'post',
  path: '/account/reconcile',
  summary: "Compare a phone's checkpoint with the account, and repair what a restore undid",
  request: { body: defineJsonBody(reconciliationRequestSchema) },
  responses: {
    200: defineJsonResponse(reconciliationSchema, 'The user, and the checkpoint to send next.'),
    409: defineErrorResponse('household_changed, membership_unconfirmed'),
  },
});

export function createRecoveryRoutes({ pool, clock }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(reconcileAccountRoute, async (c) => {
    return c.json(await reconcileAccount(pool, c.var.user, c.req.valid('json'), clock.now()), 200);
  });

  return router;
}
