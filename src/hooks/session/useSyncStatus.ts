import { getSyncStatus, type SyncStatus } from '@/services/syncStatusService';
import { SYNC_STATUS_QUERY, useSessionQuery, type Query } from './useSessionQuery';

export function useSyncStatus(): Query<SyncStatus> {
  return useSessionQuery([SYNC_STATUS_QUERY], getSyncStatus);
}
