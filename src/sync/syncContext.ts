import type { ContentCache } from '@/db/contentCache';
import type { QueuedDatabase } from '@/db/database';
import type { ApiClient } from '@/lib/apiClient';
import type { Emitter } from '@/lib/emitter';
import type { Checkpoint, User } from '@/lib/types';

/**
 * - `household`: babies, their records, custom foods and members
 * - `content`: foods, allergens, tips, articles, recipes and health information
 * - `personal`: favorites, questions and preferences
 * - `account`: the user, the subscription and received invitations
 * - `syncStatus`: only the sync status. Its counts also change with the other scopes.
 */
export type ChangeScope = 'household' | 'content' | 'personal' | 'account' | 'syncStatus';

export interface SyncContext {
  /** Replaced whenever the account changes, so read it at the time of use. */
  user: User;
  /** The membership that the local records belong to. Null before the first pull. */
  checkpoint: Checkpoint | null;
  readonly database: QueuedDatabase;
  readonly content: ContentCache;
  readonly api: ApiClient;
  readonly changes: Emitter<ChangeScope>;
  readonly deleteExports: () => void;
}
