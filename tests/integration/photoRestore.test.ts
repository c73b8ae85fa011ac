import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { addPhoto, listPhotoStatuses, savePhotoEdits } from '@tests/support/photos';
import { syncWithFiles } from './photoDevices';
import { setUpRestorableServer } from './restorableServer';

const server = setUpRestorableServer();

/** The photo's record is synced, and its file is not. */
async function createDeviceWithPhoto() {
  const device = await server.createDevice().signIn();
  const log = buildFoodLog({ reaction: 'mild' });
  await device.save({ babies: [buildBaby()], foodLogs: [log] });
  const photo = await addPhoto(device.session, log);
  await device.sync();
  return { device, log, photo };
}

describe('after a restore from backup', () => {
  it('a phone returns a lost file and a lost photo', async () => {
    const { device, log } = await createDeviceWithPhoto();
    await server.createBackup();
    await addPhoto(device.session, log);
    await syncWithFiles(device, device);

    await server.restoreBackup();
    await syncWithFiles(device);

    const newDevice = await server.createDevice(device.email).signIn();
    await syncWithFiles(newDevice);
    expect(await listPhotoStatuses(newDevice.session, log.babyId)).toEqual(['synced', 'synced']);
  });

  it('a removed photo is erased again', async () => {
    const { device, log, photo } = await createDeviceWithPhoto();
    await syncWithFiles(device);
    await server.createBackup();
    await savePhotoEdits(device.session, log, { addedPhotos: [], removedPhotoIds: [photo.id] });
    await device.sync();

    await server.restoreBackup();
    await device.sync();

    const download = device.session.api.get('/photos/{id}/file', { path: { id: photo.id } });
    await expect(download).rejects.toMatchObject({ status: 404 });
  });
});
