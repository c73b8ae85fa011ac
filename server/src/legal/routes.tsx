import { secureHeaders } from 'hono/secure-headers';
import type { AppDependencies } from '../dependencies.js';
import { createRouter, type Router } from '../http/router.js';
import { DELETION_PATH } from './accountDeletion/forms.js';
import { createAccountDeletionRoutes } from './accountDeletion/routes.js';
import { LegalPage } from './LegalPage.js';
import { privacy } from './privacy.js';
import { terms } from './terms.js';

export function createLegalRoutes(dependencies: AppDependencies): Router {
  const router = createRouter();
  const setPageHeaders = secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      fontSrc: ["'self'"],
      styleSrc: ["'unsafe-inline'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    // With the default, no-referrer, forms are posted with "Origin: null".
    referrerPolicy: 'same-origin',
  });

  router.get('/terms', setPageHeaders, (c) => c.html(<LegalPage {...terms} />));
  router.get('/privacy', setPageHeaders, (c) => c.html(<LegalPage {...privacy} />));
  router.use(`${DELETION_PATH}/*`, setPageHeaders);
  router.route(DELETION_PATH, createAccountDeletionRoutes(dependencies));

  return router;
}
