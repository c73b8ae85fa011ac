import { dequal } from 'dequal';
import { useState, type ReactElement, type ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import {
  IsCacheOutdatedContext,
  MountedQueriesContext,
  type MountedQuery,
} from '@/contexts/QueryCacheContext';
import { useQueryRevalidation } from '@/hooks/session/useQueryRevalidation';

const swrConfiguration: SWRConfiguration = {
  provider: () => new Map(),
  // Queries read SQLite, so session change events revalidate them, not network events.
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
  dedupingInterval: 0,
  // SWR's default ignores the contents of a Map or Set. Shared content and rows end the descent.
  compare: dequal,
};

interface QueryCacheProviderProps {
  /** A paused cache reloads nothing until it resumes. */
  isPaused?: boolean;
  children: ReactNode;
}

function QueryRevalidation({ isPaused = false, children }: QueryCacheProviderProps): ReactElement {
  const [mountedQueries] = useState(() => new Set<MountedQuery>());
  const isOutdated = useQueryRevalidation(mountedQueries, isPaused);

  return (
    <MountedQueriesContext value={mountedQueries}>
      <IsCacheOutdatedContext value={isOutdated}>{children}</IsCacheOutdatedContext>
    </MountedQueriesContext>
  );
}

/** Gives `children` a query cache of their own, which follows the session's changes. */
export function QueryCacheProvider(props: QueryCacheProviderProps): ReactElement {
  return (
    <SWRConfig value={swrConfiguration}>
      <QueryRevalidation {...props} />
    </SWRConfig>
  );
}
