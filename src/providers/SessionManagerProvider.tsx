import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { SessionManagerContext } from '@/contexts/SessionContext';
import { useTokenRevocation } from '@/hooks/session/useTokenRevocation';
import { SessionManager } from '@/services/sessionService';

interface SessionManagerProviderProps {
  children: ReactNode;
}

export function SessionManagerProvider({ children }: SessionManagerProviderProps): ReactElement {
  const { apiUrl, databaseStore, tokenStore, endedSessionStore, documentSharing } =
    usePlatformServices();
  const [restoreError, setRestoreError] = useState<unknown>(null);
  const [sessionManager] = useState(
    () =>
      new SessionManager({
        httpConfig: { baseURL: apiUrl },
        databaseStore,
        tokenStore,
        endedSessionStore,
        generateId: randomUUID,
        deleteExports: documentSharing.deleteExports,
      }),
  );

  useEffect(() => {
    sessionManager.restoreSession().catch(setRestoreError);
  }, [sessionManager]);
  useTokenRevocation(sessionManager);

  // The root error boundary offers a retry, which remounts this provider.
  if (restoreError) throw restoreError;
  return <SessionManagerContext value={sessionManager}>{children}</SessionManagerContext>;
}
