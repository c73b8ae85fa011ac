import { contentCursorsTable } from '@/db/contentQueries';
import { buildFoodLog } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { dropRequest, respondWithError } from '@tests/support/testNetwork';
import { createDevicePair, createDeviceWithBaby, expireSession } from './devices';

describe('a push that fails', () => {
  it.each([
    ['a 500', respondWithError(500)],
    ['a timeout', dropRequest],
  ])('with %s does not hold back the other phone’s reaction', async (_name, adapter) => {
    const { first, second, log } = await createDevicePair();
    await second.save({ foodLogs: [{ ...log, reaction: 'severe' }] });
    await second.sync();
    await first.save({ foodLogs: [buildFoodLog()] });
    first.network.intercept('PUT /foodlogs', adapter);

    await expect(first.sync()).rejects.toThrow();

    expect(await listStoredRecords(first.session, 'foodLogs')).toContainEqual(
      expect.objectContaining({ id: log.id, reaction: 'severe' }),
    );
  });

  it('does not hold back the content', async () => {
    const device = await createDeviceWithBaby();
    await device.save({ foodLogs: [buildFoodLog()] });
    await contentCursorsTable.delete(device.session.database, 'foods');
    device.network.intercept('PUT /foodlogs', respondWithError(500));

    const routes = await device.network.recordRoutes(() =>
      Promise.allSettled([device.sync('full')]),
    );

    expect(routes).toContain('GET /content/foods');
  });

  it('does not prevent a sign-in', async () => {
    const device = await createDeviceWithBaby();
    await device.save({ foodLogs: [buildFoodLog()] });
    await expireSession(device);
    device.network.intercept('PUT /foodlogs', respondWithError(500));

    await device.signIn();

    expect(device.manager.getState().status).toBe('signedIn');
  });
});
