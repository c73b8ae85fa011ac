import { getOnlyRow, type Queryable } from '../db/pool.js';
import type { Favorite } from './schemas.js';

const FAVORITE_COLUMNS = 'recipe_id AS "recipeId", format_instant(created_at) AS "createdAt"';

export async function listFavorites(client: Queryable, userId: string): Promise<Favorite[]> {
  const { rows } = await client.query<Favorite>(
    `SELECT ${FAVORITE_COLUMNS}
     FROM favorites
     WHERE user_id = $1
     ORDER BY created_at DESC, recipe_id`,
    [userId],
  );
  return rows;
}

/** Returns the existing favorite unchanged, if there is one. */
export async function addFavorite(
  client: Queryable,
  userId: string,
  recipeId: string,
  now: Date,
): Promise<Favorite> {
  const result = await client.query<Favorite>(
    `INSERT INTO favorites (user_id, recipe_id, created_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (user_id, recipe_id) DO UPDATE
     SET created_at = favorites.created_at
     RETURNING ${FAVORITE_COLUMNS}`,
    [userId, recipeId, now],
  );
  return getOnlyRow(result);
}

export async function deleteFavorite(
  client: Queryable,
  userId: string,
  recipeId: string,
): Promise<void> {
  await client.query(
    `DELETE FROM favorites
     WHERE user_id = $1 AND recipe_id = $2`,
    [userId, recipeId],
  );
}
