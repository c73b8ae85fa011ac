import { randomUUID } from 'node:crypto';
import type { RecordChanges } from '@/db/recordTypes';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { SessionManager, type SessionState } from '@/services/sessionService';
import type { SyncScope } from '@/sync/syncEngine';
import { createMemoryTokenStore } from '@tests/support/memoryTokenStore';
import { fetchSignInCode } from '@tests/support/serverProcess';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';
import { TestNetwork } from '@tests/support/testNetwork';

export function generateEmail(): string {
  return `parent-${randomUUID()}@spoonlet.test`;
}

/** A phone that runs the app's data layer against a real server. It syncs only when told to. */
export class TestDevice {
  readonly network = new TestNetwork();
  readonly databaseStore = createSqlJsDatabaseStore();
  readonly tokenStore = createMemoryTokenStore();
  readonly endedSessionStore = createMemoryTokenStore();
  readonly exportedFileNames = new Set<string>();
  manager: SessionManager;

  constructor(
    readonly serverUrl: string,
    readonly email = generateEmail(),
  ) {
    this.manager = this.createManager();
  }

  get session(): Session {
    const state = this.manager.getState();
    if (!('session' in state)) throw new Error(`No session in state ${state.status}`);
    return state.session;
  }

  async requestCode(email = this.email): Promise<string> {
    await this.manager.requestCode(email);
    return fetchSignInCode(this.serverUrl, email);
  }

  async signIn(email = this.email): Promise<this> {
    await this.manager.verifyCode(email, await this.requestCode(email));
    return this;
  }

  /** Kills the app and starts it again. Only the token store and committed transactions remain. */
  async restart(): Promise<void> {
    await this.databaseStore.closeConnections();
    this.manager = this.createManager();
    await this.manager.restoreSession();
  }

  save(changes: RecordChanges): Promise<void> {
    return saveRecords(this.session, changes);
  }

  sync(scope: SyncScope = 'household'): Promise<void> {
    return this.session.sync.runSync(scope);
  }

  /** Returns the state after all queued transitions, such as the one that a 401 starts. */
  async getSettledState(): Promise<SessionState> {
    await this.manager.restoreSession();
    return this.manager.getState();
  }

  private createManager(): SessionManager {
    return new SessionManager({
      httpConfig: { baseURL: this.serverUrl, adapter: this.network.adapter },
      databaseStore: this.databaseStore,
      tokenStore: this.tokenStore,
      endedSessionStore: this.endedSessionStore,
      generateId: randomUUID,
      deleteExports: () => this.exportedFileNames.clear(),
    });
  }
}
