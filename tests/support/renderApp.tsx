import { screen } from '@testing-library/react-native';
import axios, { type AxiosAdapter } from 'axios';
import { getMockContext, renderRouter } from 'expo-router/testing-library';
import { PlatformServicesContext } from '@/contexts/PlatformServicesContext';
import { serverCacheTable } from '@/db/stateTables';
import type { PlatformServices } from '@/platform/types';
import { getSessionManager } from '@/providers/sessionManagers';
import type { Session } from '@/services/session';
import { NOW } from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';
import { dropRequest } from '@tests/support/testNetwork';
import { createTestServices } from '@tests/support/testPlatform';

// Loading the routes on import keeps the transform of the whole app out of the first test's time.
const loadRoute = getMockContext('app');
loadRoute.keys().forEach((routePath) => loadRoute(routePath));

export interface AppOptions extends SessionSeed {
  isSignedOut?: boolean;
  services?: Partial<PlatformServices>;
  /** Adapters by route, such as `GET /household`. Every other request fails as offline. */
  routes?: Record<string, AxiosAdapter>;
  /** Runs on the seeded data before the app starts. */
  prepareSession?: (session: Session) => Promise<unknown>;
}

async function storeSignedInSession(services: PlatformServices, options: AppOptions) {
  const session = await createSeededSession(options, services.databaseStore);
  await serverCacheTable.set(session.database, 'isFirstPullComplete', true);
  await options.prepareSession?.(session);
  await services.tokenStore.set(JSON.stringify({ token: session.token, user: session.user }));
}

let mountedServices: PlatformServices;

function mountApp(path: string, services: PlatformServices) {
  mountedServices = services;
  renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <PlatformServicesContext value={services}>{children}</PlatformServicesContext>
    ),
  });
}

/** Renders the whole app at `path` on a real SQLite database, with fake timers set to NOW. */
export async function renderApp(path: string, options: AppOptions = {}) {
  const services = { ...createTestServices(), ...options.services };
  if (!options.isSignedOut) await storeSignedInSession(services, options);

  axios.defaults.adapter = (config) => {
    const adapter =
      options.routes?.[`${config.method?.toUpperCase()} ${config.url}`] ?? dropRequest;
    return adapter(config);
  };
  jest.useFakeTimers({ now: NOW });
  mountApp(path, services);
  return services;
}

/** Returns the running app's session. A write through another session would bypass its read cache. */
export function getAppSession(): Session {
  const state = getSessionManager(mountedServices).getState();
  if (state.status !== 'signedIn') {
    throw new Error(`state.status must be signedIn, received ${state.status}`);
  }
  return state.session;
}

/** Mounts the app again in the same runtime, as Android does for a new activity. */
export function remountApp(services: PlatformServices, path: string) {
  screen.unmount();
  mountApp(path, services);
}
