import { createRoute } from '@hono/zod-openapi';
import { getContentCursors } from '../content/changes.js';
import { getHealthInfoRevisions } from '../content/healthInfo.js';
import type { AppDependencies } from '../dependencies.js';
import { resolveEntitlement } from '../entitlement/renewals.js';
import { listFavorites } from '../favorites/queries.js';
import { sendCompressedJson } from '../http/compression.js';
import { createRouter, defineJsonResponse, type Router } from '../http/router.js';
import { listReceivedInvitations } from '../invitations/queries.js';
import { listQuestions } from '../questions/queries.js';
import { overviewSchema, type Overview } from './schemas.js';

const getOverviewRoute = createRoute({
  method: 'get',
  path: '/overview',
  summary: "Get the user's personal data and the current version of all content",
  responses: { 200: defineJsonResponse(overviewSchema, 'What a phone compares with its cache.') },
});

export function createOverviewRoutes(dependencies: AppDependencies): Router {
  const { pool, clock } = dependencies;
  const router = createRouter();

  router.openapi(getOverviewRoute, async (c) => {
    const { user } = c.var;
    const entitlement = await resolveEntitlement(dependencies, user);
    const overview: Overview = {
      entitlement,
      favorites: await listFavorites(pool, user.id),
      questions: await listQuestions(pool, user.id),
      invitations: await listReceivedInvitations(pool, user, clock.now()),
      contentCursors: await getContentCursors(pool, entitlement.entitlement === 'premium'),
      healthInfoRevisions: await getHealthInfoRevisions(pool),
    };
    return sendCompressedJson<Overview>(c, JSON.stringify(overview));
  });

  return router;
}
