import { createAccountRoutes } from './account/routes.js';
import { createAdminRoutes } from './admin/routes.js';
import { requireSession } from './auth/requireSession.js';
import { requireCurrentEpoch } from './auth/restoreEpoch.js';
import { createAuthRoutes } from './auth/routes.js';
import { createBabyRoutes } from './babies/routes.js';
import { createContentRoutes } from './content/routes.js';
import type { AppDependencies } from './dependencies.js';
import { createEntitlementRoutes } from './entitlement/routes.js';
import { createFavoriteRoutes } from './favorites/routes.js';
import { createHouseholdRoutes } from './households/routes.js';
import { limitAccountLoad, serializeAccountRequests } from './http/accountQueues.js';
import { setApiMarker } from './http/apiMarker.js';
import { limitBodySize, limitValueCount } from './http/bodySize.js';
import { createErrorHandler, handleNotFound } from './http/errorHandler.js';
import { logRequests } from './http/requestLog.js';
import { createRouter, type Router } from './http/router.js';
import { createInvitationRoutes } from './invitations/routes.js';
import { createJoinRoutes } from './joining/routes.js';
import { createLegalRoutes } from './legal/routes.js';
import { createOverviewRoutes } from './overview/routes.js';
import { createPhotoRoutes } from './photos/routes.js';
import { createProbeRoutes } from './probes/routes.js';
import { createQuestionRoutes } from './questions/routes.js';
import { createRecoveryRoutes } from './recovery/routes.js';
import { createSyncRoutes } from './sync/routes.js';

const MAX_BODY_BYTES = 256 * 1024;
const MAX_VALUE_COUNT = 10_000;
/** Fits a full batch in which every field has its maximum length. */
const MAX_BATCH_BODY_BYTES = 4 * 1024 * 1024;
const MAX_BATCH_VALUE_COUNT = 250_000;

export function createApp(dependencies: AppDependencies): Router {
  const app = createRouter();
  app.onError(createErrorHandler(dependencies.logger));
  app.notFound(handleNotFound);
  app.use(logRequests(dependencies.logger));
  // The editor site has its own sessions, body limit and error pages.
  app.route('/admin', createAdminRoutes(dependencies));

  app.use(setApiMarker);
  app.on(
    ['POST', 'PATCH'],
    '*',
    limitBodySize(MAX_BODY_BYTES),
    limitValueCount('json', MAX_VALUE_COUNT),
  );

  app.route('/', createProbeRoutes(dependencies));
  app.route('/', createLegalRoutes(dependencies));
  app.route('/', createAuthRoutes(dependencies));

  // Every route that is mounted after this middleware requires a parent's session.
  app.use(requireSession(dependencies), limitAccountLoad(MAX_BATCH_BODY_BYTES));
  // The body is read first, so that a slow upload delays none of its account's other requests.
  app.put('*', limitBodySize(MAX_BATCH_BODY_BYTES), limitValueCount('json', MAX_BATCH_VALUE_COUNT));
  app.use(serializeAccountRequests());
  app.route('/', createContentRoutes(dependencies));
  app.route('/', createRecoveryRoutes(dependencies));

  app.use(requireCurrentEpoch);
  app.route('/', createAccountRoutes(dependencies));
  app.route('/', createHouseholdRoutes(dependencies));
  app.route('/', createInvitationRoutes(dependencies));
  app.route('/', createJoinRoutes(dependencies));
  app.route('/', createBabyRoutes(dependencies));
  app.route('/', createSyncRoutes(dependencies));
  app.route('/', createPhotoRoutes(dependencies));
  app.route('/', createFavoriteRoutes(dependencies));
  app.route('/', createQuestionRoutes(dependencies));
  app.route('/', createEntitlementRoutes(dependencies));
  app.route('/', createOverviewRoutes(dependencies));

  return app;
}
