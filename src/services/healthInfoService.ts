import { healthInfoTable } from '@/db/stateTables';
import type { HealthInfo } from '@/lib/types';
import type { Session } from '@/services/session';
import { pullHealthInfo } from '@/sync/healthInfoSync';

/**
 * Returns the cached summary, or downloads it on first view. Without a connection, an uncached
 * summary rejects with an error that satisfies `isOfflineError`.
 */
export async function getHealthInfo(session: Session, conditionCode: string): Promise<HealthInfo> {
  const cachedInfo = await healthInfoTable.get(session.database, conditionCode);
  return cachedInfo ?? pullHealthInfo(session, conditionCode);
}
