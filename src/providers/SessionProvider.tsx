import type { ReactElement, ReactNode } from 'react';
import { useExpiryCheck, useRenewalCheck } from '@/hooks/subscription/useSubscription';
import { useSyncTriggers } from '@/hooks/session/useSyncTriggers';
import { useTipNotifications } from '@/hooks/profile/useTipNotifications';
import type { Session } from '@/services/session';
import { SessionQueryProvider } from './SessionQueryProvider';

function SessionEffects(): null {
  useSyncTriggers();
  useRenewalCheck();
  useExpiryCheck();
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
    <SessionQueryProvider session={session}>
      <SessionEffects />
      {children}
    </SessionQueryProvider>
  );
}
