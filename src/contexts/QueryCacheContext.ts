import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface MountedQuery {
  cacheKey: string;
  followsSyncStatus: boolean;
}

export const MountedQueriesContext = createContext<Set<MountedQuery> | null>(null);

/** True from a change that a paused cache missed until that cache has reloaded. */
export const IsCacheOutdatedContext = createContext(false);

export function useMountedQueries(): Set<MountedQuery> {
  return useRequiredContext(MountedQueriesContext, 'MountedQueriesContext');
}
