import { createContentCache } from '@/db/contentCache';
import type { DatabaseStore } from '@/db/database';
import { openDatabase } from '@/db/openDatabase';
import { accountStateTable } from '@/db/stateTables';
import { createApiClient, type HttpConfig } from '@/lib/apiClient';
import { createEmitter } from '@/lib/emitter';
import type { SignIn } from '@/lib/types';
import { performSync } from '@/sync/performSync';
import type { SyncContext } from '@/sync/syncContext';
import { SyncEngine } from '@/sync/syncEngine';

/** The signed-in user's context, and the first parameter of every service function. */
export interface Session extends SyncContext {
  readonly token: string;
  readonly sync: SyncEngine;
  readonly generateId: () => string;
  /** Permanently ends all use of the network, and resolves once no sync is running. */
  readonly disconnect: () => Promise<void>;
}

export interface SessionDependencies {
  httpConfig: HttpConfig;
  databaseStore: DatabaseStore;
  /** Returns a random UUID. */
  generateId: () => string;
}

/** The token, and the user as of sign-in. */
export type Credentials = SignIn;

/** Opens the user's local data without using the network. */
export async function openSession(
  { httpConfig, databaseStore, generateId }: SessionDependencies,
  { token, user }: Credentials,
  onUnauthorized?: () => void,
): Promise<Session> {
  const database = await openDatabase(databaseStore, user.id);
  const abortController = new AbortController();
  const context: SyncContext = {
    // The stored user takes precedence: queued writes belong to its household.
    user: (await accountStateTable.get(database, 'user')) ?? user,
    database,
    content: createContentCache(database),
    api: createApiClient(httpConfig, { token, signal: abortController.signal, onUnauthorized }),
    changes: createEmitter(),
  };
  const sync = new SyncEngine({
    performSync: (scope) => performSync(context, scope),
    onActivityChange: () => context.changes.emit('syncStatus'),
  });

  function disconnect(): Promise<void> {
    abortController.abort();
    return sync.stop();
  }

  return Object.assign(context, { token, sync, generateId, disconnect });
}

/** Follows a queued local write: screens reload, and a sync sends the write. */
export function publishLocalChange(session: Session, scope: 'household' | 'personal'): void {
  session.changes.emit(scope);
  void session.sync.requestSync(scope);
}
