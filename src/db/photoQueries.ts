import { selectJson, type Queryable } from '@/db/database';
import type { AttachedPhoto } from '@/domain/photos/photos';
import type { ReactionPhoto } from '@/lib/types';

/**
 * A subquery with one row per photo whose logs are in a meal with a reaction. Of several such
 * meals it prefers the original one: with a single max(), SQLite takes bare columns from that row.
 */
export const ATTACHED_PHOTOS = `(
  SELECT photo.record_key AS photo_id, photo.file_status, photo.created_at, photo.data AS record,
    listed.baby_id, listed.meal_id,
    max(listed.baby_id = photo.data ->> 'babyId' AND listed.meal_id = photo.data ->> 'mealId')
  FROM reaction_photos AS photo
  CROSS JOIN json_each(photo.data, '$.logIds') AS log_id
  CROSS JOIN food_logs AS listed ON listed.record_key = log_id.value
  WHERE NOT photo.deleted AND EXISTS (
    SELECT 1
    FROM food_logs
    WHERE meal_id = listed.meal_id AND baby_id = listed.baby_id AND NOT deleted AND has_reaction
  )
  GROUP BY photo.record_key
)`;

/** A subquery with the suspected logs of each photo's reaction that its `logIds` lack. */
export const UNLISTED_LOGS = `(
  SELECT photo_id, record, log.record_key AS log_id
  FROM ${ATTACHED_PHOTOS}
  CROSS JOIN food_logs AS log USING (meal_id, baby_id)
  WHERE NOT log.deleted AND log.has_reaction
    AND log.record_key NOT IN (SELECT value FROM json_each(record, '$.logIds'))
)`;

/** Also counts a removed photo. Every file has a photo. */
export async function selectHasPhotos(database: Queryable): Promise<boolean> {
  const rows = await database.selectCachedJson(
    `SELECT 'true' AS data
     FROM reaction_photos
     LIMIT 1`,
    [],
  );
  return rows.length > 0;
}

/** Oldest first. Leaves out a photo whose file was erased both here and on the server. */
export function selectAttachedPhotos(
  database: Queryable,
  babyId: string,
): Promise<AttachedPhoto[]> {
  return selectJson(
    database,
    `SELECT json_object(
       'id', photo_id, 'babyId', baby_id, 'mealId', meal_id, 'createdAt', created_at,
       'fileStatus', file_status,
       'hasLocalFile', json(iif(file.photo_id IS NULL, 'false', 'true')),
       'isUploadRejected', json(iif(is_upload_rejected, 'true', 'false'))
     ) AS data
     FROM ${ATTACHED_PHOTOS}
     LEFT JOIN photo_files AS file USING (photo_id)
     WHERE baby_id = ? AND (file.photo_id IS NOT NULL OR file_status <> 'erased')
     ORDER BY created_at, photo_id`,
    [babyId],
  );
}

export function selectPhotosById(
  database: Queryable,
  photoIds: string[],
): Promise<ReactionPhoto[]> {
  return selectJson(
    database,
    `SELECT data
     FROM reaction_photos
     WHERE record_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(photoIds)],
  );
}

/** Returns each photo whose reaction has suspected logs that are missing from its `logIds`. */
export function selectUnlistedLogIds(
  database: Queryable,
): Promise<{ photo: ReactionPhoto; logIds: string[] }[]> {
  return selectJson(
    database,
    `SELECT json_object('photo', json(record), 'logIds', json_group_array(log_id)) AS data
     FROM ${UNLISTED_LOGS}
     GROUP BY photo_id`,
  );
}

/** Anticipates the next pull. Has no effect on a record that is already past `revision`. */
export async function markFileStored(
  database: Queryable,
  photoId: string,
  revision: number,
): Promise<void> {
  await database.runAsync(
    `UPDATE reaction_photos
     SET data = json_set(data, '$.fileStatus', 'stored')
     WHERE record_key = ? AND coalesce(base_revision, 0) <= ?`,
    [photoId, revision],
  );
}
