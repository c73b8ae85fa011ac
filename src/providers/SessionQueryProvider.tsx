import type { ReactElement, ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { SessionContext } from '@/contexts/SessionContext';
import { useQueryRevalidation } from '@/hooks/session/useSessionQuery';
import type { Session } from '@/services/session';

const swrConfiguration: SWRConfiguration = {
  provider: () => new Map(),
  // Queries read SQLite, so session change events revalidate them, not network events.
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
  shouldRetryOnError: false,
  dedupingInterval: 0,
  // Results are large and hold Maps, so a deep comparison costs more than a render.
  compare: Object.is,
};

function QueryRevalidation(): null {
  useQueryRevalidation();
  return null;
}

interface SessionQueryProviderProps {
  session: Session;
  children: ReactNode;
}

/** Provides the session with a query cache of its own, which follows the session's changes. */
export function SessionQueryProvider({
  session,
  children,
}: SessionQueryProviderProps): ReactElement {
  return (
    <SessionContext value={session}>
      <SWRConfig value={swrConfiguration}>
        <QueryRevalidation />
        {children}
      </SWRConfig>
    </SessionContext>
  );
}
