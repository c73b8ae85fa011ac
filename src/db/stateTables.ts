import { defineKeyValueTable } from '@/db/keyValueTable';
import type { HouseholdNotice } from '@/domain/households/notices';
import type { UnsavedMeal } from '@/domain/logging/mealDraft';
import type {
  AccountUpdate,
  Checkpoint,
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
  /** The records belonged to an earlier account with the same email. */
  isAccountDeleted?: boolean;
}

export const accountStateTable = defineKeyValueTable<{
  /** Its `householdId` names the household that the local records and the outbox belong to. */
  user: User;
  checkpoint: Checkpoint;
  pendingUpdate: AccountUpdate;
  endedMembership: EndedMembership;
  householdNotices: HouseholdNotice[];
  /** Set while the camera or the photo library is open. */
  unsavedMeal: UnsavedMeal;
}>('account_state');

/** State that a sync can download again. */
export const serverCacheTable = defineKeyValueTable<{
  isFirstPullComplete: boolean;
  lastSyncedAt: string;
  changesCursor: string;
  /** Set from a change of household until the end of that household's first pull. */
  isChangingHousehold: true;
  members: Member[];
  entitlement: Entitlement;
  receivedInvitations: ReceivedInvitation[];
}>('server_cache');

/** Keyed by condition code. */
export const healthInfoTable = defineKeyValueTable<Record<string, HealthInfo>>('health_info');
