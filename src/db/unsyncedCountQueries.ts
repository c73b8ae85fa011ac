import type { Queryable } from '@/db/database';
import { REJECTED_FILE_COUNT, UNSENT_FILE_COUNT } from '@/db/photoFileQueries';

export interface UnsyncedCounts {
  /** Records, photo files, favorites, questions, receipts and account changes that wait to be sent. */
  pendingCount: number;
  /** Records that the server refused. */
  flaggedCount: number;
  /** The pending photo files that the server refused. */
  rejectedPhotoCount: number;
}

/** A log that is queued only to confirm its reaction is part of a new photo, which counts once. */
const IS_PHOTO_CONFIRMATION = `(
  record_type = 'foodLogs' AND NOT is_return_pending
  AND coalesce(server_row ->> 'reaction', 'none') <> 'none'
  AND NOT EXISTS (SELECT 1 FROM json_each(edits) WHERE value -> 'fields' <> '["isRuledOut"]')
)`;

export async function selectUnsyncedCounts(database: Queryable): Promise<UnsyncedCounts> {
  const [counts] = await database.selectCachedJson<UnsyncedCounts>(
    `SELECT json_object(
       'pendingCount', (SELECT count(*) FROM outbox WHERE error IS NULL AND NOT ${IS_PHOTO_CONFIRMATION})
         + ${UNSENT_FILE_COUNT}
         + (SELECT count(*) FROM favorites WHERE is_pending)
         + (SELECT count(*) FROM questions WHERE status = 'sending')
         + (SELECT count(*) FROM receipts WHERE status = 'pending')
         + (SELECT count(*) FROM account_state WHERE key = 'pendingUpdate'),
       'flaggedCount', (SELECT count(*) FROM outbox WHERE error IS NOT NULL),
       'rejectedPhotoCount', ${REJECTED_FILE_COUNT}
     ) AS data`,
    [],
  );
  if (!counts) throw new Error('The unsynced count query returned no row');
  return counts;
}
