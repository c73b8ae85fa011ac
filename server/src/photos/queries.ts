import { getOnlyRow, type Queryable } from '../db/pool.js';
import type { ReactionPhoto } from './schemas.js';

/** True unless `photo` was removed, or none of its logs is in a meal with a reaction. */
const IS_ATTACHED = `(
  NOT photo.deleted AND EXISTS (
    SELECT
    FROM food_logs AS listed
    JOIN food_logs AS suspect USING (household_id, meal_id, baby_id)
    WHERE listed.household_id = photo.household_id AND listed.id = ANY(photo.log_ids)
      AND NOT suspect.deleted AND (suspect.reaction <> 'none' OR suspect.symptoms <> '{}')
  )
)`;

interface FileCounts {
  householdFileCount: number;
  reactionFileCount: number;
}

export async function isPhotoAttached(
  client: Queryable,
  householdId: string,
  photoId: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT
     FROM reaction_photos AS photo
     WHERE household_id = $1 AND id = $2 AND ${IS_ATTACHED}`,
    [householdId, photoId],
  );
  return rowCount === 1;
}

/** Leaves out the photos whose file is already erased. */
export async function listDetachedPhotoIds(
  client: Queryable,
  householdId: string,
): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>({
    name: 'list_detached_photo_ids',
    text: `SELECT id
           FROM reaction_photos AS photo
           WHERE household_id = $1 AND file_status <> 'erased' AND NOT ${IS_ATTACHED}`,
    values: [householdId],
  });
  return rows.map((row) => row.id);
}

export async function countFiles(
  client: Queryable,
  householdId: string,
  { babyId, mealId }: ReactionPhoto,
): Promise<FileCounts> {
  const result = await client.query<FileCounts>(
    `SELECT count(*) AS "householdFileCount",
       count(*) FILTER (WHERE baby_id = $2 AND meal_id = $3) AS "reactionFileCount"
     FROM reaction_photos
     WHERE household_id = $1 AND file_status = 'stored'`,
    [householdId, babyId, mealId],
  );
  return getOnlyRow(result);
}

export async function findFile(
  client: Queryable,
  householdId: string,
  photoId: string,
): Promise<Buffer | null> {
  const { rows } = await client.query<{ jpeg: Buffer }>(
    `SELECT jpeg
     FROM photo_files
     WHERE household_id = $1 AND photo_id = $2`,
    [householdId, photoId],
  );
  return rows[0]?.jpeg ?? null;
}

export async function insertFile(
  client: Queryable,
  householdId: string,
  photoId: string,
  jpeg: Buffer,
): Promise<void> {
  await client.query(
    `INSERT INTO photo_files (household_id, photo_id, jpeg)
     VALUES ($1, $2, $3)`,
    [householdId, photoId, jpeg],
  );
}

/** Skips a file that `householdId` already has. Returns the ids of the moved ones. */
export async function moveFiles(
  client: Queryable,
  sourceHouseholdId: string,
  householdId: string,
): Promise<string[]> {
  const { rows } = await client.query<{ id: string }>(
    `UPDATE photo_files
     SET household_id = $2
     WHERE household_id = $1
       AND photo_id NOT IN (SELECT photo_id FROM photo_files WHERE household_id = $2)
     RETURNING photo_id AS id`,
    [sourceHouseholdId, householdId],
  );
  return rows.map((row) => row.id);
}

export async function deleteFiles(
  client: Queryable,
  householdId: string,
  photoIds: string[],
): Promise<void> {
  await client.query(
    `DELETE FROM photo_files
     WHERE household_id = $1 AND photo_id = ANY($2)`,
    [householdId, photoIds],
  );
}
