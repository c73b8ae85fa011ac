import { createRoute } from '@hono/zod-openapi';
import { createUser, findUserByEmail } from '../account/queries.js';
import { withTransaction } from '../db/transaction.js';
import type { AppDependencies } from '../dependencies.js';
import { getClientAddress } from '../http/clientAddress.js';
import { ApiError } from '../http/errors.js';
import { enforceRateLimit } from '../http/rateLimits.js';
import {
  createRouter,
  defineErrorResponse,
  defineJsonBody,
  defineJsonResponse,
  type Router,
} from '../http/router.js';
import { requireSession } from './requireSession.js';
import { codeRequestSchema, signInSchema, verificationRequestSchema } from './schemas.js';
import { createSession, deleteSession } from './sessions.js';
import { consumeSignInCode, enforceCodeRequestLimits, sendSignInCode } from './signInCodes.js';

const requestCodeRoute = createRoute({
  method: 'post',
  path: '/auth/code',
  summary: 'Mail a sign-in code',
  security: [],
  request: { body: defineJsonBody(codeRequestSchema) },
  responses: {
    204: { description: 'The code was mailed, whether or not the address has an account.' },
    429: defineErrorResponse('rate_limited'),
    503: defineErrorResponse('mail_unavailable'),
  },
});

const verifyCodeRoute = createRoute({
  method: 'post',
  path: '/auth/verify',
  summary: 'Exchange a sign-in code for a session',
  security: [],
  request: { body: defineJsonBody(verificationRequestSchema) },
  responses: {
    200: defineJsonResponse(signInSchema, 'The session. A first sign-in creates the account.'),
    400: defineErrorResponse('invalid_code'),
    429: defineErrorResponse('rate_limited'),
  },
});

const signOutRoute = createRoute({
  method: 'post',
  path: '/auth/signout',
  summary: 'End the current session',
  responses: { 204: { description: 'The token is no longer valid.' } },
});

export function createAuthRoutes(dependencies: AppDependencies): Router {
  const { pool, clock, config } = dependencies;
  const router = createRouter();

  router.openapi(requestCodeRoute, async (c) => {
    const { email } = c.req.valid('json');
    const clientAddress = getClientAddress(c, config);
    await enforceCodeRequestLimits(dependencies, { email, purpose: 'parent', clientAddress });
    await sendSignInCode(dependencies, email, 'parent');
    return c.body(null, 204);
  });

  router.openapi(verifyCodeRoute, async (c) => {
    const { email, code } = c.req.valid('json');
    await enforceRateLimit(dependencies, 'verificationsPerClient', getClientAddress(c, config));
    const now = clock.now();
    // A wrong code must not throw inside the transaction: a rollback would uncount the attempt.
    const signIn = await withTransaction(pool, async (client) => {
      const isValid = await consumeSignInCode(client, { email, purpose: 'parent', code }, now);
      if (!isValid) return null;
      const user = (await findUserByEmail(client, email)) ?? (await createUser(client, email, now));
      return { token: await createSession(client, user.id, now), user };
    });
    if (!signIn) throw new ApiError('invalid_code', 'code is wrong, expired or already used');
    return c.json(signIn, 200, { 'Cache-Control': 'no-store' });
  });

  router.use(signOutRoute.path, requireSession(dependencies));
  router.openapi(signOutRoute, async (c) => {
    await deleteSession(pool, c.var.sessionToken);
    return c.body(null, 204);
  });

  return router;
}
