import { getDatabaseName } from '@/db/openDatabase';
import { clearSyncedData } from '@/db/resetQueries';
import { serverCacheTable } from '@/db/stateTables';
import { createApiClient, type ApiClient } from '@/lib/apiClient';
import { createEmitter } from '@/lib/emitter';
import { createTaskQueue } from '@/lib/taskQueue';
import {
  openSession,
  type Credentials,
  type Session,
  type SessionDependencies,
} from '@/services/session';
import { performFirstPull } from '@/sync/performSync';

/** Secure storage for one string. */
export interface TokenStore {
  get: () => Promise<string | null>;
  set: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

interface SessionManagerDependencies extends SessionDependencies {
  tokenStore: TokenStore;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; hasExpired: boolean }
  | { status: 'firstPullPending'; session: Session }
  | { status: 'signedIn'; session: Session };

/** What happens to a household with other members when its owner deletes their account. */
export type HouseholdChoice = { successorUserId: string } | { deleteHousehold: true };

/** Owns the session's lifecycle. Its transitions run one at a time. */
export class SessionManager {
  private readonly enqueueTask = createTaskQueue();
  private readonly stateChanges = createEmitter<SessionState>();
  private state: SessionState = { status: 'restoring' };

  constructor(private readonly dependencies: SessionManagerDependencies) {}

  readonly subscribe = this.stateChanges.subscribe;
  readonly getState = (): SessionState => this.state;

  /** Leaves the `restoring` state without using the network. */
  restoreSession(): Promise<void> {
    return this.enqueueTask(async () => {
      if (this.state.status !== 'restoring') return;

      const storedCredentials = await this.dependencies.tokenStore.get();
      if (storedCredentials) await this.startSession(JSON.parse(storedCredentials));
      else this.setState({ status: 'signedOut', hasExpired: false });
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
   * user has had no warning about unsynced records from an expired session, so those stay.
   */
  async signOut(): Promise<void> {
    const session = this.getSession();
    if (!session) return;

    await this.enqueueTask(() =>
      this.state.status === 'firstPullPending'
        ? this.suspendSession(session, { hasExpired: false })
        : this.deleteSession(session),
    );
    // If this request fails, the token is already deleted from the phone and expires on the server.
    await Promise.allSettled([this.createClient(session.token).post('/auth/signout')]);
  }

  /** Needs a connection. An owner with members must pass `choice`. */
  deleteAccount(choice?: HouseholdChoice): Promise<void> {
    return this.enqueueTask(async () => {
      const session = this.getSession();
      if (!session) throw new Error(`deleteAccount needs a session, state is ${this.state.status}`);

      // The household may outlive the account, so it gets the logs that are still queued.
      await session.sync.runSync('household');
      await session.api.delete('/account', { query: choice });
      await this.deleteSession(session);
    });
  }

  private async startSession(credentials: Credentials): Promise<void> {
    const session = await openSession(this.dependencies, credentials, () => {
      void this.enqueueTask(() => this.suspendSession(session, { hasExpired: true }));
    });
    const isFirstPullComplete = await serverCacheTable.get(session.database, 'isFirstPullComplete');
    this.setState({ status: isFirstPullComplete ? 'signedIn' : 'firstPullPending', session });
  }

  /**
   * Ends `session` and keeps only its unsynced data. The token is cleared last: if the app is killed
   * before that, the next 401 repeats these steps.
   */
  private async suspendSession(session: Session, reason: { hasExpired: boolean }): Promise<void> {
    if (session !== this.getSession()) return;

    this.setState({ status: 'signedOut', ...reason });
    await session.disconnect();
    await session.database.runTransaction(clearSyncedData);
    await session.database.close();
    await this.dependencies.tokenStore.clear();
  }

  private async deleteSession(session: Session): Promise<void> {
    if (session !== this.getSession()) return;

    await this.dependencies.tokenStore.clear();
    this.setState({ status: 'signedOut', hasExpired: false });
    await session.disconnect();
    await session.database.close();
    await this.dependencies.databaseStore.delete(getDatabaseName(session.user.id));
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
