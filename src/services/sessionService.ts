import { getDatabaseName, MissingDatabaseError } from '@/db/openDatabase';
import { serverCacheTable } from '@/db/stateTables';
import { createApiClient, hasErrorCode, isSessionError, type ApiClient } from '@/lib/apiClient';
import { createEmitter } from '@/lib/emitter';
import { createTaskQueue } from '@/lib/taskQueue';
import type { User } from '@/lib/types';
import type { TokenStore } from '@/platform/types';
import { EndedSessions } from '@/services/endedSessions';
import {
  openSession,
  type Credentials,
  type Session,
  type SessionDependencies,
} from '@/services/session';
import { performFirstPull } from '@/sync/performSync';

interface SessionManagerDependencies extends SessionDependencies {
  tokenStore: TokenStore;
  endedSessionStore: TokenStore;
}

/** Null on a cold start and after the user signs out. */
export type SignOutReason = 'expired' | 'accountDeleted' | null;

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason: SignOutReason }
  | { status: 'firstPullPending'; session: Session }
  | { status: 'signedIn'; session: Session };

/** What happens to a household with other members when its owner deletes their account. */
export type HouseholdChoice = { successorUserId: string } | { deleteHousehold: true };

/** Owns the session's lifecycle. Its transitions run one at a time. */
export class SessionManager {
  private readonly enqueueTask = createTaskQueue();
  private readonly stateChanges = createEmitter<SessionState>();
  private readonly endedSessions: EndedSessions;
  private state: SessionState = { status: 'restoring' };

  constructor(private readonly dependencies: SessionManagerDependencies) {
    this.endedSessions = new EndedSessions(dependencies.endedSessionStore);
  }

  readonly subscribe = this.stateChanges.subscribe;
  readonly getState = (): SessionState => this.state;

  /** Leaves the `restoring` state without waiting for the network. */
  restoreSession(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.state.status !== 'restoring') return;

      const storedCredentials = await this.dependencies.tokenStore.get();
      if (storedCredentials) await this.resumeSession(JSON.parse(storedCredentials));
      else this.setState({ status: 'signedOut', reason: null });
    });
  }

  requestCode(email: string): Promise<void> {
    return this.createClient().post('/auth/code', { body: { email } });
  }

  /**
   * Signs in and finishes the first pull. If only the pull fails, the code is consumed and the state
   * stays `firstPullPending`, also after a restart, until `completeSignIn` succeeds.
   */
  async verifyCode(email: string, code: string): Promise<void> {
    await this.enqueueTask(async () => {
      const currentEmail = this.getSession()?.user.email;
      if (currentEmail === email.trim().toLowerCase()) return;
      if (currentEmail) throw new Error('email must match the current session; sign out first');

      const api = this.createClient();
      const credentials = await api.post('/auth/verify', { body: { email, code } });
      await this.dependencies.tokenStore.set(JSON.stringify(credentials));
      await this.startSession(credentials);
    });
    await this.completeSignIn();
  }

  completeSignIn(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.state.status !== 'firstPullPending') return;

      const { session } = this.state;
      await performFirstPull(session);
      this.setState({ status: 'signedIn', session });
    });
  }

  /**
   * Deletes the user's local data, and needs no connection. Before the first pull is complete, the
   * user has had no warning about the records of a lost session, so those stay.
   */
  async signOut(): Promise<void> {
    const session = this.getSession();
    if (!session) return;

    await this.enqueueTask(async () => {
      if (this.state.status === 'firstPullPending') await this.suspendSession(session, null);
      else await this.deleteSession(session, null);
      await this.endedSessions.addUnrevokedToken(session.token);
    });
    await this.revokeTokens();
  }

  /** Ends signed-out sessions on the server. A token whose request fails waits for the next call. */
  async revokeTokens(): Promise<void> {
    const tokens = await this.endedSessions.listUnrevokedTokens();
    await Promise.allSettled(tokens.map((token) => this.revokeToken(token)));
  }

  /**
   * Needs a connection. `confirmedRole` is the role whose consequences the user was shown. An owner
   * with members must pass `choice`.
   */
  deleteAccount(confirmedRole: User['role'], choice?: HouseholdChoice): Promise<void> {
    return this.enqueueTask(async () => {
      const session = this.getSession();
      if (!session) throw new Error(`deleteAccount needs a session, state is ${this.state.status}`);

      try {
        // The household may outlive the account, so it gets the logs and photos that are still queued.
        await session.sync.runSync('household');
        await session.photoSync.requestSync('full');
        await session.api.delete('/account', { query: { confirmedRole, ...choice } });
      } catch (error) {
        if (!hasErrorCode(error, 'account_deleted')) throw error;
      }
      await this.deleteSession(session, 'accountDeleted');
    });
  }

  private async revokeToken(token: string): Promise<void> {
    try {
      await this.createClient(token).post('/auth/signout');
    } catch (error) {
      if (!isSessionError(error)) throw error;
    }
    await this.endedSessions.removeUnrevokedToken(token);
  }

  /** The iOS keychain outlives an uninstall, so a token without a database is an earlier install's. */
  private async resumeSession(credentials: Credentials): Promise<void> {
    try {
      await this.startSession(credentials, { requiresDatabase: true });
    } catch (error) {
      if (!(error instanceof MissingDatabaseError)) throw error;
      await this.endedSessions.addUnrevokedToken(credentials.token);
      await this.endedSessions.releaseDatabase(credentials.user.email);
      await this.dependencies.tokenStore.clear();
      this.setState({ status: 'signedOut', reason: null });
      void this.revokeTokens();
    }
  }

  private async startSession(
    credentials: Credentials,
    { requiresDatabase = false }: { requiresDatabase?: boolean } = {},
  ): Promise<void> {
    const session: Session = await openSession(this.dependencies, credentials, {
      databaseId: await this.endedSessions.findDatabaseId(credentials.user.email),
      requiresDatabase,
      onUnauthorized: (error) => {
        void this.enqueueTask(() =>
          error.code === 'account_deleted'
            ? this.deleteSession(session, 'accountDeleted')
            : this.suspendSession(session, 'expired'),
        );
      },
    });
    const isFirstPullComplete = await serverCacheTable.get(session.database, 'isFirstPullComplete');
    this.setState({ status: isFirstPullComplete ? 'signedIn' : 'firstPullPending', session });
  }

  /**
   * Ends `session` and keeps its database for the next sign-in with the same email, since the server
   * may have lost the synced rows too.
   */
  private async suspendSession(session: Session, reason: SignOutReason): Promise<void> {
    if (session !== this.getSession()) return;

    this.setState({ status: 'signedOut', reason });
    await session.disconnect();
    await this.endedSessions.retainDatabase(session.user.email, session.databaseId);
    await serverCacheTable.delete(session.database, 'isFirstPullComplete');
    await session.database.close();
    session.deleteExports();
    await this.dependencies.tokenStore.clear();
  }

  /** The token is cleared last, so that an app that is killed midway leaves no orphaned database. */
  private async deleteSession(session: Session, reason: SignOutReason): Promise<void> {
    if (session !== this.getSession()) return;

    this.setState({ status: 'signedOut', reason });
    await session.disconnect();
    await session.database.close();
    await this.dependencies.databaseStore.delete(getDatabaseName(session.databaseId));
    await this.endedSessions.releaseDatabase(session.user.email);
    session.deleteExports();
    await this.dependencies.tokenStore.clear();
  }

  private createClient(token?: string): ApiClient {
    return createApiClient(this.dependencies.httpConfig, { token });
  }

  private getSession(): Session | null {
    return 'session' in this.state ? this.state.session : null;
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.stateChanges.emit(state);
  }
}
