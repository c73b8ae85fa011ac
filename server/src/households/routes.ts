import { createRoute, z } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { uuidSchema } from '../http/schemas.js';
import { removeMember } from './members.js';
import { listMembers } from './queries.js';
import { householdSchema } from './schemas.js';
import { listSentInvitations } from './sentInvitations.js';

const getHouseholdRoute = createRoute({
  method: 'get',
  path: '/household',
  summary: "Get the user's household",
  responses: { 200: defineJsonResponse(householdSchema, 'Members and pending invitations.') },
});

const removeMemberRoute = createRoute({
  method: 'delete',
  path: '/household/members/{userId}',
  summary: 'Remove a member, or leave the household',
  request: { params: z.object({ userId: uuidSchema }) },
  responses: {
    204: { description: 'The former member owns a new, empty household.' },
    403: defineErrorResponse('owner_required'),
    404: defineErrorResponse('not_found'),
    409: defineErrorResponse('owner_cannot_leave'),
  },
});

export function createHouseholdRoutes({ pool, clock }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(getHouseholdRoute, async (c) => {
    const { householdId: id, role } = c.var.user;
    const members = await listMembers(pool, id);
    const invitations = role === 'owner' ? await listSentInvitations(pool, id, clock.now()) : [];
    return c.json({ id, members, invitations }, 200);
  });

  router.openapi(removeMemberRoute, async (c) => {
    await removeMember(pool, c.var.user, c.req.valid('param').userId);
    return c.body(null, 204);
  });

  return router;
}
