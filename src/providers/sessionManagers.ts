import { randomUUID } from 'expo-crypto';
import type { PlatformServices } from '@/platform/types';
import { SessionManager } from '@/services/sessionService';

const managersByServices = new WeakMap<PlatformServices, SessionManager>();

/**
 * An error retry or a new Android activity remounts the app in the same runtime. A second manager
 * would open the database again, and Android closes the shared connection with the first wrapper.
 */
export function getSessionManager(services: PlatformServices): SessionManager {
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
