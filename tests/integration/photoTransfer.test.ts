import { toJpegUri } from '@/domain/photos/photos';
import { loadPhotoUri, retryRejectedUploads } from '@/services/photoService';
import { getSyncStatus } from '@/services/syncStatusService';
import { buildFoodLog } from '@tests/support/factories';
import { addPhoto, listPhotoStatuses } from '@tests/support/photos';
import { listStoredRecords } from '@tests/support/storedRecords';
import {
  dropResponse,
  respondAsProxy,
  respondWithError,
  runInFlight,
  sendWithInvalidToken,
} from '@tests/support/testNetwork';
import { createPhotoPair, createReactionPair, syncWithFiles } from './photoDevices';

describe('a photo that waits for its upload', () => {
  it('reaches the other phone after a restart', async () => {
    const { owner, member, log } = await createReactionPair();
    const photo = await addPhoto(owner.session, log);

    await owner.restart();
    await syncWithFiles(owner, member);

    expect(await loadPhotoUri(member.session, photo.id)).toBe(toJpegUri(photo.base64));
  });

  it('reaches the other phone after a lost session', async () => {
    const { owner, member, log } = await createReactionPair();
    const photo = await addPhoto(owner.session, log);
    owner.network.intercept(`PUT /photos/${photo.id}/file`, sendWithInvalidToken);
    await expect(syncWithFiles(owner)).rejects.toMatchObject({ status: 401 });
    await owner.getSettledState();

    await syncWithFiles(await owner.signIn(), member);

    expect(await listPhotoStatuses(member.session, log.babyId)).toEqual(['synced']);
  });

  it('counts as one unsynced change until its file is stored', async () => {
    const { owner, log } = await createReactionPair();
    const pendingCounts = [];

    for (const runStep of [
      () => addPhoto(owner.session, log),
      () => owner.sync(),
      () => syncWithFiles(owner),
    ]) {
      await runStep();
      pendingCounts.push((await getSyncStatus(owner.session)).pendingCount);
    }

    expect(pendingCounts).toEqual([1, 1, 0]);
  });

  it('is announced on the other phone', async () => {
    const { owner, member, log } = await createReactionPair();
    await addPhoto(owner.session, log);

    await owner.sync();
    await syncWithFiles(member);

    expect(await listPhotoStatuses(member.session, log.babyId)).toEqual(['remoteUploadPending']);
  });
});

describe('an upload', () => {
  it('does not delay a log', async () => {
    const { owner, member, log } = await createReactionPair();
    const photo = await addPhoto(owner.session, log);
    owner.network.intercept(
      `PUT /photos/${photo.id}/file`,
      runInFlight(async () => {
        await owner.save({ foodLogs: [buildFoodLog()] });
        for (const device of [owner, member]) await device.sync();
      }),
    );

    await syncWithFiles(owner);

    expect(await listStoredRecords(member.session, 'foodLogs')).toHaveLength(2);
  });

  it('completes after a lost response', async () => {
    const { owner, log } = await createReactionPair();
    const photo = await addPhoto(owner.session, log);
    owner.network.intercept(`PUT /photos/${photo.id}/file`, dropResponse);
    await expect(syncWithFiles(owner)).rejects.toMatchObject({ code: 'network_error' });

    await owner.session.photoSync.runSync('full');

    expect(await listPhotoStatuses(owner.session, log.babyId)).toEqual(['synced']);
  });

  it('that a proxy refuses stays queued, and holds back no other photo', async () => {
    const { owner, log } = await createReactionPair();
    const photo = await addPhoto(owner.session, log);
    await owner.sync();
    await addPhoto(owner.session, log);
    owner.network.intercept(`PUT /photos/${photo.id}/file`, respondAsProxy(413, '<html>'));

    await expect(syncWithFiles(owner)).rejects.toMatchObject({ code: 'unexpected_response' });

    expect(await listPhotoStatuses(owner.session, log.babyId)).toEqual(['uploadPending', 'synced']);
  });

  it('that the server rejects counts as unsynced until a retry succeeds', async () => {
    const { owner, log } = await createReactionPair();
    const photo = await addPhoto(owner.session, log);
    const rejection = respondWithError(409, 'photo_limit_reached');
    owner.network.intercept(`PUT /photos/${photo.id}/file`, rejection);
    await syncWithFiles(owner, owner);
    expect(await getSyncStatus(owner.session)).toMatchObject({
      pendingCount: 1,
      rejectedPhotoCount: 1,
    });

    await retryRejectedUploads(owner.session);
    await syncWithFiles(owner);

    expect(await getSyncStatus(owner.session)).toMatchObject({
      pendingCount: 0,
      rejectedPhotoCount: 0,
    });
  });
});

describe('photo sync', () => {
  it('keeps all six photos when two offline phones add three each', async () => {
    const { owner, member, log } = await createReactionPair();
    for (const { session } of [owner, owner, owner, member, member, member]) {
      await addPhoto(session, log);
    }

    await syncWithFiles(owner, member, owner);

    for (const { session } of [owner, member]) {
      expect(await listPhotoStatuses(session, log.babyId)).toEqual(Array(6).fill('synced'));
    }
  });

  it('sends no request when every file is transferred', async () => {
    const { owner } = await createPhotoPair();

    expect(await owner.network.recordRoutes(() => syncWithFiles(owner))).toEqual(['GET /changes']);
  });
});
