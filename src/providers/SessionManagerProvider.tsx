import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { SessionManagerContext } from '@/contexts/SessionContext';
import { useTokenRevocation } from '@/hooks/session/useTokenRevocation';
import type { PlatformServices } from '@/platform/types';
import { SessionManager } from '@/services/sessionService';

const managersByServices = new WeakMap<PlatformServices, SessionManager>();

/**
 * An error retry or a new Android activity remounts the app in the same runtime. A second manager
 * would open the database again, and Android closes the shared connection with the first wrapper.
 */
function getSessionManager(services: PlatformServices): SessionManager {
  const manager =
    managersByServices.get(services) ??
    new SessionManager({
      httpConfig: { baseURL: services.apiUrl },
      databaseStore: services.databaseStore,
      tokenStore: services.tokenStore,
      endedSessionStore: services.endedSessionStore,
      generateId: randomUUID,
      deleteExports: services.documentSharing.deleteExports,
    });
  managersByServices.set(services, manager);
  return manager;
}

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
