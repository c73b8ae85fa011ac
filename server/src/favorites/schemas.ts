import { z } from '@hono/zod-openapi';
import { instantSchema, textSchema } from '../http/schemas.js';

/** Not checked against the catalog: a queued write can outlive its recipe. */
export const recipeIdSchema = textSchema.min(1).max(80);

export const favoriteKeySchema = z.object({ recipeId: recipeIdSchema });

export const favoriteSchema = favoriteKeySchema
  .extend({ createdAt: instantSchema })
  .openapi('Favorite');

export const favoriteListSchema = z.object({ items: z.array(favoriteSchema) });

export type Favorite = z.infer<typeof favoriteSchema>;
