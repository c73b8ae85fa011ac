import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { createDatabaseUnavailableError } from '../http/errors.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { SECOND_MS } from '../time.js';

const probeSchema = z.object({ status: z.literal('ok') });
const PROBE_RESULT = { status: 'ok' } as const;
/** A probe's client waits less long than a phone. */
const READINESS_TIMEOUT = { query_timeout: 2 * SECOND_MS };

const livenessRoute = createRoute({
  method: 'get',
  path: '/livez',
  summary: 'Liveness probe',
  security: [],
  responses: { 200: defineJsonResponse(probeSchema, 'The process handles requests.') },
});

const readinessRoute = createRoute({
  method: 'get',
  path: '/readyz',
  summary: 'Readiness probe',
  security: [],
  responses: {
    200: defineJsonResponse(probeSchema, 'The database answers.'),
    503: defineErrorResponse('database_unavailable'),
  },
});

export function createProbeRoutes({ pool }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(livenessRoute, (c) => c.json(PROBE_RESULT, 200));

  router.openapi(readinessRoute, async (c) => {
    await pool.query({ text: 'SELECT 1', ...READINESS_TIMEOUT }).catch((cause: unknown) => {
      throw createDatabaseUnavailableError(cause);
    });
    return c.json(PROBE_RESULT, 200);
  });

  return router;
}
