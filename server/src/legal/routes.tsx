import { secureHeaders } from 'hono/secure-headers';
import { createRouter, type Router } from '../http/router.js';
import { LegalPage } from './LegalPage.js';
import { privacy } from './privacy.js';
import { terms } from './terms.js';

export function createLegalRoutes(): Router {
  const router = createRouter();
  const setPageHeaders = secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      fontSrc: ["'self'"],
      styleSrc: ["'unsafe-inline'"],
    },
  });

  router.get('/terms', setPageHeaders, (c) => c.html(<LegalPage {...terms} />));
  router.get('/privacy', setPageHeaders, (c) => c.html(<LegalPage {...privacy} />));

  return router;
}
