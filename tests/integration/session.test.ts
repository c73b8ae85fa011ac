import { openDatabase } from '@/db/openDatabase';
import { listBabies } from '@/services/babyService';
import { listContent } from '@/services/contentService';
import { listFlaggedRecords } from '@/services/flaggedRecordService';
import { listMembers } from '@/services/householdService';
import { BABY_ID, buildFoodLog } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import type { TestDevice } from '@tests/support/testDevice';
import { dropRequest, dropResponse, runInFlight } from '@tests/support/testNetwork';
import {
  createDevice,
  createDevicePair,
  createDeviceWithBaby,
  expireSession,
  signInAgain,
} from './devices';

const NETWORK_ERROR = { code: 'network_error' };

/** Consumes a code and stops before the first pull has stored anything. */
async function signInWithoutFirstPull(device: TestDevice): Promise<void> {
  device.network.intercept('POST /account/reconcile', dropRequest);
  await expect(device.signIn()).rejects.toMatchObject(NETWORK_ERROR);
}

async function copySession(device: TestDevice): Promise<TestDevice> {
  const copy = createDevice();
  await copy.tokenStore.set(String(await device.tokenStore.get()));
  await openDatabase(copy.databaseStore, device.session.databaseId);
  await copy.restart();
  return copy;
}

describe('sign-in', () => {
  it('resolves with the babies, members and content already stored', async () => {
    const { session, email } = await signInAgain(await createDeviceWithBaby());

    expect(await listBabies(session)).toMatchObject([{ id: BABY_ID }]);
    expect(await listMembers(session)).toMatchObject([{ email, role: 'owner' }]);
    expect(await listContent(session, 'allergens')).toHaveLength(9);
  });

  it('stays signed out after a wrong code', async () => {
    const device = createDevice();
    const wrongCode = (await device.requestCode()) === '000000' ? '000001' : '000000';

    await expect(device.manager.verifyCode(device.email, wrongCode)).rejects.toMatchObject({
      code: 'invalid_code',
    });
    expect(await device.getSettledState()).toEqual({ status: 'signedOut', reason: null });
  });

  it.each(['GET /changes', 'GET /content/foods', 'GET /overview'])(
    'can be retried with the spent code after %s failed',
    async (route) => {
      const device = createDevice();
      const code = await device.requestCode();
      device.network.intercept(route, dropRequest);
      await expect(device.manager.verifyCode(device.email, code)).rejects.toMatchObject(
        NETWORK_ERROR,
      );
      const statusAfterFailure = device.manager.getState().status;

      await device.manager.verifyCode(device.email, code);

      expect(statusAfterFailure).toBe('firstPullPending');
      expect(device.manager.getState().status).toBe('signedIn');
    },
  );

  it('finishes an interrupted first pull after a restart', async () => {
    const device = createDevice((await createDeviceWithBaby()).email);
    await signInWithoutFirstPull(device);
    await device.restart();
    const statusAfterRestart = device.manager.getState().status;

    await device.manager.completeSignIn();

    expect(statusAfterRestart).toBe('firstPullPending');
    expect(await listBabies(device.session)).toHaveLength(1);
  });

  it('is restored on a cold start without any request', async () => {
    const device = await createDeviceWithBaby();

    expect(await device.network.recordRoutes(() => device.restart())).toEqual([]);
    expect(device.manager.getState().status).toBe('signedIn');
    expect(await listBabies(device.session)).toHaveLength(1);
    expect(await listContent(device.session, 'allergens')).toHaveLength(9);
  });
});

describe('a 401', () => {
  it('signs out and clears the token', async () => {
    const device = await createDeviceWithBaby();

    await expireSession(device);

    expect(device.manager.getState()).toEqual({ status: 'signedOut', reason: 'expired' });
    expect(await device.tokenStore.get()).toBeNull();
  });

  it('keeps synced, unsynced and flagged records', async () => {
    const { first: device, log } = await createDevicePair();
    const flaggedLog = buildFoodLog({ note: 'x'.repeat(10_001) });
    const pendingLog = buildFoodLog();
    await device.save({ foodLogs: [flaggedLog] });
    await device.sync();
    await device.save({ foodLogs: [pendingLog] });

    await expireSession(device);
    await signInWithoutFirstPull(device);

    const logs = await listStoredRecords(device.session, 'foodLogs');
    expect(new Set(logs)).toEqual(new Set([log, flaggedLog, pendingLog]));
    expect(await listFlaggedRecords(device.session)).toMatchObject([{ record: flaggedLog }]);
  });

  it('keeps queued logs when the next sign-in is abandoned before its first pull', async () => {
    const device = await createDeviceWithBaby();
    await device.save({ foodLogs: [buildFoodLog()] });
    await expireSession(device);
    await signInWithoutFirstPull(device);

    await device.manager.signOut();
    await device.signIn();

    expect(await listStoredRecords(device.session, 'foodLogs')).toHaveLength(1);
  });

  it('leaves queued logs for the same account only', async () => {
    const device = await createDeviceWithBaby();
    const otherAccount = await createDeviceWithBaby();
    await device.save({ foodLogs: [buildFoodLog()] });
    await expireSession(device);

    await device.signIn(otherAccount.email);
    const otherAccountLogs = await listStoredRecords(device.session, 'foodLogs');
    await device.manager.signOut();
    const second = await signInAgain(await device.signIn());

    expect(otherAccountLogs).toEqual([]);
    expect(await listStoredRecords(second.session, 'foodLogs')).toHaveLength(1);
  });
});

describe('sign-out', () => {
  it('deletes the token and the database without a connection', async () => {
    const device = await createDeviceWithBaby();
    device.network.setOnline(false);

    await device.manager.signOut();

    expect(device.manager.getState()).toEqual({ status: 'signedOut', reason: null });
    expect(await device.tokenStore.get()).toBeNull();
    expect(device.databaseStore.listNames()).toEqual([]);
  });

  it('revokes the token on the server', async () => {
    const device = await createDeviceWithBaby();
    const copy = await copySession(device);

    await device.manager.signOut();

    await expect(copy.sync()).rejects.toMatchObject({ status: 401 });
  });

  it('revokes the token of an offline sign-out once there is a connection', async () => {
    const device = await createDeviceWithBaby();
    const copy = await copySession(device);
    device.network.setOnline(false);
    await device.manager.signOut();
    await device.restart();
    device.network.setOnline(true);

    await device.manager.revokeTokens();

    await expect(copy.sync()).rejects.toMatchObject({ status: 401 });
  });

  it('forgets a token that the server has already revoked', async () => {
    const device = await createDeviceWithBaby();
    const { token } = device.session;
    device.network.intercept('POST /auth/signout', dropResponse);
    await device.manager.signOut();

    await device.manager.revokeTokens();

    expect(await device.endedSessionStore.get()).not.toContain(token);
  });

  it('deletes the exports', async () => {
    const device = await createDeviceWithBaby();
    device.exportedFileNames.add('report.pdf');

    await device.manager.signOut();

    expect(device.exportedFileNames.size).toBe(0);
  });

  it('aborts a sync in flight', async () => {
    const device = await createDeviceWithBaby();
    device.network.intercept(
      'GET /changes',
      runInFlight(async () => void device.manager.signOut()),
    );

    await expect(device.sync('full')).rejects.toMatchObject(NETWORK_ERROR);
    await device.getSettledState();

    expect(device.databaseStore.listNames()).toEqual([]);
  });
});
