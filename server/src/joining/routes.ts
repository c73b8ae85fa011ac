import { createRoute } from '@hono/zod-openapi';
import { userSchema } from '../account/schemas.js';
import type { AppDependencies } from '../dependencies.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonBody,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { invitationParamsSchema } from '../invitations/schemas.js';
import { joinWithRecords } from './joinWithRecords.js';
import { previewJoin } from './previewJoin.js';
import { joinPreviewSchema, joinRequestSchema } from './schemas.js';

const previewJoinRoute = createRoute({
  method: 'get',
  path: '/invitations/{id}/preview',
  summary: "Get who would see the user's babies, and which of them can be merged",
  request: { params: invitationParamsSchema },
  responses: {
    200: defineJsonResponse(joinPreviewSchema, 'Holds no birth date, address or health data.'),
    404: defineErrorResponse('not_found'),
  },
});

const joinRoute = createRoute({
  method: 'post',
  path: '/invitations/{id}/join',
  summary: "Accept an invitation, and bring the records of the user's household",
  request: { params: invitationParamsSchema, body: defineJsonBody(joinRequestSchema) },
  responses: {
    200: defineJsonResponse(userSchema, 'The user, as a member of the inviting household.'),
    404: defineErrorResponse('not_found, baby_not_found'),
    409: defineErrorResponse('household_not_empty, household_has_members'),
    410: defineErrorResponse('baby_deleted'),
  },
});

export function createJoinRoutes({ pool, clock }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(previewJoinRoute, async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await previewJoin(pool, c.var.user, id, clock.now()), 200);
  });

  router.openapi(joinRoute, async (c) => {
    const request = { ...c.req.valid('json'), invitationId: c.req.valid('param').id };
    return c.json(await joinWithRecords(pool, c.var.user, request, clock.now()), 200);
  });

  return router;
}
