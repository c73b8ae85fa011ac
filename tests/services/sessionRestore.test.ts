import { listBabies } from '@/services/babyService';
import {
  createReleaseDevice,
  RELEASE_DATABASE_NAME,
  RELEASE_RESULTS,
} from '@tests/support/releaseFixture';
import { TestDevice } from '@tests/support/testDevice';
import { dropRequest } from '@tests/support/testNetwork';

const STORED_CREDENTIALS = JSON.stringify(RELEASE_RESULTS.credentials);

async function createReinstalledDevice() {
  const device = new TestDevice('');
  device.network.intercept('POST /auth/signout', dropRequest);
  await device.tokenStore.set(STORED_CREDENTIALS);
  return device;
}

describe('a token that outlived an uninstall', () => {
  it('starts no session, and is queued for revocation', async () => {
    const device = await createReinstalledDevice();

    expect(await device.getSettledState()).toEqual({ status: 'signedOut', reason: null });
    expect(await device.tokenStore.get()).toBeNull();
    expect(await device.endedSessionStore.get()).toContain(RELEASE_RESULTS.credentials.token);
  });

  it('is still cleared after a launch that ended before clearing it', async () => {
    const device = await createReinstalledDevice();
    jest.spyOn(device.tokenStore, 'clear').mockRejectedValueOnce(new Error('Killed'));
    await expect(device.restart()).rejects.toThrow('Killed');

    await device.restart();

    expect(await device.tokenStore.get()).toBeNull();
  });
});

describe('a token whose database exists', () => {
  it('stays when the file cannot be opened, and works on the next attempt', async () => {
    const device = await createReleaseDevice();
    jest.spyOn(device.databaseStore, 'open').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await expect(device.restart()).rejects.toThrow('SQLITE_CANTOPEN');

    await device.manager.restoreSession();

    expect(await listBabies(device.session)).not.toHaveLength(0);
  });

  it('stays when the file cannot be read', async () => {
    const device = await createReleaseDevice();
    await device.databaseStore.importFile(RELEASE_DATABASE_NAME, new Uint8Array(4096).fill(1));

    await expect(device.restart()).rejects.toThrow('file is not a database');

    expect(await device.tokenStore.get()).toBe(STORED_CREDENTIALS);
  });
});
