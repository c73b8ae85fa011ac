import { useSession } from '@/contexts/SessionContext';
import type { FlaggedRecord } from '@/db/outboxQueries';
import type { Catalog } from '@/domain/foods/catalog';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { loadCatalog } from '@/services/catalogService';
import {
  discardFlaggedRecord,
  listFlaggedRecords,
  retryAllFlaggedRecords,
  retryFlaggedRecord,
} from '@/services/flaggedRecordService';

interface FlaggedRecords {
  records: FlaggedRecord[];
  catalog: Catalog;
}

interface FlaggedRecordActions {
  retryRecord: (entryId: number) => Promise<void>;
  retryAllRecords: () => Promise<void>;
  discardRecord: (entryId: number) => Promise<void>;
}

export function useFlaggedRecords(): Query<FlaggedRecords> {
  return useSessionQuery(['flaggedRecords'], async (session) => ({
    records: await listFlaggedRecords(session),
    catalog: await loadCatalog(session),
  }));
}

export function useFlaggedRecordActions(): FlaggedRecordActions {
  const session = useSession();

  return {
    retryRecord: (entryId) => retryFlaggedRecord(session, entryId),
    retryAllRecords: () => retryAllFlaggedRecords(session),
    discardRecord: (entryId) => discardFlaggedRecord(session, entryId),
  };
}
