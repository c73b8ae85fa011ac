import { createRoute } from '@hono/zod-openapi';
import type { Queryable } from '../db/pool.js';
import type { AppDependencies } from '../dependencies.js';
import { withHouseholdLock, type HouseholdLock } from '../households/access.js';
import { withFormerHouseholdLock } from '../households/formerAccess.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonBody,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { createMissingPhotoError, storePhotoFile } from './files.js';
import { parseJpeg } from './jpeg.js';
import { findFile } from './queries.js';
import {
  photoFileSchema,
  photoKeySchema,
  uploadQuerySchema,
  uploadResultSchema,
} from './schemas.js';

const uploadFileRoute = createRoute({
  method: 'put',
  path: '/photos/{id}/file',
  summary: 'Upload the file of a pushed photo',
  request: {
    params: photoKeySchema,
    query: uploadQuerySchema,
    body: defineJsonBody(photoFileSchema),
  },
  responses: {
    200: defineJsonResponse(uploadResultSchema, 'A repeated upload keeps the first file.'),
    404: defineErrorResponse('not_found: the photo or its reaction is missing or deleted'),
    409: defineErrorResponse('photo_limit_reached or household_changed'),
    413: defineErrorResponse('payload_too_large'),
  },
});

const downloadFileRoute = createRoute({
  method: 'get',
  path: '/photos/{id}/file',
  summary: "Download the file of one of the household's photos",
  request: { params: photoKeySchema },
  responses: {
    200: defineJsonResponse(photoFileSchema, 'The file as it was uploaded.'),
    404: defineErrorResponse('not_found'),
  },
});

export function createPhotoRoutes({ pool, clock }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(uploadFileRoute, async (c) => {
    const jpeg = parseJpeg(c.req.valid('json').base64);
    const { id } = c.req.valid('param');
    const householdId = c.req.valid('query').formerHouseholdId;
    const { user } = c.var;

    function storeFile(client: Queryable, lock: HouseholdLock): Promise<number> {
      return storePhotoFile(client, lock, id, jpeg);
    }

    const revision = householdId
      ? await withFormerHouseholdLock(pool, user, { householdId, now: clock.now() }, storeFile)
      : await withHouseholdLock(pool, user, storeFile);
    return c.json({ revision }, 200);
  });

  router.openapi(downloadFileRoute, async (c) => {
    const { id } = c.req.valid('param');
    const jpeg = await findFile(pool, c.var.user.householdId, id);
    if (!jpeg) throw createMissingPhotoError(id);
    // A copy in the phone's HTTP cache would outlive the photo's deletion and a sign-out.
    return c.json({ base64: jpeg.toString('base64') }, 200, { 'Cache-Control': 'no-store' });
  });

  return router;
}
