import { useEffect } from 'react';
import useSWR, { useSWRConfig, type SWRConfiguration } from 'swr';
import { useSession } from '@/contexts/SessionContext';
import { MissingBabyError } from '@/services/babyService';
import type { Session } from '@/services/session';
import { useOnForeground } from '@/hooks/ui/useOnForeground';
import { coalesceByKey } from '@/utils/coalesce';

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
  const { data, error, mutate } = useSWR<Data, unknown>(key, () => readData(session), options);
  // After a sync removes a baby, its screens can reload before the list of babies replaces them.
  const isBabyRemoved = data !== undefined && error instanceof MissingBabyError;
  return { data, error: isBabyRemoved ? undefined : error, reload: () => void mutate() };
}

export function useQueryRevalidation(): void {
  const session = useSession();
  const { cache, mutate } = useSWRConfig();

  useEffect(() => {
    // SWR discards a read when another of its key starts, so an edit would show only after its sync.
    const reloadQuery = coalesceByKey((key) => mutate(key));
    return session.changes.subscribe((scope) => {
      if (scope === 'syncStatus') void mutate((key) => (key as QueryKey)[0] === SYNC_STATUS_QUERY);
      else for (const key of cache.keys()) void reloadQuery(key);
    });
  }, [session, cache, mutate]);

  // Results that depend on the time, such as a subscription's expiry, become stale in the background.
  useOnForeground(() => void mutate(() => true));
}
