import { Hono } from 'hono';
import { reviewerRoleSchema } from '../../content/vocabulary.js';
import type { AppDependencies } from '../../dependencies.js';
import { CONTENT_DEFINITIONS } from '../content/definitions/index.js';
import { pageNumberSchema } from '../paging.js';
import type { AdminEnv, AdminRouter } from '../router.js';
import { createItemReviewRoutes } from './itemRoutes.js';
import { getQueuePath, getReviewPath } from './paths.js';
import { findNextItem, listRequestedItems, listRiskGroups } from './queries.js';
import { QueueEndPage } from './QueueEndPage.js';
import { QueuesPage } from './QueuesPage.js';
import { RequestsPage } from './RequestsPage.js';

export function createReviewRoutes(dependencies: AppDependencies): AdminRouter {
  const { pool } = dependencies;
  const roles = reviewerRoleSchema.options;
  const router = new Hono<AdminEnv>();

  router.get('/', async (c) => {
    const queues = await Promise.all(
      roles.map(async (role) => ({ role, groups: await listRiskGroups(pool, role) })),
    );
    return c.render(<QueuesPage queues={queues} />);
  });

  for (const role of roles) {
    router.get(`/${role}`, async (c) => {
      const item = await findNextItem(pool, role);
      return c.redirect(item ? getReviewPath(item) : `${getQueuePath(role)}/end`);
    });
    router.get(`/${role}/end`, async (c) => {
      return c.render(<QueueEndPage role={role} groups={await listRiskGroups(pool, role)} />);
    });
  }

  for (const definition of CONTENT_DEFINITIONS) {
    router.route(`/${definition.type}`, createItemReviewRoutes(dependencies, definition));
  }

  return router;
}

export function createRequestRoutes({ pool }: AppDependencies): AdminRouter {
  const router = new Hono<AdminEnv>();

  router.get('/', async (c) => {
    const pageNumber = pageNumberSchema.parse(c.req.query('page'));
    const rows = await listRequestedItems(pool, pageNumber);
    if (rows.length === 0 && pageNumber > 1) return c.redirect(c.req.path);
    return c.render(
      <RequestsPage page={{ rows, pageNumber, rowCount: c.var.changeRequestCount }} />,
    );
  });

  return router;
}
