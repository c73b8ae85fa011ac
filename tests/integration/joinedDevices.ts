import { selectBabyLogs } from '@/db/foodLogQueries';
import { RECORD_TYPES } from '@/db/recordTypes';
import { getAllergenStatus } from '@/domain/foods/feedingProfile';
import type { AllergenId, BabyChoice } from '@/lib/types';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import {
  acceptInvitation,
  listReceivedInvitations,
  sendInvitation,
} from '@/services/invitationService';
import { BABY_ID, TODAY } from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { listStoredRecords } from '@tests/support/storedRecords';
import type { TestDevice } from '@tests/support/testDevice';

export const DUPLICATE_ID = '00000000-0000-4000-8000-0000000000d9';
export const MERGE_CHOICE = { babyId: DUPLICATE_ID, mergeIntoBabyId: BABY_ID };
export const DUPLICATE_MERGE = { duplicateId: DUPLICATE_ID, survivorId: BABY_ID };

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** Returns the invitation's id once `invitee` has received it. */
export async function inviteDevice(owner: TestDevice, invitee: TestDevice): Promise<string> {
  await sendInvitation(owner.session, invitee.email);
  await invitee.sync();
  return getOnlyItem(await listReceivedInvitations(invitee.session)).id;
}

export async function joinHousehold(
  owner: TestDevice,
  invitee: TestDevice,
  choices: BabyChoice[] = [],
): Promise<TestDevice> {
  await owner.sync();
  const invitationId = await inviteDevice(owner, invitee);
  await acceptInvitation(invitee.session, invitationId, { displayName: 'Sam', choices });
  await owner.sync();
  return invitee;
}

export async function getAllergenState(
  { session }: TestDevice,
  allergenId: AllergenId,
  babyId = BABY_ID,
) {
  return getAllergenStatus(await loadFeedingProfile(session, babyId, TODAY), allergenId).state;
}

export async function listLoggedFoodIds({ session }: TestDevice, babyId = BABY_ID) {
  return (await selectBabyLogs(session.database, babyId)).map((log) => log.foodId).sort();
}

/** Returns every record on the phone, by type. */
export async function readAllRecords({ session }: TestDevice) {
  const entries = RECORD_TYPES.map(async (type) => [type, await listStoredRecords(session, type)]);
  return Object.fromEntries(await Promise.all(entries));
}
