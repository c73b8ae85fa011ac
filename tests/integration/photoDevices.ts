import { addMinutes } from 'date-fns/addMinutes';
import { DETACHED_FILE_RETENTION_MINUTES, syncPhotoFiles } from '@/sync/photoSync';
import { buildFoodLog } from '@tests/support/factories';
import { addPhoto } from '@tests/support/photos';
import type { TestDevice } from '@tests/support/testDevice';
import { createDeviceWithBaby, createMember } from './devices';

/** Syncs the records and then the photo files of each device in turn. */
export async function syncWithFiles(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.sync();
    await device.session.photoSync.runSync('full');
  }
}

export function expireDetachedFiles({ session }: TestDevice): Promise<void> {
  return syncPhotoFiles(session, addMinutes(new Date(), DETACHED_FILE_RETENTION_MINUTES + 1));
}

/** Returns two caregivers who have both synced a reaction, whose only log is `log`. */
export async function createReactionPair() {
  const owner = await createDeviceWithBaby();
  const log = buildFoodLog({ reaction: 'mild' });
  await owner.save({ foodLogs: [log] });
  await owner.sync();
  const member = await createMember(owner);
  await member.sync();
  return { owner, member, log };
}

/** Like createReactionPair, with a photo that both phones hold. */
export async function createPhotoPair() {
  const pair = await createReactionPair();
  const photo = await addPhoto(pair.owner.session, pair.log);
  await syncWithFiles(pair.owner, pair.member, pair.owner);
  return { ...pair, photo };
}
