import { createRoute, z } from '@hono/zod-openapi';
import { cors } from 'hono/cors';
import { createApp } from '../src/app.js';
import type { AppDependencies } from '../src/dependencies.js';
import { API_MARKER_HEADER } from '../src/http/apiMarker.js';
import { createErrorHandler, handleNotFound } from '../src/http/errorHandler.js';
import { ApiError } from '../src/http/errors.js';
import { createRouter, defineJsonBody, type Router } from '../src/http/router.js';
import { emailSchema } from '../src/http/schemas.js';
import { createDemoAccountIfMissing } from './demo/demoAccount.js';
import type { MemoryMailer } from './memoryMailer.js';

const addressSchema = z.object({ email: emailSchema });

const getCodeRoute = createRoute({
  method: 'get',
  path: '/dev/codes/{email}',
  request: { params: addressSchema },
  responses: { 200: { description: 'The latest code mailed to the address, parent or staff.' } },
});

const createDemoAccountRoute = createRoute({
  method: 'post',
  path: '/dev/demo-accounts',
  request: { body: defineJsonBody(addressSchema) },
  responses: { 200: { description: 'The user. A new account has the demo history.' } },
});

/** Wraps the application with CORS, for the browser preview, and with the /dev routes. */
export function createDevApp(dependencies: AppDependencies & { mailer: MemoryMailer }): Router {
  const { pool, mailer, clock, logger } = dependencies;
  const app = createRouter();
  app.onError(createErrorHandler(logger));
  app.notFound(handleNotFound);
  app.use(cors({ exposeHeaders: ['Retry-After', API_MARKER_HEADER] }));

  app.openapi(getCodeRoute, (c) => {
    const { email } = c.req.valid('param');
    const code = mailer.findLatestCode(email);
    if (!code) throw new ApiError('not_found', `No code was mailed to ${email}`);
    return c.json({ code });
  });

  app.openapi(createDemoAccountRoute, async (c) => {
    return c.json(await createDemoAccountIfMissing(pool, c.req.valid('json').email, clock.now()));
  });

  app.route('/', createApp(dependencies));
  return app;
}
