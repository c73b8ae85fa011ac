import { Hono, type MiddlewareHandler } from 'hono';
import { compress } from 'hono/compress';
import { csrf } from 'hono/csrf';
import { HTTPException } from 'hono/http-exception';
import { jsxRenderer } from 'hono/jsx-renderer';
import { secureHeaders } from 'hono/secure-headers';
import { trimTrailingSlash } from 'hono/trailing-slash';
import type { AppDependencies } from '../dependencies.js';
import { limitBodySize, limitValueCount } from '../http/bodySize.js';
import { createAssetRoutes } from './assets.js';
import { CONTENT_DEFINITIONS } from './content/definitions/index.js';
import { createDishPictureRoutes } from './content/dishPictureRoutes.js';
import { createEditRoutes } from './content/editRoutes.js';
import { createListRoutes } from './content/listRoutes.js';
import { createErrorPageHandler } from './errorPages.js';
import { createHistoryRoutes } from './history/routes.js';
import { createOverviewPageRoutes } from './overview/routes.js';
import { countQuestions } from './questions/queries.js';
import { createInboxRoutes } from './questions/routes.js';
import { countChangeRequests } from './review/queries.js';
import { createRequestRoutes, createReviewRoutes } from './review/routes.js';
import type { AdminEnv, AdminRouter } from './router.js';
import { createSignInRoutes } from './signIn/routes.js';
import { endSession, requireStaffSession, SIGN_IN_PATH } from './signIn/sessionCookie.js';
import { createStaffRoutes } from './staff/routes.js';

/** Fits the longest article in any script, URL-encoded. */
const MAX_FORM_BYTES = 1024 * 1024;
const MAX_FORM_VALUE_COUNT = 5_000;

function setSecurityHeaders(): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
      objectSrc: ["'none'"],
    },
    // With the default, no-referrer, forms are posted with "Origin: null".
    referrerPolicy: 'same-origin',
  });
}

/** The editor site. Mount it at /admin. */
export function createAdminRoutes(dependencies: AppDependencies): AdminRouter {
  const { pool, config, logger } = dependencies;
  const router = new Hono<AdminEnv>();
  router.onError(createErrorPageHandler(logger));
  router.use(setSecurityHeaders(), trimTrailingSlash(), compress(), jsxRenderer());
  router.use(csrf({ origin: new URL(config.publicUrl).origin }), limitBodySize(MAX_FORM_BYTES));
  router.use(limitValueCount('form', MAX_FORM_VALUE_COUNT));

  router.route('/assets', createAssetRoutes());
  router.route('/sign-in', createSignInRoutes(dependencies));

  // A stored page would still show on Back after signing out.
  router.use((c, next) => {
    c.header('Cache-Control', 'no-store');
    return next();
  });

  // Every route that is mounted after this middleware requires a staff session.
  router.use(requireStaffSession(dependencies), async (c, next) => {
    const [openQuestionCount, changeRequestCount] = await Promise.all([
      countQuestions(pool, 'open'),
      countChangeRequests(pool),
    ]);
    c.set('openQuestionCount', openQuestionCount);
    c.set('changeRequestCount', changeRequestCount);
    await next();
  });
  router.route('/', createOverviewPageRoutes(dependencies));
  router.route('/questions', createInboxRoutes(dependencies));
  router.route('/review', createReviewRoutes(dependencies));
  router.route('/requests', createRequestRoutes(dependencies));
  router.route('/dish-pictures', createDishPictureRoutes(dependencies));
  router.route('/staff', createStaffRoutes(dependencies));
  for (const definition of CONTENT_DEFINITIONS) {
    router.route(`/${definition.type}`, createListRoutes(dependencies, definition));
    router.route(`/${definition.type}`, createEditRoutes(dependencies, definition));
    router.route(`/${definition.type}`, createHistoryRoutes(dependencies, definition));
  }
  router.post('/sign-out', async (c) => {
    await endSession(c, pool);
    return c.redirect(SIGN_IN_PATH, 303);
  });
  router.all('*', () => {
    throw new HTTPException(404);
  });

  return router;
}
