import type { Queryable } from '@/db/database';
import type { Favorite } from '@/lib/types';

export interface FavoriteChange {
  recipeId: string;
  isFavorite: boolean;
}

/** Returns the newest favorite first. */
export function selectFavoriteRecipeIds(database: Queryable): Promise<string[]> {
  return database.selectCachedJson(
    `SELECT json_quote(recipe_id) AS data
     FROM favorites
     WHERE is_favorite
     ORDER BY created_at DESC, recipe_id`,
    [],
  );
}

export async function queueFavoriteChange(
  database: Queryable,
  change: FavoriteChange,
  changedAt: string,
): Promise<void> {
  await database.runAsync(
    `INSERT OR REPLACE INTO favorites (recipe_id, created_at, is_favorite, is_pending)
     VALUES (?, ?, ?, TRUE)`,
    [change.recipeId, changedAt, Number(change.isFavorite)],
  );
}

export async function selectPendingFavoriteChanges(database: Queryable): Promise<FavoriteChange[]> {
  const rows = await database.getAllAsync<{ recipe_id: string; is_favorite: number }>(
    `SELECT recipe_id, is_favorite
     FROM favorites
     WHERE is_pending
     ORDER BY created_at`,
    [],
  );
  return rows.map((row) => ({ recipeId: row.recipe_id, isFavorite: Boolean(row.is_favorite) }));
}

/** Has no effect if the favorite was toggled again while `change` was in flight. */
export async function completeFavoriteChange(
  database: Queryable,
  change: FavoriteChange,
): Promise<void> {
  await database.runAsync(
    `UPDATE favorites
     SET is_pending = FALSE
     WHERE recipe_id = ? AND is_favorite = ?`,
    [change.recipeId, Number(change.isFavorite)],
  );
}

export async function requeueFavorites(transaction: Queryable): Promise<void> {
  await transaction.runAsync('UPDATE favorites SET is_pending = TRUE', []);
}

async function deleteSyncedFavorites(transaction: Queryable): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM favorites
     WHERE NOT is_pending`,
    [],
  );
}

/** Stores the server's list. A pending change takes precedence over it. */
export async function replaceSyncedFavorites(
  transaction: Queryable,
  favorites: Favorite[],
): Promise<void> {
  await deleteSyncedFavorites(transaction);
  await transaction.runAsync(
    `INSERT OR IGNORE INTO favorites (recipe_id, created_at, is_favorite, is_pending)
     SELECT value ->> 'recipeId', value ->> 'createdAt', TRUE, FALSE
     FROM json_each(?)`,
    [JSON.stringify(favorites)],
  );
}
