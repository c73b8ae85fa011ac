import { createRoute } from '@hono/zod-openapi';
import { userSchema } from '../account/schemas.js';
import type { AppDependencies } from '../dependencies.js';
import { assertOwner } from '../households/access.js';
import { sentInvitationSchema } from '../households/schemas.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonBody,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { acceptInvitation } from './acceptInvitation.js';
import { createInvitationNotFoundError } from './errors.js';
import {
  deleteReceivedInvitation,
  deleteSentInvitation,
  listReceivedInvitations,
} from './queries.js';
import {
  invitationParamsSchema,
  invitationRequestSchema,
  receivedInvitationListSchema,
} from './schemas.js';
import { sendInvitation } from './sendInvitation.js';

const sendInvitationRoute = createRoute({
  method: 'post',
  path: '/household/invitations',
  summary: 'Invite a caregiver by email',
  request: { body: defineJsonBody(invitationRequestSchema) },
  responses: {
    200: defineJsonResponse(sentInvitationSchema, 'The new or renewed invitation.'),
    403: defineErrorResponse('owner_required'),
    409: defineErrorResponse('already_member'),
    429: defineErrorResponse('rate_limited'),
    503: defineErrorResponse('mail_unavailable'),
  },
});

const withdrawInvitationRoute = createRoute({
  method: 'delete',
  path: '/household/invitations/{id}',
  summary: 'Withdraw an invitation',
  request: { params: invitationParamsSchema },
  responses: {
    204: { description: 'The invitation can no longer be accepted.' },
    403: defineErrorResponse('owner_required'),
    404: defineErrorResponse('not_found'),
  },
});

const listInvitationsRoute = createRoute({
  method: 'get',
  path: '/invitations',
  summary: "List the pending invitations to the user's address",
  responses: { 200: defineJsonResponse(receivedInvitationListSchema, 'Newest first.') },
});

const acceptInvitationRoute = createRoute({
  method: 'post',
  path: '/invitations/{id}/accept',
  summary: 'Accept an invitation without bringing any record',
  request: { params: invitationParamsSchema },
  responses: {
    200: defineJsonResponse(userSchema, 'The user, as a member of the inviting household.'),
    404: defineErrorResponse('not_found'),
    409: defineErrorResponse('household_not_empty, household_has_members'),
  },
});

const declineInvitationRoute = createRoute({
  method: 'post',
  path: '/invitations/{id}/decline',
  summary: 'Decline an invitation',
  request: { params: invitationParamsSchema },
  responses: {
    204: { description: 'The invitation is deleted.' },
    404: defineErrorResponse('not_found'),
  },
});

export function createInvitationRoutes(dependencies: AppDependencies): Router {
  const { pool, clock } = dependencies;
  const router = createRouter();

  router.openapi(sendInvitationRoute, async (c) => {
    return c.json(await sendInvitation(dependencies, c.var.user, c.req.valid('json').email), 200);
  });

  router.openapi(withdrawInvitationRoute, async (c) => {
    const { id } = c.req.valid('param');
    assertOwner(c.var.user);
    const wasPending = await deleteSentInvitation(pool, c.var.user.householdId, id);
    if (!wasPending) throw createInvitationNotFoundError(id);
    return c.body(null, 204);
  });

  router.openapi(listInvitationsRoute, async (c) => {
    return c.json({ items: await listReceivedInvitations(pool, c.var.user, clock.now()) }, 200);
  });

  router.openapi(acceptInvitationRoute, async (c) => {
    const { id } = c.req.valid('param');
    return c.json(await acceptInvitation(pool, c.var.user, id, clock.now()), 200);
  });

  router.openapi(declineInvitationRoute, async (c) => {
    const { id } = c.req.valid('param');
    const wasPending = await deleteReceivedInvitation(pool, c.var.user, id);
    if (!wasPending) throw createInvitationNotFoundError(id);
    return c.body(null, 204);
  });

  return router;
}
