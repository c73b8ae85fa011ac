import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { createRouter, defineJsonResponse, type Router } from '../http/router.js';
import { createStoredSchema } from '../records/schemas.js';
import { listBabies } from './queries.js';
import { babyResource } from './resource.js';

const babyListSchema = z.object({ items: z.array(createStoredSchema(babyResource)) });

const listBabiesRoute = createRoute({
  method: 'get',
  path: '/babies',
  summary: "List the household's babies",
  responses: {
    200: defineJsonResponse(babyListSchema, 'In order of creation, without tombstones.'),
  },
});

export function createBabyRoutes({ pool }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(listBabiesRoute, async (c) => {
    return c.json({ items: await listBabies(pool, c.var.user.householdId) }, 200);
  });

  return router;
}
