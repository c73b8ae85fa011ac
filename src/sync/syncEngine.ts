import { ApiError, hasErrorCode, isOfflineError } from '@/lib/apiClient';
import { createTaskQueue } from '@/lib/taskQueue';
import { getRetryDelayMs } from '@/sync/backoff';

const SYNC_INTERVAL_MS = 30_000;

/**
 * `household` covers the shared records and members. `personal` adds the account, entitlement,
 * invitations, favorites and questions. `full` also adds receipts and content.
 */
export type SyncScope = 'household' | 'personal' | 'full';

export interface SyncFailure {
  /**
   * `local` is a failure on the phone itself, such as a full disk. `unconfirmedMembership` lasts
   * from a restore that lost the user's membership until the household's owner confirms it.
   */
  kind: 'offline' | 'server' | 'local' | 'unconfirmedMembership';
  message: string;
}

export interface SyncActivity {
  isSyncing: boolean;
  /** Null when the latest sync succeeded. */
  lastFailure: SyncFailure | null;
}

interface SyncEngineOptions {
  performSync: (scope: SyncScope) => Promise<void>;
  onActivityChange: () => void;
}

/** Decides when to sync. Syncs never overlap, and requests that are waiting share one run. */
export class SyncEngine {
  private readonly enqueueTask = createTaskQueue();
  private readonly waitingRuns = new Map<SyncScope, Promise<void>>();
  private activity: SyncActivity = { isSyncing: false, lastFailure: null };
  private isStarted = false;
  private failureCount = 0;
  /** `full` from any failure until a full sync succeeds. */
  private scheduledScope: SyncScope = 'household';
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Runs a full sync, then syncs periodically and retries failures until `stop`. */
  start(): void {
    this.isStarted = true;
    void this.requestSync('full');
  }

  /** Resolves once no sync is running. */
  stop(): Promise<void> {
    this.isStarted = false;
    clearTimeout(this.timer);
    return this.enqueueTask(() => Promise.resolve());
  }

  /** Syncs if the engine is started. Never rejects: a failure is reported by `getActivity`. */
  async requestSync(scope: SyncScope): Promise<void> {
    if (this.isStarted) await Promise.allSettled([this.runSync(scope)]);
  }

  /** Syncs everything written before the call, even if the engine is stopped. Rejects on failure. */
  runSync(scope: SyncScope): Promise<void> {
    const run = this.waitingRuns.get(scope) ?? this.enqueueTask(() => this.executeRun(scope));
    this.waitingRuns.set(scope, run);
    return run;
  }

  getActivity(): SyncActivity {
    return this.activity;
  }

  private async executeRun(scope: SyncScope): Promise<void> {
    this.waitingRuns.delete(scope);
    clearTimeout(this.timer);
    this.setActivity({ ...this.activity, isSyncing: true });
    try {
      await this.options.performSync(scope);
    } catch (error) {
      this.handleFailure(error);
      throw error;
    }
    this.handleSuccess(scope);
  }

  private handleSuccess(scope: SyncScope): void {
    this.failureCount = 0;
    if (scope === 'full') this.scheduledScope = 'household';
    this.scheduleRun(SYNC_INTERVAL_MS);
    this.setActivity({ isSyncing: false, lastFailure: null });
  }

  private handleFailure(error: unknown): void {
    this.failureCount += 1;
    this.scheduledScope = 'full';
    this.scheduleRun(getRetryDelayMs(this.failureCount, Math.random()));
    const lastFailure = { kind: getFailureKind(error), message: String(error) };
    this.setActivity({ isSyncing: false, lastFailure });
  }

  private scheduleRun(delayMs: number): void {
    if (!this.isStarted) return;
    this.timer = setTimeout(() => void this.requestSync(this.scheduledScope), delayMs);
  }

  private setActivity(activity: SyncActivity): void {
    this.activity = activity;
    this.options.onActivityChange();
  }
}

function getFailureKind(error: unknown): SyncFailure['kind'] {
  if (isOfflineError(error)) return 'offline';
  if (hasErrorCode(error, 'membership_unconfirmed')) return 'unconfirmedMembership';
  return error instanceof ApiError ? 'server' : 'local';
}
