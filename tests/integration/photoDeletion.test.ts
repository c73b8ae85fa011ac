import { randomUUID } from 'node:crypto';
import { accountStateTable } from '@/db/stateTables';
import { deleteBaby } from '@/services/babyService';
import { removeMember } from '@/services/householdService';
import { restoreLogs } from '@/services/mealService';
import { loadPhotoUri } from '@/services/photoService';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { addPhoto, listPhotoStatuses, savePhotoEdits } from '@tests/support/photos';
import { respondWithError, runInFlight } from '@tests/support/testNetwork';
import {
  createPhotoPair,
  createReactionPair,
  expireDetachedFiles,
  syncWithFiles,
} from './photoDevices';

describe("a photo's file leaves both phones", () => {
  it('when a parent removes the photo', async () => {
    const { owner, member, log, photo } = await createPhotoPair();

    await savePhotoEdits(member.session, log, { addedPhotos: [], removedPhotoIds: [photo.id] });
    await syncWithFiles(member, owner);

    for (const { session } of [owner, member])
      expect(await loadPhotoUri(session, photo.id)).toBeNull();
  });

  it('with its reaction, once the time for Undo has passed', async () => {
    const { owner, member, log, photo } = await createPhotoPair();

    await owner.save({ foodLogs: [{ ...log, deleted: true }] });
    await syncWithFiles(owner, member);

    for (const device of [owner, member]) {
      await expireDetachedFiles(device);
      expect(await loadPhotoUri(device.session, photo.id)).toBeNull();
    }
  });

  it('with its baby', async () => {
    const { owner, member, log, photo } = await createPhotoPair();

    await deleteBaby(owner.session, log.babyId, new Date());
    await syncWithFiles(owner, member);

    for (const { session } of [owner, member])
      expect(await loadPhotoUri(session, photo.id)).toBeNull();
  });
});

describe("a removed caregiver's phone", () => {
  it('keeps no photo in its database file', async () => {
    const { owner, member, photo } = await createPhotoPair();

    await removeMember(owner.session, member.session.user.id);
    await member.sync();

    const files = member.databaseStore.listNames().map(member.databaseStore.exportFile);
    expect(files.map((file) => Buffer.from(file).includes(photo.base64))).toEqual([false]);
  });

  it('discards a download that was in flight', async () => {
    const { owner, member, log } = await createReactionPair();
    const photo = await addPhoto(owner.session, log);
    member.network.intercept(
      `GET /photos/${photo.id}/file`,
      runInFlight(async () => {
        await removeMember(owner.session, member.session.user.id);
        await member.sync();
      }),
    );

    await syncWithFiles(owner, member);

    expect(await loadPhotoUri(member.session, photo.id)).toBeNull();
  });

  it('first delivers the photo that it took offline', async () => {
    const { owner, member, log } = await createReactionPair();
    await addPhoto(member.session, log);

    await removeMember(owner.session, member.session.user.id);
    await syncWithFiles(member, owner);

    expect(await listPhotoStatuses(owner.session, log.babyId)).toEqual(['synced']);
    const endedMembership = await accountStateTable.get(member.session.database, 'endedMembership');
    expect(endedMembership).toMatchObject({ lostRecordCount: 0 });
  });

  it('counts a refused photo among the changes that did not reach the family', async () => {
    const { owner, member, log } = await createReactionPair();
    const { id } = await addPhoto(member.session, log);
    member.network.intercept(
      `PUT /photos/${id}/file`,
      respondWithError(409, 'photo_limit_reached'),
    );

    await removeMember(owner.session, member.session.user.id);
    await member.sync();

    const endedMembership = await accountStateTable.get(member.session.database, 'endedMembership');
    expect(endedMembership).toMatchObject({ lostRecordCount: 1 });
  });
});

describe('a reaction that returns', () => {
  it('by Undo of a synced deletion has its photo again', async () => {
    const { owner, member, log } = await createPhotoPair();
    await owner.save({ foodLogs: [{ ...log, deleted: true }] });
    await syncWithFiles(owner, member);
    await expireDetachedFiles(member);

    await restoreLogs(owner.session, [log.id], new Date());
    await syncWithFiles(owner, member);

    expect(await listPhotoStatuses(member.session, log.babyId)).toEqual(['synced']);
  });

  it("because a synced deletion loses to the other phone's symptom has its photo again", async () => {
    const { owner, member, log } = await createPhotoPair();
    await owner.save({ foodLogs: [{ ...log, deleted: true }] });
    await syncWithFiles(owner);
    await expireDetachedFiles(owner);

    await member.save({ foodLogs: [{ ...log, symptoms: ['contact_erythema'] }] });
    await syncWithFiles(member, owner);

    expect(await listPhotoStatuses(owner.session, log.babyId)).toEqual(['synced']);
  });

  it('because a long-queued deletion loses has the photo that was never uploaded', async () => {
    const { owner, member, log } = await createReactionPair();
    await addPhoto(owner.session, log);
    await owner.sync();
    await owner.save({ foodLogs: [{ ...log, deleted: true }] });
    await owner.session.photoSync.runSync('full');
    await expireDetachedFiles(owner);

    await member.save({ foodLogs: [{ ...log, symptoms: ['contact_erythema'] }] });
    await syncWithFiles(member, owner, member);

    expect(await listPhotoStatuses(member.session, log.babyId)).toEqual(['synced']);
  });

  it('after every copy was erased shows no waiting photo', async () => {
    const { owner, log } = await createPhotoPair();
    await owner.save({ foodLogs: [{ ...log, reaction: 'none' }] });
    await syncWithFiles(owner);
    await expireDetachedFiles(owner);

    await owner.save({ foodLogs: [log] });
    await syncWithFiles(owner);

    expect(await listPhotoStatuses(owner.session, log.babyId)).toEqual([]);
  });
});

describe.each([
  { action: 'deleted the log', edit: { deleted: true } },
  { action: 'deleted the reaction', edit: { reaction: 'none' as const } },
])('a photo that a phone had not seen when it $action', ({ edit }) => {
  it.each(['before', 'after'])('keeps its reaction if it arrives %s that', async (order) => {
    const { owner, member, log } = await createReactionPair();
    await addPhoto(member.session, log);
    await owner.save({ foodLogs: [{ ...log, ...edit, updatedAt: '2030-01-01T00:00:00.000Z' }] });

    if (order === 'before') await syncWithFiles(member);
    await syncWithFiles(owner, member, owner);

    expect(await listPhotoStatuses(owner.session, log.babyId)).toEqual(['synced']);
  });
});

describe('a meal that moves to the twin', () => {
  const twin = buildBaby({ id: randomUUID() });

  it('takes the photo that an offline phone added', async () => {
    const { owner, member, log } = await createReactionPair();
    await addPhoto(member.session, log);

    await owner.save({ babies: [twin], foodLogs: [{ ...log, babyId: twin.id }] });
    await syncWithFiles(owner, member, owner);

    expect(await listPhotoStatuses(owner.session, twin.id)).toEqual(['synced']);
    expect(await listPhotoStatuses(owner.session, log.babyId)).toEqual([]);
  });

  it('takes its photo after its original food was deleted', async () => {
    const { owner, member, log } = await createPhotoPair();
    const addedLog = buildFoodLog({ foodId: 'egg', mealId: log.mealId, reaction: 'mild' });
    await owner.save({ foodLogs: [addedLog, { ...log, deleted: true }] });
    await syncWithFiles(owner);

    await owner.save({ babies: [twin], foodLogs: [{ ...addedLog, babyId: twin.id }] });
    await syncWithFiles(owner, member);

    expect(await listPhotoStatuses(member.session, twin.id)).toEqual(['synced']);
  });
});
