import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { resolveEntitlement } from '../entitlement/renewals.js';
import { sendCompressedJson } from '../http/compression.js';
import { INITIAL_CURSOR } from '../http/cursors.js';
import { ApiError } from '../http/errors.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import {
  contentCursorSchema,
  getContentCursors,
  PULLED_TYPES,
  pullContentChanges,
} from './changes.js';
import { FullDownloadCache } from './fullDownloads.js';
import { findHealthInfo } from './healthInfo.js';
import { conditionCodeSchema } from './schemas.js';
import { healthInfoSchema, WIRE_SCHEMAS } from './wireSchemas.js';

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
  const fullDownloads = new FullDownloadCache(pool);

  for (const type of PULLED_TYPES) {
    const itemSchema: z.ZodType<{ id: string }> = WIRE_SCHEMAS[type];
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
      const cursors = await getContentCursors(pool, entitlement === 'premium');
      const cursor = cursors[type];
      if (since === INITIAL_CURSOR) {
        const { text, gzippedText } = await fullDownloads.getDownload(type, entitlement, cursor);
        return sendCompressedJson<z.infer<typeof changesSchema>>(c, text, gzippedText);
      }
      const changes = await pullContentChanges(pool, { type, since, cursor });
      return sendCompressedJson<z.infer<typeof changesSchema>>(c, JSON.stringify(changes));
    });
  }

  router.openapi(getHealthInfoRoute, async (c) => {
    const { conditionCode } = c.req.valid('param');
    const healthInfo = await findHealthInfo(pool, conditionCode);
    if (!healthInfo) {
      throw new ApiError('not_found', `No health summary for conditionCode ${conditionCode}`);
    }
    return c.json(healthInfo, 200);
  });

  return router;
}
