import { requireSession } from './auth/requireSession.js';
import { createAuthRoutes } from './auth/routes.js';
import type { AppDependencies } from './dependencies.js';
import { createEntitlementRoutes } from './entitlement/routes.js';
import { createErrorHandler, handleNotFound } from './http/errorHandler.js';
import { limitBodySize, logRequests } from './http/middleware.js';
import { createRouter, type Router } from './http/router.js';
import { createProbeRoutes } from './probes/routes.js';

const MAX_BODY_BYTES = 256 * 1024;
/** Fits a full batch in which every field has its maximum length. */
const MAX_BATCH_BODY_BYTES = 4 * 1024 * 1024;

export function createApp(dependencies: AppDependencies): Router {
  const app = createRouter();
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(handleNotFound);
  app.use(logRequests(dependencies.logger));
  app.on(['POST', 'PATCH'], '*', limitBodySize(MAX_BODY_BYTES));
  app.put('*', limitBodySize(MAX_BATCH_BODY_BYTES));

  app.route('/', createProbeRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));

  // Every route that is mounted after this middleware requires a parent's session.
  app.use(requireSession(dependencies));
  app.route('/', createEntitlementRoutes(dependencies));

  return app;
}
