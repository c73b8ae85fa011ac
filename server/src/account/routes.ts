import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { withHouseholdLock } from '../households/access.js';
import { markMembersChanged } from '../households/queries.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonBody,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { deleteAccount } from './deleteAccount.js';
import { updateUser } from './queries.js';
import { accountUpdateSchema, deletionRequestSchema, userSchema } from './schemas.js';

const getAccountRoute = createRoute({
  method: 'get',
  path: '/account',
  summary: 'Get the signed-in user',
  responses: { 200: defineJsonResponse(userSchema, 'The user.') },
});

const updateAccountRoute = createRoute({
  method: 'patch',
  path: '/account',
  summary: "Update the user's settings",
  request: { body: defineJsonBody(accountUpdateSchema) },
  responses: { 200: defineJsonResponse(userSchema, 'The updated user.') },
});

const deleteAccountRoute = createRoute({
  method: 'delete',
  path: '/account',
  summary: 'Delete the account',
  request: { query: deletionRequestSchema },
  responses: {
    204: { description: "The user's data and sessions are deleted." },
    403: defineErrorResponse('owner_required'),
    404: defineErrorResponse('not_found'),
    409: defineErrorResponse('household_choice_required, role_changed'),
  },
});

export function createAccountRoutes({ pool }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(getAccountRoute, (c) => c.json(c.var.user, 200));

  router.openapi(updateAccountRoute, async (c) => {
    const update = c.req.valid('json');
    const updatedUser = await withHouseholdLock(pool, c.var.user, async (client, { user }) => {
      if (update.displayName !== undefined) await markMembersChanged(client, user.householdId);
      return updateUser(client, user.id, update);
    });
    return c.json(updatedUser, 200);
  });

  router.openapi(deleteAccountRoute, async (c) => {
    await deleteAccount(pool, c.var.user, c.req.valid('query'));
    return c.body(null, 204);
  });

  return router;
}
