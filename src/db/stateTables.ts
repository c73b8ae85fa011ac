import { defineKeyValueTable } from '@/db/keyValueTable';
import type {
  AccountUpdate,
  Entitlement,
  HealthInfo,
  Member,
  ReceivedInvitation,
  User,
} from '@/lib/types';

/** Stored when a member's household is cleared, until the user dismisses the explanation. */
export interface EndedMembership {
  /** Pending and flagged records that never reached the household. */
  lostRecordCount: number;
}

/** State that outlives an expired session. */
export const accountStateTable = defineKeyValueTable<{
  /** Its `householdId` names the household that the local records and the outbox belong to. */
  user: User;
  pendingUpdate: AccountUpdate;
  endedMembership: EndedMembership;
}>('account_state');

/** State that the next sign-in downloads again. */
export const serverCacheTable = defineKeyValueTable<{
  isFirstPullComplete: boolean;
  lastSyncedAt: string;
  changesCursor: string;
  members: Member[];
  entitlement: Entitlement;
  receivedInvitations: ReceivedInvitation[];
}>('server_cache');

/** Keyed by condition code. */
export const healthInfoTable = defineKeyValueTable<Record<string, HealthInfo>>('health_info');
