import { selectJson } from '@/db/database';
import { getRecordTable, type RecordByType, type RecordType } from '@/db/recordTypes';
import type { Session } from '@/services/session';

/** Returns every record of `type` in the phone's database by key, tombstones included. */
export function listStoredRecords<Type extends RecordType>(
  session: Session,
  type: Type,
): Promise<RecordByType[Type][]> {
  return selectJson(
    session.database,
    `SELECT data
     FROM ${getRecordTable(type)}
     ORDER BY record_key`,
  );
}
