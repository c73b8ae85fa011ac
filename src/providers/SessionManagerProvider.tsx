import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { SessionManagerContext } from '@/contexts/SessionContext';
import { useTokenRevocation } from '@/hooks/session/useTokenRevocation';
import { getSessionManager } from './sessionManagers';

interface SessionManagerProviderProps {
  children: ReactNode;
}

export function SessionManagerProvider({ children }: SessionManagerProviderProps): ReactElement {
  const services = usePlatformServices();
  const [restoreError, setRestoreError] = useState<unknown>(null);
  const [sessionManager] = useState(() => getSessionManager(services));

  useEffect(() => {
    sessionManager.restoreSession().catch(setRestoreError);
  }, [sessionManager]);
  useTokenRevocation(sessionManager);

  // The root error boundary offers a retry, which remounts this provider.
  if (restoreError) throw restoreError;
  return <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>;
}
