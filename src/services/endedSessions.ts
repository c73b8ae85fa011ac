import { createTaskQueue } from '@/lib/taskQueue';
import type { TokenStore } from '@/platform/types';

interface StoredState {
  databaseIdsByEmail: Partial<Record<string, string>>;
  unrevokedTokens: string[];
}

/** What ended sessions leave: the database of a lost session, and the token of a sign-out. */
export class EndedSessions {
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly store: TokenStore) {}

  async findDatabaseId(email: string): Promise<string | undefined> {
    return (await this.readState()).databaseIdsByEmail[email];
  }

  retainDatabase(email: string, databaseId: string): Promise<void> {
    return this.updateState((state) => {
      state.databaseIdsByEmail[email] = databaseId;
    });
  }

  releaseDatabase(email: string): Promise<void> {
    return this.updateState((state) => {
      delete state.databaseIdsByEmail[email];
    });
  }

  async listUnrevokedTokens(): Promise<string[]> {
    return (await this.readState()).unrevokedTokens;
  }

  addUnrevokedToken(token: string): Promise<void> {
    return this.updateState((state) => {
      state.unrevokedTokens.push(token);
    });
  }

  removeUnrevokedToken(token: string): Promise<void> {
    return this.updateState((state) => {
      state.unrevokedTokens = state.unrevokedTokens.filter((candidate) => candidate !== token);
    });
  }

  private async readState(): Promise<StoredState> {
    const text = await this.store.get();
    return text ? JSON.parse(text) : { databaseIdsByEmail: {}, unrevokedTokens: [] };
  }

  private updateState(mutateState: (state: StoredState) => void): Promise<void> {
    return this.enqueueTask(async () => {
      const state = await this.readState();
      mutateState(state);
      await this.store.set(JSON.stringify(state));
    });
  }
}
