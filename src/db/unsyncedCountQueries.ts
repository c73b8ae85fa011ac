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

export async function selectUnsyncedCounts(database: Queryable): Promise<UnsyncedCounts> {
  const [counts] = await database.selectCachedJson<UnsyncedCounts>(
    `SELECT json_object(
       'pendingCount', (SELECT count(*) FROM outbox WHERE error IS NULL)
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
