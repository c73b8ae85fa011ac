import { listBabies } from '@/services/babyService';
import { setDisplayName } from '@/services/accountService';
import { getSyncStatus } from '@/services/syncStatusService';
import { buildFoodLog } from '@tests/support/factories';
import { respondAsProxy } from '@tests/support/testNetwork';
import { createDeviceWithBaby } from './devices';

const HTML_PAGE = '<html><body>Blocked</body></html>';

describe.each([
  ['an HTML 401', respondAsProxy(401, HTML_PAGE)],
  ['an HTML 403', respondAsProxy(403, HTML_PAGE)],
  ['an empty 200', respondAsProxy(200, '')],
  ['a 204', respondAsProxy(204, '')],
  ['a JSON 200', respondAsProxy(200, { status: 'ok' })],
  ['a JSON 404', respondAsProxy(404, { code: 'not_found', message: 'No such upstream' })],
])('%s from a proxy', (_name, adapter) => {
  it('leaves a log queued, as a server failure', async () => {
    const device = await createDeviceWithBaby();
    await device.save({ foodLogs: [buildFoodLog()] });
    device.network.intercept('PUT /foodlogs', adapter);

    await expect(device.sync()).rejects.toMatchObject({ code: 'unexpected_response' });

    await device.getSettledState();
    expect(await getSyncStatus(device.session)).toMatchObject({
      pendingCount: 1,
      flaggedCount: 0,
      lastFailure: { kind: 'server' },
    });
  });

  it('leaves an account update queued', async () => {
    const device = await createDeviceWithBaby();
    await setDisplayName(device.session, 'Camille');
    device.network.intercept('PATCH /account', adapter);

    await expect(device.sync('personal')).rejects.toMatchObject({ code: 'unexpected_response' });

    expect(await getSyncStatus(device.session)).toMatchObject({ pendingCount: 1 });
  });

  it('does not count as the deletion of the account', async () => {
    const device = await createDeviceWithBaby();
    device.network.intercept('DELETE /account', adapter);

    await expect(device.manager.deleteAccount('owner')).rejects.toMatchObject({
      code: 'unexpected_response',
    });

    expect(await listBabies(device.session)).toHaveLength(1);
  });
});
