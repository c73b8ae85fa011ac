import type { Queryable } from '@/db/database';
import { ATTACHED_PHOTOS, UNLISTED_LOGS } from '@/db/photoQueries';

/** The files that this phone holds and the server lacks. */
const UNSENT_FILES = `(
  SELECT photo_id, created_at, is_upload_rejected
  FROM ${ATTACHED_PHOTOS}
  JOIN photo_files USING (photo_id)
  WHERE file_status <> 'stored'
)`;

/** The photos whose record, or one of whose logs, is in the outbox. */
const QUEUED_PHOTO_IDS = `(
  SELECT record_key FROM outbox WHERE record_type = 'reactionPhotos'
  UNION
  SELECT photo.record_key
  FROM reaction_photos AS photo
  CROSS JOIN json_each(photo.data, '$.logIds') AS log_id
  CROSS JOIN outbox ON record_type = 'foodLogs' AND outbox.record_key = log_id.value
)`;

/** A subquery. It leaves out a photo whose record is in the outbox, and so is already counted. */
export const UNSENT_FILE_COUNT = `(
  SELECT count(*)
  FROM ${UNSENT_FILES}
  WHERE photo_id NOT IN (SELECT record_key FROM outbox WHERE record_type = 'reactionPhotos')
)`;

/** A subquery. */
export const REJECTED_FILE_COUNT = `(SELECT count(*) FROM ${UNSENT_FILES} WHERE is_upload_rejected)`;

export async function countUnsentFiles(database: Queryable): Promise<number> {
  const row = await database.getFirstAsync<{ count: number }>(
    `SELECT ${UNSENT_FILE_COUNT} AS count`,
    [],
  );
  return row?.count ?? 0;
}

export async function selectFile(database: Queryable, photoId: string): Promise<string | null> {
  const row = await database.getFirstAsync<{ base64: string }>(
    `SELECT base64
     FROM photo_files
     WHERE photo_id = ?`,
    [photoId],
  );
  return row?.base64 ?? null;
}

/** Stores nothing for a photo that is missing or removed, as it can be by the end of a download. */
export async function insertFile(
  database: Queryable,
  photoId: string,
  base64: string,
): Promise<void> {
  await database.runAsync(
    `INSERT INTO photo_files (photo_id, base64)
     SELECT record_key, ?
     FROM reaction_photos
     WHERE record_key = ? AND NOT deleted
     ON CONFLICT DO NOTHING`,
    [base64, photoId],
  );
}

/** The server takes a file only after the photo's record and its reaction. Oldest first. */
export function selectUploadIds(database: Queryable): Promise<string[]> {
  return selectPhotoIds(
    database,
    `SELECT photo_id
     FROM ${UNSENT_FILES}
     WHERE NOT is_upload_rejected AND photo_id NOT IN ${QUEUED_PHOTO_IDS}
     ORDER BY created_at`,
  );
}

/** Newest first. */
export function selectDownloadIds(database: Queryable): Promise<string[]> {
  return selectPhotoIds(
    database,
    `SELECT photo_id
     FROM ${ATTACHED_PHOTOS}
     WHERE file_status = 'stored' AND photo_id NOT IN (SELECT photo_id FROM photo_files)
     ORDER BY created_at DESC`,
  );
}

export async function markUploadRejected(database: Queryable, photoId: string): Promise<void> {
  await database.runAsync(
    `UPDATE photo_files
     SET is_upload_rejected = TRUE
     WHERE photo_id = ?`,
    [photoId],
  );
}

export async function requeueRejectedUploads(database: Queryable): Promise<void> {
  await database.runAsync(
    `UPDATE photo_files
     SET is_upload_rejected = FALSE
     WHERE is_upload_rejected`,
    [],
  );
}

/** Reports whether every photo lists its reaction's logs, and no file is or was detached. */
export async function selectAreAttachmentsCurrent(database: Queryable): Promise<boolean> {
  const rows = await database.selectCachedJson(
    `SELECT 'true' AS data
     FROM ${UNLISTED_LOGS}
     UNION ALL
     SELECT 'true'
     FROM photo_files
     WHERE detached_at IS NOT NULL OR photo_id NOT IN (SELECT photo_id FROM ${ATTACHED_PHOTOS})
     LIMIT 1`,
    [],
  );
  return rows.length === 0;
}

/**
 * Records since when each file has been without a reaction. A deletion that is still queued does
 * not count, because the server can refuse it.
 */
export async function updateDetachmentTimes(transaction: Queryable, now: string): Promise<void> {
  const isInUse = `(
    photo_id IN (SELECT photo_id FROM ${ATTACHED_PHOTOS}) OR photo_id IN ${QUEUED_PHOTO_IDS}
  )`;
  await transaction.runAsync(
    `UPDATE photo_files
     SET detached_at = NULL
     WHERE detached_at IS NOT NULL AND ${isInUse}`,
    [],
  );
  await transaction.runAsync(
    `UPDATE photo_files
     SET detached_at = ?
     WHERE detached_at IS NULL AND NOT ${isInUse}`,
    [now],
  );
}

/** Also deletes, whatever their age, the files whose logs were removed with their baby. */
export async function deleteFilesDetachedBefore(
  transaction: Queryable,
  cutoff: string,
): Promise<void> {
  await transaction.runAsync(
    `DELETE FROM photo_files
     WHERE detached_at < ? OR NOT EXISTS (
       SELECT 1
       FROM reaction_photos AS photo
       CROSS JOIN json_each(photo.data, '$.logIds') AS log_id
       CROSS JOIN food_logs ON food_logs.record_key = log_id.value
       WHERE photo.record_key = photo_id
     )`,
    [cutoff],
  );
}

async function selectPhotoIds(database: Queryable, sql: string): Promise<string[]> {
  const rows = await database.getAllAsync<{ photo_id: string }>(sql, []);
  return rows.map((row) => row.photo_id);
}
