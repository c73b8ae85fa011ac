import { Hono } from 'hono';
import type { AppDependencies } from '../../dependencies.js';
import { listInboxQuestions } from '../questions/queries.js';
import type { AdminEnv, AdminRouter } from '../router.js';
import { OverviewPage } from './OverviewPage.js';
import { listItemGroups, listLatestDrafts } from './queries.js';

const ROWS_PER_CARD = 3;

export function createOverviewPageRoutes({ pool }: AppDependencies): AdminRouter {
  const router = new Hono<AdminEnv>();

  router.get('/', async (c) => {
    const [groups, drafts, questions] = await Promise.all([
      listItemGroups(pool),
      listLatestDrafts(pool, ROWS_PER_CARD),
      listInboxQuestions(pool, 'open', { limit: ROWS_PER_CARD, offset: 0 }),
    ]);
    return c.render(<OverviewPage groups={groups} drafts={drafts} questions={questions} />);
  });

  return router;
}
