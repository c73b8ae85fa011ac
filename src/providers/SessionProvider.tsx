import type { ReactElement, ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { SessionContext } from '@/contexts/SessionContext';
import { useQueryRevalidation } from '@/hooks/session/useSessionQuery';
import { useRenewalCheck } from '@/hooks/subscription/useSubscription';
import { useSyncTriggers } from '@/hooks/session/useSyncTriggers';
import { useTipNotifications } from '@/hooks/profile/useTipNotifications';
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

function SessionEffects(): null {
  useQueryRevalidation();
  useSyncTriggers();
  useRenewalCheck();
  useTipNotifications();
  return null;
}

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Gives the session its own query cache, and keeps it in sync. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactElement {
  return (
    <SessionContext value={session}>
      <SWRConfig value={swrConfiguration}>
        <SessionEffects />
        {children}
      </SWRConfig>
    </SessionContext>
  );
}
