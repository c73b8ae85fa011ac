import { loadCheckpoint } from '@/db/checkpointQueries';
import { createContentCache } from '@/db/contentCache';
import type { DatabaseStore } from '@/db/database';
import { openDatabase } from '@/db/openDatabase';
import { accountStateTable } from '@/db/stateTables';
import { createApiClient, type ApiError, type HttpConfig } from '@/lib/apiClient';
import { createEmitter } from '@/lib/emitter';
import type { SignIn } from '@/lib/types';
import { performSync } from '@/sync/performSync';
import { syncPhotoFiles } from '@/sync/photoSync';
import type { SyncContext } from '@/sync/syncContext';
import { SyncEngine } from '@/sync/syncEngine';

/** The signed-in user's context, and the first parameter of every service function. */
export interface Session extends SyncContext {
  readonly token: string;
  /** The user's id when the database was created. A restore can give the user a new id. */
  readonly databaseId: string;
  readonly sync: SyncEngine;
  /** Transfers photo files after each sync, in a queue of its own so that none delays a log. */
  readonly photoSync: SyncEngine;
  readonly generateId: () => string;
  /** Permanently ends all use of the network, and resolves once no sync is running. */
  readonly disconnect: () => Promise<void>;
}

export interface SessionDependencies {
  httpConfig: HttpConfig;
  databaseStore: DatabaseStore;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Deletes the reports and exports that were written for sharing. */
  deleteExports: () => void;
}

/** The token, and the user as of sign-in. */
export type Credentials = SignIn;

interface SessionOptions {
  /** Defaults to the user's id. */
  databaseId?: string;
  /** Rejects with MissingDatabaseError instead of creating the database. */
  requiresDatabase?: boolean;
  onUnauthorized?: (error: ApiError) => void;
}

/** Opens the user's local data without using the network. */
export async function openSession(
  { httpConfig, databaseStore, generateId, deleteExports }: SessionDependencies,
  { token, user }: Credentials,
  { databaseId = user.id, requiresDatabase, onUnauthorized }: SessionOptions = {},
): Promise<Session> {
  const database = await openDatabase(databaseStore, databaseId, { mustExist: requiresDatabase });
  const abortController = new AbortController();
  const context: SyncContext = {
    // The stored user takes precedence: queued writes belong to its household.
    user: (await accountStateTable.get(database, 'user')) ?? user,
    checkpoint: await loadCheckpoint(database),
    database,
    content: createContentCache(database),
    api: createApiClient(httpConfig, {
      token,
      signal: abortController.signal,
      getEpoch: () => context.checkpoint?.epoch,
      onUnauthorized,
    }),
    changes: createEmitter(),
    deleteExports,
  };
  const onActivityChange = (): void => context.changes.emit('syncStatus');
  const photoSync = new SyncEngine({
    performSync: () => syncPhotoFiles(context, new Date()),
    onActivityChange,
  });
  const sync = new SyncEngine({
    performSync: (scope) =>
      performSync(context, scope).finally(() => void photoSync.requestSync('full')),
    onActivityChange,
  });

  async function disconnect(): Promise<void> {
    abortController.abort();
    await Promise.all([sync.stop(), photoSync.stop()]);
  }

  return Object.assign(context, { token, databaseId, sync, photoSync, generateId, disconnect });
}

/** Follows a queued local write: screens reload, and a sync sends the write. */
export function publishLocalChange(session: Session, scope: 'household' | 'personal'): void {
  session.changes.emit(scope);
  void session.sync.requestSync(scope);
}
