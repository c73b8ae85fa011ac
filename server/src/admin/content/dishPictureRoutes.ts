import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { listItems } from '../../content/queries.js';
import { RECIPE_LIST_LIMITS, slugSchema } from '../../content/schemas.js';
import type { AppDependencies } from '../../dependencies.js';
import { buildDishPicture } from '../../shared/dishes/dishPicture.js';
import { isDishShape } from '../../shared/dishes/dishShapes.js';
import { tintSchema } from '../pictures.js';
import type { AdminEnv, AdminRouter } from '../router.js';

/** Drops what is no id, such as a half-typed name in an unsaved form. */
function parseFoodIds(text = ''): string[] {
  return [...new Set(text.split(',', RECIPE_LIST_LIMITS.ingredients))].filter(
    (foodId) => slugSchema.safeParse(foodId).success,
  );
}

/** Draws the recipe that the query describes, as the app does. */
export function createDishPictureRoutes({ pool }: AppDependencies): AdminRouter {
  const router = new Hono<AdminEnv>();

  router.get('/:shape', async (c) => {
    const dishShape = c.req.param('shape');
    if (!isDishShape(dishShape)) throw new HTTPException(404);
    const query = c.req.query();
    const items = await listItems(pool, 'foods', parseFoodIds(query.foodIds));
    const recipe = {
      id: query.recipeId ?? '',
      dishShape,
      color: tintSchema.parse(query.color),
      stage: Number(query.stage),
      textures: query.textures?.split(',') ?? [],
      featuredFoodIds: parseFoodIds(query.featuredFoodIds),
    };
    const foods = items.map(({ data }) => data);
    return c.body(buildDishPicture(recipe, foods), 200, {
      'Content-Type': 'image/svg+xml',
      // The live preview requests the same picture after each keystroke.
      'Cache-Control': 'private, max-age=60',
    });
  });

  return router;
}
