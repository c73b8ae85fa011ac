import { z } from '@hono/zod-openapi';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { withContentRevision } from '../../content/counter.js';
import { isOrderedType, moveItem } from '../../content/ordering.js';
import type { AppDependencies } from '../../dependencies.js';
import { readFormValues, readQueryValues } from '../forms/formValues.js';
import type { AdminEnv, AdminRouter } from '../router.js';
import type { ContentDefinition } from './definition.js';
import { loadRequestedItem } from './itemForm.js';
import { ListPage } from './ListPage.js';
import { loadItemPage } from './listQueries.js';

const destinationSchema = z.union([z.enum(['up', 'down']), z.coerce.number().int().min(1)]);

export function createListRoutes(
  { pool }: AppDependencies,
  definition: ContentDefinition,
): AdminRouter {
  const { type } = definition;
  const router = new Hono<AdminEnv>();

  router.get('/', async (c) => {
    const query = readQueryValues(c.req);
    const page = await loadItemPage(pool, type, query);
    if (page.rows.length === 0 && page.pageNumber > 1) {
      query.delete('page');
      return c.redirect(`/admin/${type}?${query.toString()}`);
    }
    return c.render(<ListPage definition={definition} query={query} page={page} />);
  });

  if (!isOrderedType(type)) return router;

  // The query string is that of the list to return to.
  router.post('/:id/move', async (c) => {
    const { id } = await loadRequestedItem(c, pool, type);
    const values = await readFormValues(c.req);
    const { success, data: destination } = destinationSchema.safeParse(values.get('destination'));
    if (!success) throw new HTTPException(400);
    await withContentRevision(pool, (client) => moveItem(client, { type, id, destination }));

    const query = readQueryValues(c.req);
    query.set('moved', `${id}:${destination === 'down' ? 'down' : 'up'}`);
    return c.redirect(`/admin/${type}?${query.toString()}`, 303);
  });

  return router;
}
