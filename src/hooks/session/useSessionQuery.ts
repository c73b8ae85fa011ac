import { useLayoutEffect } from 'react';
import useSWR, { unstable_serialize, type SWRConfiguration } from 'swr';
import { useMountedQueries } from '@/contexts/QueryCacheContext';
import { useSession } from '@/contexts/SessionContext';
import { MissingBabyError } from '@/services/babyService';
import type { Session } from '@/services/session';

/** Queries whose key starts with this name also reload when a sync starts or ends. */
export const SYNC_STATUS_QUERY = 'syncStatus';

/** A name, then every value that the result depends on. */
type QueryKey = readonly [name: string, ...parameters: unknown[]];

export interface Query<Data> {
  /** Undefined until the first result. */
  data: Data | undefined;
  error: unknown;
  reload: () => void;
}

/** Runs a service read, and runs it again whenever the session's data changes. */
export function useSessionQuery<Data>(
  key: QueryKey,
  readData: (session: Session) => Promise<Data>,
  options?: Pick<SWRConfiguration, 'keepPreviousData'>,
): Query<Data> {
  const session = useSession();
  const mountedQueries = useMountedQueries();
  const cacheKey = unstable_serialize(key);
  const followsSyncStatus = key[0] === SYNC_STATUS_QUERY;
  const { data, error, mutate } = useSWR<Data, unknown>(cacheKey, () => readData(session), options);

  useLayoutEffect(() => {
    const query = { cacheKey, followsSyncStatus };
    mountedQueries.add(query);
    return () => void mountedQueries.delete(query);
  }, [mountedQueries, cacheKey, followsSyncStatus]);

  // After a sync removes a baby, its screens can reload before the list of babies replaces them.
  const isBabyRemoved = data !== undefined && error instanceof MissingBabyError;
  return { data, error: isBabyRemoved ? undefined : error, reload: () => void mutate() };
}
