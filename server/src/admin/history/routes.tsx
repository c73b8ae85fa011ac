import { Hono } from 'hono';
import { countHistoryEntries, listHistoryEntries } from '../../content/historyQueries.js';
import type { AppDependencies } from '../../dependencies.js';
import type { ContentDefinition } from '../content/definition.js';
import { loadItemForm, loadRequestedItem } from '../content/itemForm.js';
import { getOffset, PAGE_SIZE, pageNumberSchema } from '../paging.js';
import type { AdminEnv, AdminRouter } from '../router.js';
import { HistoryPage } from './HistoryPage.js';

export function createHistoryRoutes(
  { pool }: AppDependencies,
  definition: ContentDefinition,
): AdminRouter {
  const router = new Hono<AdminEnv>();

  router.get('/:id/history', async (c) => {
    const item = await loadRequestedItem(c, pool, definition.type);
    const pageNumber = pageNumberSchema.parse(c.req.query('page'));
    // The extra entry is the one that the page's last entry is compared with.
    const range = { limit: PAGE_SIZE + 1, offset: getOffset(pageNumber) };
    const [{ fields }, entries, rowCount] = await Promise.all([
      loadItemForm(pool, definition, item),
      listHistoryEntries(pool, item, range),
      countHistoryEntries(pool, item),
    ]);
    if (entries.length === 0 && pageNumber > 1) return c.redirect(c.req.path);

    const rows = entries
      .slice(0, PAGE_SIZE)
      .map((entry, index) => ({ entry, previous: entries[index + 1] }));
    return c.render(
      <HistoryPage item={item} fields={fields} page={{ rows, pageNumber, rowCount }} />,
    );
  });

  return router;
}
