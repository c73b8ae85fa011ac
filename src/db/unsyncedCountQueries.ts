import type { Queryable } from '@/db/database';
import { UNSENT_FILE_COUNT } from '@/db/photoFileQueries';

export interface UnsyncedCounts {
  /** Records, photo files, favorites, questions, receipts and account changes that wait to be sent. */
  pendingCount: number;
  /** Records that the server refused. */
  flaggedCount: number;
}

export async function selectUnsyncedCounts(database: Queryable): Promise<UnsyncedCounts> {
  const counts = await database.getFirstAsync<UnsyncedCounts>(
    `SELECT
       (SELECT count(*) FROM outbox WHERE error IS NULL)
         + ${UNSENT_FILE_COUNT}
         + (SELECT count(*) FROM favorites WHERE is_pending)
         + (SELECT count(*) FROM questions WHERE status = 'sending')
         + (SELECT count(*) FROM receipts WHERE status = 'pending')
         + (SELECT count(*) FROM account_state WHERE key = 'pendingUpdate') AS pendingCount,
       (SELECT count(*) FROM outbox WHERE error IS NOT NULL) AS flaggedCount`,
    [],
  );
  if (!counts) throw new Error('The unsynced count query returned no row');
  return counts;
}
