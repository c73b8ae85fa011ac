import { createRoute, z } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import type { AppDependencies } from '../dependencies.js';
import { resolveEntitlement } from '../entitlement/renewals.js';
import { ApiError } from '../http/errors.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { contentCursorSchema, pullContentChanges, type PulledType } from './changes.js';
import { findItem } from './queries.js';
import { conditionCodeSchema } from './schemas.js';
import {
  allergenSchema,
  articleSchema,
  foodSchema,
  healthInfoSchema,
  recipeSchema,
  termSchema,
  tipSchema,
} from './wireSchemas.js';

const PULLED_TYPES: { type: PulledType; itemSchema: z.ZodType<{ id: string }> }[] = [
  { type: 'tips', itemSchema: tipSchema },
  { type: 'articles', itemSchema: articleSchema },
  { type: 'recipes', itemSchema: recipeSchema },
  { type: 'foods', itemSchema: foodSchema },
  { type: 'allergens', itemSchema: allergenSchema },
  { type: 'terms', itemSchema: termSchema },
];

const getHealthInfoRoute = createRoute({
  method: 'get',
  path: '/health/{conditionCode}',
  summary: 'Get the health summary of an ICD-10-CM condition',
  request: { params: z.object({ conditionCode: conditionCodeSchema }) },
  responses: {
    200: defineJsonResponse(healthInfoSchema, 'The published summary.'),
    404: defineErrorResponse('not_found'),
  },
});

export function createContentRoutes(dependencies: AppDependencies): Router {
  const { pool } = dependencies;
  const router = createRouter();
  router.use('/content/*', compress());

  for (const { type, itemSchema } of PULLED_TYPES) {
    const changesSchema = z.object({
      items: z.array(itemSchema),
      removedIds: z.array(z.string()),
      cursor: z.string(),
    });
    const pullRoute = createRoute({
      method: 'get',
      path: `/content/${type}`,
      summary: `Get the ${type} that changed since a cursor`,
      request: { query: z.object({ since: contentCursorSchema.default('0') }) },
      responses: {
        200: defineJsonResponse(changesSchema, 'The changed items and the withdrawn ids.'),
        410: defineErrorResponse('cursor_expired'),
      },
    });
    router.openapi(pullRoute, async (c) => {
      const { since } = c.req.valid('query');
      const { entitlement } = await resolveEntitlement(dependencies, c.var.user);
      const isPremium = entitlement === 'premium';
      return c.json(await pullContentChanges(pool, { type, since, isPremium }), 200);
    });
  }

  router.openapi(getHealthInfoRoute, async (c) => {
    const { conditionCode } = c.req.valid('param');
    const item = await findItem(pool, 'health', conditionCode);
    if (item?.status !== 'published') {
      throw new ApiError('not_found', `No health summary for conditionCode ${conditionCode}`);
    }
    const { id, ...healthInfo } = item.data;
    return c.json({ ...healthInfo, reviewedAt: item.review?.reviewedAt ?? null }, 200);
  });

  return router;
}
