import { createRoute } from '@hono/zod-openapi';
import type { AppDependencies } from '../dependencies.js';
import { createRouter, defineJsonBody, defineJsonResponse, type Router } from '../http/router.js';
import { addFavorite, deleteFavorite, listFavorites } from './queries.js';
import { favoriteKeySchema, favoriteListSchema, favoriteSchema } from './schemas.js';

const listFavoritesRoute = createRoute({
  method: 'get',
  path: '/favorites',
  summary: "List the user's favorite recipes",
  responses: { 200: defineJsonResponse(favoriteListSchema, 'Newest first.') },
});

const addFavoriteRoute = createRoute({
  method: 'put',
  path: '/favorites',
  summary: 'Add a favorite',
  request: { body: defineJsonBody(favoriteKeySchema) },
  responses: { 200: defineJsonResponse(favoriteSchema, 'The new or existing favorite.') },
});

const deleteFavoriteRoute = createRoute({
  method: 'delete',
  path: '/favorites',
  summary: 'Remove a favorite',
  request: { query: favoriteKeySchema },
  responses: { 204: { description: 'The recipe is not a favorite, whether or not it was one.' } },
});

export function createFavoriteRoutes({ pool, clock }: AppDependencies): Router {
  const router = createRouter();

  router.openapi(listFavoritesRoute, async (c) => {
    return c.json({ items: await listFavorites(pool, c.var.user.id) }, 200);
  });

  router.openapi(addFavoriteRoute, async (c) => {
    const { recipeId } = c.req.valid('json');
    return c.json(await addFavorite(pool, c.var.user.id, recipeId, clock.now()), 200);
  });

  router.openapi(deleteFavoriteRoute, async (c) => {
    await deleteFavorite(pool, c.var.user.id, c.req.valid('query').recipeId);
    return c.body(null, 204);
  });

  return router;
}
