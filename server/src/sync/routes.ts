import { createRoute } from '@hono/zod-openapi';
import { isRelease1Phone } from '../auth/restoreEpoch.js';
import type { AppDependencies } from '../dependencies.js';
import { assertHousehold } from '../households/access.js';
import { sendCompressedJson } from '../http/compression.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { registerBatchRoute } from './batchRoute.js';
import { pullChanges } from './pullChanges.js';
import { convertPageForRelease1 } from './release1Merges.js';
import { RECORD_TYPES } from './resources.js';
import { changesQuerySchema, changesSchema, type Changes } from './schemas.js';

const pullChangesRoute = createRoute({
  method: 'get',
  path: '/changes',
  summary: "Pull the household's changes since a cursor",
  request: { query: changesQuerySchema },
  responses: {
    200: defineJsonResponse(changesSchema, 'One page of changed rows, tombstones included.'),
    409: defineErrorResponse('household_changed'),
    410: defineErrorResponse('cursor_expired'),
  },
});

export function createSyncRoutes(dependencies: AppDependencies): Router {
  const { pool, clock } = dependencies;
  const router = createRouter();

  for (const type of RECORD_TYPES) registerBatchRoute(router, dependencies, type);

  router.openapi(pullChangesRoute, async (c) => {
    const { householdId, since } = c.req.valid('query');
    assertHousehold(c.get('user'), householdId);
    const page = await pullChanges(pool, c.var, since, clock.now());
    return sendCompressedJson<Changes>(c, isRelease1Phone(c) ? convertPageForRelease1(page) : page);
  });

  return router;
}
