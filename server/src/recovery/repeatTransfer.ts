import type { Queryable } from '../db/pool.js';
import { listOtherMembers, moveToNewHousehold } from '../households/members.js';
import { getJoinTime } from '../households/memberships.js';
import { transferHousehold } from '../joining/transferHousehold.js';
import type { User } from '../user.js';
import { findCheckpoint, type Readmission } from './queries.js';
import type { Checkpoint } from './schemas.js';

/** True if the user's household is the backup of one that they had emptied of members and moved. */
export async function canRepeatTransfer(
  client: Queryable,
  user: User,
  { transfer, membersChangedAt }: Checkpoint,
): Promise<boolean> {
  if (user.role !== 'owner' || transfer?.formerHouseholdId !== user.householdId) return false;

  for (const { userId } of await listOtherMembers(client, user)) {
    if ((await getJoinTime(client, userId)) > new Date(membersChangedAt)) return false;
  }
  return true;
}

/** Moves the records again with the same merges, so that no baby returns as a duplicate. */
export async function repeatTransfer(
  client: Queryable,
  user: User,
  known: Checkpoint,
  { invitationId, householdId }: Readmission,
): Promise<void> {
  for (const { userId } of await listOtherMembers(client, user)) {
    await moveToNewHousehold(client, { id: userId, householdId: user.householdId });
  }
  await transferHousehold(client, user, {
    householdId,
    invitationId,
    chosenBabyIds: known.transfer?.babyIds ?? {},
    staleRevision: (await findCheckpoint(client, user))?.epoch,
  });
}
