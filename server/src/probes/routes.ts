import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonResponse,
  type Router,
} from '../http/router.js';

const probeSchema = z.object({ status: z.literal('ok') });
const PROBE_RESULT = { status: 'ok' } as const;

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
    await pool.query('SELECT 1').catch((cause: unknown) => {
      throw new ApiError('database_unavailable', 'The database does not answer', { cause });
    });
    return c.json(PROBE_RESULT, 200);
  });

  return router;
}
