import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useSWRConfig } from 'swr';
import type { MountedQuery } from '@/contexts/QueryCacheContext';
import { useSession } from '@/contexts/SessionContext';
import { useOnForeground } from '@/hooks/ui/useOnForeground';
import type { ChangeScope } from '@/sync/syncContext';
import { coalesceByKey } from '@/utils/coalesce';
import { removeDuplicates } from '@/utils/collections';

/**
 * Reloads the nearest query cache after each change or, while `isPaused`, once it resumes. Returns
 * whether the cache holds results from before a change that it missed.
 */
export function useQueryRevalidation(
  mountedQueries: Set<MountedQuery>,
  isPaused: boolean,
): boolean {
  const { changes } = useSession();
  const { cache, mutate } = useSWRConfig();
  const [missedChangeCount, setMissedChangeCount] = useState(0);
  const [reloadedChangeCount, setReloadedChangeCount] = useState(0);
  const wasPausedRef = useRef(isPaused);

  // SWR discards a read when another of its key starts, so a series of changes would show none.
  const [reloadQuery] = useState(() =>
    coalesceByKey((key) => {
      const reload = mutate(key);
      // SWR reloads only mounted queries, and would show the others' old results on their next mount.
      if (![...mountedQueries].some(({ cacheKey }) => cacheKey === key)) cache.delete(key);
      return reload;
    }),
  );

  function reloadAllQueries(): Promise<unknown> {
    return Promise.all([...cache.keys()].map(reloadQuery));
  }

  function reloadSyncStatusQueries(): void {
    const queries = [...mountedQueries].filter(({ followsSyncStatus }) => followsSyncStatus);
    for (const key of removeDuplicates(queries.map(({ cacheKey }) => cacheKey)))
      void reloadQuery(key);
  }

  const handleChange = useEffectEvent((scope: ChangeScope) => {
    if (scope === 'syncStatus') {
      if (!isPaused) reloadSyncStatusQueries();
    } else if (isPaused) {
      setMissedChangeCount((count) => count + 1);
    } else {
      void reloadAllQueries();
    }
  });

  const handleResume = useEffectEvent(async () => {
    await reloadAllQueries();
    setReloadedChangeCount((count) => Math.max(count, missedChangeCount));
  });

  useLayoutEffect(() => changes.subscribe((scope) => handleChange(scope)), [changes]);

  useLayoutEffect(() => {
    if (wasPausedRef.current && !isPaused) void handleResume();
    wasPausedRef.current = isPaused;
  }, [isPaused]);

  // Results that depend on the time or on a system setting become stale in the background.
  useOnForeground(() => {
    if (!isPaused) void reloadAllQueries();
  });

  return reloadedChangeCount < missedChangeCount;
}
