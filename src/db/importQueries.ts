import { selectJson, type Queryable } from '@/db/database';
import type { FoodLog, ImportSource } from '@/lib/types';

export type ImportKey = { babyId: string; importedAt: string };

/** `logCount` is how many logs an undo removes. */
export type PastImport = ImportKey & { source: ImportSource; logCount: number };

/** A baby's imported logs that no parent has changed, or given a photo. */
const UNDOABLE_LOGS = `food_logs INDEXED BY food_logs_by_import
  WHERE baby_id = ? AND NOT deleted AND imported_at IS NOT NULL AND rowid NOT IN (
    SELECT listed.rowid
    FROM reaction_photos AS photo
    CROSS JOIN json_each(photo.data, '$.logIds') AS log_id
    CROSS JOIN food_logs AS listed ON listed.record_key = log_id.value
    WHERE NOT photo.deleted
  )`;

/** Newest first. */
export function selectPastImports(database: Queryable, babyId: string): Promise<PastImport[]> {
  return selectJson(
    database,
    `SELECT json_object(
       'babyId', baby_id, 'importedAt', imported_at, 'logCount', log_count,
       'source', data ->> '$.importMetadata.source'
     ) AS data
     FROM (
       SELECT min(rowid) AS first_rowid, count(*) AS log_count
       FROM ${UNDOABLE_LOGS}
       GROUP BY imported_at
     )
     JOIN food_logs ON food_logs.rowid = first_rowid
     ORDER BY imported_at DESC`,
    [babyId],
  );
}

/** A `limit` of -1 returns all. */
export function selectUndoableLogs(
  database: Queryable,
  { babyId, importedAt }: ImportKey,
  { hasReaction, limit }: { hasReaction: boolean; limit: number },
): Promise<FoodLog[]> {
  return selectJson(
    database,
    `SELECT data
     FROM ${UNDOABLE_LOGS} AND imported_at = ? AND has_reaction = ?
     LIMIT ?`,
    [babyId, importedAt, Number(hasReaction), limit],
  );
}

/** Returns the household's logs after the id `afterId`, deleted ones included, in order of id. */
export function selectLogPage(
  database: Queryable,
  afterId: string,
  limit: number,
): Promise<FoodLog[]> {
  return selectJson(
    database,
    `SELECT data
     FROM food_logs
     WHERE record_key > ?
     ORDER BY record_key
     LIMIT ?`,
    [afterId, limit],
  );
}
